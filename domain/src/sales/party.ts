import { array, object, type InferType } from 'yup';
import { phoneField } from '../validation/contact-fields.js';
import { balanceField, flagField, idField, nameField } from '../validation/fields.js';

export type PartyKind = 'customer' | 'supplier';

export const partySchema = object({
  id: idField(),
  name: nameField(),
  phone: phoneField(),
  routeId: idField().nullable().default(null),
  openingBalance: balanceField()
    .transform((balance: unknown) => balance ?? 0)
    .default(0),
  active: flagField(true),
});
export type PartyWrite = InferType<typeof partySchema>;

/** A customer or a supplier. */
export interface Party extends PartyWrite {
  deletedAt: string | null;
}

export const routeSchema = object({
  id: idField(),
  name: nameField(),
  /** The route's customers, in the order they are visited. */
  stopOrder: array(idField()).default([]),
});
export type Route = InferType<typeof routeSchema>;
