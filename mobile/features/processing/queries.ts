import type { Page, ProcessingBatch } from '@dohani/domain';
import { deleting, paging, reading, saving, serverData } from '@/store/server-data';

export const {
  useBatchesInfiniteQuery,
  useBatchQuery,
  useSaveBatchMutation,
  useDeleteBatchMutation,
} = serverData.injectEndpoints({
  endpoints: (build) => ({
    batches: build.infiniteQuery<Page<ProcessingBatch>, void, string>(paging('/processing')),
    batch: build.query<ProcessingBatch, string>(reading((id) => ({ url: `/processing/${id}` }))),
    saveBatch: build.mutation<ProcessingBatch, ProcessingBatch>(saving('/processing')),
    deleteBatch: build.mutation<unknown, string>(deleting('/processing')),
  }),
});
