import {
  entryValues,
  type Collection,
  type EntryAction,
  type EntryEvent,
  type EntryValues,
} from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { anyOf, sqlTime, type Sql } from '../database/sql.js';
import { found } from '../http/refusal.js';

export interface EntryChange {
  action: EntryAction;
  at: string;
  before: Collection;
  after: Collection;
}

type ChangeRow = Pick<EntryEvent, 'action' | 'at'> &
  Record<'who' | 'beforeJson' | 'afterJson', string>;

@Injectable()
export class HistoryRepository {
  async add(sql: Sql, businessId: string, userId: string, changes: EntryChange[]): Promise<void> {
    if (changes.length === 0) return;
    const rows = changes.map(({ action, at, before, after }) => [
      businessId,
      after.id,
      action,
      userId,
      sqlTime(at),
      JSON.stringify(entryValues(before)),
      JSON.stringify(entryValues(after)),
    ]);
    await sql.run(
      `INSERT INTO collection_changes
         (business_id, collection_id, action, user_id, changed_at, before_json, after_json)
       VALUES ?`,
      [rows],
    );
  }

  async reRatedAmong(sql: Sql, businessId: string, entries: Collection[]): Promise<Set<string>> {
    const rows = await sql.rows<{ id: string }>(
      `SELECT collection_id AS id FROM collection_changes
       WHERE business_id = ? AND collection_id IN (?) AND action = 'rerated'`,
      [businessId, anyOf(entries.map((entry) => entry.id))],
    );
    return new Set(rows.map((row) => row.id));
  }

  async savedBy(sql: Sql, businessId: string, id: string): Promise<string> {
    const row = await sql.row<{ who: string }>(
      `SELECT COALESCE(name, email) AS who FROM collections c JOIN users ON users.id = c.created_by
       WHERE c.business_id = ? AND c.id = ?`,
      [businessId, id],
    );
    return found(row).who;
  }

  async changesOf(sql: Sql, businessId: string, id: string): Promise<EntryEvent[]> {
    const rows = await sql.rows<ChangeRow>(
      `SELECT action, changed_at AS at, COALESCE(name, email) AS who,
         before_json AS beforeJson, after_json AS afterJson
       FROM collection_changes c JOIN users ON users.id = c.user_id
       WHERE c.business_id = ? AND c.collection_id = ? ORDER BY position`,
      [businessId, id],
    );
    return rows.map(({ action, at, who, beforeJson, afterJson }) => ({
      action,
      at,
      by: who,
      before: JSON.parse(beforeJson) as EntryValues,
      after: JSON.parse(afterJson) as EntryValues,
    }));
  }
}
