import type { Account } from '@csm/contract/schemas/accounts';
import type { Invitation, ManagerEmailPrefs, Membership, Team } from '@csm/contract/schemas/invitations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryClient } from '@/api/query-cache';
import * as invitations from '@/services/invitations';

import { boardKey } from './board';
import { gymsKey } from './gyms';
import { rememberAccount } from './session';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

const membershipsKey = ['seats'] as const;
const prefsKey = (gymId: string): string[] => ['manager-mail', gymId];

export const useMemberships = (team: Team): Paged<Membership> =>
  usePaged([...membershipsKey, team.placeId], (cursor) => invitations.listMemberships(team, cursor));

export const useInvite = (team: Team): Write<string, Membership> =>
  useWrite((email) => invitations.invite(team, email), {
    invalidates: [membershipsKey],
    done: 'account.team.sent',
  });

// A manager can give up their own seat, and with it the gym.
export const useRevokeMembership = (team: Team): Write<string, Membership> =>
  useWrite((seatId) => invitations.revokeMembership(team, seatId), {
    invalidates: [membershipsKey, gymsKey],
  });

export const useInvitation = (token: string): UseQueryResult<Invitation> =>
  useQuery({
    queryKey: ['invitation', token],
    queryFn: () => invitations.previewInvitation(token),
    meta: { stored: false },
  });

export const useAcceptInvitation = (): Write<string, Account> =>
  useWrite(invitations.acceptInvitation, { onSuccess: rememberAccount, invalidates: [gymsKey, boardKey] });

export const useEmailPrefs = (gymId: string): UseQueryResult<ManagerEmailPrefs> =>
  useQuery({ queryKey: prefsKey(gymId), queryFn: () => invitations.readEmailPrefs(gymId) });

export const useSaveEmailPrefs = (gymId: string): Write<ManagerEmailPrefs, ManagerEmailPrefs> =>
  useWrite((prefs) => invitations.saveEmailPrefs(gymId, prefs), {
    onSuccess: (saved) => queryClient.setQueryData(prefsKey(gymId), saved),
  });
