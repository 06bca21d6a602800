import { idParams, pageOf } from '../schemas/common';
import {
  memberParams,
  membership,
  registryHit,
  registrySearch,
  rosterFighter,
  rosterImport,
  rosterQuery,
  rosterRefresh,
} from '../schemas/roster';
import type { EndpointTable } from './endpoint';

export const rosterEndpoints = {
  'GET /gyms/:id/roster': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'A gym’s pending and active fighters',
    params: idParams,
    query: rosterQuery,
    reply: pageOf(rosterFighter),
  },
  'POST /gyms/:id/roster/:fighterId/confirm': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'Take on a fighter who asked to join',
    params: memberParams,
    versionOf: 'fighter',
    reply: membership,
  },
  'POST /gyms/:id/roster/:fighterId/reject': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'Turn down a fighter who asked to join',
    params: memberParams,
    versionOf: 'fighter',
    reply: membership,
  },
  'DELETE /gyms/:id/roster/:fighterId': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'Remove a fighter from the roster',
    params: memberParams,
    versionOf: 'fighter',
    reply: membership,
  },
  'GET /gyms/:id/registry': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'The initials on a licence, for a certified gym',
    params: idParams,
    query: registrySearch,
    reply: registryHit,
  },
  'POST /gyms/:id/roster/import': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'Add a fighter from the passport registry',
    params: idParams,
    body: rosterImport,
    reply: membership,
  },
  'POST /gyms/:id/roster/refresh': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'Update imported fighters from the registry',
    params: idParams,
    reply: rosterRefresh,
  },
} as const satisfies EndpointTable;
