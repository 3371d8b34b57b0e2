import { storeRecords, TABLE_OF_KIND, type SyncedTable } from '../database/records';
import type { Sql } from '../database/sql';

/** Stores the server's records. One with an unsent edit is only noted, for Discard to put back. */
export async function storeFromServer(
  sql: Sql,
  owner: string,
  table: SyncedTable,
  records: { id: string }[],
): Promise<void> {
  if (records.length === 0) return;
  const [kind = null] = Object.entries(TABLE_OF_KIND).find(([, each]) => each === table) ?? [];
  const unsent = await sql<{ id: string }>(
    'SELECT id FROM outbox WHERE owner = ? AND kind = ? AND id IN (SELECT value FROM json_each(?))',
    [owner, kind, JSON.stringify(records.map((record) => record.id))],
  );
  const unsentIds = new Set(unsent.map((row) => row.id));

  await storeRecords(
    sql,
    table,
    records.filter((record) => !unsentIds.has(record.id)),
  );
  for (const record of records.filter((each) => unsentIds.has(each.id))) {
    await sql('UPDATE outbox SET server_record = ? WHERE owner = ? AND kind = ? AND id = ?', [
      JSON.stringify(record),
      owner,
      kind,
      record.id,
    ]);
  }
}
