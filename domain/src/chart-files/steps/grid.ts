import { cellAt, hasNumber, readStep, type Cell, type Row } from './cells.js';
import { isRemark, milkNamedIn, type AxisLabels, type FoundRate, type Table } from './table.js';
import { axesIn } from './words.js';

/** Reads steps across the top and down the side. Null when no row of steps tops the rates. */
export function readGrid(rows: Row[]): Table | null {
  const layout = findLayout(rows);
  if (!layout) return null;
  const { top, side } = layout;

  const rates: FoundRate[][] = [];
  let header = top;
  let milk = '';
  for (const row of rows) {
    const isAbove = row.line < top.line;
    if (isAbove || isRemark(row)) {
      milk = milkNamedIn(row.cells) ?? milk;
      continue;
    }
    milk = milkNamedIn(row.cells.slice(0, side + 1)) ?? milk;
    if (isHeaderAgain(row, top, side)) header = row;
    else rates.push(ratesInRow(row, header, side, milk));
  }
  return { rates: rates.flat(), labels: labelsAround(top, rows[rows.indexOf(top) - 1], side) };
}

const namesAxis = (cell: Cell) => !hasNumber(cell) && axesIn(cell.text).length > 0;
const numbersAfter = (row: Row, column: number) => row.cells.slice(column + 1).filter(hasNumber);

/** `top` is the row of column steps, and `side` is the column of row steps. */
function findLayout(rows: Row[]): { top: Row; side: number } | null {
  const table = rows.filter((row) => !isRemark(row));
  const rateRows = table.filter((row) => row.cells.filter(hasNumber).length > 1);
  const leftEdge = rateRows.at(-1)?.cells.findIndex(hasNumber);
  if (leftEdge === undefined) return null;
  const edge = rateRows.reduce(
    (least, row) => Math.min(least, row.cells.findIndex(hasNumber)),
    leftEdge,
  );

  // A title may hold a number or two, but it does not span the table.
  const width = table.reduce((most, row) => Math.max(most, numbersAfter(row, edge).length), 0);
  const top = table.find(
    (row) => numbersAfter(row, edge).length > width / 2 || isCorner(cellAt(row, edge)),
  );
  if (!top) return null;

  // The corner's label finds the side when a column of serial numbers comes first.
  const beforeSteps = top.cells.slice(edge, numbersAfter(top, edge)[0]?.column);
  const side = beforeSteps.find(namesAxis)?.column ?? edge;
  // Some analysers write 0 in the corner. Any other number there starts a row of rates.
  return cellAt(top, side).number ? null : { top, side };
}

const isCorner = (cell: Cell) => axesIn(cell.text).length === 2;

/** A header is repeated on each printed page, or to go on with further columns. */
function isHeaderAgain(row: Row, top: Row, side: number): boolean {
  const head = cellAt(row, side);
  if (head.number) return false;
  const steps = (header: Row) =>
    numbersAfter(header, side)
      .map((cell) => cell.number)
      .join();
  return namesAxis(head) || steps(row) === steps(top);
}

function ratesInRow(row: Row, header: Row, side: number, milk: string): FoundRate[] {
  const rates: FoundRate[] = [];
  for (let column = side + 1; column < Math.max(row.cells.length, header.cells.length); column++) {
    const cell = cellAt(row, column);
    const step = cellAt(header, column);
    const isBesideTable = !hasNumber(cell) && !/\d/.test(step.text) && !hasNumber(step);
    if (isBesideTable) continue;
    rates.push({
      first: readStep(cellAt(row, side), cell),
      second: readStep(step, cell),
      cell,
      milk,
    });
  }
  return rates;
}

/** The corner reads "side/top", unless an arrow says otherwise. The row above may name them too. */
function labelsAround(top: Row, above: Row | undefined, side: number): AxisLabels {
  const corner = cellAt(top, side).text;
  const [one, other] = axesIn(corner);
  const pointsAcrossFirst =
    /^[^↓]*(→|->)/.test(corner) && axesIn(corner.split(/→|->/)[0] ?? '').length < 2;
  if (one) return pointsAcrossFirst ? { first: other, second: one } : { first: one, second: other };

  const onlyAxisIn = (cells: Cell[] = []) => {
    const axes = cells.flatMap((cell) => axesIn(cell.text));
    return axes.length === 1 ? axes[0] : undefined;
  };
  return {
    first: onlyAxisIn(above?.cells.slice(0, side + 1)),
    second: onlyAxisIn(above?.cells.slice(side + 1)),
  };
}
