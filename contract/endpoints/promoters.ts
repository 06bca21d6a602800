import { idParams, pageOf, pageQuery } from '../schemas/common';
import { promoterForReview, promoterInput, promoterProfile } from '../schemas/promoters';
import type { EndpointTable } from './endpoint';

export const promoterEndpoints = {
  'GET /promoter': {
    access: ['promoter'],
    summary: 'The promoter’s own profile',
    reply: promoterProfile,
  },
  'PUT /promoter': {
    access: ['promoter'],
    summary: 'Save the promoter’s profile',
    body: promoterInput,
    reply: promoterProfile,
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
    reply: promoterForReview,
  },
} as const satisfies EndpointTable;
