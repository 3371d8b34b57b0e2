import { object, string, type InferType } from 'yup';
import { LIMITS } from '../limits.js';
import type { ClrConstants } from '../milk/clr.js';
import { problem } from '../problems/problem.js';
import { bankAccountField, ifscField, phoneField } from '../validation/contact-fields.js';
import { nameField, optionalTextField } from '../validation/fields.js';
import type { Plan } from './plans.js';
import type { Role } from './roles.js';

export const newBusinessSchema = object({
  name: nameField(),
  phone: phoneField().required(problem('required')),
  state: nameField(),
});
export type NewBusiness = InferType<typeof newBusinessSchema>;

export const profileSchema = newBusinessSchema.shape({
  upiId: optionalTextField((text) => text.toLowerCase()).matches(
    /^[\w.-]{2,100}@[a-z][a-z0-9.]{1,63}$/,
    problem('bad_upi_id'),
  ),
  bankAccount: bankAccountField(),
  ifsc: ifscField(),
});
export type Profile = InferType<typeof profileSchema>;

// The letters after the comma are each format's first bytes, in base64.
const PNG_OR_JPEG = /^data:image\/(png;base64,iVBORw0KGg|jpeg;base64,\/9j\/)[A-Za-z0-9+/]*={0,2}$/;
const LONGEST_LOGO = 'data:image/jpeg;base64,'.length + Math.ceil(LIMITS.logoBytes / 3) * 4;

export const logoSchema = object({
  dataUri: string()
    .required(problem('required'))
    .max(LONGEST_LOGO, problem('logo_too_large'))
    .matches(PNG_OR_JPEG, problem('bad_logo')),
});
export type Logo = InferType<typeof logoSchema>;

export interface Business extends Profile, ClrConstants {
  id: string;
  plan: Plan;
  /** A path on the server, which changes whenever the logo does. */
  logoUrl: string | null;
}

/** A signed-in user. Role and business are null until they create or join one. */
export interface Account {
  userId: string;
  email: string;
  name: string | null;
  role: Role | null;
  business: Business | null;
}

export interface MemberAccount extends Account {
  role: Role;
  business: Business;
}

export function isMember(account: Account | null): account is MemberAccount {
  return Boolean(account?.role && account.business);
}
