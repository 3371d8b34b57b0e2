import { GRID_COLUMNS } from '../../charts/chart.js';
import { FAT_RANGE, USUAL_RATE_RANGE } from '../../milk/readings.js';
import { isWithin } from '../../numbers/decimal.js';
import { cellAt, isFigure, isWords, stepIn, type Cell, type Row } from './cells.js';
import { distinct, type AxisLabels } from './found-rate.js';
import { isRemark, type SortedRow } from './row-kinds.js';
import { axesIn, type Axis } from './words.js';

export interface GridLayout {
  /** The row of column steps. */
  top: SortedRow;
  /** The column of row steps. */
  side: number;
}

const ANY_STEP = { min: FAT_RANGE.min, max: GRID_COLUMNS.fat_clr.range.max };
/** Enough rows to see past a mistyped row head. */
const ROWS_TO_LOOK_AT = 3;

/** Leaves out a 0, which some analysers write in the corner. */
export const figuresIn = (row: Row) =>
  row.cells.filter((cell) => isFigure(cell) && cell.number !== 0);

export const isAxisLabel = (cell: Cell) =>
  isWords(cell) && cell.axes.length > 0 && !/\d/.test(cell.text);

export const mayBeStep = (cell: Cell) => isWithin(stepIn(cell) ?? 0, ANY_STEP);

/** A grid's top is a row of steps with row heads below and to the left. Null without one. */
export function findLayout(allRows: SortedRow[]): GridLayout | null {
  const rows = allRows.filter((row) => !isRemark(row));
  const layoutAt = (index: number) => {
    const top = rows[index];
    if (!top) return null;
    const side = sideOf(top, rows.slice(index + 1, index + 1 + ROWS_TO_LOOK_AT));
    return side === undefined ? null : { top, side };
  };

  const start = rows.findIndex(startsTable);
  if (start < 0) return null;
  // In a grid of one column that row already holds a rate, and the top is above it.
  return layoutAt(start) ?? layoutAt(rows.slice(0, start).map(topsOneColumn).lastIndexOf(true));
}

/** A title may hold several numbers too, but those are years, codes and phone numbers. */
function startsTable(row: SortedRow): boolean {
  if (row.kind !== 'figures' || row.cells.length < 2) return false;
  const figures = figuresIn(row);
  return figures.length > 1 && (figures.some(mayBeStep) || row.cells.some(isAxisLabel));
}

function topsOneColumn(row: Row): boolean {
  const [step] = figuresIn(row);
  if (!step || step.column === 0 || !mayBeStep(step)) return false;
  return row.cells.some(isAxisLabel) || !row.cells.some(isWords);
}

function sideOf(top: Row, below: Row[]): number | undefined {
  const corners = top.cells
    .slice(0, figuresIn(top)[0]?.column)
    .filter(({ column }) => below.some((row) => isFigure(cellAt(row, column))));
  const headsSerialNumbers = ({ column }: Cell) => below[0]?.cells[column]?.number === 1;
  const corner = corners.find(isAxisLabel) ?? corners.find((cell) => !headsSerialNumbers(cell));
  return (corner ?? corners.at(-1))?.column;
}

/** FAT and SNF are below any rate, and CLR goes in whole numbers. */
export function holdsOnlySteps(row: Row): boolean {
  const steps = figuresIn(row)
    .map(stepIn)
    .filter((step) => step !== null);
  const isClr = (step: number) => Number.isInteger(step) && step <= ANY_STEP.max;
  return (
    steps.length > 1 && (steps.every((step) => step < USUAL_RATE_RANGE.min) || steps.every(isClr))
  );
}

/** Such as "FAT/SNF, 8.4, 8.5". */
export function isLabelledHeader(row: Row): boolean {
  const head = row.cells.find((cell) => cell.text);
  return head !== undefined && isAxisLabel(head) && holdsOnlySteps(row);
}

/** From the corner, or else from a label over the steps or beside the row heads. */
export function labelsOf(header: Row, side: number, above?: Row, below?: Row): AxisLabels {
  const corner = cellAt(header, side);
  const [one, other] = corner.axes;
  if (pointsAcrossFirst(corner.text)) return { first: other, second: one };
  if (other) return { first: one, second: other };

  const beside = (row?: Row) => onlyAxisIn(row?.cells.slice(0, side + 1));
  const over = (row?: Row) => onlyAxisIn(row?.cells.slice(side + 1));
  return {
    // A label under the corner names the rows, which leaves the corner to name the columns.
    first: beside(below) ?? one ?? (over(above) && beside(above)),
    second: onlyAxisIn(figuresIn(header)) ?? over(above),
  };
}

/** The corner reads "side/top", unless an arrow says otherwise, as in "SNF → FAT ↓". */
function pointsAcrossFirst(corner: string): boolean {
  const arrow = corner.search(/→|->/);
  const before = corner.slice(0, arrow);
  return arrow >= 0 && !before.includes('↓') && axesIn(before).length < 2;
}

function onlyAxisIn(cells: Cell[] = []): Axis | undefined {
  const axes = distinct(cells.flatMap((cell) => cell.axes));
  return axes.length === 1 ? axes[0] : undefined;
}
