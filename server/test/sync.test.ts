import { describe, expect, test } from 'vitest';
import {
  aMilkman,
  anEntry,
  corrected,
  dairyWithEntry,
  dairyWithMilkman,
  newOwner,
  pushed,
  read,
  saved,
  teammateOf,
} from './support/dairy.js';
import { server } from './support/server.js';

const statuses = (results) => results.map((result) => result.status);

describe('a push', () => {
  test('stores a milkman before his entry, whatever their order', async () => {
    const [owner, milkman] = [await newOwner(), aMilkman()];
    const writes = [
      { kind: 'collection', record: anEntry(milkman) },
      { kind: 'milkman', record: milkman },
    ];

    expect((await owner.post('/sync', { writes })).body.results).toMatchObject([
      { record: { amount: 380 } },
      { record: { code: 1 } },
    ]);
  });

  test('is not blocked by a refused write', async () => {
    const { owner, milkman } = await dairyWithMilkman();

    const results = await pushed(owner, 'collection', [
      anEntry(milkman, { fat: 40 }),
      anEntry(aMilkman()),
      null,
      anEntry(milkman),
    ]);

    expect(statuses(results)).toEqual([400, 422, 400, 200]);
  });

  test('sent twice changes nothing the second time', async () => {
    const { owner, entry } = await dairyWithEntry();
    const { cursor } = await read(owner, '/sync');

    await pushed(owner, 'collection', [entry]);

    expect((await read(owner, `/sync?since=${cursor}`)).collections).toEqual([]);
  });

  test('of an older version is answered with the stored one', async () => {
    const { owner, entry } = await dairyWithEntry();
    await saved(owner, 'collections', corrected(entry, { qtyL: 12 }));

    expect(await pushed(owner, 'collection', [{ ...entry, qtyL: 7 }])).toMatchObject([
      { status: 200, record: { qtyL: 12 } },
    ]);
  });

  test('resent after a change of role succeeds and shows nothing', async () => {
    const { owner, entry } = await dairyWithEntry();

    expect(await pushed(await teammateOf(owner, 'sales'), 'collection', [entry])).toEqual([
      { status: 200, record: null },
    ]);
  });

  test.each(['sales', 'accountant'])('by the %s role adds no milk and no milkman', async (role) => {
    const { owner, milkman } = await dairyWithMilkman();
    const writes = [
      { kind: 'collection', record: anEntry(milkman) },
      { kind: 'milkman', record: aMilkman() },
    ];

    const reply = await (await teammateOf(owner, role)).post('/sync', { writes });

    expect(statuses(reply.body.results)).toEqual([403, 403]);
  });

  test('from a clock that is ahead is refused', async () => {
    const milkman = aMilkman({ updatedAt: new Date(server.clock.time + 60_000).toISOString() });

    expect(await pushed(await newOwner(), 'milkman', [milkman])).toMatchObject([
      { error: { code: 'clock_ahead' } },
    ]);
  });

  test('of more than 500 writes names the limit', async () => {
    const owner = await newOwner();

    expect((await owner.post('/sync', { writes: Array(501).fill({}) })).body.message).toContain(
      '500',
    );
  });
});

describe('a pull', () => {
  test('brings a late write, however old its updatedAt', async () => {
    const { owner, milkman } = await dairyWithMilkman();
    const { cursor } = await read(owner, '/sync');
    const late = await saved(
      owner,
      'collections',
      anEntry(milkman, { updatedAt: '2020-01-01T00:00:00Z' }),
    );

    expect((await read(owner, `/sync?since=${cursor}`)).collections).toEqual([late]);
  });

  test('from a day leaves out older entries', async () => {
    const { owner } = await dairyWithEntry({ date: '2026-01-05' });

    expect((await read(owner, '/sync?from=2026-10-07')).collections).toEqual([]);
  });

  test('from a day still brings an entry that was moved back since its first page', async () => {
    const { owner, entry } = await dairyWithEntry();
    const { cursor, clock } = await read(owner, '/sync?from=2026-10-07');
    await saved(owner, 'collections', corrected(entry, { date: '2026-01-05' }));

    const next = await read(owner, `/sync?from=2026-10-07&since=${cursor}&firstClock=${clock}`);

    expect(next.collections).toMatchObject([{ date: '2026-01-05' }]);
  });

  test('tells sales staff nothing about milk', async () => {
    const seller = await teammateOf((await dairyWithEntry()).owner, 'sales');

    expect(await read(seller, '/sync')).toMatchObject({ milkmen: [], collections: [], charts: [] });
  });

  test('beside eight concurrent writers loses no row', async () => {
    const { owner, milkman } = await dairyWithMilkman();
    let writers = 8;
    async function write() {
      for (let batch = 0; batch < 20; batch++) {
        await pushed(
          owner,
          'collection',
          Array.from({ length: 25 }, () => anEntry(milkman)),
        );
      }
    }
    const seen = new Set();
    async function pullUntilDone(since) {
      const wasLast = writers === 0;
      const page = await read(owner, `/sync?since=${since}`);
      page.collections.forEach((entry) => seen.add(entry.id));
      if (page.hasMore || !wasLast) await pullUntilDone(page.cursor);
    }

    await Promise.all([
      pullUntilDone(0),
      ...Array.from({ length: 8 }, () => write().finally(() => writers--)),
    ]);

    expect(seen.size).toBe(4000);
  });
});
