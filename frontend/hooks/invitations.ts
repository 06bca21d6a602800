import type { Account } from '@csm/contract/schemas/accounts';
import type { Invitation, ManagerEmailPrefs, Membership, Team } from '@csm/contract/schemas/invitations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryClient } from '@/api/query-cache';
import { call } from '@/api/client';

import { boardKey } from './board';
import { gymsKey } from './gyms';
import { rememberAccount } from '@/session';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

const teamPaths = { gym_manager: '/gyms/:id/managers', matchmaker: '/galas/:id/matchmakers' } as const;

const membershipsKey = ['seats'] as const;
const invitationKey = ['invitation'] as const;
const prefsKey = (gymId: string): string[] => ['manager-mail', gymId];

export const useMemberships = ({ role, placeId: id }: Team): Paged<Membership> =>
  usePaged(
    [...membershipsKey, id],
    (cursor) => call(`GET ${teamPaths[role]}`, { params: { id }, query: { cursor } }),
    { meta: { stored: true } },
  );

export const useInvite = ({ role, placeId: id }: Team): Write<string, Membership> =>
  useWrite((email) => call(`POST ${teamPaths[role]}`, { params: { id }, body: { email } }), {
    invalidates: [membershipsKey],
    done: 'account.team.sent',
  });

// A manager can give up their own membership, and with it the gym.
export const useRevokeMembership = ({ role, placeId: id }: Team): Write<string, Membership> =>
  useWrite(
    (membershipId) => call(`DELETE ${teamPaths[role]}/:membershipId`, { params: { id, membershipId } }),
    {
      invalidates: [membershipsKey, gymsKey],
    },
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
