import { withIdsOf } from '@csm/contract/rules/ticket-type-ids';
import type { Gala, GalasQuery, GalaSummary, GalaUpdate } from '@csm/contract/schemas/galas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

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

export const useGala = (eventId: string): UseQueryResult<Gala> =>
  useQuery({
    queryKey: [...galasKey, eventId],
    queryFn: () => call('GET /galas/:id', { params: { id: eventId } }),
    meta: { stored: true },
  });

const invalidates = [galasKey, eventsKey];

interface Edit {
  /** A new gala has none. */
  id?: string;
  input: GalaUpdate;
}

/** The form of a new gala knows its ticket types only by name. */
function amendGala({ id, version, ticketTypes: created }: Gala, { input }: Edit): Promise<Gala> {
  const ticketTypes = withIdsOf(created, input.ticketTypes);
  return call('PUT /galas/:id', { params: { id }, body: { ...input, ticketTypes, version } });
}

export const useSaveGala = (): Write<Edit, Gala> =>
  useWrite(
    ({ id, input }) =>
      id ? call('PUT /galas/:id', { params: { id }, body: input }) : call('POST /galas', { body: input }),
    { invalidates, amend: amendGala },
  );

export const useCancelGala = (): Write<Gala, Gala> =>
  useWrite(({ id, version }) => call('POST /galas/:id/cancel', { params: { id }, body: { version } }), {
    invalidates,
  });
