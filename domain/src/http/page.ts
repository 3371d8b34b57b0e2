import { string, type InferType } from 'yup';
import { anyPeriodSchema } from '../calendar/periods.js';
import { problem } from '../problems/problem.js';

/** Every list answers this. To get the following page, send `next` back as `?after=`. */
export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const datedQuerySchema = anyPeriodSchema.shape({
  after: string().matches(/^[\d-]{10} [\w/-]{1,40}$/, problem('wrong_type')),
});
export type DatedQuery = InferType<typeof datedQuerySchema>;
