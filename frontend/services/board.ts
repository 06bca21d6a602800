import type {
  Board,
  BoardSummary,
  WantedFighter,
  WantedFilters,
  WantedMailReceipt,
} from '@csm/contract/schemas/board';
import type { Page } from '@csm/contract/schemas/common';
import type { GalasQuery } from '@csm/contract/schemas/galas';

import { api } from '@/api/http';

export const listBoards = (when: GalasQuery['when'], cursor?: string): Promise<Page<BoardSummary>> =>
  api.get('/boards', { params: { when, cursor } });

export const readBoard = (eventId: string): Promise<Board> => api.get(`/galas/${eventId}/board`);

export const mailFightersWanted = (eventId: string): Promise<WantedMailReceipt> =>
  api.post(`/galas/${eventId}/fighters-wanted`);

export const listFightersWanted = (filters: WantedFilters, cursor?: string): Promise<Page<WantedFighter>> =>
  api.get('/fighters-wanted', { params: { ...filters, cursor } });
