import { describe, expect, test } from 'vitest';
import { doubtsAbout } from './doubts.js';
import { withColumn, withoutRow, withRate, withRatesRaised } from './grid-edits.js';
import { cellAfter, hasWideSteps } from './grid.js';
import { gridFromPlan, gridPlanSchema } from './new-grid.js';

const plan = {
  fatFrom: 3.9,
  fatTo: 4.1,
  fatStep: 0.1,
  colFrom: 8.3,
  colTo: 8.5,
  colStep: 0.1,
  firstRate: 37.1,
  perRow: 0.4,
  perColumn: 0.25,
};
const grid = gridFromPlan(plan);
const middle = { fat: 4, col: 8.4 };

describe('a new grid', () => {
  test('grows from its first cell by a step per row and column', () => {
    expect(grid.cells.at(-1)).toEqual({ fat: 4.1, col: 8.5, rate: 38.4 });
  });

  test('starts empty without a first rate', () => {
    expect(gridFromPlan({ ...plan, firstRate: null })).toEqual({
      fatSteps: [3.9, 4, 4.1],
      colSteps: [8.3, 8.4, 8.5],
      cells: [],
    });
  });

  test('cannot run backwards', () => {
    expect(() => gridPlanSchema('fat_snf').validateSync({ ...plan, fatTo: 3 })).toThrow(
      'range_backwards',
    );
  });

  test('needs a between-steps rule only when its steps are wider than a tenth', () => {
    expect([hasWideSteps(grid), hasWideSteps(withColumn(grid, 9))]).toEqual([false, true]);
  });
});

describe('editing', () => {
  test('raising adds the amount to every rate exactly', () => {
    expect(
      withRatesRaised(grid, 0.1)
        .cells.slice(0, 2)
        .map((cell) => cell.rate),
    ).toEqual([37.2, 37.45]);
  });

  test('lowering a rate to nothing is refused', () => {
    expect(withRatesRaised(grid, -37.1)).toBeNull();
  });

  test('removing a row removes its rates', () => {
    expect(withoutRow(grid, 4).cells.map((cell) => cell.fat)).not.toContain(4);
  });

  test('after the end of a row comes the start of the next', () => {
    expect(cellAfter(grid, { fat: 3.9, col: 8.5 })).toEqual({ fat: 4, col: 8.3 });
  });
});

describe('doubts', () => {
  test('a steady chart raises none', () => {
    expect(doubtsAbout(grid, 'fat_snf')).toEqual([]);
  });

  test('a slipped decimal point is blamed on that cell alone', () => {
    expect(doubtsAbout(withRate(grid, middle, 3.78), 'fat_snf')).toMatchObject([
      { code: 'rate_far_below', cell: middle },
    ]);
  });

  test('a rate above that of better milk is pointed out', () => {
    expect(doubtsAbout(withRate(grid, middle, 38.1), 'fat_snf')).toMatchObject([
      { code: 'rate_falls', cell: middle, details: { nextCell: 'FAT 4.0, SNF 8.5' } },
    ]);
  });

  test('rates per kilo of fat are pointed out', () => {
    expect(doubtsAbout(withRatesRaised(grid, 700), 'fat_snf')).toMatchObject([
      { code: 'rates_not_per_litre' },
    ]);
  });
});
