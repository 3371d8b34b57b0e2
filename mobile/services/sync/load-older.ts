import { addDays, type Page, type Period } from '@dohani/domain';
import { readFact, writeFact } from '../database/facts';
import { storeFromServer } from './from-server';
import { SYNC_TIMEOUT_MS, type Link } from './link';

export type DatedTable = 'collections' | 'sales';

/** The part of a period that neither the first pull nor an earlier load has brought. */
export async function missingPart(
  link: Link,
  table: DatedTable,
  period: Period,
): Promise<Period | null> {
  const position = await readFact(link.database.read, 'position');
  if (!position || period.from >= position.from) return null;

  const older = {
    from: period.from,
    to: period.to < position.from ? period.to : addDays(position.from, -1),
  };
  const loaded = (await readFact(link.database.read, 'olderPeriods')) ?? [];
  const isLoaded = loaded.some(
    (each) => each.table === table && each.from <= older.from && each.to >= older.to,
  );
  return isLoaded ? null : older;
}

/** Once loaded, ordinary pulls keep these records up to date. */
export async function loadOlder(link: Link, table: DatedTable, period: Period): Promise<void> {
  let after: string | undefined;
  do {
    const page: Page<{ id: string }> = await link.request({
      url: `/${table}`,
      params: { ...period, after },
      timeout: SYNC_TIMEOUT_MS,
    });
    await link.database.transaction((sql) => storeFromServer(sql, link.owner, table, page.items));
    after = page.next ?? undefined;
  } while (after);

  await link.database.transaction(async (sql) => {
    const loaded = (await readFact(sql, 'olderPeriods')) ?? [];
    await writeFact(sql, 'olderPeriods', [...loaded, { table, ...period }]);
  });
  link.announce([table]);
}
