import {
  groupBy,
  type Bill,
  type BillLine,
  type BillRunCheck,
  type BillScope,
} from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { anyOf, NEXT_STAMP, type Sql, type Transaction } from '../database/sql.js';
import { found } from '../http/refusal.js';

const UNBILLED = `business_id = ? AND (? IS NULL OR milkman_id = ?)
  AND bill_id IS NULL AND deleted_at IS NULL`;

const indexFor = ({ milkmanId }: BillScope) =>
  `FORCE INDEX (${milkmanId ? 'by_milkman' : 'PRIMARY'})`;

/** Puts entries into bills and takes them out. This restamps them, and leaves `updatedAt` alone. */
@Injectable()
export class BillEntriesRepository {
  /** In code order. */
  unbilledByMilkman(
    sql: Sql,
    businessId: string,
    scope: BillScope,
  ): Promise<Pick<Bill, 'milkmanId' | 'totalQty' | 'gross'>[]> {
    const { milkmanId, from, to } = scope;
    return sql.rows(
      `SELECT milk.* FROM (
         SELECT milkman_id AS milkmanId, SUM(qty_l) AS totalQty, SUM(amount) AS gross
         FROM collections ${indexFor(scope)}
         WHERE ${UNBILLED} AND date BETWEEN ? AND ? GROUP BY milkman_id
       ) milk JOIN milkmen ON milkmen.business_id = ? AND milkmen.id = milkmanId ORDER BY code`,
      [businessId, milkmanId, milkmanId, from, to, businessId],
    );
  }

  async unbilledBefore(
    sql: Sql,
    businessId: string,
    { milkmanId, from }: BillScope,
  ): Promise<BillRunCheck['earlier']> {
    const earlier = await sql.row<BillRunCheck['earlier']>(
      `SELECT COUNT(*) AS entries, MIN(date) AS 'from' FROM collections FORCE INDEX (by_bill)
       WHERE ${UNBILLED} AND date < ?`,
      [businessId, milkmanId, milkmanId, from],
    );
    return found(earlier);
  }

  async linesOf(sql: Sql, businessId: string, billIds: string[]): Promise<Map<string, BillLine[]>> {
    const lines = await sql.rows<BillLine & { billId: string }>(
      `SELECT bill_id AS billId, date, shift, milk_type AS milkType, qty_l AS qtyL, fat, snf, clr,
         rate, amount
       FROM collections FORCE INDEX (by_bill) WHERE business_id = ? AND bill_id IN (?)
       ORDER BY date, shift, created_at`,
      [businessId, anyOf(billIds)],
    );
    return groupBy(lines, (line) => line.billId);
  }

  async hold(tx: Transaction, businessId: string, runId: string, scope: BillScope): Promise<void> {
    const { milkmanId, from, to } = scope;
    await tx.runStamping(
      `UPDATE collections ${indexFor(scope)} SET stamp = ${NEXT_STAMP}, bill_id = (
         SELECT id FROM bills FORCE INDEX (by_run)
         WHERE business_id = ? AND run_id = ? AND milkman_id = collections.milkman_id)
       WHERE ${UNBILLED} AND date BETWEEN ? AND ?`,
      [businessId, runId, businessId, milkmanId, milkmanId, from, to],
    );
  }

  async lock(tx: Transaction, businessId: string, billIds: string[]): Promise<void> {
    await tx.runStamping(
      `UPDATE collections FORCE INDEX (by_bill) SET stamp = ${NEXT_STAMP}, final_bill_number =
         (SELECT number FROM bills WHERE business_id = ? AND id = collections.bill_id)
       WHERE business_id = ? AND bill_id IN (?)`,
      [businessId, businessId, anyOf(billIds)],
    );
  }

  async release(tx: Transaction, businessId: string, billId: string): Promise<void> {
    await tx.runStamping(
      `UPDATE collections FORCE INDEX (by_bill)
       SET stamp = ${NEXT_STAMP}, bill_id = NULL, final_bill_number = NULL
       WHERE business_id = ? AND bill_id = ?`,
      [businessId, billId],
    );
  }
}
