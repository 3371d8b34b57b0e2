import type { CategoryTotal, Day, MilkSums, Period, SalesReport } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import type { Sql } from '../database/sql.js';

const MILK_SUMS = `COUNT(*) AS entries, SUM(qty_l) AS litres, SUM(qty_l * fat) AS fatLitres,
  SUM(qty_l * snf) AS snfLitres, SUM(amount) AS amount
  FROM collections FORCE INDEX (PRIMARY)
  WHERE business_id = ? AND date BETWEEN ? AND ? AND deleted_at IS NULL`;

@Injectable()
export class ReportsRepository {
  salesByDay(sql: Sql, businessId: string, { from, to }: Period): Promise<SalesReport['days']> {
    return sql.rows(
      `SELECT date, SUM(total) AS total,
         SUM(IF(mode = 'cash', total, 0)) AS cash,
         SUM(IF(mode IN ('upi', 'card'), total, 0)) AS digital,
         SUM(IF(mode = 'credit', total, 0)) AS credit
       FROM sales FORCE INDEX (PRIMARY)
       WHERE business_id = ? AND date BETWEEN ? AND ? AND deleted_at IS NULL
       GROUP BY date ORDER BY date`,
      [businessId, from, to],
    );
  }

  milkByDay(
    sql: Sql,
    businessId: string,
    { from, to }: Period,
  ): Promise<(MilkSums & { date: Day })[]> {
    return sql.rows(`SELECT date, ${MILK_SUMS} GROUP BY date ORDER BY date`, [
      businessId,
      from,
      to,
    ]);
  }

  milkByMilkman(
    sql: Sql,
    businessId: string,
    { from, to }: Period,
  ): Promise<(MilkSums & { milkmanId: string })[]> {
    return sql.rows(
      `SELECT milk.* FROM (SELECT milkman_id AS milkmanId, ${MILK_SUMS} GROUP BY milkman_id) milk
       JOIN milkmen ON milkmen.business_id = ? AND milkmen.id = milkmanId ORDER BY code`,
      [businessId, from, to, businessId],
    );
  }

  expensesByCategory(sql: Sql, businessId: string, { from, to }: Period): Promise<CategoryTotal[]> {
    return sql.rows(
      `SELECT category, SUM(amount) AS amount FROM expenses
       WHERE business_id = ? AND date BETWEEN ? AND ? GROUP BY category ORDER BY 2 DESC`,
      [businessId, from, to],
    );
  }
}
