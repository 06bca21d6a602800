import type { EventsQuery } from '@csm/contract/schemas/events';

import { sharedRead } from '../../database/shared-read';
import { listEvents, readEvent } from '../../services/galas/browse-events';
import { checkLinkCode } from '../../services/orders/check-link-code';
import type { Routes } from '../api';
import { route } from '../route';

export const eventRoutes: Routes = (api, ctx) => {
  const list = sharedRead((query: EventsQuery) => listEvents(ctx, query));
  const detail = sharedRead((eventId: string) => readEvent(ctx, eventId));
  const linkCode = sharedRead(([eventId, code]: [string, string]) => checkLinkCode(ctx, eventId, code));

  route(api, 'GET /events', (request) => list(request.query));

  route(api, 'GET /events/:id', (request) => detail(request.params.id));

  route(api, 'GET /events/:id/link-code', ({ params, query }) => linkCode([params.id, query.code]));
};
