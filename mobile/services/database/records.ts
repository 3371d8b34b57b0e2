import type { PulledRecords, WriteKind } from '@dohani/domain';
import type { Sql, SqlValue } from './sql';

export type SyncedTable = keyof PulledRecords;
type RecordOf<Table extends SyncedTable> = PulledRecords[Table][number];

export const SYNCED_TABLES = [
  'milkmen',
  'charts',
  'collections',
  'products',
  'customers',
  'sales',
] as const satisfies SyncedTable[];

export const TABLE_OF_KIND = {
  milkman: 'milkmen',
  collection: 'collections',
  sale: 'sales',
} as const satisfies Record<WriteKind, SyncedTable>;

/** One statement for any number of records, since each call to SQLite crosses to another thread. */
export async function storeRecords(sql: Sql, table: SyncedTable, records: object[]): Promise<void> {
  if (records.length === 0) return;
  await sql(
    `INSERT INTO ${table} (id, record) SELECT value ->> 'id', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET record = excluded.record`,
    [JSON.stringify(records)],
  );
}

export async function removeRecord(sql: Sql, table: SyncedTable, id: string): Promise<void> {
  await sql(`DELETE FROM ${table} WHERE id = ?`, [id]);
}

export async function selectRecords<Table extends SyncedTable>(
  sql: Sql,
  table: Table,
  clauses = '',
  values: SqlValue[] = [],
): Promise<RecordOf<Table>[]> {
  const rows = await sql<{ record: string }>(`SELECT record FROM ${table} ${clauses}`, values);
  return rows.map((row) => JSON.parse(row.record) as RecordOf<Table>);
}

export async function findRecord<Table extends SyncedTable>(
  sql: Sql,
  table: Table,
  id: string,
): Promise<RecordOf<Table> | null> {
  const [record] = await selectRecords(sql, table, 'WHERE id = ?', [id]);
  return record ?? null;
}

/** The ones that are not deleted. */
export const selectByName = <Table extends 'products' | 'customers'>(sql: Sql, table: Table) =>
  selectRecords(
    sql,
    table,
    "WHERE record ->> 'deletedAt' IS NULL ORDER BY lower(record ->> 'name')",
  );
