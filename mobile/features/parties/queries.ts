import type { Page, Party, PartyKind, PartyWrite } from '@dohani/domain';
import type { Query } from '@/components/feedback/Loaded';
import { itemsIn, type Items } from '@/components/lists/List';
import { selectByName } from '@/services/database/records';
import { deviceData } from '@/store/device-data';
import { reading, serverData, writing } from '@/store/server-data';

const { useCustomersQuery } = deviceData.injectEndpoints({
  endpoints: (build) => ({
    customers: build.query<Party[], void>({
      providesTags: ['customers'],
      query: () => (sql) => selectByName(sql, 'customers'),
    }),
  }),
});

const queries = serverData.injectEndpoints({
  endpoints: (build) => ({
    suppliers: build.query<Page<Party>, void>(reading(() => ({ url: '/suppliers' }))),
    saveParty: build.mutation<Party, { kind: PartyKind; party: PartyWrite }>(
      writing(({ kind, party }) => ({
        method: 'PUT',
        url: `/${kind}s/${party.id}`,
        data: party,
        thenPull: true,
      })),
    ),
    deleteParty: build.mutation<Party, { kind: PartyKind; id: string }>(
      writing(({ kind, id }) => ({ method: 'DELETE', url: `/${kind}s/${id}`, thenPull: true })),
    ),
  }),
});

export const { useSavePartyMutation, useDeletePartyMutation } = queries;

export const partyOption = ({ id, name, phone }: Party) => ({
  value: id,
  label: name,
  subtitle: phone,
});

/** Customers are on the device, so that a sale works offline. Suppliers come from the server. */
export function useParties(kind: PartyKind) {
  const customers = useCustomersQuery(undefined, { skip: kind !== 'customer' });
  const suppliers = queries.useSuppliersQuery(undefined, { skip: kind !== 'supplier' });
  const query: Query<Items<Party>> = kind === 'customer' ? customers : suppliers;
  const all = itemsIn(query.currentData ?? undefined);
  return {
    query,
    all,
    nameOf: (id: string | null) => all.find((party) => party.id === id)?.name ?? '',
    /** The active ones, and the one that is already chosen. */
    options: (chosenId?: string | null) =>
      all.filter(({ id, active }) => active || id === chosenId).map(partyOption),
  };
}
