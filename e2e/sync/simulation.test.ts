import { chanceFrom } from '@dohani/dev/demo/chance';
import { test } from 'vitest';
import { selectLostEdits } from '@/services/sync/lost-edits';
import { selectUnsent } from '@/services/sync/outbox';
import { eventsIn, markOf } from './events.js';
import { quiet } from './network.js';
import { PROMISES } from './promises.js';
import { newVillage } from './village.js';

const STEPS = 250;

/** SEEDS=417 replays one, and SEEDS=1-1000 runs a range. */
const [first, last = first] = (process.env.SEEDS ?? '1-6').split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Each user syncs, reads what was refused or replaced, and discards it. Answers those marks. */
async function heal({ phones, network }) {
  const toldMarks = [];
  await network.healthy();
  for (const phone of [...phones, ...phones]) {
    await network.healthy(phone.session.sync?.run());
    if (!phone.session.sync)
      await phone.signIn().then(() => network.healthy(phone.session.sync.run()));

    const { sync } = phone.session;
    const { database, owner } = sync.link;
    const refused = await selectUnsent(database.read, owner, 'AND problem IS NOT NULL');
    const replaced = (await selectLostEdits(database.read, owner)).map((edit) => edit.mine);
    toldMarks.push(...[...refused, ...replaced].map(({ record }) => markOf(record)));
    for (const write of refused) await sync.discard(write);
  }
  return toldMarks;
}

test.each(seeds)('three phones on a bad network lose nothing: seed %i', async (seed) => {
  const village = await newVillage();
  const chance = chanceFrom(String(seed));
  const history = { saves: [], finalBills: [] };
  const events = eventsIn(village, chance, history);

  for (let step = 0; step < STEPS; step++) {
    village.clock.time += chance.between(0, 2000);
    await chance.pick(events)();
    await quiet();
  }

  const toldMarks = await heal(village);
  const outcome = { ...village, ...history, toldMarks, server: await village.ask('GET', '/sync') };
  for (const check of Object.values(PROMISES)) await check(outcome);
});
