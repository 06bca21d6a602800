import type { PromoterInput, PromoterProfile } from '@csm/contract/schemas/promoters';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call } from '@/api/client';
import { queryClient } from '@/api/query-cache';

import { useWrite, type Write } from './shared/use-write';

export const promoterKey = ['promoter'] as const;
const scannerCodeKey = [...promoterKey, 'scanner-code'];

/** The scanner code admits visitors, so it is read apart from the profile, which is stored on the device. */
export type Promoter = Omit<PromoterProfile, 'scannerCode'>;

const withoutCode = ({ scannerCode: _secret, ...promoter }: PromoterProfile): Promoter => promoter;

export const usePromoter = (): UseQueryResult<Promoter> =>
  useQuery({
    queryKey: promoterKey,
    queryFn: () => call('GET /promoter').then(withoutCode),
    meta: { stored: true },
  });

export const useSavePromoter = (): Write<PromoterInput, PromoterProfile> =>
  useWrite((body) => call('PUT /promoter', { body }), {
    onSuccess: (profile) => queryClient.setQueryData(promoterKey, withoutCode(profile)),
  });

export const useScannerCode = (): UseQueryResult<string> =>
  useQuery({
    queryKey: scannerCodeKey,
    queryFn: async () => (await call('GET /promoter')).scannerCode,
    meta: { stored: true },
  });

export const useReplaceScannerCode = (): Write<void, PromoterProfile> =>
  useWrite(() => call('POST /promoter/scanner-code'), {
    onSuccess: ({ scannerCode }) => queryClient.setQueryData(scannerCodeKey, scannerCode),
  });
