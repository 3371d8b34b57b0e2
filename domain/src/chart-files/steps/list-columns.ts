import { FAT_RANGE, MILK_TYPES } from '../../milk/readings.js';
import { median } from '../../numbers/decimal.js';
import { cellAt, isFigure, type Cell, type Row } from './cells.js';
import type { AxisLabels } from './found-rate.js';
import { isAxisLabel } from './grid-layout.js';
import { FileRefusal, refusalAt } from './refusal.js';
import { isRemark, type SortedRow } from './row-kinds.js';
import {
  isMilkName,
  milkTypeIn,
  namesMilkColumn,
  namesMoney,
  namesRate,
  namesReference,
  namesRevision,
  type Axis,
} from './words.js';

export interface ListColumns {
  /** The first and last column of the list. */
  from: number;
  to: number;
  first: number;
  second?: number;
  milk?: number;
  /** More than one when each milk type has its own column. */
  rates: { column: number; milk: string | null }[];
  /** The column after the last heading, where no number belongs. */
  spill?: number;
  labels: AxisLabels;
}

/** The figures in each column that has any. */
type Figures = Map<number, Cell[]>;

function figuresByColumn(rows: Row[]): Figures {
  const figures: Figures = new Map();
  for (const { cells } of rows) {
    for (const cell of cells) {
      if (!isFigure(cell)) continue;
      const earlier = figures.get(cell.column);
      if (earlier) earlier.push(cell);
      else figures.set(cell.column, [cell]);
    }
  }
  return figures;
}

const numbersIn = (figures: Figures, column: number) =>
  (figures.get(column) ?? []).map((cell) => cell.number ?? 0);
const variety = (figures: Figures, column: number) => new Set(numbersIn(figures, column)).size;

export const headsSteps = (cell: Cell) => cell.axes.length === 1 && !namesRate(cell.text);
const headsFat = (cell: Cell) => headsSteps(cell) && cell.axes[0] === 'fat';
const headsRates = ({ text }: Cell) => namesRate(text) || namesMoney(text) || isMilkName(text);

/** The lists that a row heads, from left to right. Null when it heads none. */
export function listsUnder(header: Row, under: SortedRow[], above?: Row): ListColumns[] | null {
  const body = under.filter((row) => !isRemark(row));
  if (body.length === 0 || isAboveGrid(header, body)) return null;

  const figures = figuresByColumn(body);
  const headings = withSecondHeadingRow(header, above, under[0]);
  const lists = splitSideBySide(headings).flatMap((each) => columnsByHeading(each, figures) ?? []);
  const last = lists.at(-1);
  if (!last) return null;
  last.spill = last.to + 1;
  return lists;
}

/** A grid's steps start after the FAT column, and run on where there are no headings. */
function isAboveGrid(header: Row, body: SortedRow[]): boolean {
  const top = body.find((row) => row.kind === 'figures');
  const stepHeading = header.cells.find((cell) => cell.axes.length === 1);
  if (!top || !stepHeading || isFigure(cellAt(top, stepHeading.column))) return false;
  const last = top.cells.filter(isFigure).at(-1);
  return last !== undefined && !cellAt(header, last.column).text;
}

/** "Cow" and "Buffalo" may sit under a merged "Rate", and "Rate" a row higher than "FAT". */
function withSecondHeadingRow(header: Row, above?: Row, below?: SortedRow): Cell[] {
  const own = header.cells.filter((cell) => cell.text);
  const higher = own.some(headsRates)
    ? []
    : (above?.cells ?? []).filter(({ text }) => namesRate(text));
  const lower = (below && isRemark(below) ? below.cells : []).filter(
    ({ text, column }) => milkTypeIn(text) && !headsSteps(cellAt(header, column)),
  );
  const cells = [...higher, ...own, ...(lower.length > 1 ? lower : [])];
  const lowestByColumn = new Map(cells.map((cell) => [cell.column, cell]));
  return [...lowestByColumn.values()].sort((a, b) => a.column - b.column);
}

