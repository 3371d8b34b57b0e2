import type { Page, Payment, PaymentQuery } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { datedPage } from '../database/paging.js';
import { anyOf, type Sql, type Transaction } from '../database/sql.js';

const COLUMNS = `id, party_type AS partyType, COALESCE(milkman_id, party_id) AS partyId, amount,
  mode, date, batch_id AS batchId, note, void_reason AS voidReason`;

@Injectable()
export class PaymentsRepository {
  list(sql: Sql, businessId: string, query: PaymentQuery): Promise<Page<Payment>> {
    return datedPage(
      sql,
      `SELECT ${COLUMNS}, position FROM payments
       WHERE business_id = ? AND (? IS NULL OR party_type = ?)`,
      [businessId, query.partyType, query.partyType],
      query,
    );
  }

  find(sql: Sql, businessId: string, ids: string[]): Promise<Payment[]> {
    return sql.rows(`SELECT ${COLUMNS} FROM payments WHERE business_id = ? AND id IN (?)`, [
      businessId,
      anyOf(ids),
    ]);
  }

  async add(tx: Transaction, businessId: string, payments: Payment[]): Promise<void> {
    const rows = payments.map(({ id, partyType, partyId, amount, mode, date, batchId, note }) => {
      const who = partyType === 'milkman' ? [partyId, null] : [null, partyId];
      return [businessId, id, partyType, ...who, amount, mode, date, batchId, note, tx.takeStamp()];
    });
    await tx.run(
      `INSERT INTO payments (business_id, id, party_type, milkman_id, party_id, amount, mode, date,
         batch_id, note, position) VALUES ?`,
      [rows],
    );
  }

  async void(tx: Transaction, businessId: string, id: string, reason: string): Promise<void> {
    await tx.run(
      `UPDATE payments SET voided = TRUE, void_reason = ?
       WHERE business_id = ? AND id = ? AND NOT voided`,
      [reason, businessId, id],
    );
  }
}
