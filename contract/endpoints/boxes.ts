import { boxChange, boxesSnapshot, boxParams } from '../schemas/boxes';
import { idParams } from '../schemas/common';
import type { EndpointTable } from './endpoint';

export const boxEndpoints = {
  'GET /galas/:id/boxes': {
    access: ['promoter'],
    summary: 'A gala’s ticket boxes, totals and latest orders',
    params: idParams,
    reply: boxesSnapshot,
  },
  'PATCH /galas/:id/boxes/:ticketTypeId': {
    access: ['promoter'],
    summary: 'Pause or resume a ticket type, or change its capacity',
    params: boxParams,
    body: boxChange,
    reply: boxesSnapshot,
  },
} as const satisfies EndpointTable;
