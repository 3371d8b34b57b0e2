import type { CollectionReport, Period, SalesReport } from '@dohani/domain';
import { reading, serverData } from '@/store/server-data';

export const { useSalesReportQuery, useCollectionReportQuery } = serverData.injectEndpoints({
  endpoints: (build) => ({
    salesReport: build.query<SalesReport, Period>(
      reading((params) => ({ url: '/reports/sales', params })),
    ),
    collectionReport: build.query<CollectionReport, Period>(
      reading((params) => ({ url: '/reports/collections', params })),
    ),
  }),
});
