import { object, string } from 'yup';
import { problem } from '../problems/problem.js';

/** Every list answers this. To get the following page, send `next` back as `?after=`. */
export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const pageQuerySchema = object({
  after: string().matches(/^[\w .:/-]{1,100}$/, problem('wrong_type')),
});
