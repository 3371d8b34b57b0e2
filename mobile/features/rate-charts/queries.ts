import {
  chartInForce,
  type ChartSummary,
  type ChartWrite,
  type DatedShift,
  type MilkType,
  type RateChart,
  type ReRatingPreview,
  type ClrConstants,
} from '@dohani/domain';
import { findRecord } from '@/services/database/records';
import type { Sql } from '@/services/database/sql';
import { SYNC_TIMEOUT_MS } from '@/services/sync/link';
import { deviceData } from '@/store/device-data';
import { deleting, reading, serverData, writing } from '@/store/server-data';

export type ChartsInForce = Record<MilkType, RateChart | null>;

async function selectSummaries(sql: Sql): Promise<ChartSummary[]> {
  const rows = await sql<{ summary: string }>(
    `SELECT summary FROM charts WHERE summary ->> 'deletedAt' IS NULL
     ORDER BY summary ->> 'updatedAt' DESC`,
  );
  return rows.map((row) => JSON.parse(row.summary) as ChartSummary);
}

export const { useChartsQuery, useChartQuery, useChartsInForceQuery } = deviceData.injectEndpoints({
  endpoints: (build) => ({
    charts: build.query<ChartSummary[], void>({
      providesTags: ['charts'],
      query: () => selectSummaries,
    }),
    chart: build.query<RateChart | null, string>({
      providesTags: ['charts'],
      query: (id) => async (sql) => {
        const chart = await findRecord(sql, 'charts', id);
        return chart?.deletedAt ? null : chart;
      },
    }),
    chartsInForce: build.query<ChartsInForce, DatedShift>({
      providesTags: ['charts'],
      query: (when) => async (sql) => {
        const summaries = await selectSummaries(sql);
        const chartFor = (type: MilkType) =>
          findRecord(sql, 'charts', chartInForce(summaries, type, when)?.id ?? '');
        return {
          cow: await chartFor('cow'),
          buffalo: await chartFor('buffalo'),
          mixed: await chartFor('mixed'),
        };
      },
    }),
  }),
});

export const {
  useSaveChartMutation,
  useDeleteChartMutation,
  useSaveClrConstantsMutation,
  useReRatingCountQuery,
  useReRatingPreviewQuery,
  useReRateMutation,
} = serverData.injectEndpoints({
  endpoints: (build) => ({
    saveChart: build.mutation<RateChart, ChartWrite>(
      writing((data) => ({
        method: 'PUT',
        url: `/charts/${data.id}`,
        data,
        timeout: SYNC_TIMEOUT_MS,
        thenPull: true,
      })),
    ),
    deleteChart: build.mutation<unknown, string>(deleting('/charts', { thenPull: true })),
    saveClrConstants: build.mutation<unknown, ClrConstants>(
      writing((data) => ({ method: 'PUT', url: '/business/clr', data, thenPull: true })),
    ),
    reRatingCount: build.query<{ entries: number }, void>(
      reading(() => ({ url: '/re-rating/count' })),
    ),
    reRatingPreview: build.query<ReRatingPreview, void>(reading(() => ({ url: '/re-rating' }))),
    reRate: build.mutation<unknown, void>(
      writing(() => ({ method: 'POST', url: '/re-rating', timeout: SYNC_TIMEOUT_MS })),
    ),
  }),
});
