import { BETWEEN_STEPS_RULES, CHART_MILK_TYPES, FACTOR_RANGE } from '../../charts/chart.js';
import { isWithin, roundTo } from '../../numbers/decimal.js';
import { fromSpreadsheetText } from '../../spreadsheets/csv.js';
import { isWords, type Cell, type Row } from './cells.js';
import { refusalAt } from './refusal.js';
import { milkTypeIn } from './words.js';

const LABELS = ['name', 'milk type', 'between steps', 'base rate', 'fat factor', 'snf factor'];

/** Takes out the "label, value" rows that our export writes above the rates. */
export function takeDetails(allRows: Row[]) {
  const values = new Map<string, Cell>();
  const rows: Row[] = [];
  for (const row of allRows) {
    const detail = detailIn(row);
    if (detail) values.set(detail.label, detail.value);
    // The milk type stays as a title too, so that two exports in one file are not merged.
    if (!detail || detail.label === 'milk type') rows.push(row);
  }

  const word = (label: string) => values.get(label)?.text.toLowerCase() ?? '';
  const name = values.get('name');
  const details = {
    name: name ? fromSpreadsheetText(name.text) : null,
    milkType:
      CHART_MILK_TYPES.find((type) => type === word('milk type')) ?? milkTypeIn(word('milk type')),
    betweenSteps: BETWEEN_STEPS_RULES.find((rule) => rule === word('between steps')) ?? null,
  };
  return { details, formula: formulaIn(values), rows };
}

function detailIn({ cells }: Row) {
  if (!cells.some(isWords)) return null;
  const [head, value, extra] = cells.filter((cell) => cell.text);
  if (!head || !value || extra) return null;
  const label = head.text
    .toLowerCase()
    .replace(/[\s_:]+/g, ' ')
    .trim();
  return LABELS.includes(label) ? { label, value } : null;
}

function formulaIn(values: Map<string, Cell>) {
  const base = values.get('base rate');
  const fat = values.get('fat factor');
  const snf = values.get('snf factor');
  if (!base || !fat || !snf) return null;
  return { baseRate: readFactor(base), fatFactor: readFactor(fat), snfFactor: readFactor(snf) };
}

function readFactor(cell: Cell): number {
  if (cell.number === null || !isWithin(cell.number, FACTOR_RANGE)) {
    throw refusalAt(cell, 'file_bad_rate');
  }
  return roundTo(cell.number, 4);
}
