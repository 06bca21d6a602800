import { idParams, pageOf } from '../schemas/common';
import { eventDetail, eventsQuery, eventSummary } from '../schemas/events';
import type { EndpointTable } from './endpoint';

export const eventEndpoints = {
  'GET /events': {
    access: 'public',
    summary: 'Upcoming galas, nearest first',
    query: eventsQuery,
    reply: pageOf(eventSummary),
  },
  'GET /events/:id': {
    access: 'public',
    summary: 'A gala with the tickets in its shop',
    params: idParams,
    reply: eventDetail,
  },
} as const satisfies EndpointTable;
