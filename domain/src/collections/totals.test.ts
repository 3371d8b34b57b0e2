import { expect, test } from 'vitest';
import { totalsOf } from './totals.js';

test('average FAT is weighted by litres', () => {
  const totals = totalsOf([
    { qtyL: 6, fat: 4, snf: 8.5, amount: 228 },
    { qtyL: 4, fat: 4.5, snf: 8.5, amount: 160 },
  ]);

  expect(totals.averageFat).toBe(4.2);
});

test('no milk has no averages', () => {
  expect(totalsOf([])).toEqual({
    entries: 0,
    litres: 0,
    averageFat: null,
    averageSnf: null,
    amount: 0,
  });
});
