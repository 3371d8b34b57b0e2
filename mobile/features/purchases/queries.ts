import type { Page, Trade, TradeWrite } from '@dohani/domain';
import { deleting, paging, reading, saving, serverData } from '@/store/server-data';

export const {
  usePurchasesInfiniteQuery,
  usePurchaseQuery,
  useSavePurchaseMutation,
  useDeletePurchaseMutation,
} = serverData.injectEndpoints({
  endpoints: (build) => ({
    purchases: build.infiniteQuery<Page<Trade>, void, string>(paging('/purchases')),
    purchase: build.query<Trade, string>(reading((id) => ({ url: `/purchases/${id}` }))),
    savePurchase: build.mutation<Trade, TradeWrite>(saving('/purchases')),
    deletePurchase: build.mutation<unknown, string>(deleting('/purchases')),
  }),
});
