import { expect, test } from 'vitest';
import { clrFrom, DEFAULT_CLR_CONSTANTS, snfFrom } from './clr.js';

test('FAT 4.0 and SNF 8.5 give CLR 29.2 by default', () => {
  expect(clrFrom(4, 8.5, DEFAULT_CLR_CONSTANTS)).toBe(29.2);
});

test('the same milk gives CLR 28.6 with the constants 0.25 and 0.35', () => {
  expect(clrFrom(4, 8.5, { clrFatFactor: 0.25, clrConstant: 0.35 })).toBe(28.6);
});

test('a lactometer reading gives the SNF', () => {
  expect(snfFrom(3.4, 27, DEFAULT_CLR_CONSTANTS)).toBe(7.8);
});
