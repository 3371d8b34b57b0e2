import { object, type InferType } from 'yup';
import type { ClrConstants } from '../milk/clr.js';
import { problem } from '../problems/problem.js';
import { phoneField } from '../validation/contact-fields.js';
import { nameField } from '../validation/fields.js';
import type { Role } from './roles.js';

export const PLANS = ['basic', 'pro'] as const;
export type Plan = (typeof PLANS)[number];

export const newBusinessSchema = object({
  name: nameField(),
  phone: phoneField().required(problem('required')),
  state: nameField(),
});
export type NewBusiness = InferType<typeof newBusinessSchema>;

export interface Business extends NewBusiness, ClrConstants {
  id: string;
  plan: Plan;
  /** A path on the server, which changes whenever the logo does. */
  logoUrl: string | null;
  upiId: string | null;
  bankAccount: string | null;
  ifsc: string | null;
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
