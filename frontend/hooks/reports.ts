import type { GalaReport, GymCommission } from '@csm/contract/schemas/reports';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call } from '@/api/client';

import { galasKey } from './galas';
import { usePaged, type Paged } from './shared/use-paged';

/** Under the galas' key, so that a sale, a refund or a save reads it again. */
export const useReport = (eventId: string): UseQueryResult<GalaReport> =>
  useQuery({
    queryKey: [...galasKey, 'report', eventId],
    queryFn: () => call('GET /galas/:id/report', { params: { id: eventId } }),
    staleTime: 0,
    meta: { stored: true },
  });

export const useCommission = (gymId: string): Paged<GymCommission> =>
  usePaged(
    ['commission', gymId],
    (cursor) => call('GET /gyms/:id/commission', { params: { id: gymId }, query: { cursor } }),
    { meta: { stored: true } },
  );
