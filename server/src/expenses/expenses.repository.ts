import type { DatedQuery, Expense, Page } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { datedPage } from '../database/paging.js';
import { orUpdate, type Sql, type Transaction } from '../database/sql.js';

const COLUMNS = 'date, category, amount, note';

@Injectable()
export class ExpensesRepository {
  list(sql: Sql, businessId: string, query: DatedQuery): Promise<Page<Expense>> {
    return datedPage(
      sql,
      `SELECT id, ${COLUMNS}, position FROM expenses WHERE business_id = ?`,
      [businessId],
      query,
    );
  }

  find(sql: Sql, businessId: string, id: string): Promise<Expense | null> {
    return sql.row(`SELECT id, ${COLUMNS} FROM expenses WHERE business_id = ? AND id = ?`, [
      businessId,
      id,
    ]);
  }

  async save(
    tx: Transaction,
    businessId: string,
    { id, date, category, amount, note }: Expense,
  ): Promise<void> {
    await tx.run(
      `INSERT INTO expenses (business_id, id, position, ${COLUMNS}) VALUES (?) ${orUpdate(COLUMNS)}`,
      [[businessId, id, tx.takeStamp(), date, category, amount, note]],
    );
  }

  async remove(tx: Transaction, businessId: string, id: string): Promise<void> {
    await tx.run('DELETE FROM expenses WHERE business_id = ? AND id = ?', [businessId, id]);
  }
}
