import type {
  Membership,
  RegistryHit,
  RosterFighter,
  RosterImport,
  RosterRefresh,
} from '@csm/contract/schemas/roster';
import { useMutation } from '@tanstack/react-query';

import { toast } from '@/store/toast';
import { i18n } from '@/i18n/i18n';
import { decideOnMember, importFighter, readRoster, refreshRoster, searchRegistry } from '@/services/roster';

import { fighterKey } from './fighter';
import { gymsKey } from './gyms';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

// A coach may be on their own roster.
const invalidates = [gymsKey, fighterKey];

export const useRoster = (gymId: string, state: 'pending' | 'active'): Paged<RosterFighter> =>
  usePaged([...gymsKey, 'roster', gymId, state], (cursor) => readRoster(gymId, state, cursor));

export const useMemberDecision = (
  decision: Parameters<typeof decideOnMember>[2],
): Write<RosterFighter, Membership> =>
  useWrite(({ gymId, fighterId }) => decideOnMember(gymId, fighterId, decision), {
    invalidates,
    onSuccess: (_, { firstName, lastName }) =>
      toast(i18n.t(`gym.roster.done.${decision}`, { name: `${firstName} ${lastName}` })),
  });

/** Asked for by a button and never cached, since searches are counted. */
export const useRegistrySearch = (gymId: string): Write<string, RegistryHit> =>
  useMutation({ mutationFn: (licenceNumber) => searchRegistry(gymId, licenceNumber) });

export const useImportFighter = (gymId: string): Write<RosterImport, Membership> =>
  useWrite((input) => importFighter(gymId, input), { invalidates, done: 'gym.import.done' });

export const useRefreshRoster = (gymId: string): Write<void, RosterRefresh> =>
  useWrite(() => refreshRoster(gymId), {
    invalidates,
    onSuccess: ({ updated }) => toast(i18n.t('gym.roster.refreshed', { count: updated })),
  });
