import { hasNumber, type Cell, type Row } from './cells.js';
import { milkTypeIn, namesSummary, type Axis } from './words.js';

/** One rate as the file has it, before it is known which of its two steps is the FAT. */
export interface FoundRate {
  /** The row's head in a grid. */
  first: number;
  /** The column's head in a grid. Null in a list of FAT and rate alone. */
  second: number | null;
  cell: Cell;
  /** The milk type or the file's own word for it. Empty where the file names none. */
  milk: string;
}

/** What the headings call the two steps. */
export interface AxisLabels {
  first?: Axis;
  second?: Axis;
}

export interface Table {
  rates: FoundRate[];
  labels: AxisLabels;
}

const isSentence = (cell: Cell) => /[\p{L}\p{M}]\s+\p{L}/u.test(cell.text);
const isMistypedNumber = (cell: Cell) =>
  /^\w{1,3}\.\w{1,2}$/.test(cell.text) && /\d/.test(cell.text);

/** A title, a footnote (numbered or not) or a line of totals. */
export function isRemark({ cells }: Row): boolean {
  if (cells.some((cell) => !hasNumber(cell) && namesSummary(cell.text))) return true;
  const [first, second] = cells.filter((cell) => hasNumber(cell) || isMistypedNumber(cell));
  if (!first) return true;
  const isNumbered = /^\d+\.?$/.test(first.text);
  return (
    !second && cells.some((cell) => isSentence(cell) && (isNumbered || cell.column < first.column))
  );
}

export function milkNamedIn(cells: Cell[]): string | null {
  const words = cells.filter((cell) => !hasNumber(cell) && cell.text);
  return milkTypeIn(words.map((cell) => cell.text).join(' '));
}
