import { editTime, type Problem, type RecordByKind, type WriteKind } from '@dohani/domain';
import { findRecord, removeRecord, storeRecords, TABLE_OF_KIND } from '../database/records';
import type { Sql, SqlValue } from '../database/sql';
import type { Link } from './link';

export type KindAndRecord = {
  [Kind in WriteKind]: { kind: Kind; record: RecordByKind[Kind] };
}[WriteKind];

/** A write that the server has not yet accepted. */
export type Unsent = KindAndRecord & {
  /** Counts the edits, so that an answer settles only the version that was sent. */
  revision: number;
  /** Why the server refused it. Null while it is pending. */
  problem: Problem | null;
  /** The server's version, as last heard. Null when the server has none. */
  serverRecord: RecordByKind[WriteKind] | null;
};

export async function selectUnsent(
  sql: Sql,
  owner: string,
  clauses: string,
  values: SqlValue[] = [],
): Promise<Unsent[]> {
  const rows = await sql<{ item: string }>(
    `SELECT json_object('kind', kind, 'record', json(record), 'revision', revision,
       'problem', json(problem), 'serverRecord', json(server_record)) AS item
     FROM outbox WHERE owner = ? ${clauses}`,
    [owner, ...values],
  );
  return rows.map((row) => JSON.parse(row.item) as Unsent);
}

/** Pending writes, milkmen first. An entry waits while the server lacks its milkman. */
export function selectSendable(sql: Sql, owner: string, limit: number): Promise<Unsent[]> {
  const newMilkmen =
    "SELECT id FROM outbox WHERE owner = ? AND kind = 'milkman' AND server_record IS NULL";
  return selectUnsent(
    sql,
    owner,
    `AND problem IS NULL AND ifnull(record ->> 'milkmanId', '') NOT IN (${newMilkmen})
     ORDER BY kind <> 'milkman', rowid LIMIT ?`,
    [owner, limit],
  );
}

/** Stores a record and queues it. It must run inside a transaction, so that both or neither last. */
export async function enqueue(
  sql: Sql,
  owner: string,
  kind: WriteKind,
  record: { id: string },
): Promise<void> {
  const table = TABLE_OF_KIND[kind];
  await sql(
    `INSERT INTO outbox (owner, kind, id, record, server_record)
     VALUES (?, ?, ?, ?, (SELECT record FROM ${table} WHERE id = ?))
     ON CONFLICT DO UPDATE SET record = excluded.record, revision = revision + 1, problem = NULL`,
    [owner, kind, record.id, JSON.stringify(record), record.id],
  );
  await storeRecords(sql, table, [record]);
}

export type Edit<Kind extends WriteKind> = Omit<RecordByKind[Kind], 'updatedAt'> & { id: string };

export async function saveLocally<Kind extends WriteKind>(
  link: Link,
  kind: Kind,
  edit: Edit<Kind>,
): Promise<void> {
  await link.database.transaction(async (sql) => {
    const stored = await findRecord(sql, TABLE_OF_KIND[kind], edit.id);
    const record = { ...edit, updatedAt: editTime(link.clock.now(), stored) };
    await enqueue(sql, link.owner, kind, record);
  });
  link.announce([TABLE_OF_KIND[kind], 'outbox']);
}

export async function setProblem(
  sql: Sql,
  owner: string,
  { kind, record }: KindAndRecord,
  problem: Problem | null,
): Promise<void> {
  await sql('UPDATE outbox SET problem = ? WHERE owner = ? AND kind = ? AND id = ?', [
    problem && JSON.stringify(problem),
    owner,
    kind,
    record.id,
  ]);
}

export async function dequeue(
  sql: Sql,
  owner: string,
  kind: WriteKind,
  ids: string[],
): Promise<void> {
  await sql(
    'DELETE FROM outbox WHERE owner = ? AND kind = ? AND id IN (SELECT value FROM json_each(?))',
    [owner, kind, JSON.stringify(ids)],
  );
}

/** Gives up a refused write, and puts the server's version back. */
export async function discard(link: Link, { kind, record: { id } }: KindAndRecord): Promise<void> {
  const table = TABLE_OF_KIND[kind];
  await link.database.transaction(async (sql) => {
    const [refused] = await selectUnsent(
      sql,
      link.owner,
      'AND kind = ? AND id = ? AND problem IS NOT NULL',
      [kind, id],
    );
    if (!refused) return;
    if (refused.serverRecord) await storeRecords(sql, table, [refused.serverRecord]);
    else await removeRecord(sql, table, id);
    await dequeue(sql, link.owner, kind, [id]);
  });
  link.announce([table, 'outbox']);
}
