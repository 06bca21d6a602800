import type { Category } from '@csm/contract/schemas/codes';
import type { Page } from '@csm/contract/schemas/common';
import type { EventDetail, EventSummary } from '@csm/contract/schemas/events';

import { api } from '@/api/http';

export const listEvents = (category?: Category, cursor?: string): Promise<Page<EventSummary>> =>
  api.get('/events', { params: { category, cursor } });

export const readEvent = (eventId: string): Promise<EventDetail> => api.get(`/events/${eventId}`);
