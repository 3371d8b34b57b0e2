import { isMember, type Account } from '@dohani/domain';
import { writeFact } from '../database/facts';
import { SYNCED_TABLES, TABLE_OF_KIND } from '../database/records';
import type { Sql } from '../database/sql';
import { ownerOf } from './link';

/** Clears all that came from the server. Unsent writes stay, and show only for their own owner. */
export async function restartCopy(sql: Sql, account: Account | null): Promise<void> {
  for (const table of [...SYNCED_TABLES, 'responses', 'facts']) await sql(`DELETE FROM ${table}`);
  if (account) await writeFact(sql, 'account', account);
  if (!isMember(account)) return;

  for (const [kind, table] of Object.entries(TABLE_OF_KIND)) {
    await sql(
      `INSERT INTO ${table} (id, record) SELECT id, record FROM outbox WHERE owner = ? AND kind = ?`,
      [ownerOf(account), kind],
    );
  }
}
