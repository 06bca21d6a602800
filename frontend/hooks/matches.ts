import type { Match, MatchTerms } from '@csm/contract/schemas/matches';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  cancelMatch,
  confirmMatch,
  editMatch,
  listGymMatches,
  listOwnMatches,
  proposeMatch,
  readMatch,
} from '@/services/matches';

import { boardKey, changesBoard } from './board';
import { type Paged, usePaged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

const key = [...boardKey, 'matches'];

export const useOwnMatches = (): Paged<Match> => usePaged([...key, 'own'], listOwnMatches);

export const useGymMatches = (gymId: string): Paged<Match> =>
  usePaged([...key, 'gym', gymId], (cursor) => listGymMatches(gymId, cursor));

export const useMatch = (id: string): UseQueryResult<Match> =>
  useQuery({ queryKey: [...key, id], queryFn: () => readMatch(id) });

/** Without `matchId` it proposes a new bout. */
export const useSaveMatch = (eventId: string, matchId?: string): Write<MatchTerms, Match> =>
  useWrite(
    (terms) => (matchId ? editMatch(matchId, terms) : proposeMatch({ ...terms, eventId })),
    changesBoard,
  );

export const useConfirmMatch = (): Write<string, Match> =>
  useWrite(confirmMatch, { ...changesBoard, done: 'board.confirm.done' });

export const useCancelMatch = (): Write<string, Match> =>
  useWrite(cancelMatch, { ...changesBoard, done: 'board.cancel.done' });
