import { isDay, type DatedQuery, type Page } from '@dohani/domain';
import { Refusal } from '../http/refusal.js';
import type { Sql } from './sql.js';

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

const DATED_PAGE_SIZE = 200;

/** Pages a SELECT that has `date` and `position` among its columns, and ends with its WHERE. */
export async function datedPage<Row extends { date: string }>(
  sql: Sql,
  select: string,
  values: unknown[],
  { from, to, after }: DatedQuery,
): Promise<Page<Row>> {
  const { date, key } = placeAfter(after);
  const rows = await sql.rows<Row & { position: number }>(
    `${select} AND date BETWEEN ? AND ? AND (date < ? OR (date = ? AND position < ?))
     ORDER BY date DESC, position DESC LIMIT ?`,
    [...values, from, to, date, date, parseInt(key) || 0, DATED_PAGE_SIZE + 1],
  );
  return pageOf(rows, DATED_PAGE_SIZE, (row) => `${row.date} ${row.position}`);
}

/** For a list that is short by nature. */
export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, next: null });
