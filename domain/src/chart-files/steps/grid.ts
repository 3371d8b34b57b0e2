import { cellAt, isBlank, isFigure, readStep, stepIn, type Cell, type Row } from './cells.js';
import type { AxisLabels, FoundRate } from './found-rate.js';
import {
  figuresIn,
  findLayout,
  holdsOnlySteps,
  isAxisLabel,
  labelsOf,
  type GridLayout,
} from './grid-layout.js';
import { followsGap, isRemark, isUsualRate, milkOver, type SortedRow } from './row-kinds.js';

/** One of the grids that stand side by side under a header. Most files have only one. */
interface Grid {
  header: Row;
  side: number;
  lastColumn: number;
  labels: AxisLabels;
}

/** Reads steps across the top and down the side. Null when no row of steps tops the rates. */
export function readGrid(rows: SortedRow[]): FoundRate[] | null {
  const layout = findLayout(rows);
  if (!layout) return null;
  const isHeader = headerTest(layout, rows);

  const rates: FoundRate[] = [];
  let grids: Grid[] = [];
  rows.forEach((row, index) => {
    if (row.line < layout.top.line || isRemark(row)) return;
    const above = rows[index - 1];
    const below = rows[index + 1];
    if (isHeader(row, above, below)) grids = gridsUnder(row, layout.side, above, below);
    else if (!isFootnote(row, layout.side)) {
      for (const rate of ratesInRow(row, grids)) rates.push(rate);
    }
  });
  return rates;
}

/** A header comes again on each printed page, for further columns, or for another milk. */
function headerTest({ top, side }: GridLayout, rows: SortedRow[]) {
  const stepsOf = (row: Row) => figuresIn(row).map(stepIn).join();
  const topSteps = stepsOf(top);
  const topCorner = cellAt(top, side).text;
  const firstHead = rows.find((row) => row.line > top.line && !isRemark(row))?.cells[side]?.text;

  return (row: SortedRow, above?: SortedRow, below?: Row): boolean => {
    const head = cellAt(row, side);
    if (isFigure(head) && head.number !== 0) return false;
    if (stepsOf(row) === topSteps || (isAxisLabel(head) && head.text === topCorner)) return true;

    const hasCorner = isAxisLabel(head) || (isBlank(head) && followsGap(row, above));
    if (!hasCorner || !holdsOnlySteps(row)) return false;
    if (head.axes.length > 1 || !row.cells.some(isUsualRate)) return true;
    // CLR steps look like rates in whole rupees, so something else must show a new table.
    const startsOver = below !== undefined && cellAt(below, side).text === firstHead;
    return startsOver || milkOver(row, side, Infinity) !== milkOver(top, side, Infinity);
  };
}

/** Each further corner in the header starts another grid, or repeats the row heads on the right. */
function gridsUnder(header: Row, firstSide: number, above?: Row, below?: Row): Grid[] {
  const repeatsHeads = (column: number) =>
    !below || cellAt(below, column).number === cellAt(below, firstSide).number;
  const corners = header.cells
    .slice(figuresIn(header)[0]?.column)
    .filter(isAxisLabel)
    .filter(({ column }) => isFigure(cellAt(header, column + 1)) || repeatsHeads(column));
  const sides = [firstSide, ...corners.map((corner) => corner.column)];
  const firstLabels = labelsOf(header, firstSide, above, below);
  return sides.map((side, index) => ({
    header,
    side,
    lastColumn: (sides[index + 1] ?? Infinity) - 1,
    labels: cellAt(header, side).axes.length > 1 ? labelsOf(header, side) : firstLabels,
  }));
}

/** "Bonus, 2" is one. "four, 38" is not, since skipping it could lose a rate. */
function isFootnote(row: SortedRow, side: number): boolean {
  if (row.kind !== 'caption') return false;
  const rest = row.cells.slice(side + 1);
  return isFigure(cellAt(row, side)) ? rest.every(isBlank) : !rest.some(isUsualRate);
}

function ratesInRow(row: SortedRow, grids: Grid[]): FoundRate[] {
  const rates: FoundRate[] = [];
  for (const { header, side, lastColumn, labels } of grids) {
    if (side >= row.cells.length) break;
    const head = cellAt(row, side);
    const milk = milkOver(row, side, lastColumn);
    for (const cell of row.cells.slice(side + 1, lastColumn + 1)) {
      const step = cellAt(header, cell.column);
      if (isOutsideGrid(cell, head, step)) continue;
      rates.push({ first: readStep(head, cell), second: readStep(step, cell), labels, cell, milk });
    }
  }
  return rates;
}

/** A comment beside the grid, or the space under a grid that is shorter than its neighbour. */
function isOutsideGrid(cell: Cell, head: Cell, step: Cell): boolean {
  return (!isFigure(cell) && !isFigure(step)) || (isBlank(cell) && isBlank(head));
}
