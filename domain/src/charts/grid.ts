import { formatReading } from '../numbers/format.js';
import { subtract, type Range } from '../numbers/decimal.js';
import { cellKey, GRID_COLUMNS, type GridMode, type RateCell, type RateGrid } from './chart.js';

export type CellPlace = Pick<RateCell, 'fat' | 'col'>;

export function ratesByCell({ cells }: RateGrid): Map<string, number> {
  return new Map(cells.map((cell) => [cellKey(cell.fat, cell.col), cell.rate]));
}

/** FAT 4.0, SNF 8.5 */
export function cellName({ fat, col }: CellPlace, mode: GridMode): string {
  return `FAT ${formatReading(fat)}, ${GRID_COLUMNS[mode].name} ${formatReading(col)}`;
}

export function stepsBetween({ min, max }: Range, step: number): number[] {
  const tenths = (value: number) => Math.round(value * 10);
  const count = Math.floor((tenths(max) - tenths(min)) / tenths(step)) + 1;
  return Array.from({ length: count }, (_, index) => (tenths(min) + index * tenths(step)) / 10);
}

/** Whether a reading can fall between two steps, so that the between-steps rule matters. */
export function hasWideSteps({ fatSteps, colSteps }: RateGrid): boolean {
  const hasGap = (steps: number[]) =>
    steps.some((step, index) => subtract(step, steps[index - 1] ?? step) > 0.1);
  return hasGap(fatSteps) || hasGap(colSteps);
}

/** The next cell in reading order, or null after the last. */
export function cellAfter({ fatSteps, colSteps }: RateGrid, place: CellPlace): CellPlace | null {
  const col = colSteps.find((step) => step > place.col);
  if (col !== undefined) return { fat: place.fat, col };
  const fat = fatSteps.find((step) => step > place.fat);
  return fat === undefined || colSteps[0] === undefined ? null : { fat, col: colSteps[0] };
}
