import type { Milkman } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { anyOf, orUpdate, sqlTime, type Sql, type Transaction } from '../database/sql.js';
import { found } from '../http/refusal.js';
import { changedIn, type StampWindow } from '../sync/stamp-window.js';

const SELECT = `SELECT id, code, name, phone, address, bank_account AS bankAccount, ifsc, active,
  updated_at AS updatedAt, deleted_at AS deletedAt FROM milkmen`;

@Injectable()
export class MilkmenRepository {
  list(sql: Sql, businessId: string): Promise<Milkman[]> {
    return sql.rows(`${SELECT} WHERE business_id = ? AND deleted_at IS NULL ORDER BY code`, [
      businessId,
    ]);
  }

  find(sql: Sql, businessId: string, ids: string[]): Promise<Milkman[]> {
    return sql.rows(`${SELECT} WHERE business_id = ? AND id IN (?)`, [businessId, anyOf(ids)]);
  }

  changed(sql: Sql, businessId: string, window: StampWindow): Promise<Milkman[]> {
    const { where, values } = changedIn(businessId, window);
    return sql.rows(`${SELECT} FORCE INDEX (by_stamp) WHERE ${where}`, values);
  }

  async idsWithHistory(sql: Sql, businessId: string, ids: string[]): Promise<Set<string>> {
    const rows = await sql.rows<{ id: string }>(
      `SELECT id FROM milkmen m WHERE business_id = ? AND id IN (?) AND (
         EXISTS (SELECT 1 FROM collections WHERE business_id = m.business_id AND milkman_id = m.id) OR
         EXISTS (SELECT 1 FROM bills WHERE business_id = m.business_id AND milkman_id = m.id) OR
         EXISTS (SELECT 1 FROM payments WHERE business_id = m.business_id AND milkman_id = m.id))`,
      [businessId, anyOf(ids)],
    );
    return new Set(rows.map((row) => row.id));
  }

  async nextCode(sql: Sql, businessId: string): Promise<number> {
    const row = await sql.row<{ code: number }>(
      'SELECT next_milkman_code AS code FROM businesses WHERE id = ?',
      [businessId],
    );
    return found(row).code;
  }

  async setNextCode(tx: Transaction, businessId: string, code: number): Promise<void> {
    await tx.run('UPDATE businesses SET next_milkman_code = ? WHERE id = ?', [code, businessId]);
  }

  async save(tx: Transaction, businessId: string, milkmen: Milkman[]): Promise<void> {
    if (milkmen.length === 0) return;
    const columns =
      'name, phone, address, bank_account, ifsc, active, updated_at, deleted_at, stamp';
    const rows = milkmen.map((milkman) => [
      businessId,
      milkman.id,
      milkman.code,
      milkman.name,
      milkman.phone,
      milkman.address,
      milkman.bankAccount,
      milkman.ifsc,
      milkman.active,
      sqlTime(milkman.updatedAt),
      sqlTime(milkman.deletedAt),
      tx.takeStamp(),
    ]);
    await tx.run(
      `INSERT INTO milkmen (business_id, id, code, ${columns}) VALUES ? ${orUpdate(columns)}`,
      [rows],
    );
  }
}
