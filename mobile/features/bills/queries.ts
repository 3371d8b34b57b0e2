import type {
  Bill,
  BillDetail,
  BillQuery,
  BillRun,
  BillRunCheck,
  BillScope,
  BillTerms,
  Page,
  SeenBill,
} from '@dohani/domain';
import { SYNC_TIMEOUT_MS } from '@/services/sync/link';
import { deleting, paging, reading, saving, serverData, writing } from '@/store/server-data';

const forMany = { method: 'POST', timeout: SYNC_TIMEOUT_MS };

export const {
  useBillsInfiniteQuery,
  useBillQuery,
  useBillRunCheckQuery,
  useBillDetailsMutation,
  useGenerateBillsMutation,
  useSaveBillTermsMutation,
  useFinalizeBillsMutation,
  useCancelBillMutation,
  useDeleteBillMutation,
} = serverData.injectEndpoints({
  endpoints: (build) => ({
    bills: build.infiniteQuery<Page<Bill>, Partial<BillQuery>, string>(paging('/bills')),
    bill: build.query<BillDetail, string>(reading((id) => ({ url: `/bills/${id}` }))),
    billRunCheck: build.query<BillRunCheck, BillScope>(
      reading((params) => ({ url: '/bills/check', params })),
    ),
    billDetails: build.mutation<Page<BillDetail>, string[]>({
      query: (ids) => ({ ...forMany, url: '/bills/details', data: { ids } }),
    }),
    generateBills: build.mutation<Page<Bill>, BillRun>(
      writing((data) => ({ ...forMany, url: '/bills', data })),
    ),
    saveBillTerms: build.mutation<Bill, BillTerms & { id: string }>(saving('/bills')),
    finalizeBills: build.mutation<Page<Bill>, SeenBill[]>(
      writing((bills) => ({ ...forMany, url: '/bills/finalize', data: { bills } })),
    ),
    cancelBill: build.mutation<Bill, string>(
      writing((id) => ({ method: 'POST', url: `/bills/${id}/cancel`, thenPull: true })),
    ),
    deleteBill: build.mutation<unknown, string>(deleting('/bills')),
  }),
});
