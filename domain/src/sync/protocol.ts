import { array, number, object, type InferType } from 'yup';
import type { RateChart } from '../charts/chart.js';
import type { Collection } from '../collections/collection.js';
import { LIMITS } from '../limits.js';
import type { Milkman } from '../milkmen/milkman.js';
import type { MemberAccount } from '../people/business.js';
import { problem, type ErrorBody } from '../problems/problem.js';
import type { Party } from '../sales/party.js';
import type { Product } from '../sales/product.js';
import type { Sale } from '../sales/trade.js';
import { dayField } from '../validation/fields.js';

/** The records that a device can write offline. */
export interface RecordByKind {
  milkman: Milkman;
  collection: Collection;
  sale: Sale;
}
export type WriteKind = keyof RecordByKind;

export interface SyncedRecord {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
}

/** Each write is checked on its own later, so that a bad one blocks no other. */
export const pushSchema = object({
  writes: array()
    .required(problem('required'))
    .max(LIMITS.writesPerPush, problem('too_many_writes')),
});

/** The record is null when the sender's role may no longer read it. */
export type WriteResult<Stored = RecordByKind[WriteKind]> =
  | { status: number; record: Stored | null; error?: undefined }
  | { status: number; error: ErrorBody; record?: undefined };

export interface PushAnswer {
  results: WriteResult[];
}

const stampField = () =>
  number()
    .transform((value: unknown, given: unknown) => (given === '' ? undefined : value))
    .integer(problem('wrong_type'))
    .min(0, problem('wrong_type'))
    .max(Number.MAX_SAFE_INTEGER, problem('wrong_type'));

export const pullQuerySchema = object({
  since: stampField().default(0),
  /** A first pull leaves out entries and sales dated before this day... */
  from: dayField().optional(),
  /** ...unless they changed after this `clock`, from its first page: the device may hold them. */
  firstClock: stampField(),
});
export type PullQuery = InferType<typeof pullQuerySchema>;

export interface PulledRecords {
  milkmen: Milkman[];
  collections: Collection[];
  charts: RateChart[];
  sales: Sale[];
  products: Product[];
  customers: Party[];
}

export interface PullAnswer extends PulledRecords {
  /** Who the server took the caller for, with the business's settings. */
  account: MemberAccount;
  /** The business's latest stamp. */
  clock: number;
  cursor: number;
  hasMore: boolean;
}

export const FIRST_PULL_DAYS = 92;

/** How far ahead of the server's clock an `updatedAt` may be. */
export const CLOCK_TOLERANCE_MS = 5000;

/** On every answer, in milliseconds. It corrects the device's clock, and a Wi-Fi login page lacks it. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** The business a device believes it works for. The server refuses the request if it is another. */
export const BUSINESS_HEADER = 'x-business-id';
