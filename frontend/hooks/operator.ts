import type { Gym } from '@csm/contract/schemas/gyms';
import type { PromoterForReview } from '@csm/contract/schemas/promoters';
import type {
  BanInput,
  PassportInput,
  RegistryEntry,
  RegistryImport,
  RegistryKind,
  RegistryStatus,
} from '@csm/contract/schemas/registry';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PickedFile } from '@/platform/pick-file';
import { queryClient } from '@/api/query-cache';
import * as calls from '@/services/operator';

import { fighterKey } from './fighter';
import { gymsKey } from './gyms';
import { promoterKey } from './promoter';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

const operatorKey = ['operator'] as const;

// Other people's bank details and bans stay off the device.
const meta = { stored: false };

// The operator may hold any of the roles too.
const invalidates = [operatorKey, fighterKey, gymsKey, promoterKey];

const useChange = <Input, Reply>(send: (input: Input) => Promise<Reply>): Write<Input, Reply> =>
  useWrite(send, { invalidates, done: 'common.saved' });

export const useWaitingPromoters = (): Paged<PromoterForReview> =>
  usePaged([...operatorKey, 'promoters'], calls.readWaitingPromoters, { meta });

export const useApprovePromoter = (): Write<string, PromoterForReview> => useChange(calls.approvePromoter);

export const useAllGyms = (q: string): Paged<Gym> =>
  usePaged([...operatorKey, 'gyms', q], (cursor) => calls.readAllGyms(q, cursor), {
    meta,
    keepPrevious: true,
  });

export const useCertifyGym = (id: string): Write<string | null, Gym> =>
  useChange((lastDay) => calls.certifyGym(id, lastDay));

export const useRegistryStatus = (): UseQueryResult<RegistryStatus> =>
  useQuery({ queryKey: [...operatorKey, 'registry'], queryFn: calls.readRegistryStatus, meta });

export const useImportRegistry = (kind: RegistryKind): Write<PickedFile, RegistryImport> =>
  useWrite((file) => calls.importRegistry(kind, file), { invalidates });

export const useRegistryEntry = (licenceNumber: string): UseQueryResult<RegistryEntry | null> =>
  useQuery({
    queryKey: [...operatorKey, 'passport', licenceNumber],
    queryFn: () => calls.readEntry(licenceNumber),
    meta,
  });

export const useSavePassport = (): Write<PassportInput, RegistryEntry> => useChange(calls.savePassport);

export const useSaveBan = (): Write<BanInput, RegistryEntry> => useChange(calls.saveBan);

export const useLiftBan = (licenceNumber: string): Write<string, RegistryEntry> =>
  useChange((from) => calls.liftBan(licenceNumber, from));

export const useUndoClaim = (): Write<string, RegistryEntry> => useChange(calls.undoClaim);

export const refetchOperator = (): Promise<void> => queryClient.invalidateQueries({ queryKey: operatorKey });
