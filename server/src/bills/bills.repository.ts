import {
  subtract,
  type Bill,
  type BillLine,
  type BillQuery,
  type BillTerms,
  type Page,
} from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { pageOf, placeAfter } from '../database/paging.js';
import { anyOf, type Sql, type Transaction } from '../database/sql.js';
import { found } from '../http/refusal.js';

const sumOfEntries = (
  column: string,
) => `(SELECT SUM(${column}) FROM collections FORCE INDEX (by_bill)
  WHERE business_id = bills.business_id AND bill_id = bills.id)`;

const SELECT = `SELECT id, number, milkman_id AS milkmanId, from_date AS 'from', to_date AS 'to',
  layout, head_load AS headLoad, other_charges AS otherCharges, status,
  COALESCE(total_qty, ${sumOfEntries('qty_l')}, 0) AS totalQty,
  COALESCE(gross, ${sumOfEntries('amount')}, 0) AS gross FROM bills`;

type BillRow = Omit<Bill, 'net'>;

export const withNet = (bill: BillRow): Bill => ({
  ...bill,
  net: subtract(bill.gross, bill.headLoad, bill.otherCharges),
});

const PAGE_SIZE = 200;

@Injectable()
export class BillsRepository {
  /** The latest period first, and in number order within it. */
  async list(
    sql: Sql,
    businessId: string,
    { from, to, status, after }: BillQuery,
  ): Promise<Page<Bill>> {
    const { date, key } = placeAfter(after);
    const rows = await sql.rows<BillRow>(
      `${SELECT} FORCE INDEX (${status ? 'by_status' : 'by_date'})
       WHERE business_id = ? AND (? IS NULL OR status = ?) AND to_date BETWEEN ? AND ?
         AND (to_date < ? OR (to_date = ? AND number > ?))
       ORDER BY to_date DESC, number LIMIT ?`,
      [businessId, status, status, from, to, date, date, key, PAGE_SIZE + 1],
    );
    return pageOf(rows.map(withNet), PAGE_SIZE, (bill) => `${bill.to} ${bill.number}`);
  }

  async find(sql: Sql, businessId: string, ids: string[]): Promise<Bill[]> {
    const rows = await sql.rows<BillRow>(
      `${SELECT} FORCE INDEX (PRIMARY) WHERE business_id = ? AND id IN (?) ORDER BY number`,
      [businessId, anyOf(ids)],
    );
    return rows.map(withNet);
  }

  /** The lines of final and cancelled bills, by bill id. */
  async keptLines(sql: Sql, businessId: string, ids: string[]): Promise<Map<string, BillLine[]>> {
    const rows = await sql.rows<{ id: string; linesJson: string }>(
      `SELECT id, lines_json AS linesJson FROM bills
       WHERE business_id = ? AND id IN (?) AND lines_json IS NOT NULL`,
      [businessId, anyOf(ids)],
    );
    return new Map(rows.map((row) => [row.id, JSON.parse(row.linesJson) as BillLine[]]));
  }

  /** Answers the first of them. The count only rises, so a deleted draft's number is not reused. */
  async takeNumbers(
    tx: Transaction,
    businessId: string,
    year: string,
    count: number,
  ): Promise<number> {
    await tx.run(
      `INSERT INTO bill_numbers (business_id, year, used) VALUES (?, ?, ?)
       ON DUPLICATE KEY UPDATE used = used + ?`,
      [businessId, year, count, count],
    );
    const row = await tx.row<{ used: number }>(
      'SELECT used FROM bill_numbers WHERE business_id = ? AND year = ?',
      [businessId, year],
    );
    return found(row).used - count + 1;
  }

  async addDrafts(
    tx: Transaction,
    businessId: string,
    runId: string,
    drafts: Bill[],
  ): Promise<void> {
    const rows = drafts.map((bill) => [
      businessId,
      runId,
      bill.id,
      bill.number,
      bill.milkmanId,
      bill.from,
      bill.to,
      bill.layout,
      bill.headLoad,
      bill.otherCharges,
    ]);
    await tx.run(
      `INSERT INTO bills (business_id, run_id, id, number, milkman_id, from_date, to_date, layout,
         head_load, other_charges) VALUES ?`,
      [rows],
    );
  }

  async saveTerms(
    tx: Transaction,
    businessId: string,
    id: string,
    { layout, headLoad, otherCharges }: BillTerms,
  ): Promise<void> {
    await tx.run(
      'UPDATE bills SET layout = ?, head_load = ?, other_charges = ? WHERE business_id = ? AND id = ?',
      [layout, headLoad, otherCharges, businessId, id],
    );
  }

  async finalize(
    tx: Transaction,
    businessId: string,
    drafts: Bill[],
    lines: Map<string, BillLine[]>,
  ): Promise<void> {
    for (const { id, totalQty, gross, net } of drafts) {
      await tx.run(
        `UPDATE bills SET status = 'final', total_qty = ?, gross = ?, net = ?, lines_json = ?
         WHERE business_id = ? AND id = ?`,
        [totalQty, gross, net, JSON.stringify(lines.get(id)), businessId, id],
      );
    }
  }

  async cancel(tx: Transaction, businessId: string, id: string): Promise<void> {
    await tx.run("UPDATE bills SET status = 'cancelled' WHERE business_id = ? AND id = ?", [
      businessId,
      id,
    ]);
  }

  async remove(tx: Transaction, businessId: string, id: string): Promise<void> {
    await tx.run('DELETE FROM bills WHERE business_id = ? AND id = ?', [businessId, id]);
  }
}
