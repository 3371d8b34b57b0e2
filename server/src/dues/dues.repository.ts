import type { PartyDue, SmsLog } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { orUpdate, sqlTime, type Sql, type Transaction } from '../database/sql.js';

const OF_PARTY = 'FORCE INDEX (by_party) WHERE business_id = p.business_id AND party_id = p.id';

/** Without a party, these read everyone's. */
@Injectable()
export class DuesRepository {
  dues(sql: Sql, businessId: string, partyId?: string): Promise<PartyDue[]> {
    return sql.rows(
      `SELECT id AS partyId, kind, name, phone, opening_balance
         + (SELECT COALESCE(SUM(total), 0) FROM sales ${OF_PARTY}
            AND mode = 'credit' AND deleted_at IS NULL)
         + (SELECT COALESCE(SUM(total), 0) FROM purchases ${OF_PARTY} AND mode = 'credit')
         - (SELECT COALESCE(SUM(amount), 0) FROM payments ${OF_PARTY} AND voided = FALSE) AS due
       FROM parties p WHERE business_id = ? AND (? IS NULL OR id = ?) ORDER BY kind, name`,
      [businessId, partyId, partyId],
    );
  }

  lastReminders(sql: Sql, businessId: string, partyId?: string): Promise<SmsLog[]> {
    return sql.rows(
      `SELECT log.id, party_id AS partyId, due_amount AS dueAmount, status, failure,
         sent_at AS sentAt
       FROM parties p JOIN sms_log log ON log.business_id = p.business_id
         AND log.id = (SELECT id FROM sms_log ${OF_PARTY} ORDER BY position DESC LIMIT 1)
       WHERE p.business_id = ? AND (? IS NULL OR p.id = ?)`,
      [businessId, partyId, partyId],
    );
  }

  async saveReminder(
    tx: Transaction,
    businessId: string,
    { id, partyId, dueAmount, status, failure, sentAt }: SmsLog,
  ): Promise<void> {
    await tx.run(
      `INSERT INTO sms_log (business_id, id, party_id, due_amount, status, failure, sent_at, position)
       VALUES (?) ${orUpdate('status, failure')}`,
      [[businessId, id, partyId, dueAmount, status, failure, sqlTime(sentAt), tx.takeStamp()]],
    );
  }
}
