import { USUAL_RATE_RANGE } from '../milk/readings.js';
import { isWithin, median } from '../numbers/decimal.js';
import { formatRate } from '../numbers/format.js';
import type { Problem } from '../problems/problem.js';
import { cellKey, type GridMode, type RateCell, type RateGrid } from './chart.js';
import { cellName } from './grid.js';

/** Something in a chart that is allowed, but is probably a typing mistake. */
export interface Doubt extends Problem {
  /** Null when the doubt is about the whole chart. */
  cell: RateCell | null;
}

/** A rate this many times its neighbour is more than a step in quality. */
const FAR = 1.25;

export function doubtsAbout(grid: RateGrid, mode: GridMode): Doubt[] {
  const neighboursOf = neighbourFinder(grid);
  const byFatAlone = paysByFatAlone(grid);
  const describe = (cell: RateCell) => ({
    rate: formatRate(cell.rate),
    cell: cellName(cell, mode),
  });

  const far = grid.cells.flatMap((cell): Doubt[] => {
    const { better, poorer } = neighboursOf(cell);
    // A chart by FAT alone repeats a mistyped rate along its whole row.
    const neighbours = [...better, ...poorer].filter(
      (other) => !byFatAlone || other.fat !== cell.fat,
    );
    const code = farFrom(neighbours, cell);
    return code ? [{ code, cell, details: describe(cell) }] : [];
  });

  const farCells = new Set(far.map((doubt) => doubt.cell));
  const falling = grid.cells.flatMap((cell): Doubt[] => {
    const next = neighboursOf(cell).better.find(
      (each) => each.rate < cell.rate && !farCells.has(each),
    );
    if (!next || farCells.has(cell)) return [];
    const details = {
      ...describe(cell),
      nextRate: formatRate(next.rate),
      nextCell: cellName(next, mode),
    };
    return [{ code: 'rate_falls', cell, details }];
  });

  return [...unitDoubt(grid), ...far, ...falling];
}

function unitDoubt({ cells }: RateGrid): Doubt[] {
  const middle = median(cells.map((cell) => cell.rate));
  if (cells.length === 0 || isWithin(middle, USUAL_RATE_RANGE)) return [];
  return [{ code: 'rates_not_per_litre', cell: null, details: { rate: formatRate(middle) } }];
}

function paysByFatAlone({ cells }: RateGrid): boolean {
  const rateByFat = new Map(cells.map(({ fat, rate }) => [fat, rate]));
  return cells.every(({ fat, rate }) => rate === rateByFat.get(fat));
}

function farFrom(neighbours: RateCell[], cell: RateCell) {
  if (neighbours.length === 0) return null;
  if (neighbours.every((other) => isFarAbove(other, cell))) return 'rate_far_below';
  return neighbours.every((other) => isFarAbove(cell, other)) ? 'rate_far_above' : null;
}

/** A rate may grow as fast as the FAT does, which is a third from FAT 3 to FAT 4. */
function isFarAbove(cell: RateCell, other: RateCell): boolean {
  return cell.rate > other.rate * FAR * Math.max(1, cell.fat / other.fat);
}

function neighbourFinder({ fatSteps, colSteps, cells }: RateGrid) {
  const byKey = new Map(cells.map((cell) => [cellKey(cell.fat, cell.col), cell]));
  const table = fatSteps.map((fat) => colSteps.map((col) => byKey.get(cellKey(fat, col))));
  return ({ fat, col }: RateCell) => {
    const row = fatSteps.indexOf(fat);
    const column = colSteps.indexOf(col);
    const stepAway = (step: number) =>
      [table[row]?.[column + step], table[row + step]?.[column]].filter(
        (cell) => cell !== undefined,
      );
    return { better: stepAway(1), poorer: stepAway(-1) };
  };
}
