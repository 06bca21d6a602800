import type { Page } from '@csm/contract/schemas/common';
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

import { ApiError } from '@/api/api-error';
import { upload } from '@/api/files';
import { api } from '@/api/http';
import type { PickedFile } from '@/platform/pick-file';

export const readWaitingPromoters = (cursor?: string): Promise<Page<PromoterForReview>> =>
  api.get('/operator/promoters', { params: { cursor } });

export const approvePromoter = (id: string): Promise<PromoterForReview> =>
  api.post(`/operator/promoters/${id}/approve`);

export const readAllGyms = (q: string, cursor?: string): Promise<Page<Gym>> =>
  api.get('/operator/gyms', { params: { q, cursor, limit: 20 } });

export const certifyGym = (id: string, certifiedUntil: string | null): Promise<Gym> =>
  api.put(`/operator/gyms/${id}/certification`, { certifiedUntil });

export const readRegistryStatus = (): Promise<RegistryStatus> => api.get('/operator/registry');

export const importRegistry = (kind: RegistryKind, { uri }: PickedFile): Promise<RegistryImport> =>
  upload(`/operator/registry/${kind}`, { uri, type: 'text/csv' });

const passportPath = (licenceNumber: string): string =>
  `/operator/passports/${encodeURIComponent(licenceNumber)}`;

/** Null for a number that the registry does not know. */
export const readEntry = (licenceNumber: string): Promise<RegistryEntry | null> =>
  api.get<RegistryEntry>(passportPath(licenceNumber)).catch((error: unknown) => {
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  });

export const savePassport = (input: PassportInput): Promise<RegistryEntry> =>
  api.post('/operator/passports', input);

export const saveBan = (input: BanInput): Promise<RegistryEntry> => api.post('/operator/bans', input);

export const liftBan = (licenceNumber: string, from: string): Promise<RegistryEntry> =>
  api.delete(`${passportPath(licenceNumber)}/bans/${from}`);

export const undoClaim = (licenceNumber: string): Promise<RegistryEntry> =>
  api.delete(`${passportPath(licenceNumber)}/claim`);
