import { boolean, number, string } from 'yup';
import { isDay } from '../calendar/dates.js';
import { LIMITS } from '../limits.js';
import { isWithin, roundTo, type Range } from '../numbers/decimal.js';
import { typedNumber } from '../numbers/typed-number.js';
import { problem, type ProblemCode } from '../problems/problem.js';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const ISO_TIME = /^(19|2\d)\d\d-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;
const REQUIRED = problem('required');

export const MAX_AMOUNT = 999_999_999.99;

const isInstant = (text: string) => ISO_TIME.test(text) && !Number.isNaN(Date.parse(text));

/** Text that is tidied first. Yup's own `trim` and `lowercase` throw when given anything else. */
export const textField = (tidy: (text: string) => string | null) =>
  string().transform((value: unknown) => (typeof value === 'string' ? tidy(value) : value));

// Each field is required. To make one optional, add `.nullable().default(null)`.

export const idField = () =>
  textField((text) => text.toLowerCase())
    .required(REQUIRED)
    .matches(UUID, problem('not_an_id'));

export const nameField = () =>
  textField((text) => text.replace(/\p{Cc}+/gu, ' ').trim())
    .required(REQUIRED)
    .max(LIMITS.nameLength, problem('name_too_long'));

export const choiceField = <Choice extends string>(choices: readonly Choice[]) =>
  string().required(REQUIRED).oneOf(choices, problem('not_a_choice'));

export const flagField = (initial: boolean) => boolean().default(initial);

export const dayField = () =>
  string()
    .defined(REQUIRED)
    .nonNullable(REQUIRED)
    .test({ name: 'day', message: problem('not_a_date'), skipAbsent: true, test: isDay });

/** An instant, rewritten in UTC with milliseconds so that two of them compare as text. */
export const instantField = () =>
  textField((text) => (isInstant(text) ? new Date(text).toISOString() : text))
    .defined(REQUIRED)
    .nonNullable(REQUIRED)
    .test({ name: 'instant', message: problem('not_a_time'), skipAbsent: true, test: isInstant });

/** A number from JSON or the text of a form field, rounded to its decimal places. */
export const decimalField = (places: number, range: Range, outOfRange: ProblemCode) =>
  number()
    .transform((_: unknown, given: unknown) => {
      if (given === null || given === '') return null;
      const value = typeof given === 'string' ? typedNumber(given) : given;
      return typeof value === 'number' && Number.isFinite(value) ? roundTo(value, places) : NaN;
    })
    .typeError(problem('not_a_number'))
    .required(REQUIRED)
    .test({
      name: 'range',
      message: outOfRange,
      skipAbsent: true,
      test: (value) => isWithin(value, range),
    });

/** Rupees and paise, above zero. */
export const amountField = () =>
  decimalField(2, { min: 0.01, max: MAX_AMOUNT }, 'amount_out_of_range');

/** Rupees and paise, which may be zero or negative. */
export const balanceField = () =>
  decimalField(2, { min: -MAX_AMOUNT, max: MAX_AMOUNT }, 'amount_out_of_range');

/** Text that may be left blank, which is stored as null. */
export const optionalTextField = (tidy = (text: string) => text) =>
  textField((text) => tidy(text.trim()) || null)
    .nullable()
    .default(null);

/** An optional address or note. */
export const noteField = () => optionalTextField().max(LIMITS.noteLength, problem('note_too_long'));

/** The fields of a record that can be written offline. The latest `updatedAt` wins. */
export const syncedFields = {
  id: idField(),
  updatedAt: instantField(),
  deletedAt: instantField().nullable().default(null),
};
