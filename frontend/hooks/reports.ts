import type { GalaReport, GymCommission } from '@csm/contract/schemas/reports';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readCommission, readReport } from '@/services/reports';

import { galasKey } from './galas';
import { usePaged, type Paged } from './shared/use-paged';

/** Under the galas' key, so that a sale, a refund or a save reads it again. */
export const useReport = (eventId: string): UseQueryResult<GalaReport> =>
  useQuery({ queryKey: [...galasKey, 'report', eventId], queryFn: () => readReport(eventId), staleTime: 0 });

export const useCommission = (gymId: string): Paged<GymCommission> =>
  usePaged(['commission', gymId], (cursor) => readCommission(gymId, cursor));
