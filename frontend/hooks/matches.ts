import type { Bout, Match, MatchTerms } from '@csm/contract/schemas/matches';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call, type Versioned } from '@/api/client';

import { boardKey, changesBoard } from './board';
import { type Paged, usePaged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

const matchesKey = [...boardKey, 'matches'];

export const useOwnMatches = (): Paged<Match> =>
  usePaged([...matchesKey, 'own'], (cursor) => call('GET /fighter/matches', { query: { cursor } }), {
    meta: { stored: true },
  });

export const useGymMatches = (gymId: string): Paged<Match> =>
  usePaged(
    [...matchesKey, 'gym', gymId],
    (cursor) => call('GET /gyms/:id/matches', { params: { id: gymId }, query: { cursor } }),
    { meta: { stored: true } },
  );

export const useMatch = (id: string): UseQueryResult<Match> =>
  useQuery({
    queryKey: [...matchesKey, id],
    queryFn: () => call('GET /matches/:id', { params: { id } }),
    meta: { stored: true },
  });

/** Without `matchId` it proposes a new bout. */
export const useSaveMatch = (
  eventId: string,
): Write<{ matchId?: string; terms: Versioned<MatchTerms> }, Match> =>
  useWrite(
    ({ matchId, terms }) =>
      matchId
        ? call('PUT /matches/:id', { params: { id: matchId }, body: terms })
        : call('POST /matches', { body: { ...terms, eventId } }),
    {
      ...changesBoard,
      amend: ({ id, version }, { terms }) =>
        call('PUT /matches/:id', { params: { id }, body: { ...terms, version } }),
    },
  );

export const useConfirmMatch = (): Write<Bout, Match> =>
  useWrite(({ id, version }) => call('POST /matches/:id/confirm', { params: { id }, body: { version } }), {
    ...changesBoard,
    done: 'board.confirm.done',
  });

export const useCancelMatch = (): Write<Bout, Match> =>
  useWrite(({ id, version }) => call('POST /matches/:id/cancel', { params: { id }, body: { version } }), {
    ...changesBoard,
    done: 'board.cancel.done',
  });
