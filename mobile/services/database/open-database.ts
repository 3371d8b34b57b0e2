import { Queue } from '../queue';
import { MIGRATIONS } from './migrations';
import type { Database, Sql } from './sql';

/** There is one connection, so every call waits its turn and none lands in another's transaction. */
export async function openDatabase(sql: Sql, migrations = MIGRATIONS): Promise<Database> {
  const queue = new Queue();
  const database: Database = {
    read: (statement, values) => queue.add(() => sql(statement, values)),
    transaction: (work) => queue.add(() => committed(sql, work)),
  };

  // A commit must outlast a flat battery.
  await sql('PRAGMA synchronous = FULL');

  const [stored] = await sql<{ user_version: number }>('PRAGMA user_version');
  for (const { version, statements } of migrations) {
    if (version <= (stored?.user_version ?? 0)) continue;
    await database.transaction(async () => {
      for (const statement of statements) await sql(statement);
      await sql(`PRAGMA user_version = ${version}`);
    });
  }
  return database;
}

async function committed<Result>(sql: Sql, work: (sql: Sql) => Promise<Result>): Promise<Result> {
  await sql('BEGIN');
  try {
    const result = await work(sql);
    await sql('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the first error is the one to report.
    await sql('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
