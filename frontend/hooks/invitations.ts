import type { Account } from '@csm/contract/schemas/accounts';
import type {
  Invitation,
  ManagerEmailPrefs,
  Membership,
  Team,
  TeamInvitationInput,
} from '@csm/contract/schemas/invitations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryClient } from '@/api/query-cache';
import { call } from '@/api/client';

import { boardKey } from './board';
import { gymsKey } from './gyms';
import { rememberAccount } from '@/session';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

const teamPaths = { gym: '/gyms/:id/managers', gala: '/galas/:id/matchmakers' } as const;

const membershipsKey = ['seats'] as const;
const invitationKey = ['invitation'] as const;
const prefsKey = (gymId: string): string[] => ['manager-mail', gymId];

export const useMemberships = ({ place, placeId: id }: Team): Paged<Membership> =>
  usePaged(
    [...membershipsKey, id],
    (cursor) =>
      place === 'promoter'
        ? call('GET /promoter/team', { query: { cursor } })
        : call(`GET ${teamPaths[place]}`, { params: { id }, query: { cursor } }),
    { meta: { stored: true } },
  );

/** Only a promoter's team has roles to choose from. */
export const useInvite = ({ place, placeId: id }: Team): Write<TeamInvitationInput, Membership> =>
  useWrite(
    (body) =>
      place === 'promoter'
        ? call('POST /promoter/team', { body })
        : call(`POST ${teamPaths[place]}`, { params: { id }, body: { email: body.email } }),
    { invalidates: [membershipsKey], done: 'account.team.sent' },
  );

// A gym's manager can give up their own membership, and with it the gym.
export const useRevokeMembership = ({ place, placeId: id }: Team): Write<string, Membership> =>
  useWrite(
    (membershipId) =>
      place === 'promoter'
        ? call('DELETE /promoter/team/:id', { params: { id: membershipId } })
        : call(`DELETE ${teamPaths[place]}/:membershipId`, { params: { id, membershipId } }),
    { invalidates: [membershipsKey, gymsKey] },
  );

export const useInvitation = (token: string): UseQueryResult<Invitation> =>
  useQuery({
    queryKey: [...invitationKey, token],
    queryFn: () => call('POST /invitations/preview', { body: { token } }),
  });

export const useAcceptInvitation = (): Write<string, Account> =>
  useWrite((token) => call('POST /invitations/accept', { body: { token } }), {
    onSuccess: rememberAccount,
    invalidates: [gymsKey, boardKey, invitationKey],
  });

export const useEmailPrefs = (gymId: string): UseQueryResult<ManagerEmailPrefs> =>
  useQuery({
    queryKey: prefsKey(gymId),
    queryFn: () => call('GET /gyms/:id/email-prefs', { params: { id: gymId } }),
    meta: { stored: true },
  });

export const useSaveEmailPrefs = (gymId: string): Write<Partial<ManagerEmailPrefs>, ManagerEmailPrefs> =>
  useWrite((body) => call('PUT /gyms/:id/email-prefs', { params: { id: gymId }, body }), {
    onSuccess: (saved) => queryClient.setQueryData(prefsKey(gymId), saved),
  });
