import type { TypedReading } from '../collections/collection.js';
import { FAT_RANGE, SNF_RANGE } from '../milk/readings.js';
import { isWithin } from '../numbers/decimal.js';

export type EntryField = 'code' | 'litres' | 'fat' | TypedReading | 'rate';

/** Why FAT and SNF were cleared and must be typed again. */
export type TypingSlip = 'digit_over' | 'digit_short' | 'two_meanings';

export interface Typing {
  field: EntryField;
  /** The keys as pressed. `shownText` adds the point that FAT and SNF place themselves. */
  keys: Record<EntryField, string>;
  typedReading: TypedReading;
  /** Just after a field is entered, a digit replaces what it holds. */
  replacing: boolean;
  slip: TypingSlip | null;
}

export function emptyTyping(field: EntryField = 'code'): Typing {
  const keys = { code: '', litres: '', fat: '', snf: '', clr: '', rate: '' };
  return { field, keys, typedReading: 'snf', replacing: false, slip: null };
}

const placesOwnPoint = (field: EntryField) => field === 'fat' || field === 'snf';

/** `42` is 4.2, `12` is 12 and `105` is 10.5. */
export function shownText({ keys }: Typing, field: EntryField): string {
  const typed = keys[field];
  const wholeDigits = typed.startsWith('1') ? 2 : 1;
  if (!placesOwnPoint(field) || typed.includes('.') || typed.length <= wholeDigits) return typed;
  return `${typed.slice(0, wholeDigits)}.${typed.slice(wholeDigits)}`;
}

/** Two digits finish a reading. After a point or a leading 1, more may follow. */
export const finishesItself = (keys: string) => /^[02-9]\d$/.test(keys);

export function focusField(typing: Typing, field: EntryField): Typing {
  return { ...typing, field, replacing: true };
}

export function withKeys(typing: Typing, keys: Partial<Typing['keys']>): Typing {
  return { ...typing, keys: { ...typing.keys, ...keys }, replacing: false };
}

/** Switches between typing SNF and typing CLR, which empties both. */
export function withTypedReading(typing: Typing, typedReading: TypedReading): Typing {
  const field = typing.field === typing.typedReading ? typedReading : typing.field;
  return { ...typing, field, typedReading, keys: { ...typing.keys, snf: '', clr: '' } };
}

export function askReadingsAgain(typing: Typing, slip: TypingSlip): Typing {
  return { ...withKeys(typing, { fat: '', snf: '', clr: '' }), field: 'fat', slip };
}

/** A digit or the point. */
export function pressKey(typing: Typing, key: string): Typing {
  const { field } = typing;
  const before = typing.replacing ? '' : typing.keys[field];
  const keys = before + key;
  if (key === '.' && (field === 'code' || before.includes('.'))) return typing;
  if (!placesOwnPoint(field)) return keys.length > 7 ? typing : withKeys(typing, { [field]: keys });

  const next = withKeys(typing, { [field]: keys });
  const isTooLong = !/^(\d{1,3}|\d{0,2}\.\d{0,2})$/.test(keys);
  if (finishesItself(before) || isTooLong) return askReadingsAgain(typing, 'digit_over');
  if (field === 'snf') return { ...next, slip: null };

  const movesOn = finishesItself(keys) && isWithin(Number(shownText(next, 'fat')), FAT_RANGE);
  return movesOn ? focusField(next, typing.typedReading) : next;
}

export const fieldOrder = ({ typedReading }: Typing): EntryField[] => [
  'code',
  'litres',
  'fat',
  typedReading,
  'rate',
];

/** On an empty field it steps back, as far as `first`. */
export function pressBackspace(typing: Typing, first: EntryField = 'code'): Typing {
  const { field, keys } = typing;
  if (keys[field] || field === first)
    return withKeys(typing, { [field]: keys[field].slice(0, -1) });
  const order = fieldOrder(typing);
  return { ...typing, field: order[order.indexOf(field) - 1] ?? first, replacing: false };
}

/** What shows that FAT took a digit meant for SNF, once typing has ended. */
export function slipIn({ keys, typedReading }: Typing): TypingSlip | null {
  if (typedReading !== 'snf') return null;
  if (/^\d$/.test(keys.snf)) return 'digit_short';
  // 4 1 1 0 is both "4, 11.0" and "4.1, 10".
  return /^[2-9]1$/.test(keys.fat) && keys.snf === '10' ? 'two_meanings' : null;
}

/** Whether a rate typed straight after SNF could be the tail of longer readings: 406 850. */
export function rateMayBeOverrun(typing: Typing): boolean {
  const { snf, rate } = typing.keys;
  const longerSnf = shownText(withKeys(typing, { snf: snf.slice(1) + rate }), 'snf');
  return /^\d{1,3}$/.test(rate) && isWithin(Number(longerSnf), SNF_RANGE);
}

/** Turns a hardware keyboard's edit of a field's text into key presses. */
export function editText(typing: Typing, field: EntryField, text: string): Typing {
  const shown = shownText(typing, field);
  const pressAll = (start: Typing, typed: string) =>
    [...typed.replace(/,/g, '.').replace(/[^\d.]/g, '')].reduce(pressKey, start);

  const wasSelected = typing.replacing && field === typing.field;
  // A quick key can land on FAT after the cursor has moved on, and belongs to the next field.
  if (text.startsWith(shown) && !wasSelected) return pressAll(typing, text.slice(shown.length));
  if (text === shown.slice(0, -1) && !wasSelected) return pressBackspace({ ...typing, field });
  const added = text.length === shown.length + 1 && text.startsWith(shown) ? text.slice(-1) : text;
  return pressAll(withKeys({ ...typing, field }, { [field]: '' }), added);
}
