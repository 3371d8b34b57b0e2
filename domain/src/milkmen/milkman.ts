import { object, type InferType } from 'yup';
import { bankAccountField, ifscField, phoneField } from '../validation/contact-fields.js';
import { flagField, nameField, noteField, syncedFields } from '../validation/fields.js';

export const milkmanDetailsSchema = object({
  name: nameField(),
  phone: phoneField(),
  address: noteField(),
  bankAccount: bankAccountField(),
  ifsc: ifscField(),
  active: flagField(true),
});
export type MilkmanDetails = InferType<typeof milkmanDetailsSchema>;

export const milkmanSchema = milkmanDetailsSchema.shape(syncedFields);
export type MilkmanWrite = InferType<typeof milkmanSchema>;

export interface Milkman extends MilkmanWrite {
  /** Given by the server. Null on a device until the milkman has been sent. */
  code: number | null;
}
