import Papa from 'papaparse';

/** Without it, Excel shows Hindi as garbage. */
const BYTE_ORDER_MARK = '\ufeff';

/** Text that a spreadsheet would run as a formula, or turn into a number or a date. */
const MISREAD_BY_SPREADSHEETS = /^['=+\-@]|^[\d\s.,:/%e+-]*\d[\s%]*$/i;

/** Marks a user's text with an apostrophe where a spreadsheet would not keep it as text. */
export function asSpreadsheetText(text: string): string {
  return MISREAD_BY_SPREADSHEETS.test(text) ? `'${text}` : text;
}

export function fromSpreadsheetText(text: string): string {
  const unmarked = text.slice(1);
  return text.startsWith("'") && MISREAD_BY_SPREADSHEETS.test(unmarked) ? unmarked : text;
}

export function toCsv(rows: (string | number)[][]): string {
  // Quoted so that a spreadsheet set to split at semicolons cannot start a formula mid-name.
  const quotes = (cell: unknown) => String(cell).includes(';');
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { quotes })}\r\n`;
}
