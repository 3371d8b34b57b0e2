import { describe, expect, test } from 'vitest';
import { stepsBetween } from '../charts/grid.js';
import { DEFAULT_CLR_CONSTANTS } from '../milk/clr.js';
import { FAT_RANGE, SNF_RANGE } from '../milk/readings.js';
import { typedValues, typingOf } from './typed-values.js';
import {
  editText,
  emptyTyping,
  focusField,
  pressBackspace,
  pressKey,
  shownText,
  slipIn,
} from './typing.js';

const context = {
  date: '2027-01-07',
  shift: 'AM',
  milkType: 'cow',
  chart: null,
  constants: DEFAULT_CLR_CONSTANTS,
};
const type = (keys, typing = emptyTyping('fat')) => [...keys].reduce(pressKey, typing);

/** Types FAT, then Next if the cursor is still there, then SNF. Null when Save would not save. */
function readingsSaved(fatKeys, snfKeys) {
  const afterFat = type(fatKeys);
  const waitsForNext = afterFat.field === 'fat' && afterFat.keys.fat !== '';
  const typing = type(snfKeys, waitsForNext ? focusField(afterFat, 'snf') : afterFat);
  const { readings } = typedValues(typing, context);
  return readings && !slipIn(typing) ? [readings.fat, readings.snf] : null;
}

const HABITS = {
  'without a point': (value) => value.toFixed(1).replace('.', ''),
  'with a point': (value) => value.toFixed(1),
  'with a point and two decimals': (value) => `${value.toFixed(1)}3`,
  'with a point only where needed': (value) => String(value),
  'without a point or a last zero': (value) => String(value).replace('.', ''),
  'with two decimals and no point': (value) => `${value.toFixed(1).replace('.', '')}3`,
};
const EVERY_PAIR = stepsBetween(FAT_RANGE, 0.1).flatMap((fat) =>
  stepsBetween(SNF_RANGE, 0.1).map((snf) => [fat, snf]),
);
const savedIn = (habit, pair) => readingsSaved(...pair.map(HABITS[habit]));

test.each(Object.keys(HABITS).slice(0, 3))('every reading typed %s is saved as meant', (habit) => {
  expect(EVERY_PAIR.map((pair) => savedIn(habit, pair))).toEqual(EVERY_PAIR);
});

test.each(Object.keys(HABITS).slice(3))('no reading typed %s is saved wrong', (habit) => {
  expect(EVERY_PAIR.map((pair) => savedIn(habit, pair) ?? pair)).toEqual(EVERY_PAIR);
});

test('4.28 does not spill into SNF', () => {
  expect(type('4.28')).toMatchObject({ field: 'fat', keys: { snf: '' } });
});

test.each([
  ['12', '12'],
  ['105', '10.5'],
])('FAT typed %s shows %s and waits for Next', (keys, shown) => {
  expect([shownText(type(keys), 'fat'), type(keys).field]).toEqual([shown, 'fat']);
});

test('a digit after a complete SNF asks for the readings again', () => {
  expect(type('42885')).toMatchObject({
    slip: 'digit_over',
    field: 'fat',
    keys: { fat: '', snf: '' },
  });
});

test('a one-digit SNF without a point is a slip', () => {
  expect(slipIn(type('487'))).toBe('digit_short');
});

test.each(['litres', 'clr'])('%s never guesses a point', (field) => {
  expect(shownText(type('28', emptyTyping(field)), field)).toBe('28');
});

test('a digit replaces the value of a field just entered', () => {
  expect(shownText(type('5', focusField(type('42'), 'fat')), 'fat')).toBe('5');
});

test('backspace on an empty field steps back', () => {
  expect(pressBackspace(type('42')).field).toBe('fat');
});

test('a hardware key that lands on FAT after the cursor left goes to SNF', () => {
  expect(editText(type('42'), 'fat', '4.28').keys).toMatchObject({ fat: '42', snf: '8' });
});

describe('a correction', () => {
  const original = {
    ...context,
    qtyL: 10,
    fat: 3.4,
    snf: 7.8,
    clr: 27,
    typedReading: 'clr',
    rate: 34,
    rateOverridden: false,
  };
  const chart = { mode: 'formula', baseRate: 50, fatFactor: 0, snfFactor: 0 };
  const retyped = (field, keys, changes) => {
    const { original: entry = original } = changes ?? {};
    return typedValues(type(keys, focusField(typingOf(entry, 1), field)), {
      ...context,
      chart,
      original,
      ...changes,
    });
  };

  test('of litres keeps the rate on the slip', () => {
    expect(retyped('litres', '12').rate).toBe(34);
  });

  test('of litres keeps the readings under new constants', () => {
    const constants = { clrFatFactor: 0.25, clrConstant: 0.6 };
    expect(retyped('litres', '12', { constants }).readings).toEqual({
      fat: 3.4,
      snf: 7.8,
      clr: 27,
    });
  });

  test('of FAT looks the rate up again', () => {
    expect(retyped('fat', '35').rate).toBe(50);
  });

  test.each([{ date: '2027-01-06' }, { shift: 'PM' }, { milkType: 'mixed' }])(
    'to %o looks the rate up again',
    (change) => {
      expect(retyped('litres', '10', change).rate).toBe(50);
    },
  );

  test('of FAT keeps a typed rate', () => {
    expect(retyped('fat', '35', { original: { ...original, rateOverridden: true } }).rate).toBe(34);
  });
});
