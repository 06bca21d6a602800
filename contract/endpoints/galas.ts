import { idParams, pageOf } from '../schemas/common';
import { gala, galaInput, galasQuery, galaSummary, galaUpdate } from '../schemas/galas';
import type { EndpointTable } from './endpoint';

export const galaEndpoints = {
  'GET /galas': {
    access: ['promoter'],
    permission: 'till.use',
    summary: 'The promoter’s galas with their totals',
    query: galasQuery,
    reply: pageOf(galaSummary),
  },
  'POST /galas': {
    access: ['promoter'],
    permission: 'galas.manage',
    summary: 'Create a gala',
    body: galaInput,
    reply: gala,
  },
  'GET /galas/:id': {
    access: ['promoter'],
    permission: 'galas.manage',
    summary: 'A gala as its promoter edits it',
    params: idParams,
    reply: gala,
  },
  'PUT /galas/:id': {
    access: ['promoter'],
    permission: 'galas.manage',
    summary: 'Save a gala, all or nothing',
    params: idParams,
    body: galaUpdate,
    versionOf: 'gala',
    reply: gala,
  },
  'POST /galas/:id/cancel': {
    access: ['promoter'],
    permission: 'galas.cancel',
    summary: 'Cancel a gala with its orders, bouts and registrations',
    params: idParams,
    versionOf: 'gala',
    reply: gala,
  },
} as const satisfies EndpointTable;
