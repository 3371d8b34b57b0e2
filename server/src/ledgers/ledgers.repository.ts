import {
  ALL_TIME,
  subtract,
  type Day,
  type LedgerMovement,
  type MilkmanBalance,
  type Period,
} from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { anyOf, type Sql } from '../database/sql.js';

interface BalanceScope {
  /** Everyone, when left out. */
  milkmanIds?: string[];
  /** Counts up to the end of this day. */
  day?: Day;
}

@Injectable()
export class LedgersRepository {
  /** By milkman id, in code order. */
  async balances(
    sql: Sql,
    businessId: string,
    { milkmanIds, day = ALL_TIME.to }: BalanceScope,
  ): Promise<Map<string, MilkmanBalance>> {
    const rows = await sql.rows<Omit<MilkmanBalance, 'balance'>>(
      `SELECT id AS milkmanId,
         (SELECT COALESCE(SUM(net), 0) FROM bills FORCE INDEX (by_milkman)
          WHERE business_id = m.business_id AND milkman_id = m.id
            AND status = 'final' AND to_date <= ?) AS billed,
         (SELECT COALESCE(SUM(amount), 0) FROM payments FORCE INDEX (by_milkman)
          WHERE business_id = m.business_id AND milkman_id = m.id
            AND voided = FALSE AND date <= ?) AS paid
       FROM milkmen m WHERE business_id = ? AND deleted_at IS NULL AND (? OR id IN (?))
       ORDER BY code`,
      [day, day, businessId, !milkmanIds, anyOf(milkmanIds ?? [])],
    );
    return new Map(
      rows.map((row) => [row.milkmanId, { ...row, balance: subtract(row.billed, row.paid) }]),
    );
  }

  movements(
    sql: Sql,
    businessId: string,
    milkmanId: string,
    { from, to }: Period,
  ): Promise<LedgerMovement[]> {
    return sql.rows(
      `SELECT 'bill' AS kind, id, to_date AS date, net AS amount, number, NULL AS mode, NULL AS note,
         0 AS position
       FROM bills FORCE INDEX (by_milkman)
       WHERE business_id = ? AND milkman_id = ? AND status = 'final' AND to_date BETWEEN ? AND ?
       UNION ALL
       SELECT 'payment', id, date, amount, NULL, mode, note, position
       FROM payments FORCE INDEX (by_milkman)
       WHERE business_id = ? AND milkman_id = ? AND voided = FALSE AND date BETWEEN ? AND ?
       ORDER BY date, position, number`,
      [businessId, milkmanId, from, to, businessId, milkmanId, from, to],
    );
  }
}
