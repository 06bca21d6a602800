import { idParams, pageOf } from '@csm/contract/schemas/common';
import { eventDetail, eventsQuery, eventSummary, type EventsQuery } from '@csm/contract/schemas/events';

import { sharedRead } from '../../database/shared-read';
import { listEvents, readEvent } from '../../services/galas/browse-events';
import type { Routes } from '../api';

export const eventRoutes: Routes = (api, ctx) => {
  const config = { access: 'public' } as const;
  const list = sharedRead((query: EventsQuery) => listEvents(ctx, query));
  const detail = sharedRead((eventId: string) => readEvent(ctx, eventId));

  api.get(
    '/events',
    {
      config,
      schema: {
        summary: 'Upcoming galas, nearest first',
        querystring: eventsQuery,
        response: { 200: pageOf(eventSummary) },
      },
    },
    (request) => list(request.query),
  );

  api.get(
    '/events/:id',
    {
      config,
      schema: {
        summary: 'A gala with the tickets in its shop',
        params: idParams,
        response: { 200: eventDetail },
      },
    },
    (request) => detail(request.params.id),
  );
};
