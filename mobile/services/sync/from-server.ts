import isEqual from 'fast-deep-equal';
import { selectRecords, storeRecords, TABLE_OF_KIND, type SyncedTable } from '../database/records';
import type { Sql } from '../database/sql';

const AMONG_IDS = 'id IN (SELECT value FROM json_each(?))';

/**
 * Stores the server's records, and answers whether that changed the table.
 * A record with an unsent edit is only noted, for Discard to put back.
 */
export async function storeFromServer(
  sql: Sql,
  owner: string,
  table: SyncedTable,
  records: { id: string }[],
): Promise<boolean> {
  if (records.length === 0) return false;
  const ids = JSON.stringify(records.map((record) => record.id));
  const [kind = null] = Object.entries(TABLE_OF_KIND).find(([, each]) => each === table) ?? [];

  const unsent = await sql<{ id: string }>(
    `SELECT id FROM outbox WHERE owner = ? AND kind = ? AND ${AMONG_IDS}`,
    [owner, kind, ids],
  );
  const unsentIds = new Set(unsent.map((row) => row.id));
  for (const record of records.filter(({ id }) => unsentIds.has(id))) {
    await sql('UPDATE outbox SET server_record = ? WHERE owner = ? AND kind = ? AND id = ?', [
      JSON.stringify(record),
      owner,
      kind,
      record.id,
    ]);
  }

  // Each save comes back twice, as an answer and in the next pull. Neither should redraw the counter.
  const held = new Map(
    (await selectRecords(sql, table, `WHERE ${AMONG_IDS}`, [ids])).map((record) => [
      record.id,
      record,
    ]),
  );
  const changed = records.filter(
    (record) => !unsentIds.has(record.id) && !isEqual(record, held.get(record.id)),
  );
  await storeRecords(sql, table, changed);
  return changed.length > 0;
}
