import Big from 'big.js';
import { RATE_RANGE, type Readings } from '../milk/readings.js';
import { isWithin, roundTo, subtract } from '../numbers/decimal.js';
import type { BetweenSteps, ChartRates, RateCell } from './chart.js';

export type NoRateReason =
  'no_chart' | 'outside_chart' | 'between_steps' | 'empty_cell' | 'formula_out_of_range';

/** `cell` is the one that gave the rate, and null for a formula. */
export type RateLookup =
  { rate: number; cell: RateCell | null } | { rate: null; reason: NoRateReason };

/** The one place where milk gets its price per litre. */
export function lookUpRate(chart: ChartRates | null, readings: Readings): RateLookup {
  if (!chart) return { rate: null, reason: 'no_chart' };
  const fat = roundTo(readings.fat, 1);
  const snf = roundTo(readings.snf, 1);
  if (chart.mode === 'formula') return rateByFormula(chart, fat, snf);
  return rateInGrid(chart, fat, chart.mode === 'fat_clr' ? roundTo(readings.clr, 1) : snf);
}

function rateByFormula(chart: ChartRates, fat: number, snf: number): RateLookup {
  const forFat = Big(fat).times(chart.fatFactor ?? 0);
  const forSnf = Big(snf).times(chart.snfFactor ?? 0);
  const rate = roundTo(forFat.plus(forSnf).plus(chart.baseRate ?? 0), 2);
  return isWithin(rate, RATE_RANGE)
    ? { rate, cell: null }
    : { rate: null, reason: 'formula_out_of_range' };
}

function rateInGrid(chart: ChartRates, fat: number, col: number): RateLookup {
  const rows = stepsAround(fat, chart.fatSteps);
  const columns = stepsAround(col, chart.colSteps);
  if (!rows || !columns) return { rate: null, reason: 'outside_chart' };

  const row = chooseStep(fat, rows, chart.betweenSteps);
  const column = chooseStep(col, columns, chart.betweenSteps);
  if (row === null || column === null) return { rate: null, reason: 'between_steps' };

  const cell = chart.cells.find((each) => each.fat === row && each.col === column);
  return cell ? { rate: cell.rate, cell } : { rate: null, reason: 'empty_cell' };
}

interface Neighbours {
  below: number;
  above: number;
}

function stepsAround(reading: number, steps: number[]): Neighbours | null {
  const below = steps.filter((step) => step <= reading).at(-1);
  const above = steps.find((step) => step >= reading);
  return below === undefined || above === undefined ? null : { below, above };
}

function chooseStep(reading: number, { below, above }: Neighbours, rule: BetweenSteps) {
  if (below === reading || rule === 'lower') return below;
  if (rule === 'exact') return null;
  return subtract(reading, below) < subtract(above, reading) ? below : above;
}
