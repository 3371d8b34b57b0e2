import { CLOCK_TOLERANCE_MS, editTime, type SyncedRecord, type WriteResult } from '@dohani/domain';
import { found, Refusal } from '../http/refusal.js';

interface Rules<Write, Stored> {
  now: Date;
  /** Makes the record to store from a write that won. Throws a refusal to turn it down. */
  accept: (write: Write, stored: Stored | undefined) => Stored;
  /** What the sender's role may read of a record. */
  show: (stored: Stored) => Stored | null;
}

export interface Change<Stored> {
  before: Stored | undefined;
  after: Stored;
}

/** Decides each write of a batch on its own, against what is stored. It touches no database. */
export function latestWins<Write extends SyncedRecord, Stored extends SyncedRecord>(
  writes: Write[],
  stored: Stored[],
  { now, accept, show }: Rules<Write, Stored>,
) {
  const latest = new Map(stored.map((record) => [record.id, record]));
  const latestAllowed = new Date(now.getTime() + CLOCK_TOLERANCE_MS).toISOString();
  const changes: Change<Stored>[] = [];

  function decide(write: Write): Stored {
    const before = latest.get(write.id);
    // This comes before every other rule, so that a resend after a lost answer never fails.
    if (before && write.updatedAt <= before.updatedAt) return before;
    if (write.updatedAt > latestAllowed)
      throw new Refusal(422, 'clock_ahead', { field: 'updatedAt' });

    const after = accept(write, before);
    latest.set(after.id, after);
    changes.push({ before, after });
    return after;
  }

  const results = writes.map((write): WriteResult<Stored> => {
    try {
      return { status: 200, record: show(decide(write)) };
    } catch (error) {
      return refusedResult(error);
    }
  });
  return { results, changes, saved: changes.map(({ after }) => after) };
}

export function refusedResult(error: unknown): WriteResult<never> {
  if (error instanceof Refusal) return { status: error.status, error: error.body };
  throw error;
}

/** A PUT is a batch of one, whose refusal is the whole answer. */
export function onlyRecord<Stored extends object>([result]: WriteResult<Stored>[]): Stored {
  if (!result?.error) return found(result?.record);
  const { code, field, details } = result.error;
  throw new Refusal(result.status, code, { field, details });
}

/** A DELETE is a write that sets `deletedAt`. */
export function asDeleted<Stored extends SyncedRecord>(stored: Stored, now: Date): Stored {
  if (stored.deletedAt) return stored;
  const updatedAt = editTime(now, stored);
  return { ...stored, updatedAt, deletedAt: updatedAt };
}
