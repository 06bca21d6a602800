import type { Gym } from '@csm/contract/schemas/gyms';
import type { PromoterForReview, RefusalInput } from '@csm/contract/schemas/promoters';
import type {
  BanInput,
  PassportInput,
  RegistryEntry,
  RegistryImport,
  RegistryKind,
  RegistryStatus,
  ResultTerms,
} from '@csm/contract/schemas/registry';
import type { ServerStatus } from '@csm/contract/schemas/server';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PickedFile } from '@/platform/pick-file';
import { queryClient } from '@/api/query-cache';
import { ApiError } from '@/api/api-error';
import { call, type Versioned } from '@/api/client';
import { upload } from '@/api/files';

import { fighterKey } from './fighter';
import { gymsKey } from './gyms';
import { promoterKey } from './promoter';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

/** No read under this key is stored: other people's bank details and bans stay off the device. */
const operatorKey = ['operator'] as const;

// The operator may hold any of the roles too.
const invalidates = [operatorKey, fighterKey, gymsKey, promoterKey];

const useOperatorWrite = <Input, Reply>(send: (input: Input) => Promise<Reply>): Write<Input, Reply> =>
  useWrite(send, { invalidates, done: 'common.saved' });

export const useWaitingPromoters = (): Paged<PromoterForReview> =>
  usePaged([...operatorKey, 'promoters'], (cursor) => call('GET /operator/promoters', { query: { cursor } }));

export const useApprovePromoter = (): Write<PromoterForReview, PromoterForReview> =>
  useOperatorWrite(({ id, version }) =>
    call('POST /operator/promoters/:id/approve', { params: { id }, body: { version } }),
  );

export const useRefusePromoter = (id: string): Write<Versioned<RefusalInput>, PromoterForReview> =>
  useWrite((body) => call('POST /operator/promoters/:id/refuse', { params: { id }, body }), {
    invalidates,
    done: 'operator.promoters.refused',
  });

export const useAllGyms = (q: string): Paged<Gym> =>
  usePaged(
    [...operatorKey, 'gyms', q],
    (cursor) => call('GET /operator/gyms', { query: { q, cursor, limit: 20 } }),
    {
      keepPrevious: true,
    },
  );

export const useCertifyGym = ({ id, version }: Gym): Write<string | null, Gym> =>
  useOperatorWrite((certifiedUntil) =>
    call('PUT /operator/gyms/:id/certification', { params: { id }, body: { certifiedUntil, version } }),
  );

export const useServerStatus = (): UseQueryResult<ServerStatus> =>
  useQuery({
    queryKey: [...operatorKey, 'server'],
    queryFn: () => call('GET /operator/server'),
    refetchInterval: 30_000,
  });

export const useRegistryStatus = (): UseQueryResult<RegistryStatus> =>
  useQuery({ queryKey: [...operatorKey, 'registry'], queryFn: () => call('GET /operator/registry') });

export const useImportRegistry = (kind: RegistryKind): Write<PickedFile, RegistryImport> =>
  useWrite(
    ({ uri }) =>
      upload('POST /operator/registry/:kind', {
        params: { kind },
        file: { uri, type: 'application/octet-stream' },
      }),
    { invalidates },
  );

function nullIfNotFound(error: unknown): null {
  if (error instanceof ApiError && error.status === 404) return null;
  throw error;
}

/** Null for a number that the registry does not know. */
export const useRegistryEntry = (licenceNumber: string): UseQueryResult<RegistryEntry | null> =>
  useQuery({
    queryKey: [...operatorKey, 'passport', licenceNumber],
    queryFn: () =>
      call('GET /operator/passports/:licenceNumber', { params: { licenceNumber } }).catch(nullIfNotFound),
  });

export const useSavePassport = (): Write<PassportInput, RegistryEntry> =>
  useOperatorWrite((body) => call('POST /operator/passports', { body }));

/** Corrects the ban that begins on `from`, or without it adds one. */
export const useSaveBan = (from?: string): Write<BanInput, RegistryEntry> =>
  useOperatorWrite((body) =>
    from
      ? call('PUT /operator/passports/:licenceNumber/bans/:from', {
          params: { licenceNumber: body.licenceNumber, from },
          body,
        })
      : call('POST /operator/bans', { body }),
  );

export const useLiftBan = (licenceNumber: string): Write<string, RegistryEntry> =>
  useOperatorWrite((from) =>
    call('DELETE /operator/passports/:licenceNumber/bans/:from', { params: { licenceNumber, from } }),
  );

export const useCorrectResult = (licenceNumber: string, id: string): Write<ResultTerms, RegistryEntry> =>
  useOperatorWrite((body) =>
    call('PUT /operator/passports/:licenceNumber/results/:id', { params: { licenceNumber, id }, body }),
  );

export const useDeleteResult = (licenceNumber: string): Write<string, RegistryEntry> =>
  useOperatorWrite((id) =>
    call('DELETE /operator/passports/:licenceNumber/results/:id', { params: { licenceNumber, id } }),
  );

export const useUndoClaim = (): Write<string, RegistryEntry> =>
  useOperatorWrite((licenceNumber) =>
    call('DELETE /operator/passports/:licenceNumber/claim', { params: { licenceNumber } }),
  );

export const refetchOperator = (): Promise<void> => queryClient.invalidateQueries({ queryKey: operatorKey });
