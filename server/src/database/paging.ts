import { isDay, type Page } from '@dohani/domain';
import { Refusal } from '../http/refusal.js';

/** Makes a page from a query that asked for one row more than the page holds. */
export function pageOf<Item>(
  rows: Item[],
  size: number,
  placeOf: (item: Item) => string,
): Page<Item> {
  const items = rows.slice(0, size);
  const last = items.at(-1);
  return { items, next: last && rows.length > size ? placeOf(last) : null };
}

/** Dated lists run newest first, and a page starts after the day and key that ended the last. */
export function placeAfter(after = '9999-12-31 ~'): { date: string; key: string } {
  const date = after.slice(0, 10);
  if (date !== '9999-12-31' && !isDay(date))
    throw new Refusal(400, 'wrong_type', { field: 'after' });
  return { date, key: after.slice(11) };
}

/** For a list that is short by nature. */
export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, next: null });
