import { readFatAcross } from './fat-across.js';
import type { FoundRate } from './found-rate.js';
import { readGrid } from './grid.js';
import { isLabelledHeader } from './grid-layout.js';
import { mayHeadList, readBareList, readList } from './list.js';
import { listsUnder, type ListColumns } from './list-columns.js';
import { followsGap, isUsualRate, type SortedRow } from './row-kinds.js';

/** A run of rows in one shape. A file may hold a grid for cow milk and a list for buffalo. */
interface Section {
  /** The headed lists that stand side by side in it. Null for any other shape. */
  lists: ListColumns[] | null;
  rows: SortedRow[];
}

export function findRates(allRows: SortedRow[]): FoundRate[] {
  const sections = sectionsOf(allRows);
  return sections.flatMap(({ lists, rows }) => {
    if (lists) return readList(rows, lists);
    const rates = readFatAcross(rows) ?? readGrid(rows);
    if (rates) return rates;
    return sections.length > 1 && areTitles(rows) ? [] : readBareList(rows);
  });
}

/** Such as "Route, 4, 12" above a list's headings. */
function areTitles(rows: SortedRow[]): boolean {
  return rows.every((row) => row.kind !== 'figures' || !row.cells.some(isUsualRate));
}

function sectionsOf(rows: SortedRow[]): Section[] {
  let section: Section = { lists: null, rows: [] };
  const sections = [section];
  let headings = '';
  rows.forEach((row, index) => {
    const isNewHeader = mayHeadList(row) && !(section.lists && textOf(row) === headings);
    const lists = isNewHeader ? listsUnder(row, rowsUnder(index, rows), rows[index - 1]) : null;
    if (lists || endsList(row, section)) {
      section = { lists, rows: [] };
      sections.push(section);
      headings = textOf(row);
    }
    section.rows.push(row);
  });
  return sections;
}

/** A grid may follow a list, after a title or an empty line. */
function endsList(row: SortedRow, { lists, rows }: Section): boolean {
  const above = rows.at(-1);
  if (!lists || !above || mayHeadList(above)) return false;
  return followsGap(row, above) && isLabelledHeader(row);
}

const textOf = (row: SortedRow) => row.cells.map((cell) => cell.text).join();

/** The rows between a list's headings and the next. */
function rowsUnder(headerIndex: number, rows: SortedRow[]): SortedRow[] {
  const under: SortedRow[] = [];
  for (let index = headerIndex + 1; ; index++) {
    const row = rows[index];
    if (!row || mayHeadList(row)) return under;
    under.push(row);
  }
}
