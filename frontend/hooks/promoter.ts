import type { PromoterInput, PromoterProfile } from '@csm/contract/schemas/promoters';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { call, type Versioned } from '@/api/client';
import { queryClient } from '@/api/query-cache';
import { useStoredScannerCode } from '@/store/scanner-code';

import { useWrite, type Write } from './shared/use-write';

export const promoterKey = ['promoter'] as const;
const scannerCodeKey = [...promoterKey, 'scanner-code'];
const APPROVAL_POLL_MS = 10_000;

/** The scanner code is a secret, so it is read and stored apart from the profile. */
export type Promoter = Omit<PromoterProfile, 'scannerCode'>;

const withoutCode = ({ scannerCode: _secret, ...promoter }: PromoterProfile): Promoter => promoter;

export const usePromoter = (): UseQueryResult<Promoter> =>
  useQuery({
    queryKey: promoterKey,
    queryFn: () => call('GET /promoter').then(withoutCode),
    meta: { stored: true },
    // The operator's decision comes by mail, and no notification says to read again.
    refetchInterval: ({ state: { data } }) => (data?.iban && !data.approved ? APPROVAL_POLL_MS : false),
  });

export const useSavePromoter = (): Write<Versioned<PromoterInput>, Promoter> =>
  useWrite((body) => call('PUT /promoter', { body }).then(withoutCode), {
    done: 'common.saved',
    onSuccess: (profile) => queryClient.setQueryData(promoterKey, profile),
  });

type ScannerCodeQuery = Pick<
  UseQueryResult<string>,
  'data' | 'dataUpdatedAt' | 'error' | 'isFetching' | 'refetch'
>;

/** The device's copy at once, then the server's. */
export function useScannerCode(): ScannerCodeQuery {
  const stored = useStoredScannerCode();
  const query = useQuery({
    queryKey: scannerCodeKey,
    queryFn: async () => (await call('GET /promoter')).scannerCode,
  });
  const { data, dataUpdatedAt } = query;
  useEffect(() => {
    if (data) useStoredScannerCode.setState({ code: data, readAt: dataUpdatedAt });
  }, [data, dataUpdatedAt]);
  return data || !stored.code ? query : { ...query, data: stored.code, dataUpdatedAt: stored.readAt };
}

export const useReplaceScannerCode = (): Write<void, PromoterProfile> =>
  useWrite(() => call('POST /promoter/scanner-code'), {
    onSuccess: ({ scannerCode }) => queryClient.setQueryData(scannerCodeKey, scannerCode),
  });
