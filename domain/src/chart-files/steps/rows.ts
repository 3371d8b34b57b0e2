import Papa from 'papaparse';
import { hasNumber, toCell, type Row } from './cells.js';
import { FileRefusal } from './refusal.js';

/** How .xlsx and .xls files start, once read as text. */
const WORKBOOK_STARTS = ['PK\x03\x04', '\ufffd\ufffd\x11'];
/** A tie goes to the earlier one, since a comma may be a decimal mark. */
const SEPARATORS = ['\t', ';', '|', ',', ' '];
const SAMPLE_LENGTH = 20_000;

/** The file's lines as cells, without the empty lines. */
export function splitIntoRows(fileText: string): Row[] {
  if (WORKBOOK_STARTS.some((start) => fileText.startsWith(start))) {
    throw new FileRefusal('file_is_workbook');
  }
  if (!/[^\s,;|]/.test(fileText)) throw new FileRefusal('file_empty');

  const text = fileText.replace(/\r+\n?/g, '\n');
  const separator = separatorOf(text);
  const { data, errors } = split(text, separator);
  if (errors[0]) throw new FileRefusal('file_open_quote', { line: (errors[0].row ?? 0) + 1 });

  const rows = data.flatMap((texts, index) =>
    texts.join('').trim() ? toRow(texts, index + 1) : [],
  );
  if (separator === ' ') refuseShortRows(rows);
  return rows;
}

function toRow(texts: string[], line: number): Row {
  return { line, cells: texts.map((text, column) => toCell(text, line, column)) };
}

function split(text: string, delimiter: string) {
  const tidied = delimiter === ' ' ? text.replace(/ +/g, ' ').replace(/^ /gm, '') : text;
  return Papa.parse<string[]>(tidied, { delimiter, newline: '\n' });
}

/** The one that yields the most numbers. Papa's own guess is misled by titles and decimal commas. */
function separatorOf(text: string): string {
  const sample = text.replace(/^[\s,;|]+/, '').slice(0, SAMPLE_LENGTH);
  const counts = SEPARATORS.map((separator) => {
    const rows = split(sample, separator).data.filter((texts) => texts.length > 1);
    const numbers = rows.map((texts) => toRow(texts, 0).cells.filter(hasNumber).length);
    const lines = numbers.filter((count) => count > 0).length;
    // Counted by line, so that one title full of numbers cannot outvote the table.
    return lines + numbers.filter((count) => count > 1).length;
  });
  return SEPARATORS[counts.indexOf(Math.max(...counts))] ?? ',';
}

function refuseShortRows(rows: Row[]) {
  const width = (row: Row) => row.cells.filter((cell) => cell.text).length;
  const table = rows.filter(
    (row) => row.cells.slice(1).every((cell) => cell.isBlank || hasNumber(cell)) && width(row) > 1,
  );
  const widest = table.reduce((most, row) => Math.max(most, width(row)), 0);
  const short = table.find((row) => width(row) < widest);
  if (short) throw new FileRefusal('file_uneven_spaces', { line: short.line });
}
