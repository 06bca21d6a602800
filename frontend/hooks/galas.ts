import type { Gala, GalaInput } from '@csm/contract/schemas/galas';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ApiError } from '@/lib/api-error';
import { queryClient } from '@/lib/query-cache';
import { cancelGala, createGala, readGala, updateGala } from '@/services/galas';

import { eventsKey } from './events';

export const galasKey = ['galas'] as const;

export const useGala = (eventId: string): UseQueryResult<Gala> =>
  useQuery({ queryKey: [...galasKey, eventId], queryFn: () => readGala(eventId) });

function galaChanged(): void {
  void queryClient.invalidateQueries({ queryKey: galasKey });
  void queryClient.invalidateQueries({ queryKey: eventsKey });
}

/** Saves over `base`, or makes a new gala. When someone else saved first, it resolves with their version. */
export async function saveGala(input: GalaInput, base?: Gala): Promise<{ theirs?: Gala }> {
  try {
    await (base ? updateGala(base.id, { ...input, version: base.version }) : createGala(input));
  } catch (error) {
    if (!base || !(error instanceof ApiError) || error.code !== 'saved_meanwhile') throw error;
    return { theirs: await readGala(base.id) };
  }
  galaChanged();
  return {};
}

export const useCancelGala = (): UseMutationResult<Gala, ApiError, string> =>
  useMutation({ mutationFn: cancelGala, onSuccess: galaChanged });
