import { mixed, object, string, type InferType } from 'yup';
import { problem } from '../problems/problem.js';
import { choiceField } from '../validation/fields.js';
import { LANGUAGES } from './sign-in.js';

/** The only address that the passkey page returns to. */
export const PASSKEY_REDIRECT = 'dohani://passkey';

const secretField = () =>
  string()
    .required(problem('required'))
    .matches(/^[\w.~-]{32,128}$/, problem('wrong_type'));

/** What the authenticator answered. The WebAuthn library checks its contents. */
const credentialField = () => mixed<object>().required(problem('required'));

export const passkeyPageSchema = object({
  redirect_uri: choiceField([PASSKEY_REDIRECT]),
  language: choiceField(LANGUAGES).default('en'),
  task: choiceField(['sign-in', 'add']).default('sign-in'),
});
export type PasskeyPageQuery = InferType<typeof passkeyPageSchema>;

export const passkeyTicketSchema = object({ ticket: secretField() });
export type PasskeyTicket = InferType<typeof passkeyTicketSchema>;

export const newPasskeySchema = object({ credential: credentialField() });

export const passkeyProofSchema = object({
  credential: credentialField(),
  codeChallenge: secretField(),
});

export const passkeyCodeSchema = object({ code: secretField(), codeVerifier: secretField() });
export type PasskeyCode = InferType<typeof passkeyCodeSchema>;

export interface Passkey {
  id: string;
  createdAt: string;
  lastUsedAt: string | null;
}
