import { array, object, type InferType } from 'yup';
import { daysBetween, type Day } from '../calendar/dates.js';
import { problem } from '../problems/problem.js';
import { choiceField, dayField, flagField, idField } from '../validation/fields.js';
import { quantityField } from './product.js';
import type { TradeLine } from './trade.js';

export const FREQUENCIES = ['daily', 'alternate'] as const;

export const subscriptionSchema = object({
  id: idField(),
  customerId: idField(),
  productId: idField(),
  qty: quantityField(),
  frequency: choiceField(FREQUENCIES),
  startDate: dayField(),
  paused: flagField(false),
});
export type Subscription = InferType<typeof subscriptionSchema>;

export function deliversOn({ frequency, startDate, paused }: Subscription, day: Day): boolean {
  const days = daysBetween(startDate, day);
  return !paused && days >= 0 && (frequency === 'daily' || days % 2 === 0);
}

/** Without a route, the list covers every customer. */
export const deliveryQuerySchema = object({ date: dayField(), routeId: idField().optional() });
export type DeliveryQuery = InferType<typeof deliveryQuerySchema>;

export const deliveredSchema = object({
  date: dayField(),
  subscriptionIds: array(idField()).required(problem('required')),
  /** The stops that took nothing. They are remembered, so that nobody records them later. */
  skippedIds: array(idField()).default([]),
});
export type Delivered = InferType<typeof deliveredSchema>;

/** One stop on a day's delivery list. */
export interface Delivery extends TradeLine {
  subscriptionId: string;
  customerId: string;
  /** The id of the one sale that this stop can make on this day. */
  saleId: string;
  status: 'due' | 'recorded' | 'skipped';
}
