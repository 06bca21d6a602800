import { newerOf } from '@csm/contract/rules/box-state';
import type { BoxChange, BoxesSnapshot, TillSnapshot } from '@csm/contract/schemas/boxes';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isWithheld } from '@/api/api-error';
import { watchGala } from '@/api/live-feed';
import { queryClient } from '@/api/query-cache';
import { call } from '@/api/client';

import { galasKey } from './galas';
import { useLiveStatus } from '@/api/use-live-status';
import { useWrite, type Write } from './shared/use-write';

export type FeedStatus = ReturnType<typeof useLiveStatus>;

const POLL_MS = 3000;
/** An open stream does not prove that the server can still read its database. */
const CHECK_MS = 30_000;

const boxesKey = (eventId: string) => [...galasKey, 'boxes', eventId];

/** The stream, polls and replies to changes overtake each other, so each passes through here. */
const newest = (arrived: BoxesSnapshot): BoxesSnapshot =>
  newerOf(queryClient.getQueryData<BoxesSnapshot>(boxesKey(arrived.eventId)), arrived);

const show = (arrived: BoxesSnapshot): void =>
  void queryClient.setQueryData(boxesKey(arrived.eventId), newest(arrived));

/** A gala's figures: from the live stream while the screen is focused, and polled whenever that stream is not live. */
export function useBoxes(eventId: string): { query: UseQueryResult<BoxesSnapshot>; status: FeedStatus } {
  const focused = useIsFocused();
  const stream = useLiveStatus();
  const query = useQuery({
    queryKey: boxesKey(eventId),
    queryFn: () => call('GET /galas/:id/boxes', { params: { id: eventId } }).then(newest),
    meta: { stored: true },
    refetchInterval: ({ state }) =>
      focused && !isWithheld(state.error) && (stream === 'live' && !state.error ? CHECK_MS : POLL_MS),
  });
  const watching = focused && !isWithheld(query.error);
  useEffect(() => (watching ? watchGala(eventId, show) : undefined), [eventId, watching]);
  // Figures from the device's copy are not live, whatever the stream says.
  const unconfirmed = query.error !== null || !query.isFetchedAfterMount;
  return { query, status: stream === 'live' && unconfirmed ? 'reconnecting' : stream };
}

/** For a cashier, who gets no live stream because that holds the takings. */
export function useTill(eventId: string): UseQueryResult<TillSnapshot> {
  const focused = useIsFocused();
  return useQuery({
    queryKey: [...galasKey, 'till', eventId],
    queryFn: () => call('GET /galas/:id/till', { params: { id: eventId } }),
    meta: { stored: true },
    refetchInterval: ({ state }) => focused && !isWithheld(state.error) && POLL_MS,
  });
}

export const useChangeBox = (eventId: string, ticketTypeId: string): Write<BoxChange, BoxesSnapshot> =>
  useWrite(
    (body) => call('PATCH /galas/:id/boxes/:ticketTypeId', { params: { id: eventId, ticketTypeId }, body }),
    {
      invalidates: [galasKey],
      onSuccess: show,
    },
  );
