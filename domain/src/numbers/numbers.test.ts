import { expect, test } from 'vitest';
import { amountFor, roundTo, subtract, sum } from './decimal.js';
import { formatQuantity, formatRupees } from './format.js';
import { typedNumber } from './typed-number.js';

test.each([
  [1.5, 38.15, 57.23],
  [0.5, 40.05, 20.03],
])('half a paisa rounds up: %s L at %s is %s', (litres, rate, amount) => {
  expect(amountFor(litres, rate)).toBe(amount);
});

test('a reading rounds as it was written', () => {
  expect([roundTo(4.35, 1), roundTo(8.45, 1)]).toEqual([4.4, 8.5]);
});

test('a sum carries no float noise', () => {
  expect(sum([0.1, 0.2])).toBe(0.3);
});

test('deductions carry no float noise', () => {
  expect(subtract(1000.1, 20.2, 0.7)).toBe(979.2);
});

test.each([
  [0, '₹0.00'],
  [980, '₹980.00'],
  [123456, '₹1,23,456.00'],
  [12345678.5, '₹1,23,45,678.50'],
  [-500, '−₹500.00'],
])('%s rupees show as %s', (amount, text) => {
  expect(formatRupees(amount)).toBe(text);
});

test('a quantity shows only the decimals it has', () => {
  expect([formatQuantity(4120.5), formatQuantity(10)]).toEqual(['4,120.5', '10']);
});

test.each([
  [' 10.5 ', 10.5],
  ['१०.५', 10.5],
  ['.5', 0.5],
  ['1,23,456.50', 123456.5],
])('typing %j gives %s', (text, value) => {
  expect(typedNumber(text)).toBe(value);
});

test.each(['', '.', '10,5', '1e3', '1 0', '0x10'])('typing %j gives no number', (text) => {
  expect(typedNumber(text)).toBeNull();
});
