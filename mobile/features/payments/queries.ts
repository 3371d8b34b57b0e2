import type { BulkPayment, Page, PartyType, Payment, PaymentWrite } from '@dohani/domain';
import { paging, saving, serverData, writing } from '@/store/server-data';

export const {
  usePaymentsInfiniteQuery,
  usePayMutation,
  usePayAllMutation,
  useVoidPaymentMutation,
} = serverData.injectEndpoints({
  endpoints: (build) => ({
    payments: build.infiniteQuery<Page<Payment>, { partyType: PartyType }, string>(
      paging('/payments'),
    ),
    pay: build.mutation<Payment, PaymentWrite>(saving('/payments')),
    payAll: build.mutation<Page<Payment>, BulkPayment>(
      writing((data) => ({ method: 'POST', url: '/payments/bulk', data })),
    ),
    voidPayment: build.mutation<Payment, { id: string; reason: string }>(
      writing(({ id, reason }) => ({
        method: 'POST',
        url: `/payments/${id}/void`,
        data: { reason },
      })),
    ),
  }),
});
