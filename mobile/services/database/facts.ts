import type { Account, Period } from '@dohani/domain';
import type { Sql } from './sql';

export interface PullPosition {
  cursor: number;
  /** The device holds every entry and sale from this day on. */
  from: string;
  firstClock?: number;
  /** Absent until the first pull has finished. */
  syncedAt?: string;
}

/** What is known about the synced copy. It is cleared with it. */
interface Facts {
  account: Account;
  position: PullPosition;
  olderPeriods: (Period & { table: string })[];
}

export async function readFact<Name extends keyof Facts>(sql: Sql, name: Name) {
  const [row] = await sql<{ value: string }>('SELECT value FROM facts WHERE name = ?', [name]);
  return row ? (JSON.parse(row.value) as Facts[Name]) : null;
}

export async function writeFact<Name extends keyof Facts>(
  sql: Sql,
  name: Name,
  value: Facts[Name],
) {
  await sql('REPLACE INTO facts (name, value) VALUES (?, ?)', [name, JSON.stringify(value)]);
}
