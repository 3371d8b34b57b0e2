import { object, type InferType } from 'yup';
import { LANGUAGES } from '../people/sign-in.js';
import type { PartyKind } from '../sales/party.js';
import { amountField, choiceField, idField } from '../validation/fields.js';

export const reminderSchema = object({
  partyId: idField(),
  dueAmount: amountField(),
  language: choiceField(LANGUAGES).default('en'),
});
export type ReminderRequest = InferType<typeof reminderSchema>;

export interface SmsLog {
  id: string;
  partyId: string;
  dueAmount: number;
  status: 'queued' | 'sent' | 'failed';
  failure: 'sms_not_set_up' | 'sms_refused' | null;
  /** When it was handed over for sending. */
  sentAt: string;
}

/** What a customer owes us, or we owe a supplier: opening balance + credit trade − payments. */
export interface PartyDue {
  partyId: string;
  kind: PartyKind;
  name: string;
  phone: string | null;
  due: number;
}

export interface RemindedDue extends PartyDue {
  lastReminder: SmsLog | null;
}
