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
import { call } from '@/api/client';

import { fighterKey } from './fighter';
import { gymsKey } from './gyms';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

// A coach may be on their own roster.
const invalidates = [gymsKey, fighterKey];

export const useRoster = (gymId: string, state: 'pending' | 'active'): Paged<RosterFighter> =>
  usePaged(
    [...gymsKey, 'roster', gymId, state],
    (cursor) => call('GET /gyms/:id/roster', { params: { id: gymId }, query: { state, cursor } }),
    { meta: { stored: true } },
  );

const decisions = {
  confirm: 'POST /gyms/:id/roster/:fighterId/confirm',
  reject: 'POST /gyms/:id/roster/:fighterId/reject',
  remove: 'DELETE /gyms/:id/roster/:fighterId',
} as const;

export const useMemberDecision = (decision: keyof typeof decisions): Write<RosterFighter, Membership> =>
  useWrite(
    ({ gymId, fighterId, version }) =>
      call(decisions[decision], { params: { id: gymId, fighterId }, body: { version } }),
    {
      invalidates,
      onSuccess: (_, { firstName, lastName }) =>
        toast(i18n.t(`gym.roster.done.${decision}`, { name: `${firstName} ${lastName}` })),
    },
  );

/** Asked for by a button and never cached, since searches are counted. */
export const useRegistrySearch = (gymId: string): Write<string, RegistryHit> =>
  useMutation({
    mutationFn: (licenceNumber) =>
      call('GET /gyms/:id/registry', { params: { id: gymId }, query: { licenceNumber } }),
  });

export const useImportFighter = (gymId: string): Write<RosterImport, Membership> =>
  useWrite((body) => call('POST /gyms/:id/roster/import', { params: { id: gymId }, body }), {
    invalidates,
    done: 'gym.import.done',
  });

export const useRefreshRoster = (gymId: string): Write<void, RosterRefresh> =>
  useWrite(() => call('POST /gyms/:id/roster/refresh', { params: { id: gymId } }), {
    invalidates,
    onSuccess: ({ updated }) => toast(i18n.t('gym.roster.refreshed', { count: updated })),
  });
