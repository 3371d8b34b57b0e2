import { expect, test } from 'vitest';
import {
  anEntry,
  corrected,
  dairyWithEntry,
  dairyWithMilkman,
  pushed,
  read,
  saved,
  teammateOf,
} from './support/dairy.js';

test('an entry comes back exactly as it was stored', async () => {
  const { owner, entry } = await dairyWithEntry();

  expect(await read(owner, `/collections/${entry.id}`)).toEqual(entry);
});

test('the server works out the amount itself', async () => {
  const { entry } = await dairyWithEntry({ qtyL: 1.5, rate: 38.15, amount: 9999 });

  expect(entry.amount).toBe(57.23);
});

test('the server keeps the SNF and CLR it was sent', async () => {
  const { entry } = await dairyWithEntry({ fat: 3.4, clr: 27, snf: 7.8, typedReading: 'clr' });

  expect(entry).toMatchObject({ clr: 27, snf: 7.8 });
});

test('a client cannot lock an entry', async () => {
  const { entry } = await dairyWithEntry({ finalBillNumber: '2026-27/0001' });

  expect(entry.finalBillNumber).toBeNull();
});

test.each([
  ['qtyL', 0],
  ['qtyL', 10000],
  ['fat', 13.1],
  ['snf', 5.9],
  ['rate', 1000],
  ['date', '2026-02-30'],
])('%s of %s is refused by name', async (field, value) => {
  const { owner, milkman } = await dairyWithMilkman();

  expect(await owner.post('/collections', anEntry(milkman, { [field]: value }))).toMatchObject({
    status: 400,
    body: { field },
  });
});

test('an entry moved to another day is still one entry', async () => {
  const { owner, entry } = await dairyWithEntry();
  await saved(owner, 'collections', corrected(entry, { date: '2027-01-04' }));

  expect((await read(owner, '/collections')).items).toMatchObject([
    { date: '2027-01-04', corrected: true },
  ]);
});

test('the history says who saved, corrected and deleted an entry', async () => {
  const { owner, entry } = await dairyWithEntry();
  await saved(await teammateOf(owner, 'collector'), 'collections', corrected(entry, { qtyL: 12 }));
  await owner.delete(`/collections/${entry.id}`);

  expect((await read(owner, `/collections/${entry.id}/history`)).items).toMatchObject([
    { action: 'saved', by: owner.email, after: { qtyL: 10 } },
    { action: 'corrected', by: 'Sunita', before: { amount: 380 }, after: { amount: 456 } },
    { action: 'deleted', by: owner.email },
  ]);
});

test('the owner can find deleted entries', async () => {
  const { owner, entry } = await dairyWithEntry();
  await owner.delete(`/collections/${entry.id}`);

  expect((await read(owner, '/collections?deleted=true')).items).toMatchObject([{ id: entry.id }]);
});

test('a collector cannot list deleted entries', async () => {
  const collector = await teammateOf((await dairyWithEntry()).owner, 'collector');

  expect((await collector.get('/collections?deleted=true')).status).toBe(403);
});

test('the pages of a long list hold each entry once', async () => {
  const { owner, milkman } = await dairyWithMilkman();
  for (const day of [1, 2, 2, 3, 3]) {
    await pushed(
      owner,
      'collection',
      Array.from({ length: 450 }, () => anEntry(milkman, { date: `2027-01-0${day}` })),
    );
  }

  const first = await read(owner, '/collections');
  const second = await read(owner, `/collections?after=${first.next}`);

  const ids = [...first.items, ...second.items].map((entry) => entry.id);
  expect([ids.length, new Set(ids).size, second.next]).toEqual([2250, 2250, null]);
});

test('an entry from a clock that is weeks ahead is refused for its date', async () => {
  const { owner, milkman } = await dairyWithMilkman();

  expect(
    (await owner.post('/collections', anEntry(milkman, { date: '2027-02-06' }))).body.code,
  ).toBe('future_date');
});
