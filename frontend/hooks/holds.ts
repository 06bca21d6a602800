import type { GalaHolds, HoldSettings, Origin } from '@csm/contract/schemas/holds';
import type { BulkOutcome } from '@csm/contract/schemas/orders';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call } from '@/api/client';
import { queryClient } from '@/api/query-cache';

import { ordersKey, useBulkWrite } from './orders';
import { useWrite, type Write } from './shared/use-write';

/** Under the orders' key, because every change to an order changes these. */
const holdsKey = (eventId: string) => [...ordersKey, 'holds', eventId];

export const useHolds = (id: string): UseQueryResult<GalaHolds> =>
  useQuery({
    queryKey: holdsKey(id),
    queryFn: () => call('GET /galas/:id/holds', { params: { id } }),
    meta: { stored: true },
  });

export const useSaveHoldSettings = (id: string): Write<HoldSettings, GalaHolds> =>
  useWrite((body) => call('PUT /galas/:id/holds', { params: { id }, body }), {
    done: 'common.saved',
    invalidates: [holdsKey(id)],
    onSuccess: (holds) => queryClient.setQueryData(holdsKey(id), holds),
  });

export const useCancelOrigin = (id: string): Write<Origin, BulkOutcome> =>
  useBulkWrite(
    ({ origin, lastAt }) =>
      call('POST /galas/:id/holds/:origin/cancel', {
        params: { id, origin },
        body: { placedUntil: lastAt },
        slow: true,
      }),
    'orders.holds.spared',
  );

export const useReleaseUnpaid = (id: string): Write<'cancel' | 'expire', BulkOutcome> =>
  useBulkWrite(
    (how) => call(`POST /galas/:id/${how}-unpaid`, { params: { id }, slow: true }),
    'orders.holds.spared',
  );
