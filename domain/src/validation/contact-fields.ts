import { withLatinDigits } from '../numbers/typed-number.js';
import { problem } from '../problems/problem.js';
import { optionalTextField, textField } from './fields.js';

// \p{Cf} covers the invisible direction marks around a number copied from Contacts.
const withoutSeparators = (text: string) =>
  withLatinDigits(text).replace(/[\s()\p{Pd}\p{Cf}]/gu, '');
const withoutDialPrefix = (text: string) => text.replace(/^(\+91|0091|91)?0?(?=\d{10}$)/, '');

export const emailField = () =>
  textField((text) => text.trim().toLowerCase())
    .required(problem('required'))
    .max(254, problem('bad_email'))
    .email(problem('bad_email'));

/** Optional. Accepts a number as people write it and keeps its ten digits. */
export const phoneField = () =>
  optionalTextField((text) => withoutDialPrefix(withoutSeparators(text))).matches(
    /^[1-9]\d{9}$/,
    problem('bad_phone'),
  );

/** Optional. Text, because account numbers can start with zeros. */
export const bankAccountField = () =>
  optionalTextField(withoutSeparators).matches(/^\d{6,18}$/, problem('bad_bank_account'));

/** Optional. */
export const ifscField = () =>
  optionalTextField((text) => text.toUpperCase()).matches(
    /^[A-Z]{4}0[A-Z0-9]{6}$/,
    problem('bad_ifsc'),
  );
