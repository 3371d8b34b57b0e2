import type { Invite, Page, Teammate } from '@dohani/domain';
import { deleting, reading, serverData, writing } from '@/store/server-data';

export const { useTeamQuery, useInviteMutation, useChangeRoleMutation, useRemoveTeammateMutation } =
  serverData.injectEndpoints({
    endpoints: (build) => ({
      team: build.query<Page<Teammate>, void>(reading(() => ({ url: '/team' }))),
      invite: build.mutation<Teammate, Invite>(
        writing((data) => ({ method: 'POST', url: '/team', data })),
      ),
      changeRole: build.mutation<Teammate, Pick<Teammate, 'id' | 'role'>>(
        writing(({ id, role }) => ({ method: 'PUT', url: `/team/${id}`, data: { role } })),
      ),
      removeTeammate: build.mutation<unknown, string>(deleting('/team')),
    }),
  });
