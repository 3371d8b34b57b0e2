import { object } from 'yup';
import { problem } from '../problems/problem.js';
import { dayField } from '../validation/fields.js';
import {
  addDays,
  dayOfMonth,
  daysBetween,
  endOfMonth,
  isDay,
  withDayOfMonth,
  type Day,
} from './dates.js';

/** A run of days, both ends included. */
export interface Period {
  from: Day;
  to: Day;
}

export const ALL_TIME: Period = { from: '2000-01-01', to: '2099-12-31' };

export const periodSchema = object({
  from: dayField(),
  to: dayField().test('order', problem('period_backwards'), (to, context) => {
    const { from } = context.parent as Period;
    return !isDay(from) || from <= to;
  }),
});

/** A period that is open at either end unless that end is given. */
export const anyPeriodSchema = object({
  from: dayField().default(ALL_TIME.from),
  to: dayField().default(ALL_TIME.to),
});

/** Milkmen are paid for the 1st to the 10th, the 11th to the 20th, and the rest of the month. */
export function cycleOf(day: Day): Period {
  const date = dayOfMonth(day);
  if (date <= 10) return { from: withDayOfMonth(day, 1), to: withDayOfMonth(day, 10) };
  if (date <= 20) return { from: withDayOfMonth(day, 11), to: withDayOfMonth(day, 20) };
  return { from: withDayOfMonth(day, 21), to: endOfMonth(day) };
}

export function cycleBefore(day: Day): Period {
  return cycleOf(addDays(cycleOf(day).from, -1));
}

export function monthOf(day: Day): Period {
  return { from: withDayOfMonth(day, 1), to: endOfMonth(day) };
}

export function isInPeriod(day: Day, period: Period): boolean {
  return day >= period.from && day <= period.to;
}

export function daysIn({ from, to }: Period): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}
