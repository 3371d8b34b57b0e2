import { RATE_RANGE } from '../milk/readings.js';
import { isWithin, sum } from '../numbers/decimal.js';
import { tidyGrid, type RateGrid } from './chart.js';
import type { CellPlace } from './grid.js';

/** A null rate empties the cell. */
export function withRate(grid: RateGrid, { fat, col }: CellPlace, rate: number | null): RateGrid {
  const others = grid.cells.filter((cell) => cell.fat !== fat || cell.col !== col);
  return tidyGrid({ ...grid, cells: rate === null ? others : [...others, { fat, col, rate }] });
}

export function withRow(grid: RateGrid, fat: number): RateGrid {
  return tidyGrid({ ...grid, fatSteps: [...grid.fatSteps, fat] });
}

export function withColumn(grid: RateGrid, col: number): RateGrid {
  return tidyGrid({ ...grid, colSteps: [...grid.colSteps, col] });
}

export function withoutRow(grid: RateGrid, fat: number): RateGrid {
  return {
    fatSteps: grid.fatSteps.filter((step) => step !== fat),
    colSteps: grid.colSteps,
    cells: grid.cells.filter((cell) => cell.fat !== fat),
  };
}

export function withoutColumn(grid: RateGrid, col: number): RateGrid {
  return {
    fatSteps: grid.fatSteps,
    colSteps: grid.colSteps.filter((step) => step !== col),
    cells: grid.cells.filter((cell) => cell.col !== col),
  };
}

/** A negative amount lowers the rates. Null when that would take one out of range. */
export function withRatesRaised(grid: RateGrid, amount: number): RateGrid | null {
  const cells = grid.cells.map((cell) => ({ ...cell, rate: sum([cell.rate, amount]) }));
  const { fatSteps, colSteps } = grid;
  return cells.every((cell) => isWithin(cell.rate, RATE_RANGE))
    ? { fatSteps, colSteps, cells }
    : null;
}
