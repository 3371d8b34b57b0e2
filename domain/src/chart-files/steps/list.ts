import { isWithin } from '../../numbers/decimal.js';
import { cellAt, hasNumber, isBlank, isFigure, readStep, type Row } from './cells.js';
import type { AxisLabels, FoundRate } from './found-rate.js';
import { mayBeStep } from './grid-layout.js';
import { columnsByValue, headsSteps, type ListColumns } from './list-columns.js';
import { FileRefusal, refusalAt } from './refusal.js';
import { isRemark, isUsualRate, milkOver, type SortedRow } from './row-kinds.js';
import { milkInColumn } from './words.js';

export function mayHeadList({ cells }: Row): boolean {
  return cells.length > 1 && !cells.some(isFigure) && cells.some((cell) => cell.axes.length === 1);
}

/** Reads a list whose columns are known only by their values. */
export function readBareList(rows: SortedRow[]): FoundRate[] {
  const body = rows.filter(
    (row) => row.kind === 'figures' && row.cells.filter(isFigure).length > 1,
  );
  const [first] = body;
  if (!first) return [];
  const withoutTitles = rows.filter((row) => row.line >= first.line || row.cells.some(isUsualRate));
  const columns = columnsByValue(first, body);
  const above = rows[rows.indexOf(first) - 1];
  const labels = above && mayHeadList(above) ? labelsOver(columns, above) : {};
  return readList(withoutTitles, [{ ...columns, labels }]);
}

/** Headings that name no rate can still show that the values were misjudged. */
function labelsOver({ first, second, rates }: ListColumns, header: Row): AxisLabels {
  const axisOver = (column?: number) => {
    const cell = column === undefined ? undefined : header.cells[column];
    return cell && headsSteps(cell) ? cell.axes[0] : undefined;
  };
  if (!cellAt(header, rates[0]?.column ?? 0).text) return {};
  if (axisOver(rates[0]?.column)) throw new FileRefusal('file_has_no_chart');
  if (second === undefined && (axisOver(first) ?? 'fat') !== 'fat') {
    throw new FileRefusal('file_no_fat_column', { line: header.line });
  }
  return { first: axisOver(first), second: axisOver(second) };
}

/** Reads one rate a row from each of the lists, which stand side by side. */
export function readList(rows: SortedRow[], lists: ListColumns[]): FoundRate[] {
  const rates: FoundRate[] = [];
  // A merged cell names the milk only on its first row. It holds until a title names another.
  const lastMilk = new Map<ListColumns, string>();
  let titles = rows[0]?.milkTitles;
  for (const row of rows) {
    if (isRemark(row) && row.milkTitles !== titles) lastMilk.clear();
    titles = row.milkTitles;

    const countBefore = rates.length;
    for (const list of lists) {
      if (list.from >= row.cells.length) break;
      if (!holdsRate(row, list)) continue;
      refuseSpill(row, list);

      const word = list.milk === undefined ? '' : cellAt(row, list.milk).text;
      if (word) lastMilk.set(list, milkInColumn(word));
      rates.push(...ratesInRow(row, list, lastMilk.get(list) ?? milkOver(row, list.from, list.to)));
    }
    if (rates.length === countBefore) refuseStrayRate(row, lists);
  }
  return rates;
}

function holdsRate(row: SortedRow, list: ListColumns): boolean {
  if (isRemark(row)) return false;
  const rates = list.rates.map(({ column }) => cellAt(row, column));
  const hasSteps =
    isFigure(cellAt(row, list.first)) && isFigure(cellAt(row, list.second ?? list.first));
  if (row.kind === 'figures') return hasSteps || !rates.every(isBlank);
  // "Bonus, 2" is a footnote. "four, 38" is not, since skipping it could lose a rate.
  if (rates.some(isUsualRate)) return true;
  return hasSteps && mayBeStep(cellAt(row, list.first)) && !rates.every(isBlank);
}

/** A row that has slipped out from under the headings. */
function refuseStrayRate(row: SortedRow, lists: ListColumns[]) {
  if (row.kind !== 'figures' || row.cells.filter(isFigure).length < 2) return;
  const headed = { min: lists[0]?.from ?? 0, max: lists.at(-1)?.to ?? 0 };
  const stray = row.cells.find((cell) => isUsualRate(cell) && !isWithin(cell.column, headed));
  if (stray) throw refusalAt(stray, 'file_missing_step');
}

/** A comma typed for a point, as in 38,25, pushes a number past the last heading. */
function refuseSpill(row: Row, { spill }: ListColumns) {
  const cell = spill === undefined ? undefined : row.cells[spill];
  if (cell && hasNumber(cell)) throw refusalAt(cell, 'file_missing_step');
}

function ratesInRow(row: Row, list: ListColumns, milk: string): FoundRate[] {
  return list.rates.map((rate) => {
    const cell = cellAt(row, rate.column);
    return {
      first: readStep(cellAt(row, list.first), cell),
      second: list.second === undefined ? null : readStep(cellAt(row, list.second), cell),
      labels: list.labels,
      cell,
      milk: rate.milk ?? milk,
    };
  });
}
