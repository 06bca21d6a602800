import { idParams, pageOf, pageQuery } from '../schemas/common';
import {
  promoterForReview,
  promoterInput,
  promoterProfile,
  refusalInput,
  workplace,
} from '../schemas/promoters';
import type { EndpointTable } from './endpoint';

export const promoterEndpoints = {
  'GET /promoter': {
    access: ['promoter'],
    permission: 'door.scan',
    summary: 'The promoter’s profile, with the caller’s scanner code',
    reply: promoterProfile,
  },
  'PUT /promoter': {
    access: ['promoter'],
    permission: 'profile.edit',
    summary: 'Save the promoter’s profile',
    body: promoterInput,
    versionOf: 'promoter',
    reply: promoterProfile,
  },
  'GET /me/promoters': {
    access: ['promoter'],
    summary:
      'The promoters that the account works for. A call without the header Promoter-Id is for the first',
    reply: pageOf(workplace),
  },
  'GET /operator/promoters': {
    access: 'operator',
    summary: 'Promoters who wait for approval',
    query: pageQuery,
    reply: pageOf(promoterForReview),
  },
  'POST /operator/promoters/:id/approve': {
    access: 'operator',
    summary: 'Let a promoter publish',
    params: idParams,
    versionOf: 'promoter',
    reply: promoterForReview,
  },
  'POST /operator/promoters/:id/refuse': {
    access: 'operator',
    summary: 'Turn down an applicant, who is mailed and can apply again',
    params: idParams,
    body: refusalInput,
    versionOf: 'promoter',
    reply: promoterForReview,
  },
} as const satisfies EndpointTable;
