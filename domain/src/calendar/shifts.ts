import { dayOf, type Day } from './dates.js';

export const SHIFTS = ['AM', 'PM'] as const;
export type Shift = (typeof SHIFTS)[number];

export interface DatedShift {
  date: Day;
  shift: Shift;
}

export function shiftAt(instant: Date): DatedShift {
  return { date: dayOf(instant), shift: instant.getHours() < 12 ? 'AM' : 'PM' };
}

/** Text that is equal for the same shift and sorts in time order. */
export function shiftKey({ date, shift }: DatedShift): string {
  return `${date} ${shift}`;
}
