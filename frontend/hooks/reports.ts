import type {
  CommissionBalance,
  GalaReport,
  GymCommission,
  PayoutInput,
} from '@csm/contract/schemas/reports';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call } from '@/api/client';
import { download } from '@/api/files';

import { galasKey } from './galas';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

/** Under the galas' key, so that a sale, a refund or a save reads it again. */
const reportKey = (eventId: string): string[] => [...galasKey, 'report', eventId];

export const useReport = (eventId: string): UseQueryResult<GalaReport> =>
  useQuery({
    queryKey: reportKey(eventId),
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

export const useRecordPayout = (id: string, gymId: string): Write<PayoutInput, CommissionBalance> =>
  useWrite((body) => call('POST /galas/:id/commission/:gymId/payouts', { params: { id, gymId }, body }), {
    invalidates: [reportKey(id)],
    done: 'reports.commission.marked',
  });

export const useUndoPayout = (id: string, gymId: string): Write<string, CommissionBalance> =>
  useWrite(
    (payoutId) =>
      call('POST /galas/:id/commission/:gymId/payouts/:payoutId/undo', { params: { id, gymId, payoutId } }),
    { invalidates: [reportKey(id)], done: 'reports.commission.undone' },
  );

export interface StatementOf {
  reader: 'promoter' | 'gym';
  eventId: string;
  gymId: string;
}

/** Takes the name to save the file under. */
export const useCommissionStatement = ({ reader, eventId, gymId }: StatementOf): Write<string, void> =>
  useWrite((fileName) =>
    reader === 'gym'
      ? download('GET /gyms/:id/commission/:eventId/statement', { params: { id: gymId, eventId }, fileName })
      : download('GET /galas/:id/commission/:gymId/statement', { params: { id: eventId, gymId }, fileName }),
  );
