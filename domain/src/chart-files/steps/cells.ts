import { RATE_RANGE } from '../../milk/readings.js';
import { isWithin, roundTo } from '../../numbers/decimal.js';
import { withLatinDigits } from '../../numbers/typed-number.js';
import { refusalAt } from './refusal.js';

export interface Cell {
  line: number;
  column: number;
  text: string;
  /** Null unless the text is a number. */
  number: number | null;
  /** Holds nothing, or only a dash. */
  isBlank: boolean;
}

export interface Row {
  line: number;
  cells: Cell[];
}

// Excel writes ₹ as ? when it saves a CSV that is not UTF-8.
const CURRENCY = /₹|^\?(?=\s*[\d-])|rs\.?|inr|रुपये|र[ुू]\.?/g;
const UNITS = /%|\/-$|(\/|per)\s*(l|lt|ltr|litre|liter|ली|लीटर)\.?$/g;
const TEXT_MARKS = /^'|^="|"$|\p{Cf}/gu;
const LONGEST_NUMBER = 40;

export function toCell(raw: string, line: number, column: number): Cell {
  const text = raw.trim();
  const bare = text.length > LONGEST_NUMBER ? 'words' : withoutMarks(text);
  const number = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d\d?)?$/.test(bare)
    ? withoutFloatNoise(bare)
    : null;
  return { line, column, text, number, isBlank: /^[\p{Pd}−]*$/u.test(bare) };
}

function withoutMarks(text: string): string {
  return withLatinDigits(text.toLowerCase())
    .replace(TEXT_MARKS, '')
    .replace(CURRENCY, '')
    .replace(UNITS, '')
    .replace(',', '.')
    .trim();
}

/** A spreadsheet may write 32.26 as 32.259999999999998, and an analyser as 32.259998. */
const withoutFloatNoise = (digits: string) => Number(Number(digits).toPrecision(7));

export function cellAt({ line, cells }: Row, column: number): Cell {
  return cells[column] ?? toCell('', line, column);
}

export const hasNumber = (cell: Cell) => cell.number !== null;

/** A FAT, SNF or CLR that heads the given rate. */
export function readStep(cell: Cell, rate: Cell): number {
  if (cell.isBlank) throw refusalAt(rate, 'file_missing_step');
  if (cell.number === null) throw refusalAt(cell, 'file_bad_step');
  if (Number(cell.number.toFixed(1)) !== cell.number) throw refusalAt(cell, 'file_step_too_fine');
  return cell.number;
}

/** Null for the ways people write "no rate": a blank, a dash or a zero. */
export function readRate(cell: Cell): number | null {
  if (cell.isBlank || cell.number === 0) return null;
  if (cell.number === null) throw refusalAt(cell, 'file_bad_rate');
  const rate = roundTo(cell.number, 2);
  if (!isWithin(rate, RATE_RANGE)) throw refusalAt(cell, 'file_rate_out_of_range');
  return rate;
}
