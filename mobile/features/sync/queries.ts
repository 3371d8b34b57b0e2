import { readFact, type PullPosition } from '@/services/database/facts';
import { selectLostEdits, type LostEdit } from '@/services/sync/lost-edits';
import { selectUnsent, type Unsent } from '@/services/sync/outbox';
import { deviceData } from '@/store/device-data';

interface UnsentCounts {
  unsent: number;
  failed: number;
  replaced: number;
}

export const { useUnsentCountsQuery, useUnsentIdsQuery, useSyncItemsQuery, useLastSyncQuery } =
  deviceData.injectEndpoints({
    endpoints: (build) => ({
      unsentCounts: build.query<UnsentCounts, void>({
        providesTags: ['outbox'],
        query:
          () =>
          async (sql, { link }) => {
            const [counts] = await sql(
              `SELECT count(*) AS unsent, count(problem) AS failed,
             (SELECT count(*) FROM lost_edits WHERE owner = ?) AS replaced
           FROM outbox WHERE owner = ?`,
              [link.owner, link.owner],
            );
            return counts;
          },
      }),
      unsentIds: build.query<string[], void>({
        providesTags: ['outbox'],
        query:
          () =>
          async (sql, { link }) => {
            const rows = await sql<{ id: string }>('SELECT id FROM outbox WHERE owner = ?', [
              link.owner,
            ]);
            return rows.map((row) => row.id);
          },
      }),
      /** What needs the user comes first: replaced edits, then refused writes, then pending ones. */
      syncItems: build.query<(LostEdit | Unsent)[], void>({
        providesTags: ['outbox'],
        query:
          () =>
          async (sql, { link }) => [
            ...(await selectLostEdits(sql, link.owner)),
            ...(await selectUnsent(sql, link.owner, 'ORDER BY problem IS NULL, rowid')),
          ],
      }),
      lastSync: build.query<Partial<PullPosition>, void>({
        providesTags: ['position'],
        query: () => async (sql) => (await readFact(sql, 'position')) ?? {},
      }),
    }),
  });
