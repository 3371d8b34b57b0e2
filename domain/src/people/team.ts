import { object, type InferType } from 'yup';
import { emailField } from '../validation/contact-fields.js';
import { choiceField, nameField } from '../validation/fields.js';
import { ROLES, type Role } from './roles.js';

export const inviteSchema = object({
  email: emailField(),
  name: nameField(),
  role: choiceField(ROLES),
});
export type Invite = InferType<typeof inviteSchema>;

export const teammateChangeSchema = object({
  role: choiceField(ROLES),
  name: nameField().optional(),
});
export type TeammateChange = InferType<typeof teammateChangeSchema>;

/** A user of the business, or someone who is invited to be one. */
export interface Teammate {
  id: string;
  email: string;
  name: string | null;
  role: Role;
  status: 'active' | 'invited';
  lastSyncAt: string | null;
}

/** An invitation as its invitee sees it. */
export interface Invitation {
  id: string;
  businessName: string;
  role: Role;
}
