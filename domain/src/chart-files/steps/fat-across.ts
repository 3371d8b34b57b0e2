import { cellAt, isBlank, isFigure, isWords, readStep, type Cell, type Row } from './cells.js';
import type { FoundRate } from './found-rate.js';
import { refusalAt } from './refusal.js';
import { isRemark, isUsualRate, milkOver, type SortedRow } from './row-kinds.js';
import { isMilkName, milkTypeIn, namesMoney, namesRate } from './words.js';

const headOf = (row: Row) => row.cells.find((cell) => cell.text) ?? cellAt(row, 0);

function isFatRow(row: Row): boolean {
  const head = headOf(row);
  return isWords(head) && head.axes.join() === 'fat' && !namesRate(head.text);
}

function isRateRow(row: Row): boolean {
  const head = headOf(row);
  return !isFigure(head) && [namesRate, namesMoney, isMilkName].some((names) => names(head.text));
}

/** Reads a row of FAT with its rates in the row beneath. Null for any other shape. */
export function readFatAcross(allRows: SortedRow[]): FoundRate[] | null {
  const rows = allRows.filter((row) => !isRemark(row));
  const start = rows.findIndex((row) => row.kind === 'figures');
  let header = rows[start];
  const next = rows[start + 1];
  if (!header || !next || !isFatRow(header) || !isRateRow(next)) return null;
  // A grid may have the milk's name beside its row heads, which have no step above them.
  if (next.cells.findIndex(isFigure) < header.cells.findIndex(isAfter(headOf(header)))) return null;

  const rates: FoundRate[][] = [];
  for (const row of rows.slice(start + 1)) {
    if (isFatRow(row)) header = row;
    else if (row.kind === 'figures' || row.cells.some(isUsualRate))
      rates.push(ratesIn(row, header));
  }
  return rates.flat();
}

const isAfter = (head: Cell) => (cell: Cell) => cell.column > head.column && !isBlank(cell);

function ratesIn(row: SortedRow, header: Row): FoundRate[] {
  const head = headOf(row);
  if (!isRateRow(row)) throw refusalAt(head, 'file_bad_step');
  const milk = milkTypeIn(head.text) ?? milkOver(row, 0, Infinity);
  return row.cells.filter(isAfter(head)).map((cell) => ({
    first: readStep(cellAt(header, cell.column), cell),
    second: null,
    labels: {},
    cell,
    milk,
  }));
}
