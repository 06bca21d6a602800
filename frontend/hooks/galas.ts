import { withIdsOf } from '@csm/contract/rules/ticket-type-ids';
import type { Gala, GalaInput, GalasQuery, GalaSummary } from '@csm/contract/schemas/galas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ApiError } from '@/api/api-error';
import { call } from '@/api/client';

import { eventsKey } from './events';
import { refetchOn } from './shared/refetch-on';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

export const galasKey = ['galas'] as const;
refetchOn(['payment'], galasKey);

export const useGalas = (when?: GalasQuery['when'], { polled = false } = {}): Paged<GalaSummary> =>
  usePaged([...galasKey, 'list', when], (cursor) => call('GET /galas', { query: { when, cursor } }), {
    meta: { stored: true },
    refetchInterval: polled ? 5000 : undefined,
  });

const readGala = (id: string): Promise<Gala> => call('GET /galas/:id', { params: { id } });

export const useGala = (eventId: string): UseQueryResult<Gala> =>
  useQuery({ queryKey: [...galasKey, eventId], queryFn: () => readGala(eventId), meta: { stored: true } });

const invalidates = [galasKey, eventsKey];

interface Edit {
  input: GalaInput;
  /** The version that the edit started from. A new gala has none. */
  base?: Gala;
}

/** When someone else saved first, it resolves with their version and nothing is saved. */
async function saveGala({ input, base }: Edit): Promise<{ theirs?: Gala }> {
  try {
    await (base
      ? call('PUT /galas/:id', { params: { id: base.id }, body: { ...input, version: base.version } })
      : call('POST /galas', { body: input }));
    return {};
  } catch (error) {
    if (!base || !(error instanceof ApiError) || error.code !== 'saved_meanwhile') throw error;
    return { theirs: await readGala(base.id) };
  }
}

/** The form of a new gala knows its ticket types only by name. */
function amendGala(created: Gala, { input }: Edit): Promise<{ theirs?: Gala }> {
  const ticketTypes = withIdsOf(created.ticketTypes, input.ticketTypes);
  return call('PUT /galas/:id', {
    params: { id: created.id },
    body: { ...input, ticketTypes, version: created.version },
  }).then(() => ({}));
}

export const useSaveGala = (): Write<Edit, { theirs?: Gala }> =>
  useWrite(saveGala, { invalidates, amend: amendGala });

export const useCancelGala = (): Write<string, Gala> =>
  useWrite((id) => call('POST /galas/:id/cancel', { params: { id } }), { invalidates });
