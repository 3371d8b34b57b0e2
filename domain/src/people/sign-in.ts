import { object, string, type InferType } from 'yup';
import { withLatinDigits } from '../numbers/typed-number.js';
import { problem } from '../problems/problem.js';
import { emailField } from '../validation/contact-fields.js';
import { choiceField, textField } from '../validation/fields.js';

export const LANGUAGES = ['hi', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const codeRequestSchema = object({
  email: emailField(),
  language: choiceField(LANGUAGES).default('en'),
});
export type CodeRequest = InferType<typeof codeRequestSchema>;

export const codeAnswerSchema = object({
  email: emailField(),
  code: textField((code) => withLatinDigits(code).replace(/\s/g, ''))
    .required(problem('bad_code'))
    .matches(/^\d{6}$/, problem('bad_code')),
});
export type CodeAnswer = InferType<typeof codeAnswerSchema>;

/** The token is absent when a browser sends it as a cookie. */
export const refreshSchema = object({ refreshToken: string() });
export type RefreshRequest = InferType<typeof refreshSchema>;

export interface Tokens {
  accessToken: string;
  /** Absent when the client asked for it as a cookie. */
  refreshToken?: string;
}

/** A browser sends this header to keep its refresh token in an HttpOnly cookie. */
export const REFRESH_COOKIE_HEADER = 'x-refresh-cookie';
