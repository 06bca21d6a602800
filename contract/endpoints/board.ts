import { board, boardSummary, wantedFighter, wantedMailReceipt, wantedQuery } from '../schemas/board';
import { BOARD_ROLES } from '../schemas/codes';
import { idParams, pageOf } from '../schemas/common';
import { galasQuery } from '../schemas/galas';
import type { EndpointTable } from './endpoint';

export const boardEndpoints = {
  'GET /boards': {
    access: BOARD_ROLES,
    permission: 'board.manage',
    summary: 'The galas whose board is open to the caller',
    query: galasQuery,
    reply: pageOf(boardSummary),
  },
  'GET /galas/:id/board': {
    access: BOARD_ROLES,
    permission: 'board.manage',
    summary: 'A gala’s whole board',
    params: idParams,
    reply: board,
  },
  'POST /galas/:id/fighters-wanted': {
    access: BOARD_ROLES,
    permission: 'board.manage',
    summary: 'Mail gyms that fighters are wanted',
    params: idParams,
    reply: wantedMailReceipt,
  },
  'GET /fighters-wanted': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'Other gyms’ fighters who have no opponent yet, without names',
    query: wantedQuery,
    reply: pageOf(wantedFighter),
  },
} as const satisfies EndpointTable;
