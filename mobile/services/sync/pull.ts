import { addDays, dayOf, FIRST_PULL_DAYS, type PullAnswer } from '@dohani/domain';
import { readFact, writeFact, type PullPosition } from '../database/facts';
import { SYNCED_TABLES } from '../database/records';
import { storeFromServer } from './from-server';
import { SYNC_TIMEOUT_MS, type Link } from './link';

/** `onProgress` hears how many records have arrived, while more are to come. */
export async function pullAll(link: Link, onProgress: (received: number) => void): Promise<void> {
  let position = (await readFact(link.database.read, 'position')) ?? {
    cursor: 0,
    from: addDays(dayOf(link.clock.now()), -FIRST_PULL_DAYS),
  };
  let received = 0;

  for (;;) {
    const { cursor: since, from, firstClock, syncedAt } = position;
    const params = syncedAt ? { since } : { since, from, firstClock };
    const page = await link.request<PullAnswer>({ url: '/sync', params, timeout: SYNC_TIMEOUT_MS });
    await link.adopt(page.account);

    position = {
      from,
      cursor: page.cursor,
      firstClock: firstClock ?? page.clock,
      syncedAt: page.hasMore ? syncedAt : link.clock.now().toISOString(),
    };
    received += await storePage(link, page, position);
    if (!page.hasMore) return;
    onProgress(received);
  }
}

/** The records and the cursor are committed together, so that a restart skips nothing. */
async function storePage(link: Link, page: PullAnswer, position: PullPosition): Promise<number> {
  const tables = SYNCED_TABLES.filter((table) => page[table].length > 0);
  await link.database.transaction(async (sql) => {
    for (const table of tables) await storeFromServer(sql, link.owner, table, page[table]);
    await writeFact(sql, 'position', position);
  });
  link.announce([...tables, 'position']);
  return tables.reduce((count, table) => count + page[table].length, 0);
}
