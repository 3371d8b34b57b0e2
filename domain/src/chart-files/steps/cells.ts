import { RATE_RANGE } from '../../milk/readings.js';
import { isWithin, roundTo } from '../../numbers/decimal.js';
import { withLatinDigits } from '../../numbers/typed-number.js';
import { refusalAt } from './refusal.js';
import { axesIn, namesAxis, withoutAxis, type Axis } from './words.js';

interface Meaning {
  /** A figure is a number, or what was meant as one, such as "4.O" or "SNF 8.5". */
  kind: 'blank' | 'figure' | 'words';
  /** Null unless the text is a number. */
  number: number | null;
  /** The axes that the text names, in its order. */
  axes: readonly Axis[];
}

export interface Cell extends Meaning {
  line: number;
  column: number;
  text: string;
}

export interface Row {
  line: number;
  cells: Cell[];
}

// Excel writes ₹ as ? when it saves a CSV that is not UTF-8.
const CURRENCY = /₹\.?|^\?(?=\s*[\d-])|rs\.?|inr|र[ुू]प(ये|ए)|र[ुू][.०॰]?/g;
const UNITS = /%|\/-$|(\/|per|प्रति)\s*(l|lt|ltr|litre|liter|ली|लीटर)\.?$/g;
const TEXT_MARKS = /^'|^="|"$|\p{Cf}/gu;
const NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d\d?)?$/;
/** Digits around a slip of one or two keys, or a decimal with letters in it. */
const MISTYPED_NUMBER = /^(?=.*\d)(\d{0,3}\D{1,2}\d{0,2}|\w{1,3}\.\w{1,3})$/;
const DASHES = /^[\p{Pd}−]*$/u;
const LONGEST_NUMBER = 40;
const TRUSTED_DIGITS = 7;

const NO_AXES: readonly Axis[] = [];
const BLANK: Meaning = { kind: 'blank', number: null, axes: NO_AXES };

/** Makes the cells of one file. Each text is worked out once, since a chart repeats most of them. */
export function cellMaker() {
  const meanings = new Map<string, Meaning>();
  return (raw: string, line: number, column: number): Cell => {
    const text = raw.trim();
    let meaning = meanings.get(text);
    if (!meaning) {
      meaning = meaningOf(text);
      meanings.set(text, meaning);
    }
    return { line, column, text, kind: meaning.kind, number: meaning.number, axes: meaning.axes };
  };
}

function meaningOf(text: string): Meaning {
  if (text.length > LONGEST_NUMBER) return { kind: 'words', number: null, axes: axesIn(text) };

  const bare = withoutMarks(text);
  if (DASHES.test(bare)) return BLANK;
  const number = numberIn(bare);
  if (number !== null) return { kind: 'figure', number, axes: NO_AXES };
  if (namesAxis(text)) {
    return { kind: labelledStep(text) === null ? 'words' : 'figure', number, axes: axesIn(text) };
  }
  return { kind: MISTYPED_NUMBER.test(bare) ? 'figure' : 'words', number, axes: NO_AXES };
}

function withoutMarks(text: string): string {
  if (NUMBER.test(text)) return text;
  const bare = text.toLowerCase().replace(TEXT_MARKS, '').replace(CURRENCY, '').replace(UNITS, '');
  return withLatinDigits(bare).replace(',', '.').trim();
}

/** Drops float noise: a spreadsheet may write 32.26 as 32.259999999999998. */
function numberIn(bare: string): number | null {
  return NUMBER.test(bare) ? Number(Number(bare).toPrecision(TRUSTED_DIGITS)) : null;
}

/** The 8.5 in "SNF 8.5" or "snf_8.5". */
function labelledStep(text: string): number | null {
  return numberIn(withoutMarks(withoutAxis(text).replace(/^[\s.:=_-]+/, '')));
}

export function cellAt({ line, cells }: Row, column: number): Cell {
  return cells[column] ?? { line, column, text: '', ...BLANK };
}

export const hasNumber = (cell: Cell) => cell.number !== null;
export const isBlank = (cell: Cell) => cell.kind === 'blank';
export const isFigure = (cell: Cell) => cell.kind === 'figure';
export const isWords = (cell: Cell) => cell.kind === 'words';

/** The number in a cell that may also name its axis. */
export function stepIn(cell: Cell): number | null {
  return cell.number ?? (isFigure(cell) && cell.axes.length > 0 ? labelledStep(cell.text) : null);
}

const fitsDecimals = (value: number, places: number) =>
  Math.round(value * 10 ** places) / 10 ** places === value;

/** A FAT, SNF or CLR that heads the given rate. */
export function readStep(cell: Cell, rate: Cell): number {
  if (isBlank(cell)) throw refusalAt(rate, 'file_missing_step');
  const step = stepIn(cell);
  if (step === null) throw refusalAt(cell, 'file_bad_step');
  if (!fitsDecimals(step, 1)) throw refusalAt(cell, 'file_step_too_fine');
  return step;
}

/** Null for the ways people write "no rate": a blank, a dash or a zero. */
export function readRate(cell: Cell): number | null {
  if (isBlank(cell) || cell.number === 0) return null;
  if (cell.number === null) throw refusalAt(cell, 'file_bad_rate');
  const rate = fitsDecimals(cell.number, 2) ? cell.number : roundTo(cell.number, 2);
  if (!isWithin(rate, RATE_RANGE)) throw refusalAt(cell, 'file_rate_out_of_range');
  return rate;
}
