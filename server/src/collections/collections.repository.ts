import type { Bill, Collection, CollectionQuery, Page } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { pageOf, placeAfter } from '../database/paging.js';
import { anyOf, orUpdate, sqlTime, type Sql, type Transaction } from '../database/sql.js';
import { datedAndChangedIn, type StampWindow } from '../sync/stamp-window.js';

const SELECT = `SELECT id, milkman_id AS milkmanId, date, shift, milk_type AS milkType,
  qty_l AS qtyL, fat, snf, clr, typed_reading AS typedReading, rate,
  rate_overridden AS rateOverridden, amount, corrected, bill_id AS billId,
  final_bill_number AS finalBillNumber, created_at AS createdAt, updated_at AS updatedAt,
  deleted_at AS deletedAt FROM collections`;

const PAGE_SIZE = 2000;

export type HoldingBill = Pick<Bill, 'id' | 'milkmanId' | 'from' | 'to'>;

// Indexes are named throughout, because MySQL's guess is poor while a table is growing fast.
@Injectable()
export class CollectionsRepository {
  /** With `open`, only the entries that are in no final bill. */
  async list(
    sql: Sql,
    businessId: string,
    query: CollectionQuery & { open?: boolean },
  ): Promise<Page<Collection>> {
    const { from, to, milkmanId = null, deleted, open = false } = query;
    const { date, key } = placeAfter(query.after);
    const index = (open && 'by_lock') || (milkmanId && 'by_milkman') || 'PRIMARY';
    const rows = await sql.rows<Collection>(
      `${SELECT} FORCE INDEX (${index})
       WHERE business_id = ? AND date BETWEEN ? AND ? AND (date < ? OR (date = ? AND id < ?))
         AND (? IS NULL OR milkman_id = ?) AND (deleted_at IS NOT NULL) = ?
         ${open ? 'AND final_bill_number IS NULL' : ''}
       ORDER BY date DESC, id DESC LIMIT ?`,
      [businessId, from, to, date, date, key, milkmanId, milkmanId, deleted, PAGE_SIZE + 1],
    );
    return pageOf(rows, PAGE_SIZE, (entry) => `${entry.date} ${entry.id}`);
  }

  find(sql: Sql, businessId: string, ids: string[]): Promise<Collection[]> {
    return sql.rows(`${SELECT} FORCE INDEX (by_id) WHERE business_id = ? AND id IN (?)`, [
      businessId,
      anyOf(ids),
    ]);
  }

  changed(sql: Sql, businessId: string, window: StampWindow): Promise<Collection[]> {
    const { where, values } = datedAndChangedIn(businessId, window);
    return sql.rows(`${SELECT} FORCE INDEX (by_stamp) WHERE ${where}`, values);
  }

  /** The bills that hold any of these entries. */
  billsHolding(sql: Sql, businessId: string, entries: Collection[]): Promise<HoldingBill[]> {
    return sql.rows(
      `SELECT id, milkman_id AS milkmanId, from_date AS 'from', to_date AS 'to' FROM bills
       WHERE business_id = ? AND id IN (?)`,
      [businessId, anyOf(entries.flatMap((entry) => entry.billId ?? []))],
    );
  }

  async save(
    tx: Transaction,
    businessId: string,
    userId: string,
    entries: Collection[],
  ): Promise<void> {
    if (entries.length === 0) return;
    const columns = `milkman_id, date, shift, milk_type, qty_l, fat, snf, clr, typed_reading, rate,
      rate_overridden, amount, corrected, bill_id, updated_at, deleted_at, stamp`;
    const rows = entries.map((entry) => [
      businessId,
      entry.id,
      userId,
      sqlTime(entry.createdAt),
      entry.milkmanId,
      entry.date,
      entry.shift,
      entry.milkType,
      entry.qtyL,
      entry.fat,
      entry.snf,
      entry.clr,
      entry.typedReading,
      entry.rate,
      entry.rateOverridden,
      entry.amount,
      entry.corrected,
      entry.billId,
      sqlTime(entry.updatedAt),
      sqlTime(entry.deletedAt),
      tx.takeStamp(),
    ]);
    await tx.run(
      `INSERT INTO collections (business_id, id, created_by, created_at, ${columns})
       VALUES ? ${orUpdate(columns)}`,
      [rows],
    );
  }
}
