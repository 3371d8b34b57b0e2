import type { Ledger, MilkmanBalance, Page, Period } from '@dohani/domain';
import { reading, serverData } from '@/store/server-data';

export const { useBalancesQuery, useLedgerQuery, useLazyLedgerQuery } = serverData.injectEndpoints({
  endpoints: (build) => ({
    balances: build.query<Page<MilkmanBalance>, void>(reading(() => ({ url: '/balances' }))),
    ledger: build.query<Ledger, Partial<Period> & { id: string }>(
      reading(({ id, ...params }) => ({ url: `/milkmen/${id}/ledger`, params })),
    ),
  }),
});
