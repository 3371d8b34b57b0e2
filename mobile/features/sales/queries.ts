import type { Page, Period, Sale } from '@dohani/domain';
import { findRecord, selectRecords } from '@/services/database/records';
import { deviceData, devicePaging } from '@/store/device-data';

export const { useSalesInfiniteQuery, useSaleQuery } = deviceData.injectEndpoints({
  endpoints: (build) => ({
    sales: build.infiniteQuery<Page<Sale>, Period, string>({
      providesTags: ['sales'],
      ...devicePaging((sql, { from, to }: Period, limit, offset) =>
        selectRecords(
          sql,
          'sales',
          `WHERE date BETWEEN ? AND ? AND record ->> 'deletedAt' IS NULL
           ORDER BY date DESC, record ->> 'updatedAt' DESC LIMIT ? OFFSET ?`,
          [from, to, limit, offset],
        ),
      ),
    }),
    sale: build.query<Sale | null, string>({
      providesTags: ['sales'],
      query: (id) => (sql) => findRecord(sql, 'sales', id),
    }),
  }),
});
