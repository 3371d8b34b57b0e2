import type { DatedQuery, Page, Trade, TradeLine } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { datedPage } from '../database/paging.js';
import { orUpdate, type Sql, type Transaction } from '../database/sql.js';

const COLUMNS = 'id, date, party_id AS partyId, mode, lines_json AS linesJson, total';

type PurchaseRow = Omit<Trade, 'lines'> & { linesJson: string };

const toPurchase = ({ linesJson, ...row }: PurchaseRow): Trade => ({
  ...row,
  lines: JSON.parse(linesJson) as TradeLine[],
});

@Injectable()
export class PurchasesRepository {
  async list(sql: Sql, businessId: string, query: DatedQuery): Promise<Page<Trade>> {
    const page = await datedPage<PurchaseRow>(
      sql,
      `SELECT ${COLUMNS}, position FROM purchases WHERE business_id = ?`,
      [businessId],
      query,
    );
    return { ...page, items: page.items.map(toPurchase) };
  }

  async find(sql: Sql, businessId: string, id: string): Promise<Trade | null> {
    const row = await sql.row<PurchaseRow>(
      `SELECT ${COLUMNS} FROM purchases WHERE business_id = ? AND id = ?`,
      [businessId, id],
    );
    return row && toPurchase(row);
  }

  async save(
    tx: Transaction,
    businessId: string,
    { id, date, partyId, mode, lines, total }: Trade,
  ): Promise<void> {
    const columns = 'date, party_id, mode, lines_json, total';
    await tx.run(
      `INSERT INTO purchases (business_id, id, position, ${columns}) VALUES (?) ${orUpdate(columns)}`,
      [[businessId, id, tx.takeStamp(), date, partyId, mode, JSON.stringify(lines), total]],
    );
  }

  async remove(tx: Transaction, businessId: string, id: string): Promise<void> {
    await tx.run('DELETE FROM purchases WHERE business_id = ? AND id = ?', [businessId, id]);
  }
}
