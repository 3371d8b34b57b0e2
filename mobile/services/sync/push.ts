import {
  editTime,
  LIMITS,
  type PushAnswer,
  type WriteKind,
  type WriteResult,
} from '@dohani/domain';
import { removeRecord, TABLE_OF_KIND } from '../database/records';
import type { Sql } from '../database/sql';
import { ProblemError } from '../problem-error';
import { storeFromServer } from './from-server';
import { SYNC_TIMEOUT_MS, type Link } from './link';
import { noteIfLost } from './lost-edits';
import { dequeue, enqueue, selectSendable, setProblem, type Unsent } from './outbox';

/** Far below the server's limit, so that a weak network can carry a batch in time. */
const BATCH_CHARACTERS = 250_000;
/** After a failed try, a small batch has the best chance of getting through. */
const CAUTIOUS_BATCH_SIZE = 20;

export async function pushAll(link: Link, { cautious }: { cautious: boolean }): Promise<void> {
  let size = cautious ? CAUTIOUS_BATCH_SIZE : LIMITS.writesPerPush;
  const restamped = new Set<string>();
  for (;;) {
    const batch = await nextBatch(link, size);
    const kind = batch[0]?.kind;
    if (!kind) return;

    const results = await send(link, batch);
    const isChanged = await link.database.transaction((sql) =>
      settle(sql, link, kind, batch, results),
    );
    const allStored = results.every((result) => result.record);
    link.announce(isChanged || !allStored ? [TABLE_OF_KIND[kind], 'outbox'] : ['outbox']);
    size = Math.min(size * 4, LIMITS.writesPerPush);

    // A write that is still ahead after restamping waits for the next sync, or this would spin.
    const ahead = batch.filter((_, index) => results[index]?.error?.code === 'clock_ahead');
    if (ahead.some(({ record }) => restamped.has(record.id)))
      throw new ProblemError({ code: 'clock_ahead' });
    ahead.forEach(({ record }) => restamped.add(record.id));
  }
}

/** Writes of one kind. */
async function nextBatch({ database, owner }: Link, size: number): Promise<Unsent[]> {
  const pending = await selectSendable(database.read, owner, size);

  const batch: Unsent[] = [];
  let characters = 0;
  for (const item of pending.filter(({ kind }) => kind === pending[0]?.kind)) {
    if (characters > BATCH_CHARACTERS) break;
    characters += JSON.stringify(item.record).length;
    batch.push(item);
  }
  return batch;
}

async function send(link: Link, batch: Unsent[]): Promise<WriteResult[]> {
  try {
    const data = { writes: batch.map(({ kind, record }) => ({ kind, record })) };
    const { results } = await link.request<PushAnswer>({
      method: 'POST',
      url: '/sync',
      data,
      timeout: SYNC_TIMEOUT_MS,
    });
    if (results.length !== batch.length) throw new ProblemError({ code: 'server_error' });
    return results;
  } catch (error) {
    if (!(error instanceof ProblemError) || !refusesTheWrites(error)) throw error;
    return batch.map(() => ({ status: 400, error: { ...error.problem, message: error.message } }));
  }
}

/** Anything else is about the moment or the user, and leaves the writes pending. */
function refusesTheWrites({ status = 0, problem }: ProblemError): boolean {
  const isAboutTheUser = problem.code === 'no_business' || problem.code === 'other_business';
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status) && !isAboutTheUser;
}

/** Answers whether the server's records differ from the device's. */
async function settle(
  sql: Sql,
  link: Link,
  kind: WriteKind,
  batch: Unsent[],
  results: WriteResult[],
): Promise<boolean> {
  const { owner } = link;
  const queued = await sql<{ id: string; revision: number }>(
    `SELECT id, revision FROM outbox
     WHERE owner = ? AND kind = ? AND id IN (SELECT value FROM json_each(?))`,
    [owner, kind, JSON.stringify(batch.map(({ record }) => record.id))],
  );
  const revisionNow = new Map(queued.map(({ id, revision }) => [id, revision]));

  const accepted: string[] = [];
  for (const [index, sent] of batch.entries()) {
    const result = results[index];
    const wasEditedSince = revisionNow.get(sent.record.id) !== sent.revision;
    if (!result || wasEditedSince) continue;

    if (result.error?.code === 'clock_ahead')
      await enqueue(sql, owner, kind, restamp(sent, link.clock.now()));
    else if (result.error) await setProblem(sql, owner, sent, result.error);
    else {
      accepted.push(sent.record.id);
      if (result.record) await noteIfLost(sql, owner, sent, result.record);
      else await removeRecord(sql, TABLE_OF_KIND[kind], sent.record.id);
    }
  }
  await dequeue(sql, owner, kind, accepted);
  return storeFromServer(
    sql,
    owner,
    TABLE_OF_KIND[kind],
    results.flatMap((result) => result.record ?? []),
  );
}

/** The refusal has corrected our clock, so the write can be given a true time. */
function restamp({ record, serverRecord }: Unsent, now: Date) {
  const updatedAt = editTime(now, serverRecord);
  const wasCreatedAhead = 'createdAt' in record && record.createdAt > updatedAt;
  return { ...record, updatedAt, ...(wasCreatedAhead && { createdAt: updatedAt }) };
}
