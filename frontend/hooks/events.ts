import type { Category } from '@csm/contract/schemas/codes';
import type { EventDetail, EventSummary } from '@csm/contract/schemas/events';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call } from '@/api/client';

import { refetchOn } from './shared/refetch-on';
import { type Paged, usePaged } from './shared/use-paged';

export const eventsKey = ['events'] as const;
refetchOn(['registration_confirmed', 'bout_cancelled', 'payment', 'event_reminder'], eventsKey);

export const useEvents = (category?: Category): Paged<EventSummary> =>
  usePaged(
    [...eventsKey, 'list', category ?? 'all'],
    (cursor) => call('GET /events', { query: { category, cursor } }),
    { meta: { stored: true } },
  );

export const useEvent = (eventId: string): UseQueryResult<EventDetail> =>
  useQuery({
    queryKey: [...eventsKey, eventId],
    queryFn: () => call('GET /events/:id', { params: { id: eventId } }),
    meta: { stored: true },
  });

/** Whether a link's code credits a fighter, or undefined while that is not known. */
export const useIsKnownLinkCode = (eventId: string, code = ''): boolean | undefined =>
  useQuery({
    queryKey: [...eventsKey, eventId, 'link-code', code],
    queryFn: () => call('GET /events/:id/link-code', { params: { id: eventId }, query: { code } }),
    enabled: code !== '',
  }).data?.known;
