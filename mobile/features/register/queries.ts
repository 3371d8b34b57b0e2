import type { Collection, EntryEvent, Page, Period } from '@dohani/domain';
import { findRecord } from '@/services/database/records';
import { deviceData, devicePaging } from '@/store/device-data';
import { paging, reading, serverData } from '@/store/server-data';
import {
  selectEntries,
  selectTotals,
  type RegisterFilter,
  type RegisterTotals,
} from './register-sql';

export const { useRegisterInfiniteQuery, useRegisterTotalsQuery, useEntryQuery } =
  deviceData.injectEndpoints({
    endpoints: (build) => ({
      register: build.infiniteQuery<Page<Collection>, RegisterFilter, string>({
        providesTags: ['collections'],
        ...devicePaging(selectEntries),
      }),
      registerTotals: build.query<RegisterTotals, RegisterFilter>({
        providesTags: ['collections'],
        query: (filter) => (sql) => selectTotals(sql, filter),
      }),
      entry: build.query<Collection | null, string>({
        providesTags: ['collections'],
        query: (id) => (sql) => findRecord(sql, 'collections', id),
      }),
    }),
  });

export const { useEntryHistoryQuery, useDeletedEntriesInfiniteQuery } = serverData.injectEndpoints({
  endpoints: (build) => ({
    entryHistory: build.query<Page<EntryEvent>, string>(
      reading((id) => ({ url: `/collections/${id}/history` })),
    ),
    deletedEntries: build.infiniteQuery<Page<Collection>, Period & { deleted: true }, string>(
      paging('/collections'),
    ),
  }),
});
