export type SqlValue = string | number | null;

/** Runs one SQLite statement and answers its rows. */
export type Sql = <Row = unknown>(statement: string, values?: SqlValue[]) => Promise<Row[]>;

export interface Database {
  read: Sql;
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}
