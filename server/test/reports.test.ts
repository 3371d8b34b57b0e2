import { expect, test } from 'vitest';
import { anEntry, dairyWithEntry, newOwner, pushed, read, saved } from './support/dairy.js';
import { aTrade, newShop, withId } from './support/shop.js';

const JANUARY = 'from=2027-01-01&to=2027-01-31';

test('UPI and card are digital, and credit is only credit', async () => {
  const { owner, product, customer } = await newShop();
  await pushed(
    owner,
    'sale',
    ['cash', 'upi', 'card', 'credit'].map((mode) => aTrade(product, customer, { mode })),
  );

  expect(await read(owner, `/reports/sales?${JANUARY}`)).toMatchObject({
    cash: 200,
    digital: 400,
    credit: 200,
    total: 800,
  });
});

test('the collection summary weights its averages by litres, and skips deleted entries', async () => {
  const { owner, milkman } = await dairyWithEntry({ qtyL: 6 });
  await saved(owner, 'collections', anEntry(milkman, { date: '2027-01-06', qtyL: 4, fat: 4.5 }));
  await saved(
    owner,
    'collections',
    anEntry(milkman, { fat: 9, deletedAt: '2027-01-06T00:00:00Z' }),
  );

  expect(await read(owner, `/reports/collections?${JANUARY}`)).toMatchObject({
    averageFat: 4.2,
    days: [
      { date: '2027-01-05', averageFat: 4 },
      { date: '2027-01-06', averageFat: 4.5 },
    ],
    milkmen: [{ litres: 10, averageFat: 4.2 }],
  });
});

test('expenses are added up by category', async () => {
  const owner = await newOwner();
  for (const [category, amount] of [
    ['Diesel', 100.1],
    ['बिजली', 50],
    ['Diesel', 0.2],
  ]) {
    await saved(owner, 'expenses', withId({ date: '2027-01-05', category, amount }));
  }

  expect((await read(owner, `/reports/expenses?${JANUARY}`)).items).toEqual([
    { category: 'Diesel', amount: 100.3 },
    { category: 'बिजली', amount: 50 },
  ]);
});
