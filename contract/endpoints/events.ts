import { idParams, pageOf } from '../schemas/common';
import { eventDetail, eventsQuery, eventSummary, linkCodeCheck, linkCodeQuery } from '../schemas/events';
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
  'GET /events/:id/link-code': {
    access: 'public',
    summary: 'Whether an order with this code would credit a fighter',
    params: idParams,
    query: linkCodeQuery,
    reply: linkCodeCheck,
  },
} as const satisfies EndpointTable;
