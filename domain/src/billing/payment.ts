import { array, object, type InferType } from 'yup';
import type { Day } from '../calendar/dates.js';
import { datedQuerySchema } from '../http/page.js';
import { problem } from '../problems/problem.js';
import {
  amountField,
  balanceField,
  choiceField,
  dayField,
  idField,
  noteField,
} from '../validation/fields.js';
import { wholeRecordRules } from '../validation/whole-record.js';

export const PAYMENT_MODES = ['cash', 'upi', 'bank', 'card'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];

const PARTY_TYPES = ['milkman', 'supplier', 'customer'] as const;
/** A customer's payment is a receipt: the money comes in. */
export type PartyType = (typeof PARTY_TYPES)[number];

export const paymentSchema = object({
  id: idField(),
  partyType: choiceField(PARTY_TYPES),
  partyId: idField(),
  amount: amountField(),
  mode: choiceField(PAYMENT_MODES),
  date: dayField(),
  note: noteField(),
});
export type PaymentWrite = InferType<typeof paymentSchema>;

export interface Payment extends PaymentWrite {
  batchId: string | null;
  /** Set once the payment is voided, after which it counts for nothing. */
  voidReason: string | null;
}

/** `balance` is the one that the user saw. */
const shareSchema = object({
  id: idField(),
  partyId: idField(),
  amount: amountField(),
  balance: balanceField(),
});

const bulkFields = object({
  batchId: idField(),
  date: dayField(),
  mode: choiceField(PAYMENT_MODES),
  payments: array(shareSchema.required()).required(problem('required')).min(1, problem('required')),
});
export type BulkPayment = InferType<typeof bulkFields>;

export const bulkPaymentSchema = wholeRecordRules(bulkFields, ({ payments }) => {
  const repeats = (field: 'id' | 'partyId') =>
    new Set(payments.map((each) => each[field])).size < payments.length;
  return repeats('id') || repeats('partyId')
    ? { field: 'payments', code: 'milkman_repeated' }
    : null;
});

export const voidSchema = object({ reason: noteField().required(problem('required')) });

export const paymentQuerySchema = datedQuerySchema.shape({
  partyType: choiceField(PARTY_TYPES).optional(),
});
export type PaymentQuery = InferType<typeof paymentQuerySchema>;

/** The balance is final bills' nets less payments. Below zero, it is an advance. */
export interface MilkmanBalance {
  milkmanId: string;
  billed: number;
  paid: number;
  balance: number;
}

/** A bill is dated by the last day of its period. */
export type LedgerMovement = { id: string; date: Day; amount: number } & (
  { kind: 'bill'; number: string } | { kind: 'payment'; mode: PaymentMode; note: string | null }
);

/** The totals are for all time. The rest is for the period that was asked for. */
export interface Ledger extends MilkmanBalance {
  opening: number;
  closing: number;
  lines: (LedgerMovement & { balance: number })[];
}
