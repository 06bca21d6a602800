import { BOARD_ROLES, roles } from '../schemas/codes';
import { idParams, pageOf, pageQuery } from '../schemas/common';
import {
  entryTerms,
  registration,
  registrationInput,
  registrationsQuery,
  SONG_MEGABYTES,
} from '../schemas/registrations';
import type { EndpointTable } from './endpoint';

export const registrationEndpoints = {
  'GET /registrations': {
    access: roles,
    summary: 'The registrations that the caller may see',
    query: registrationsQuery,
    reply: pageOf(registration),
  },
  'GET /fighter/registrations': {
    access: ['fighter'],
    summary: 'The fighter’s own registrations',
    query: pageQuery,
    reply: pageOf(registration),
  },
  'POST /registrations': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'Enter a fighter for a gala',
    body: registrationInput,
    reply: registration,
  },
  'GET /registrations/:id': {
    access: roles,
    summary: 'A registration with its history',
    params: idParams,
    reply: registration,
  },
  'PUT /registrations/:id': {
    access: BOARD_ROLES,
    permission: 'board.manage',
    summary: 'Correct category, class and weight',
    params: idParams,
    body: entryTerms,
    versionOf: 'registration',
    reply: registration,
  },
  'POST /registrations/:id/withdraw': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'Withdraw an entry, which cancels its bout',
    params: idParams,
    versionOf: 'registration',
    reply: registration,
  },
  'POST /registrations/:id/restore': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'Restore a withdrawn entry',
    params: idParams,
    versionOf: 'registration',
    reply: registration,
  },
  'POST /registrations/:id/remove': {
    access: BOARD_ROLES,
    permission: 'board.manage',
    summary: 'Take a fighter and their bout off the board',
    params: idParams,
    versionOf: 'registration',
    reply: registration,
  },
  'POST /registrations/:id/song': {
    access: ['fighter', 'gym_manager'],
    summary: 'Upload the walk-out song, as the request body',
    params: idParams,
    uploadBytes: SONG_MEGABYTES * 1024 * 1024,
    reply: registration,
  },
  'DELETE /registrations/:id/song': {
    access: ['fighter', 'gym_manager'],
    summary: 'Remove the walk-out song',
    params: idParams,
    reply: registration,
  },
  'GET /registrations/:id/song': {
    access: roles,
    summary: 'The walk-out song',
    params: idParams,
    reply: 'file',
  },
} as const satisfies EndpointTable;
