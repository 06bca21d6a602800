import { BOARD_ROLES, roles } from '../schemas/codes';
import { idParams, pageOf, pageQuery } from '../schemas/common';
import { match, matchInput, matchTerms } from '../schemas/matches';
import type { EndpointTable } from './endpoint';

export const matchEndpoints = {
  'GET /fighter/matches': {
    access: ['fighter'],
    summary: 'The fighter’s bouts',
    query: pageQuery,
    reply: pageOf(match),
  },
  'GET /gyms/:id/matches': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'A gym’s bouts',
    params: idParams,
    query: pageQuery,
    reply: pageOf(match),
  },
  'GET /matches/:id': {
    access: roles,
    summary: 'A bout',
    params: idParams,
    reply: match,
  },
  'POST /matches': {
    access: BOARD_ROLES,
    permission: 'board.manage',
    summary: 'Propose a bout',
    body: matchInput,
    reply: match,
  },
  'PUT /matches/:id': {
    access: BOARD_ROLES,
    permission: 'board.manage',
    summary: 'Change a proposed bout',
    params: idParams,
    body: matchTerms,
    versionOf: 'match',
    reply: match,
  },
  'POST /matches/:id/confirm': {
    access: BOARD_ROLES,
    permission: 'board.manage',
    summary: 'Confirm a bout',
    params: idParams,
    versionOf: 'match',
    reply: match,
  },
  'POST /matches/:id/cancel': {
    access: BOARD_ROLES,
    permission: 'board.manage',
    summary: 'Cancel a bout and both its registrations',
    params: idParams,
    versionOf: 'match',
    reply: match,
  },
} as const satisfies EndpointTable;
