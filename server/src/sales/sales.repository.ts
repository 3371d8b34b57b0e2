import type { DatedQuery, Page, Sale, TradeLine } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { pageOf, placeAfter } from '../database/paging.js';
import { anyOf, orUpdate, sqlTime, type Sql, type Transaction } from '../database/sql.js';
import { datedAndChangedIn, type StampWindow } from '../sync/stamp-window.js';

const PAGE_SIZE = 500;

@Injectable()
export class SalesRepository {
  async list(sql: Sql, businessId: string, { from, to, after }: DatedQuery): Promise<Page<Sale>> {
    const { date, key } = placeAfter(after);
    const sales = await this.select(
      sql,
      `FORCE INDEX (PRIMARY) WHERE business_id = ? AND date BETWEEN ? AND ?
         AND (date < ? OR (date = ? AND id < ?)) ORDER BY date DESC, id DESC LIMIT ?`,
      [businessId, from, to, date, date, key, PAGE_SIZE + 1],
    );
    return pageOf(sales, PAGE_SIZE, (sale) => `${sale.date} ${sale.id}`);
  }

  find(sql: Sql, businessId: string, ids: string[]): Promise<Sale[]> {
    return this.select(sql, 'FORCE INDEX (by_id) WHERE business_id = ? AND id IN (?)', [
      businessId,
      anyOf(ids),
    ]);
  }

  changed(sql: Sql, businessId: string, window: StampWindow): Promise<Sale[]> {
    const { where, values } = datedAndChangedIn(businessId, window);
    return this.select(sql, `FORCE INDEX (by_stamp) WHERE ${where}`, values);
  }

  async save(tx: Transaction, businessId: string, sales: Sale[]): Promise<void> {
    if (sales.length === 0) return;
    const columns = 'date, party_id, mode, lines_json, total, updated_at, deleted_at, stamp';
    const rows = sales.map((sale) => [
      businessId,
      sale.id,
      sale.date,
      sale.partyId,
      sale.mode,
      JSON.stringify(sale.lines),
      sale.total,
      sqlTime(sale.updatedAt),
      sqlTime(sale.deletedAt),
      tx.takeStamp(),
    ]);
    await tx.run(`INSERT INTO sales (business_id, id, ${columns}) VALUES ? ${orUpdate(columns)}`, [
      rows,
    ]);
  }

  private async select(sql: Sql, clauses: string, values: unknown[]): Promise<Sale[]> {
    const rows = await sql.rows<Omit<Sale, 'lines'> & { linesJson: string }>(
      `SELECT id, date, party_id AS partyId, mode, lines_json AS linesJson, total,
         updated_at AS updatedAt, deleted_at AS deletedAt FROM sales ${clauses}`,
      values,
    );
    return rows.map(({ linesJson, ...sale }) => ({
      ...sale,
      lines: JSON.parse(linesJson) as TradeLine[],
    }));
  }
}
