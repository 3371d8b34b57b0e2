import { RATE_RANGE, USUAL_RATE_RANGE, type MilkType } from '../../milk/readings.js';
import { isWithin } from '../../numbers/decimal.js';
import { isBlank, isFigure, isWords, type Cell, type Row } from './cells.js';
import { isMilkName, milkTypeIn, namesRate, namesSummary, startsNote } from './words.js';

interface MilkTitle {
  column: number;
  milk: MilkType;
}

export interface SortedRow extends Row {
  /**
   * - A remark holds no rate: a title, a heading, a footnote or a line of totals.
   * - A caption has words before each figure, as in "Society code, 4512". So has a rate under a
   *   mistyped FAT, so the table around it decides.
   * - Figures are steps or rates.
   */
  kind: 'remark' | 'caption' | 'figures';
  /** The milk last named on or above this row. Several where tables stand side by side. */
  milkTitles: MilkTitle[];
}

/** Far more than any sheet has. It bounds the work for each row. */
const MOST_TABLES_ACROSS = 100;

/** Marks each row with its kind and its milk. */
export function sortRows(rows: Row[]): SortedRow[] {
  let milkTitles: MilkTitle[] = [];
  let lastNote = 0;
  return rows.map(({ line, cells }) => {
    const filled = cells.some(isBlank) ? cells.filter((cell) => !isBlank(cell)) : cells;

    // Footnotes count up from 1, which tells "2, No sour milk" from a FAT of 2 with a bad rate.
    const note = noteNumber(filled);
    const isNote = note === 1 || note === lastNote + 1;
    if (isNote) lastNote = note;

    const kind = isNote ? 'remark' : kindOf(filled);
    milkTitles = milkTitlesIn(filled, kind) ?? milkTitles;
    return { line, cells, kind, milkTitles };
  });
}

function noteNumber(filled: Cell[]): number | null {
  const [head, text] = filled;
  if (filled.length !== 2 || !head || !text || !isWords(text)) return null;
  return head.number ?? Number.parseInt(head.text);
}

function kindOf(filled: Cell[]): SortedRow['kind'] {
  if (!filled.some(isFigure) || isSummary(filled) || numbersTheColumns(filled)) return 'remark';
  if (isYearOrCode(filled)) return 'remark';
  if (!hasWordsBeforeEachFigure(filled)) return 'figures';
  return statesTerms(filled) ? 'remark' : 'caption';
}

function isSummary([head]: Cell[]): boolean {
  return head !== undefined && isWords(head) && namesSummary(head.text);
}

function isYearOrCode(filled: Cell[]): boolean {
  return filled.length === 1 && (filled[0]?.number ?? 0) > RATE_RANGE.max;
}

/** Official forms put 1, 2, 3 under their headings. */
function numbersTheColumns(filled: Cell[]): boolean {
  return filled.length > 2 && filled.every((cell, index) => cell.number === index + 1);
}

function hasWordsBeforeEachFigure(filled: Cell[]): boolean {
  return filled.every(
    (cell, index) => isWords(cell) || (index > 0 && filled[index - 1]?.kind === 'words'),
  );
}

/** Such as "Min FAT, 3.0, Min SNF, 8.0". */
function statesTerms(filled: Cell[]): boolean {
  const labels = filled.filter(isWords);
  const namesTerm = (cell: Cell) => cell.axes.length > 0 || namesRate(cell.text);
  return filled.length - labels.length > 1 && labels.every(namesTerm);
}

function milkTitlesIn(filled: Cell[], kind: SortedRow['kind']): MilkTitle[] | null {
  if (!filled.some(isWords)) return null;
  const figures = kind === 'figures' ? filled.filter(isFigure) : [];
  const titles: MilkTitle[] = [];
  for (const cell of filled.filter(isWords)) {
    if (startsNote(cell.text)) break;
    const milk = milkBeside(figures, cell);
    if (milk) titles.push({ column: cell.column, milk });
  }
  return titles.length > 0 ? titles.slice(0, MOST_TABLES_ACROSS) : null;
}

/** Before the figures an initial is enough. After them, "same as cow" is only a comment. */
function milkBeside(figures: Cell[], { text, column, axes }: Cell): MilkType | null {
  const isBefore = column < (figures[0]?.column ?? 0);
  if (isBefore && text === 'C') return 'cow';
  if (isBefore && text === 'B') return 'buffalo';
  const isAfter = column > (figures.at(-1)?.column ?? Infinity);
  return isAfter && axes.length === 0 && !isMilkName(text) ? null : milkTypeIn(text);
}

/** The milk of the table that spans these columns. Empty where no title says, or two disagree. */
export function milkOver({ milkTitles }: SortedRow, from: number, to: number): string {
  let milk = '';
  let isOwnTitle = false;
  for (const title of milkTitles) {
    if (milk && title.column > to) break;
    if (isOwnTitle && title.milk !== milk) return '';
    milk = title.milk;
    isOwnTitle = title.column >= from;
  }
  return milk;
}

export const isRemark = (row: SortedRow) => row.kind === 'remark';

/** True after a title or an empty line, where another table may start. */
export function followsGap(row: Row, above?: SortedRow): boolean {
  return above?.kind !== 'figures' || above.line < row.line - 1;
}

export function isUsualRate({ number }: Cell): boolean {
  return number !== null && isWithin(number, USUAL_RATE_RANGE);
}
