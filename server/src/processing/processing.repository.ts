import type { DatedQuery, Goods, Page, ProcessingBatch } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { datedPage } from '../database/paging.js';
import { orUpdate, type Sql, type Transaction } from '../database/sql.js';

const COLUMNS = 'id, date, milk_in_l AS milkInL, outputs_json AS outputsJson';

type BatchRow = Omit<ProcessingBatch, 'outputs'> & { outputsJson: string };

const toBatch = ({ outputsJson, ...row }: BatchRow): ProcessingBatch => ({
  ...row,
  outputs: JSON.parse(outputsJson) as Goods[],
});

@Injectable()
export class ProcessingRepository {
  async list(sql: Sql, businessId: string, query: DatedQuery): Promise<Page<ProcessingBatch>> {
    const page = await datedPage<BatchRow>(
      sql,
      `SELECT ${COLUMNS}, position FROM processing_batches WHERE business_id = ?`,
      [businessId],
      query,
    );
    return { ...page, items: page.items.map(toBatch) };
  }

  async find(sql: Sql, businessId: string, id: string): Promise<ProcessingBatch | null> {
    const row = await sql.row<BatchRow>(
      `SELECT ${COLUMNS} FROM processing_batches WHERE business_id = ? AND id = ?`,
      [businessId, id],
    );
    return row && toBatch(row);
  }

  async save(
    tx: Transaction,
    businessId: string,
    { id, date, milkInL, outputs }: ProcessingBatch,
  ): Promise<void> {
    const columns = 'date, milk_in_l, outputs_json';
    await tx.run(
      `INSERT INTO processing_batches (business_id, id, position, ${columns})
       VALUES (?) ${orUpdate(columns)}`,
      [[businessId, id, tx.takeStamp(), date, milkInL, JSON.stringify(outputs)]],
    );
  }

  async remove(tx: Transaction, businessId: string, id: string): Promise<void> {
    await tx.run('DELETE FROM processing_batches WHERE business_id = ? AND id = ?', [
      businessId,
      id,
    ]);
  }
}
