import type { Database } from './sql';

const RESPONSES_KEPT = 200;

/** Keeps an answer for reading offline. */
export function keepResponse(database: Database, request: string, body: unknown): Promise<void> {
  return database.transaction(async (sql) => {
    await sql('REPLACE INTO responses (request, body) VALUES (?, ?)', [
      request,
      JSON.stringify(body),
    ]);
    await sql(
      'DELETE FROM responses WHERE rowid NOT IN (SELECT rowid FROM responses ORDER BY rowid DESC LIMIT ?)',
      [RESPONSES_KEPT],
    );
  });
}

export async function keptResponse(database: Database, request: string): Promise<unknown> {
  const [row] = await database.read<{ body: string }>(
    'SELECT body FROM responses WHERE request = ?',
    [request],
  );
  return row && JSON.parse(row.body);
}
