import type { Business, Logo, Page, Passkey, PasskeyTicket, Plan, Profile } from '@dohani/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMember } from '@/store/hooks';
import { deleting, reading, serverData, writing } from '@/store/server-data';

const queries = serverData.injectEndpoints({
  endpoints: (build) => ({
    saveProfile: build.mutation<Business, Profile>(
      writing((data) => ({ method: 'PUT', url: '/business', data, thenPull: true })),
    ),
    changePlan: build.mutation<Business, Plan>(
      writing((plan) => ({ method: 'PUT', url: '/business/plan', data: { plan }, thenPull: true })),
    ),
    // A new logo has a new address, so nothing needs to refresh this.
    logo: build.query<Logo, string>({ query: (url) => ({ url }) }),
    saveLogo: build.mutation<Business, Logo | null>(
      writing((logo) => ({
        method: logo ? 'PUT' : 'DELETE',
        url: '/business/logo',
        data: logo ?? undefined,
        thenPull: true,
      })),
    ),
    passkeys: build.query<Page<Passkey>, void>(reading(() => ({ url: '/passkeys' }))),
    passkeyTicket: build.mutation<PasskeyTicket, void>({
      query: () => ({ method: 'POST', url: '/passkeys/ticket' }),
    }),
    removePasskey: build.mutation<unknown, string>(deleting('/passkeys')),
  }),
});

export const {
  useSaveProfileMutation,
  useChangePlanMutation,
  useSaveLogoMutation,
  usePasskeysQuery,
  usePasskeyTicketMutation,
  useRemovePasskeyMutation,
} = queries;

/** The business's logo as a data URI. */
export function useLogo(): string | undefined {
  const { logoUrl } = useMember().business;
  return queries.useLogoQuery(logoUrl ?? skipToken, { refetchOnMountOrArgChange: false })
    .currentData?.dataUri;
}
