import { FAT_RANGE } from '../../milk/readings.js';
import { median } from '../../numbers/decimal.js';
import { cellAt, hasNumber, type Cell, type Row } from './cells.js';
import { FileRefusal, refusalAt } from './refusal.js';
import type { AxisLabels } from './table.js';
import { axesIn, milkTypeIn, namesMilkColumn, namesMoney, namesRate, type Axis } from './words.js';

export interface ListColumns {
  first: number;
  second?: number;
  milk?: number;
  /** More than one when each milk type has its own column. */
  rates: { column: number; milk: string | null }[];
  labels: AxisLabels;
}

const numbersIn = (rows: Row[], column: number) =>
  rows.flatMap((row) => row.cells[column]?.number ?? []);
const variety = (rows: Row[], column: number) => new Set(numbersIn(rows, column)).size;

/** Null when the row does not head a list. */
export function columnsByHeading(header: Row, body: Row[]): ListColumns | null {
  const headings = header.cells.filter(
    (cell) => cell.text && body.some((row) => hasNumber(cellAt(row, cell.column))),
  );
  const stepHeadings = headings.filter(
    (cell) => !namesRate(cell.text) && axesIn(cell.text).length === 1,
  );
  if (stepHeadings.length === 0) return null;
  const rates = rateHeadings(headings.filter((cell) => !stepHeadings.includes(cell)));
  if (rates.length === 0) return null;

  const headed = (axis: Axis) =>
    onlyOne(stepHeadings.filter((cell) => axesIn(cell.text)[0] === axis));
  const fat = headed('fat');
  if (!fat) throw new FileRefusal('file_no_fat_column', { line: header.line });
  // Given both, the chart's own steps repeat, while the reading derived from them varies.
  const [second] = [headed('snf') ?? [], headed('clr') ?? []]
    .flat()
    .sort((a, b) => variety(body, a.column) - variety(body, b.column));

  return {
    first: fat.column,
    second: second?.column,
    milk: header.cells.find((cell) => namesMilkColumn(cell.text))?.column,
    rates: rates.map(({ column, text }) => ({ column, milk: milkTypeIn(text) })),
    labels: { first: 'fat', second: second && axesIn(second.text)[0] },
  };
}

function rateHeadings(headings: Cell[]): Cell[] {
  const byMilk = headings.filter((cell) => milkTypeIn(cell.text));
  if (byMilk.length > 0) return byMilk;
  // "FAT rate" is a part of the price, not the price.
  const whole = headings.filter((cell) => axesIn(cell.text).length === 0);
  const rate =
    onlyOne(whole.filter((cell) => /^(rate|रेट|दर)$/i.test(cell.text))) ??
    onlyOne(whole.filter((cell) => namesRate(cell.text))) ??
    onlyOne(whole.filter((cell) => namesMoney(cell.text)));
  return rate ? [rate] : [];
}

function onlyOne([first, second]: Cell[]): Cell | undefined {
  if (!first || !second) return first;
  throw refusalAt(
    { line: first.line, text: `“${first.text}”, “${second.text}”` },
    'file_unclear_columns',
  );
}

/** For a list without headings: the rate is above any FAT or SNF, and varies more than a CLR. */
export function columnsByValue(firstRow: Row, body: Row[]): ListColumns {
  const used = new Set(
    body.flatMap((row) => row.cells.filter(hasNumber).map((cell) => cell.column)),
  );
  const noHeadings = new FileRefusal('file_no_headings', { line: firstRow.line });
  if (used.size > 3) throw noHeadings;

  const columns = [...used].sort((a, b) => a - b);
  const rate =
    columns
      .filter((column) => median(numbersIn(body, column)) > FAT_RANGE.max)
      .sort((a, b) => variety(body, a) - variety(body, b))
      .at(-1) ?? columns.at(-1);
  const [first, second] = columns.filter((column) => column !== rate);
  if (rate === undefined || first === undefined) throw new FileRefusal('file_has_no_chart');
  // In a list the steps repeat. Otherwise this is a grid of two columns that lost its header.
  if (second !== undefined && variety(body, first) === body.length) throw noHeadings;
  return { first, second, rates: [{ column: rate, milk: null }], labels: {} };
}
