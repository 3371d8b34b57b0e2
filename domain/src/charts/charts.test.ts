import { describe, expect, test } from 'vitest';
import { chartInForce, suggestedStart } from './chart-in-force.js';
import { chartSchema, tidyGrid } from './chart.js';
import { lookUpRate } from './rate-lookup.js';

function aChart(fields) {
  const chart = chartSchema.validateSync({
    id: '00000000-0000-4000-8000-000000000001',
    name: 'Cow',
    milkType: 'cow',
    mode: 'fat_snf',
    cells: [{ fat: 4, col: 8.5, rate: 38 }],
    ...fields,
  });
  return { ...chart, ...tidyGrid(chart) };
}

const aFormula = (baseRate, fatFactor, snfFactor) =>
  aChart({ mode: 'formula', baseRate, fatFactor, snfFactor });

describe('a grid', () => {
  const byClr = (betweenSteps) =>
    aChart({
      mode: 'fat_clr',
      betweenSteps,
      colSteps: [29],
      cells: [
        { fat: 4, col: 27, rate: 35 },
        { fat: 4, col: 28, rate: 36 },
        { fat: 4, col: 30, rate: 38 },
      ],
    });
  const atClr = (rule, clr) => lookUpRate(byClr(rule), { fat: 4, snf: 8, clr });

  test('readings are rounded to a tenth before the cell is found', () => {
    expect(lookUpRate(aChart({}), { fat: 3.95, snf: 8.45, clr: 29 }).rate).toBe(38);
  });

  test('the exact rule has no rate between steps', () => {
    expect(atClr('exact', 27.5)).toEqual({ rate: null, reason: 'between_steps' });
  });

  test('the lower rule takes the step below', () => {
    expect(atClr('lower', 27.9).rate).toBe(35);
  });

  test('the nearest rule takes the closer step', () => {
    expect(atClr('nearest', 27.4).rate).toBe(35);
  });

  test('a tie under the nearest rule goes up', () => {
    expect(atClr('nearest', 27.5).rate).toBe(36);
  });

  test.each(['exact', 'lower', 'nearest'])('%s gives no rate past the last column', (rule) => {
    expect(atClr(rule, 30.1)).toEqual({ rate: null, reason: 'outside_chart' });
  });

  test('an empty cell does not borrow its neighbour', () => {
    expect(atClr('lower', 29.2)).toEqual({ rate: null, reason: 'empty_cell' });
  });

  test('two rates for one cell are refused', () => {
    const cell = { fat: 4, col: 8.5, rate: 38 };
    expect(() => aChart({ cells: [cell, { ...cell, rate: 39 }] })).toThrow('chart_cell_repeated');
  });

  test('a FAT/SNF chart with CLR columns is refused', () => {
    expect(() => aChart({ cells: [{ fat: 4, col: 28, rate: 38 }] })).toThrow('snf_out_of_range');
  });
});

describe('a formula', () => {
  test('is exact, and rounded once', () => {
    expect(lookUpRate(aFormula(10, 4.25, 1.5), { fat: 3.5, snf: 8.2, clr: 28 }).rate).toBe(37.18);
  });

  test('keeps four decimals of a factor', () => {
    expect(lookUpRate(aFormula(0, 8.7516, 0), { fat: 6, snf: 9, clr: 29 }).rate).toBe(52.51);
  });

  test('has no rate when its result is not above zero', () => {
    expect(lookUpRate(aFormula(-50, 1, 1), { fat: 4, snf: 8, clr: 27 }).rate).toBeNull();
  });

  test('is refused without all three numbers', () => {
    expect(() => aFormula(10, null, 1)).toThrow('chart_formula_incomplete');
  });
});

describe('the chart in force', () => {
  const morning = { date: '2027-01-11', shift: 'AM' };
  const evening = { date: '2027-01-11', shift: 'PM' };
  const first = aChart({ name: 'First' });
  const fromEvening = aChart({ name: 'New', startDate: '2027-01-11', startShift: 'PM' });
  const anyMilk = aChart({ milkType: 'any', startDate: '2027-01-05', startShift: 'AM' });

  test('is the old one until the new one starts', () => {
    expect(chartInForce([first, fromEvening], 'cow', morning)).toBe(first);
  });

  test('is the new one from its first shift', () => {
    expect(chartInForce([first, fromEvening], 'cow', evening)).toBe(fromEvening);
  });

  test('is the type’s own, even when a chart for any milk is newer', () => {
    expect(chartInForce([anyMilk, first], 'cow', morning)).toBe(first);
  });

  test('is the chart for any milk while the type has none', () => {
    expect(chartInForce([anyMilk, fromEvening], 'cow', morning)).toBe(anyMilk);
  });

  test('is never a chart that is not a default', () => {
    expect(chartInForce([aChart({ isDefault: false })], 'cow', morning)).toBeNull();
  });

  test('a type’s first chart has no start', () => {
    expect(suggestedStart([first], 'buffalo', morning)).toBeNull();
  });

  test('a later chart starts with this shift', () => {
    expect(suggestedStart([first], 'cow', morning)).toEqual(morning);
  });
});
