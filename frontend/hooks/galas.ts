import type { Gala, GalaInput } from '@csm/contract/schemas/galas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ApiError } from '@/lib/api-error';
import { cancelGala, createGala, readGala, updateGala } from '@/services/galas';

import { eventsKey } from './events';
import { useWrite, type Write } from './useWrite';

export const galasKey = ['galas'] as const;

export const useGala = (eventId: string): UseQueryResult<Gala> =>
  useQuery({ queryKey: [...galasKey, eventId], queryFn: () => readGala(eventId) });

const invalidates = [galasKey, eventsKey];

interface Edit {
  input: GalaInput;
  /** The version that the edit started from. A new gala has none. */
  base?: Gala;
}

/** When someone else saved first, it resolves with their version and nothing is saved. */
async function saveGala({ input, base }: Edit): Promise<{ theirs?: Gala }> {
  try {
    await (base ? updateGala(base.id, { ...input, version: base.version }) : createGala(input));
    return {};
  } catch (error) {
    if (!base || !(error instanceof ApiError) || error.code !== 'saved_meanwhile') throw error;
    return { theirs: await readGala(base.id) };
  }
}

export const useSaveGala = (): Write<Edit, { theirs?: Gala }> => useWrite(saveGala, { invalidates });

export const useCancelGala = (): Write<string, Gala> => useWrite(cancelGala, { invalidates });
