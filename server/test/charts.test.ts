import { describe, expect, test } from 'vitest';
import {
  aChart,
  anEntry,
  corrected,
  dairyWithEntry,
  newOwner,
  read,
  saved,
} from './support/dairy.js';
import { finalize, generate } from './support/money.js';

const defaultsOf = async (owner) =>
  (await read(owner, '/charts')).items
    .filter((chart) => chart.isDefault)
    .map((chart) => chart.name)
    .sort();

test('a chart comes back with its empty rows', async () => {
  const owner = await newOwner();
  const { id } = await saved(owner, 'charts', aChart({ fatSteps: [4.1] }));

  expect(await read(owner, `/charts/${id}`)).toMatchObject({
    fatSteps: [4, 4.1],
    colSteps: [8.5],
    cells: [{ fat: 4, col: 8.5, rate: 38 }],
  });
});

test('a formula keeps four decimals', async () => {
  const owner = await newOwner();
  const { id } = await saved(
    owner,
    'charts',
    aChart({ mode: 'formula', baseRate: 0, fatFactor: 8.7516, snfFactor: 0 }),
  );

  expect((await read(owner, `/charts/${id}`)).fatFactor).toBe(8.7516);
});

test('a default replaces the one with the same type and start', async () => {
  const owner = await newOwner();
  await saved(owner, 'charts', aChart({ name: 'Old' }));
  await saved(owner, 'charts', aChart({ name: 'New' }));

  expect(await defaultsOf(owner)).toEqual(['New']);
});

test('a default with a later start leaves the earlier one in place', async () => {
  const owner = await newOwner();
  await saved(owner, 'charts', aChart({ name: 'Old' }));
  await saved(owner, 'charts', aChart({ name: 'New', startDate: '2027-01-11', startShift: 'AM' }));

  expect(await defaultsOf(owner)).toEqual(['New', 'Old']);
});

test('a deleted chart reaches devices as deleted', async () => {
  const owner = await newOwner();
  const chart = await saved(owner, 'charts', aChart());
  const { cursor } = await read(owner, '/sync');
  await owner.delete(`/charts/${chart.id}`);

  expect((await read(owner, `/sync?since=${cursor}`)).charts).toMatchObject([
    { deletedAt: expect.any(String) },
  ]);
});

describe('re-rating', () => {
  async function dairyWithRaisedChart(entryFields) {
    const dairy = await dairyWithEntry(entryFields);
    await saved(dairy.owner, 'charts', aChart());
    await saved(
      dairy.owner,
      'charts',
      aChart({
        startDate: '2027-01-05',
        startShift: 'AM',
        cells: [{ fat: 4, col: 8.5, rate: 40 }],
      }),
    );
    return dairy;
  }
  const rateAfterReRating = async (owner, entry) => {
    await owner.post('/re-rating').expect(200);
    return (await read(owner, `/collections/${entry.id}`)).rate;
  };

  test('a new chart changes no entry by itself', async () => {
    const { owner, entry } = await dairyWithRaisedChart();

    expect((await read(owner, `/collections/${entry.id}`)).rate).toBe(38);
  });

  test('the preview gives the old and new amount per milkman', async () => {
    const { owner, milkman } = await dairyWithRaisedChart();

    expect((await read(owner, '/re-rating')).milkmen).toEqual([
      { milkmanId: milkman.id, entries: 1, oldAmount: 380, newAmount: 400 },
    ]);
  });

  test('the new rate reaches devices without a new updatedAt', async () => {
    const { owner, entry } = await dairyWithRaisedChart();
    const { cursor } = await read(owner, '/sync');
    await owner.post('/re-rating');

    expect((await read(owner, `/sync?since=${cursor}`)).collections).toEqual([
      { ...entry, rate: 40, amount: 400 },
    ]);
  });

  test('running it twice changes nothing', async () => {
    const { owner } = await dairyWithRaisedChart();
    await owner.post('/re-rating');

    expect((await owner.post('/re-rating')).body).toEqual({ entries: 0 });
  });

  test('a correction of litres made before it was heard of does not undo it', async () => {
    const { owner, entry } = await dairyWithRaisedChart();
    await owner.post('/re-rating');

    expect((await saved(owner, 'collections', corrected(entry, { qtyL: 11 }))).amount).toBe(440);
  });

  test('an entry before the start keeps its rate', async () => {
    const { owner, milkman } = await dairyWithRaisedChart();
    const earlier = await saved(
      owner,
      'collections',
      anEntry(milkman, { date: '2027-01-04', shift: 'PM' }),
    );

    expect(await rateAfterReRating(owner, earlier)).toBe(38);
  });

  test.each([
    ['typedRates', { rateOverridden: true }],
    ['withoutRate', { fat: 6.2 }],
  ])('%s are counted and left alone', async (count, fields) => {
    const { owner, entry } = await dairyWithRaisedChart(fields);

    expect(await read(owner, '/re-rating')).toMatchObject({ entries: 0, [count]: 1 });
    expect(await rateAfterReRating(owner, entry)).toBe(38);
  });

  test('entries in a final bill are counted and left alone', async () => {
    const { owner, entry } = await dairyWithRaisedChart();
    await finalize(owner, (await generate(owner))[0]).expect(200);

    expect(await read(owner, '/re-rating')).toMatchObject({ entries: 0, inFinalBills: 1 });
    expect(await rateAfterReRating(owner, entry)).toBe(38);
  });
});
