import { addDays, dayOf, FIRST_PULL_DAYS, sum, type PullAnswer } from '@dohani/domain';
import { readFact, writeFact, type PullPosition } from '../database/facts';
import { SYNCED_TABLES } from '../database/records';
import { storeFromServer } from './from-server';
import { SYNC_TIMEOUT_MS, type Link, type Topic } from './link';

/** `onProgress` hears how many records have arrived, while more are to come. */
export async function pullAll(link: Link, onProgress: (received: number) => void): Promise<void> {
  let position = (await readFact(link.database.read, 'position')) ?? {
    cursor: 0,
    from: addDays(dayOf(link.clock.now()), -FIRST_PULL_DAYS),
  };
  let page = await requestPage(link, position);
  let received = 0;

  while (page.hasMore) {
    position = { firstClock: page.clock, ...position, cursor: page.cursor };
    onProgress((received += sizeOf(page)));
    // The next page travels while this one is stored.
    [page] = await Promise.all([requestPage(link, position), storePage(link, page, position)]);
  }
  await storePage(link, page, {
    from: position.from,
    cursor: page.cursor,
    syncedAt: link.clock.now().toISOString(),
  });
}

const sizeOf = (page: PullAnswer) => sum(SYNCED_TABLES.map((table) => page[table].length));

async function requestPage(
  link: Link,
  { cursor: since, from, firstClock, syncedAt }: PullPosition,
): Promise<PullAnswer> {
  const params = syncedAt ? { since } : { since, from, firstClock };
  const page = await link.request<PullAnswer>({ url: '/sync', params, timeout: SYNC_TIMEOUT_MS });
  await link.adopt(page.account);
  return page;
}

/** The records and the cursor are committed together, so that a restart skips nothing. */
async function storePage(link: Link, page: PullAnswer, position: PullPosition): Promise<void> {
  const changed: Topic[] = ['position'];
  await link.database.transaction(async (sql) => {
    for (const table of SYNCED_TABLES) {
      if (await storeFromServer(sql, link.owner, table, page[table])) changed.push(table);
    }
    await writeFact(sql, 'position', position);
  });
  link.announce(changed);
}
