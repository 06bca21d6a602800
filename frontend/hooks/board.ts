import type {
  Board,
  BoardSummary,
  WantedFighter,
  WantedFilters,
  WantedMailReceipt,
} from '@csm/contract/schemas/board';
import type { GalasQuery } from '@csm/contract/schemas/galas';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { toast } from '@/store/toast';
import { i18n } from '@/i18n/i18n';
import { call } from '@/api/client';

import { refetchOn } from './shared/refetch-on';
import { type Paged, usePaged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

/** Boards, registrations and bouts share one key, because a change to any of them shows in the others. */
export const boardKey = ['board'] as const;
refetchOn(['new_match', 'registration_confirmed', 'bout_cancelled', 'suspension'], boardKey);

export const changesBoard = { invalidates: [boardKey] };

/** Several matchmakers work on one board. */
const BOARD_POLL_MS = 15_000;

export const useBoards = (when: GalasQuery['when']): Paged<BoardSummary> =>
  usePaged([...boardKey, 'list', when], (cursor) => call('GET /boards', { query: { when, cursor } }), {
    meta: { stored: true },
  });

export const useBoard = (eventId: string): UseQueryResult<Board> =>
  useQuery({
    queryKey: [...boardKey, eventId],
    queryFn: () => call('GET /galas/:id/board', { params: { id: eventId } }),
    meta: { stored: true },
    refetchInterval: useIsFocused() && BOARD_POLL_MS,
  });

export const useMailFightersWanted = (): Write<string, WantedMailReceipt> =>
  useWrite((id) => call('POST /galas/:id/fighters-wanted', { params: { id } }), {
    ...changesBoard,
    onSuccess: ({ recipients }) => toast(i18n.t('board.mail.sent', { count: recipients })),
  });

export const useFightersWanted = (filters: WantedFilters): Paged<WantedFighter> =>
  usePaged(
    [...boardKey, 'wanted', filters],
    (cursor) => call('GET /fighters-wanted', { query: { ...filters, cursor } }),
    { meta: { stored: true } },
  );
