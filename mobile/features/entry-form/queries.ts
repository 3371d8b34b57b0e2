import type { Collection, DatedShift } from '@dohani/domain';
import { selectRecords } from '@/services/database/records';
import { deviceData } from '@/store/device-data';

export type LastEntry = Pick<Collection, 'milkType' | 'qtyL' | 'fat' | 'snf'>;

export const { useShiftEntriesQuery, useLastEntriesQuery } = deviceData.injectEndpoints({
  endpoints: (build) => ({
    /** Newest first. */
    shiftEntries: build.query<Collection[], DatedShift>({
      providesTags: ['collections'],
      query:
        ({ date, shift }) =>
        (sql) =>
          selectRecords(
            sql,
            'collections',
            'WHERE date = ? AND shift = ? AND deleted_at IS NULL ORDER BY created_at DESC',
            [date, shift],
          ),
    }),
    /** By milkman id. All are read ahead, so that a typed code never waits for its milk type. */
    lastEntries: build.query<Record<string, LastEntry>, void>({
      providesTags: ['collections', 'milkmen'],
      query: () => async (sql) => {
        const [row] = await sql<{ entries: string }>(
          `SELECT json_group_object(milkmen.id, json_object(
             'milkType', entry.record ->> 'milkType', 'qtyL', centilitres / 100.0,
             'fat', fat_tenths / 10.0, 'snf', snf_tenths / 10.0)) AS entries
           FROM milkmen CROSS JOIN collections entry ON entry.rowid = (
             SELECT rowid FROM collections WHERE milkman_id = milkmen.id AND deleted_at IS NULL
             ORDER BY date DESC, shift DESC, created_at DESC LIMIT 1)`,
        );
        return JSON.parse(row?.entries ?? '{}') as unknown;
      },
    }),
  }),
});
