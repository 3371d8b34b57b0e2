import { expect, test } from 'vitest';
import { deliversOn } from './subscription.js';
import { totalOfLines } from './trade.js';

const alternate = (startDate) => ({ frequency: 'alternate', startDate, paused: false });

test.each([
  [
    'the end of a month',
    '2027-01-29',
    ['2027-01-30', '2027-01-31', '2027-02-01', '2027-02-02'],
    ['2027-01-31', '2027-02-02'],
  ],
  [
    'a leap day',
    '2028-02-27',
    ['2028-02-28', '2028-02-29', '2028-03-01', '2028-03-02'],
    ['2028-02-29', '2028-03-02'],
  ],
])('alternate days keep their beat across %s', (_, start, days, delivered) => {
  expect(days.filter((day) => deliversOn(alternate(start), day))).toEqual(delivered);
});

test('nothing is delivered before the start date', () => {
  expect(deliversOn(alternate('2027-01-10'), '2027-01-08')).toBe(false);
});

test('nothing is delivered while paused', () => {
  expect(deliversOn({ ...alternate('2027-01-10'), paused: true }, '2027-01-10')).toBe(false);
});

test('a total is the sum of its rounded lines', () => {
  const line = { qty: 0.5, price: 40.05 };
  expect(totalOfLines([line, line])).toBe(40.06);
});
