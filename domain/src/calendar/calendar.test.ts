import { expect, test } from 'vitest';
import { addDays, dayInIndia, isDay } from './dates.js';
import { cycleBefore, cycleOf, periodSchema } from './periods.js';
import { shiftAt } from './shifts.js';

test('five in the morning in India belongs to that day', () => {
  expect(dayInIndia(new Date('2027-01-07T05:00:00+05:30'))).toBe('2027-01-07');
});

test('the morning shift lasts until noon', () => {
  expect(shiftAt(new Date(2027, 0, 7, 11, 59))).toEqual({ date: '2027-01-07', shift: 'AM' });
});

test('the evening shift starts at noon', () => {
  expect(shiftAt(new Date(2027, 0, 7, 12, 0)).shift).toBe('PM');
});

test('adding days passes through a leap day', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});

test.each(['2027-02-29', '2027-13-01', '07-01-2027', '२०२७-०१-०७'])('%s is not a day', (text) => {
  expect(isDay(text)).toBe(false);
});

test.each([
  ['2027-01-10', '2027-01-01', '2027-01-10'],
  ['2027-01-11', '2027-01-11', '2027-01-20'],
  ['2027-01-21', '2027-01-21', '2027-01-31'],
  ['2028-02-25', '2028-02-21', '2028-02-29'],
])('%s is in the cycle from %s to %s', (day, from, to) => {
  expect(cycleOf(day)).toEqual({ from, to });
});

test('the cycle before the first of a year ends the year before', () => {
  expect(cycleBefore('2027-01-07')).toEqual({ from: '2026-12-21', to: '2026-12-31' });
});

test('a period cannot end before it starts', () => {
  expect(() => periodSchema.validateSync({ from: '2027-01-02', to: '2027-01-01' })).toThrow(
    'period_backwards',
  );
});
