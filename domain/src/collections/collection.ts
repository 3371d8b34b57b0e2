import { object, type InferType } from 'yup';
import { SHIFTS } from '../calendar/shifts.js';
import { datedQuerySchema } from '../http/page.js';
import {
  clrField,
  fatField,
  litresField,
  MILK_TYPES,
  rateField,
  snfField,
} from '../milk/readings.js';
import {
  choiceField,
  dayField,
  flagField,
  idField,
  instantField,
  syncedFields,
} from '../validation/fields.js';

const TYPED_READINGS = ['snf', 'clr'] as const;
/** Which of SNF and CLR the collector typed. The other was derived from it. */
export type TypedReading = (typeof TYPED_READINGS)[number];

export const collectionSchema = object({
  ...syncedFields,
  milkmanId: idField(),
  date: dayField(),
  shift: choiceField(SHIFTS),
  milkType: choiceField(MILK_TYPES),
  qtyL: litresField(),
  fat: fatField(),
  snf: snfField(),
  clr: clrField(),
  typedReading: choiceField(TYPED_READINGS).default('snf'),
  rate: rateField(),
  rateOverridden: flagField(false),
  corrected: flagField(false),
  /** When the entry was first saved. Defaults to its first `updatedAt`. */
  createdAt: instantField().optional(),
});
export type CollectionWrite = InferType<typeof collectionSchema>;

/** One milkman's milk of one type, in one shift. */
export interface Collection extends CollectionWrite {
  createdAt: string;
  amount: number;
  billId: string | null;
  /** Set while the entry is in a final bill, which locks it. */
  finalBillNumber: string | null;
}

const PRICED_BY = ['fat', 'snf', 'clr', 'milkType', 'date', 'shift'] as const;
type Priced = Pick<Collection, (typeof PRICED_BY)[number]>;

/** Whether two versions of an entry agree in all that its rate depends on. */
export const isPricedAlike = (one: Priced, other: Priced) =>
  PRICED_BY.every((name) => one[name] === other[name]);

export const collectionQuerySchema = datedQuerySchema.shape({
  milkmanId: idField().optional(),
  deleted: flagField(false),
});
export type CollectionQuery = InferType<typeof collectionQuerySchema>;
