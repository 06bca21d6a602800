import { idParams } from '../schemas/common';
import { galaHolds, holdSettings, originCancellation, originParams } from '../schemas/holds';
import { bulkOutcome } from '../schemas/orders';
import type { EndpointTable } from './endpoint';

export const holdEndpoints = {
  'GET /galas/:id/holds': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'A gala’s unpaid and free online orders, grouped by the network that they came from',
    params: idParams,
    reply: galaHolds,
  },
  'PUT /galas/:id/holds': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'Say whether every buyer must confirm by mail before seats are held',
    params: idParams,
    body: holdSettings,
    reply: galaHolds,
  },
  'POST /galas/:id/holds/:origin/cancel': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'Cancel the unpaid and free orders from one network, except those with money on them',
    params: originParams,
    body: originCancellation,
    reply: bulkOutcome,
  },
  'POST /galas/:id/cancel-unpaid': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'Cancel a gala’s pending orders, except those with money on them',
    params: idParams,
    reply: bulkOutcome,
  },
  'POST /galas/:id/expire-unpaid': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'After the start, let a gala’s pending orders expire, except those with money on them',
    params: idParams,
    reply: bulkOutcome,
  },
} as const satisfies EndpointTable;
