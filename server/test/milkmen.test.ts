import { expect, test } from 'vitest';
import {
  aMilkman,
  anEntry,
  corrected,
  dairyWithEntry,
  dairyWithMilkman,
  newOwner,
  read,
  saved,
  teammateOf,
} from './support/dairy.js';

test('milkmen added at once get the codes from 1, each once', async () => {
  const owner = await newOwner();

  const milkmen = await Promise.all([1, 2, 3, 4, 5].map(() => saved(owner, 'milkmen', aMilkman())));

  expect(milkmen.map((milkman) => milkman.code).sort()).toEqual([1, 2, 3, 4, 5]);
});

test('a client cannot choose a code', async () => {
  const { owner, milkman } = await dairyWithMilkman();

  expect((await saved(owner, 'milkmen', corrected(milkman, { code: 99 }))).code).toBe(1);
});

test('a name is stored as text, whatever it holds', async () => {
  const name = `सिंह 🐄 '); DROP TABLE milkmen; -- \\ ?`;
  const { owner, milkman } = await dairyWithMilkman({ name });

  expect((await read(owner, `/milkmen/${milkman.id}`)).name).toBe(name);
});

test('a collector cannot edit a milkman', async () => {
  const { owner, milkman } = await dairyWithMilkman();
  const collector = await teammateOf(owner, 'collector');

  expect(
    (await collector.put(`/milkmen/${milkman.id}`, corrected(milkman, { name: 'Other' }))).status,
  ).toBe(403);
});

test('a collector can resend the milkman they added', async () => {
  const collector = await teammateOf(await newOwner(), 'collector');
  const milkman = aMilkman();
  await saved(collector, 'milkmen', milkman);

  expect((await saved(collector, 'milkmen', milkman)).code).toBe(1);
});

test('no answer to a collector holds bank details', async () => {
  const bank = { bankAccount: '000111222333', ifsc: 'SBIN0001234' };
  const { owner, milkman } = await dairyWithMilkman(bank);
  await owner.put('/business', { ...(await read(owner, '/business')), ...bank }).expect(200);
  const collector = await teammateOf(owner, 'collector');

  const paths = ['/sync', '/me', '/business', '/milkmen', `/milkmen/${milkman.id}`];
  const answers = await Promise.all([
    ...paths.map((path) => read(collector, path)),
    saved(collector, 'milkmen', milkman),
  ]);

  expect(JSON.stringify(answers)).not.toMatch(/000111222333|SBIN/);
});

test('a milkman without history is deleted', async () => {
  const { owner, milkman } = await dairyWithMilkman();
  await owner.delete(`/milkmen/${milkman.id}`);

  expect((await read(owner, '/milkmen')).items).toEqual([]);
});

test('a milkman with history is deactivated instead', async () => {
  const { owner, milkman } = await dairyWithEntry();
  await owner.delete(`/milkmen/${milkman.id}`);

  expect((await read(owner, '/milkmen')).items).toMatchObject([{ active: false }]);
});

test('milk that arrives for a deleted milkman brings him back, inactive', async () => {
  const { owner, milkman } = await dairyWithMilkman();
  await owner.delete(`/milkmen/${milkman.id}`);

  await saved(owner, 'collections', anEntry(milkman));

  expect((await read(owner, '/milkmen')).items).toMatchObject([{ active: false }]);
});
