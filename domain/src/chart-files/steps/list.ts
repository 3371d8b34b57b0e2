import { cellAt, hasNumber, readStep, type Row } from './cells.js';
import { columnsByHeading, columnsByValue, type ListColumns } from './list-columns.js';
import { isRemark, milkNamedIn, type FoundRate, type Table } from './table.js';
import { axesIn, milkTypeIn } from './words.js';

const bodyOf = (rows: Row[]) => rows.filter((row) => !isRemark(row));

const mayHeadList = ({ cells }: Row) =>
  !cells.some(hasNumber) &&
  cells.filter((cell) => cell.text).length > 1 &&
  cells.some((cell) => axesIn(cell.text).length === 1);

/** Reads one rate a row, under headings such as FAT, SNF and Rate. Null without those headings. */
export function readHeadedList(rows: Row[]): Table | null {
  const headers = rows.filter(mayHeadList);
  const columnsFrom = new Map<Row, ListColumns>();
  for (const [index, header] of headers.entries()) {
    const end = headers[index + 1];
    const body = bodyOf(rows.slice(rows.indexOf(header), end && rows.indexOf(end)));
    const columns = isAboveGrid(body) ? null : columnsByHeading(header, body);
    if (columns) columnsFrom.set(header, columns);
  }
  return columnsFrom.size > 0 ? readList(rows, columnsFrom) : null;
}

/** A grid's header starts further right than the rows under it, and has more than one step. */
function isAboveGrid([top, next]: Row[]): boolean {
  if (!top || !next) return false;
  return (
    top.cells.findIndex(hasNumber) > next.cells.findIndex(hasNumber) &&
    top.cells.filter(hasNumber).length > 2
  );
}

export function readBareList(rows: Row[]): Table {
  const body = bodyOf(rows);
  const first = body.find((row) => row.cells.filter(hasNumber).length > 1);
  if (!first || !body[0]) return { rates: [], labels: {} };
  return readList(rows, new Map([[body[0], columnsByValue(first, body)]]));
}

/** Each set of columns applies from its row until the next. */
function readList(rows: Row[], columnsFrom: Map<Row, ListColumns>): Table {
  const rates: FoundRate[] = [];
  let columns: ListColumns | undefined;
  let milk = '';
  for (const row of rows) {
    columns = columnsFrom.get(row) ?? columns;
    milk = milkNamedIn(row.cells) ?? milk;
    if (!columns || isRemark(row)) continue;

    // A merged cell names the milk only on its first row.
    const ownWord = columns.milk === undefined ? '' : cellAt(row, columns.milk).text.toLowerCase();
    if (ownWord) milk = milkTypeIn(ownWord) ?? ownWord;
    rates.push(...ratesInRow(row, columns, milk));
  }
  return { rates, labels: columns?.labels ?? {} };
}

function ratesInRow(row: Row, columns: ListColumns, milk: string): FoundRate[] {
  return columns.rates.map((rate) => {
    const cell = cellAt(row, rate.column);
    return {
      first: readStep(cellAt(row, columns.first), cell),
      second: columns.second === undefined ? null : readStep(cellAt(row, columns.second), cell),
      cell,
      milk: rate.milk ?? milk,
    };
  });
}
