import type { PromoterInput, PromoterProfile } from '@csm/contract/schemas/promoters';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '@/lib/api-error';
import { queryClient } from '@/lib/query-cache';
import { readPromoter, savePromoter } from '@/services/promoter';

export const promoterKey = ['promoter'] as const;

export const usePromoter = (): UseQueryResult<PromoterProfile> =>
  useQuery({ queryKey: promoterKey, queryFn: readPromoter });

export const useSavePromoter = (): UseMutationResult<PromoterProfile, ApiError, PromoterInput> =>
  useMutation({
    mutationFn: savePromoter,
    onSuccess: (profile) => queryClient.setQueryData(promoterKey, profile),
  });
