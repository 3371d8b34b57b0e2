import Papa from 'papaparse';
import { cellMaker, hasNumber, isWords, type Row } from './cells.js';
import { FileRefusal } from './refusal.js';

/** How .xlsx and .xls files start, once read as text. */
const WORKBOOK_STARTS = ['PK\x03\x04', '\ufffd\ufffd\x11'];
/** A tie goes to the earlier one, since a comma may be a decimal mark. */
const SEPARATORS = ['\t', ';', '|', ',', ' '];
/** In a typed title such as `"Sagar" rate chart`, the quotes do not mark a cell. */
const QUOTED_WORDS_IN_TITLE = /(^|[\t;|,])"([^"\n\t;|,]+)"(?= \p{L})/gmu;
const SAMPLE_LENGTH = 20_000;

/** The file's lines as cells, without the empty lines. */
export function splitIntoRows(fileText: string): Row[] {
  if (WORKBOOK_STARTS.some((start) => fileText.startsWith(start))) {
    throw new FileRefusal('file_is_workbook');
  }
  if (!/[^\s,;|]/.test(fileText)) throw new FileRefusal('file_empty');

  const text = fileText.replace(/\r{1,2}\n|\r/g, '\n').replace(QUOTED_WORDS_IN_TITLE, '$1$2');
  const separator = separatorOf(text);
  const { rows, quoteError } = splitAt(separator, text);
  if (quoteError) throw new FileRefusal('file_open_quote', { line: (quoteError.row ?? 0) + 1 });
  if (separator === ' ') refuseShortRows(rows);
  return rows;
}

function splitAt(separator: string, text: string) {
  const tidied = separator === ' ' ? withOneSpaceBetweenCells(text) : text;
  const { data, errors } = Papa.parse<string[]>(tidied, { delimiter: separator, newline: '\n' });

  const toCell = cellMaker();
  const rows: Row[] = [];
  data.forEach((texts, index) => {
    if (!texts.some((each) => each.trim())) return;
    const line = index + 1;
    rows.push({ line, cells: texts.map((each, column) => toCell(each, line, column)) });
  });
  return { rows, quoteError: errors[0] };
}

/** Also closes up "Rs 38", "4.0 %" and "FAT / SNF", which are one cell each. */
function withOneSpaceBetweenCells(text: string): string {
  return text
    .replace(/[ \u00a0]+/g, ' ')
    .replace(/^ | $| (?=%|\/)/gm, '')
    .replace(/(₹|\brs\.?|र[ुू]\.?) (?=[\d०-९])/gi, '$1')
    .replaceAll('/ ', '/');
}

/** The one that yields the most numbers. Papa's own guess is misled by titles and decimal commas. */
function separatorOf(text: string): string {
  // Excel may pad each line with thousands of empty cells, which would fill the sample.
  const sample = text
    .replace(/,{9,}|;{9,}|\t{9,}/g, (run) => run.charAt(0))
    .replace(/^[\s,;|]+/, '')
    .slice(0, SAMPLE_LENGTH);
  const scores = SEPARATORS.map((separator) =>
    splitAt(separator, sample).rows.reduce((score, row) => score + votesOf(row), 0),
  );
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** At most two a line, so that one title full of numbers cannot outvote the table. */
function votesOf({ cells }: Row): number {
  const isUnsplit = cells.length < 2 || cells.some(({ text }) => /\d[\t;|]+\d/.test(text));
  return isUnsplit ? 0 : Math.min(cells.filter(hasNumber).length, 2);
}

/** Between spaces an empty cell leaves no trace, so the rates after it would shift left. */
function refuseShortRows(rows: Row[]) {
  const table = rows.filter(isLineOfNumbers);
  const width = table.reduce((most, row) => Math.max(most, row.cells.length), 0);
  const short = table.find((row) => row.cells.length < width);
  if (short) throw new FileRefusal('file_uneven_spaces', { line: short.line });
}

/** It may start with a word, such as "Rate". A word and one number is a title, such as "Code 12". */
function isLineOfNumbers({ cells: [head, ...rest] }: Row): boolean {
  return head !== undefined && rest.length > (isWords(head) ? 1 : 0) && !rest.some(isWords);
}