/** A long list is folded to fit a page: FAT, Rate, FAT, Rate. */
function splitSideBySide(headings: Cell[]): Cell[][] {
  const fats = headings.flatMap((cell, index) => (headsFat(cell) ? index : []));
  const rates = headings.filter(headsRates);
  if (fats.length < 2 || rates.length < fats.length) return [headings];
  // Each list has as many headings before its FAT as the first has.
  const starts = fats.map((index) => index - (fats[0] ?? 0));
  return starts.map((start, index) => headings.slice(start, starts[index + 1]));
}

function columnsByHeading(headings: Cell[], figures: Figures): ListColumns | null {
  const overFigures = headings.filter((cell) => figures.has(cell.column));
  const steps = overFigures.filter(headsSteps);
  if (!steps[0]) return null;
  // A rate column without one readable rate is still the rate column, so that its cells are refused.
  const withRates = rateHeadings(overFigures);
  const rates = withRates.length > 0 ? withRates : rateHeadings(headings);
  if (rates.length === 0) return null;

  const headed = (axis: Axis) => onlyOne(steps.filter((cell) => cell.axes[0] === axis));
  const fat = headed('fat');
  if (!fat) throw new FileRefusal('file_no_fat_column', { line: steps[0].line });
  // Given both, the chart's own steps repeat, while the reading derived from them varies.
  const [second] = [headed('snf'), headed('clr')]
    .filter((cell) => cell !== undefined)
    .sort((a, b) => variety(figures, a.column) - variety(figures, b.column));

  return {
    from: headings[0]?.column ?? 0,
    to: headings.at(-1)?.column ?? 0,
    first: fat.column,
    second: second?.column,
    milk: headings.find(({ text }) => namesMilkColumn(text))?.column,
    rates: rates.map(({ column, text }) => ({ column, milk: milkTypeIn(text) })),
    labels: { first: 'fat', second: second?.axes[0] },
  };
}

function rateHeadings(headings: Cell[]): Cell[] {
  // "FAT rate" is a part of the price, not the price.
  const others = headings.filter(({ axes, text }) => axes.length === 0 && !namesReference(text));
  const byMilk = MILK_TYPES.map((type) =>
    onlyOne(others.filter(({ text }) => milkTypeIn(text) === type)),
  );
  if (byMilk.some(Boolean)) return byMilk.filter((cell) => cell !== undefined);

  const rates = others.filter(({ text }) => namesRate(text));
  // A plain "Rate" wins over "Bonus rate", but not over "New rate".
  const isRevised = rates.some(({ text }) => namesRevision(text));
  const rate =
    onlyOne(rates.filter(({ text }) => !isRevised && /^(rate|रेट|दर)$/i.test(text))) ??
    onlyOne(rates) ??
    onlyOne(others.filter(({ text }) => namesMoney(text)));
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
  const figures = figuresByColumn(body);
  const noHeadings = new FileRefusal('file_no_headings', { line: firstRow.line });
  if (figures.size > 3 || firstRow.cells.some(isAxisLabel)) throw noHeadings;

  const columns = [...figures.keys()].sort((a, b) => a - b);
  const rate =
    columns
      .filter((column) => median(numbersIn(figures, column)) > FAT_RANGE.max)
      .sort((a, b) => variety(figures, a) - variety(figures, b))
      .at(-1) ?? columns.at(-1);
  const [first, second] = columns.filter((column) => column !== rate);
  if (rate === undefined || first === undefined) throw new FileRefusal('file_has_no_chart');
  // In a list the steps repeat. Otherwise this is a grid of two columns that lost its header.
  if (second !== undefined && variety(figures, first) === body.length) throw noHeadings;
  return {
    from: 0,
    to: Infinity,
    first,
    second,
    rates: [{ column: rate, milk: null }],
    labels: {},
  };
}
