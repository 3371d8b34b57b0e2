import { Injectable } from '@nestjs/common';
import type { Sql } from '../database/sql.js';
import { found } from '../http/refusal.js';
import { changedIn, datedAndChangedIn, type StampWindow } from './stamp-window.js';

/** Rows a page. Each is about 100 kB gzipped, which a weak network delivers before it times out. */
const PAGES = [
  { table: 'collections', size: 2000, condition: datedAndChangedIn },
  { table: 'milkmen', size: 1000, condition: changedIn },
  { table: 'charts', size: 4, condition: changedIn },
  { table: 'sales', size: 1000, condition: datedAndChangedIn },
  { table: 'products', size: 1000, condition: changedIn },
  { table: 'parties', size: 1000, condition: changedIn },
];

@Injectable()
export class SyncRepository {
  async clock(sql: Sql, businessId: string): Promise<number> {
    const row = await sql.row<{ clock: number }>(
      'SELECT last_stamp AS clock FROM businesses WHERE id = ?',
      [businessId],
    );
    return found(row).clock;
  }

  /** The stamp at which the first table fills its page, or the window's end. */
  async pageEnd(sql: Sql, businessId: string, window: StampWindow): Promise<number> {
    let { upTo } = window;
    for (const { table, size, condition } of PAGES) {
      const { where, values } = condition(businessId, { ...window, upTo });
      const last = await sql.row<{ stamp: number }>(
        `SELECT stamp FROM ${table} FORCE INDEX (by_stamp) WHERE ${where}
         ORDER BY stamp LIMIT 1 OFFSET ?`,
        [...values, size - 1],
      );
      upTo = last?.stamp ?? upTo;
    }
    return upTo;
  }
}
