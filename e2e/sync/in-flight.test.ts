import { expect, test } from 'vitest';
import { aMilkman } from '@/test/builders';
import { quiet } from './network.js';
import { newVillage } from './village.js';

test('an edit made while its push is in flight is still sent', async () => {
  const { phones, network, ask } = await newVillage();
  const { sync } = phones[0].session;
  const milkman = aMilkman();
  await sync.save('milkman', milkman);
  const running = sync.run();
  await quiet();
  await network.carry(network.requests.shift());

  await sync.save('milkman', { ...milkman, name: 'Ramesh Yadav' });
  await network.healthy(running);

  expect((await ask('GET', `/milkmen/${milkman.id}`)).name).toBe('Ramesh Yadav');
});

test('a refresh whose answer was lost does not sign the collector out', async () => {
  const { phones, network, clock } = await newVillage();
  const { sync } = phones[2].session;
  clock.time += 16 * 60_000;
  const failing = sync.run();
  for (const fate of ['arrive', 'drop']) {
    await quiet();
    await network.carry(network.requests.shift());
    network.answers.shift()[fate]();
  }
  expect(await failing).toMatchObject({ code: 'offline' });

  expect(await network.healthy(sync.run())).toBeNull();
});
