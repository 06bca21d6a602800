import { boxChange, boxesSnapshot, boxParams, tillSnapshot } from '../schemas/boxes';
import { idParams } from '../schemas/common';
import type { EndpointTable } from './endpoint';

export const boxEndpoints = {
  'GET /galas/:id/boxes': {
    access: ['promoter'],
    permission: 'reports.read',
    summary: 'A gala’s ticket boxes, totals and latest orders',
    params: idParams,
    reply: boxesSnapshot,
  },
  'GET /galas/:id/till': {
    access: ['promoter'],
    permission: 'till.use',
    summary: 'A gala’s ticket types with their prices and what is left',
    params: idParams,
    reply: tillSnapshot,
  },
  'PATCH /galas/:id/boxes/:ticketTypeId': {
    access: ['promoter'],
    permission: 'galas.manage',
    summary: 'Pause or resume a ticket type, or change its capacity',
    params: boxParams,
    body: boxChange,
    reply: boxesSnapshot,
  },
} as const satisfies EndpointTable;
