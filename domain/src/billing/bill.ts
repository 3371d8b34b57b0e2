import { array, number, object, type InferType } from 'yup';
import type { Day } from '../calendar/dates.js';
import { periodSchema, type Period } from '../calendar/periods.js';
import type { EntryValues } from '../collections/history.js';
import { datedQuerySchema } from '../http/page.js';
import { problem } from '../problems/problem.js';
import {
  balanceField,
  choiceField,
  decimalField,
  idField,
  MAX_AMOUNT,
} from '../validation/fields.js';

export const BILL_LAYOUTS = [1, 2, 3, 4, 5, 6, 7] as const;
export type BillLayout = (typeof BILL_LAYOUTS)[number];

export const BILL_STATUSES = ['draft', 'final', 'cancelled'] as const;
export type BillStatus = (typeof BILL_STATUSES)[number];

const chargeField = () =>
  decimalField(2, { min: 0, max: MAX_AMOUNT }, 'charge_out_of_range')
    .transform((charge: unknown) => charge ?? 0)
    .default(0);

/** What can be edited on a draft. The charges are flat amounts taken from each bill. */
export const billTermsSchema = object({
  layout: number<BillLayout>().oneOf(BILL_LAYOUTS, problem('not_a_choice')).default(1),
  headLoad: chargeField(),
  otherCharges: chargeField(),
});
export type BillTerms = InferType<typeof billTermsSchema>;

/** Without a milkman, it covers them all. */
export const billScopeSchema = periodSchema.shape({
  milkmanId: idField().nullable().default(null),
});
export type BillScope = InferType<typeof billScopeSchema>;

export const billRunSchema = billScopeSchema.concat(billTermsSchema);
export type BillRun = InferType<typeof billRunSchema>;

/** Finalizing carries the net that the user saw. */
export const seenBillSchema = object({ id: idField(), net: balanceField() });
export type SeenBill = InferType<typeof seenBillSchema>;

export const seenBillsSchema = object({
  bills: array(seenBillSchema.required()).required(problem('required')),
});

export const billIdsSchema = object({ ids: array(idField()).required(problem('required')) });

export const billQuerySchema = datedQuerySchema.shape({
  status: choiceField(BILL_STATUSES).optional(),
});
export type BillQuery = InferType<typeof billQuerySchema>;

export interface Bill extends Period, BillTerms {
  id: string;
  number: string;
  milkmanId: string;
  status: BillStatus;
  totalQty: number;
  gross: number;
  net: number;
}

export type BillLine = Omit<EntryValues, 'milkmanId'>;

export interface BillDetail extends Bill {
  lines: BillLine[];
  /** The milkman's ledger balance now. It includes this bill only while the bill is final. */
  balance: number;
}

/** What someone about to generate bills should know first. */
export interface BillRunCheck {
  /** Unbilled entries before the period. */
  earlier: { entries: number; from: Day | null };
  toReRate: number;
}

/** Bills are numbered from April to March: 2026-27. */
export function numberingYear(lastDay: Day): string {
  const start = Number(lastDay.slice(0, 4)) - (lastDay.slice(5) < '04-01' ? 1 : 0);
  return `${start}-${String(start + 1).slice(2)}`;
}

export const billNumber = (year: string, count: number) =>
  `${year}/${String(count).padStart(4, '0')}`;
