import type { Page } from '@csm/contract/schemas/common';
import type {
  Membership,
  RegistryHit,
  RosterFighter,
  RosterImport,
  RosterRefresh,
} from '@csm/contract/schemas/roster';

import { api } from '@/api/http';

export const readRoster = (
  gymId: string,
  state: 'pending' | 'active',
  cursor?: string,
): Promise<Page<RosterFighter>> => api.get(`/gyms/${gymId}/roster`, { params: { state, cursor } });

export const decideOnMember = (
  gymId: string,
  fighterId: string,
  decision: 'confirm' | 'reject' | 'remove',
): Promise<Membership> =>
  decision === 'remove'
    ? api.delete(`/gyms/${gymId}/roster/${fighterId}`)
    : api.post(`/gyms/${gymId}/roster/${fighterId}/${decision}`);

export const searchRegistry = (gymId: string, licenceNumber: string): Promise<RegistryHit> =>
  api.get(`/gyms/${gymId}/registry`, { params: { licenceNumber } });

export const importFighter = (gymId: string, input: RosterImport): Promise<Membership> =>
  api.post(`/gyms/${gymId}/roster/import`, input);

export const refreshRoster = (gymId: string): Promise<RosterRefresh> =>
  api.post(`/gyms/${gymId}/roster/refresh`);
