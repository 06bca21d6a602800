import type { PromoterInput, PromoterProfile } from '@csm/contract/schemas/promoters';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryClient } from '@/api/query-cache';
import { readPromoter, replaceScannerCode, savePromoter } from '@/services/promoter';

import { useWrite, type Write } from './shared/use-write';

export const promoterKey = ['promoter'] as const;

export const usePromoter = (): UseQueryResult<PromoterProfile> =>
  useQuery({ queryKey: promoterKey, queryFn: readPromoter });

const onSuccess = (profile: PromoterProfile): unknown => queryClient.setQueryData(promoterKey, profile);

export const useSavePromoter = (): Write<PromoterInput, PromoterProfile> =>
  useWrite(savePromoter, { onSuccess });

export const useReplaceScannerCode = (): Write<void, PromoterProfile> =>
  useWrite(replaceScannerCode, { onSuccess });
