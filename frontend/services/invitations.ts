import type { Account } from '@csm/contract/schemas/accounts';
import type { Page } from '@csm/contract/schemas/common';
import type { Invitation, ManagerEmailPrefs, Membership, Team } from '@csm/contract/schemas/invitations';

import { api } from '@/api/http';

const pathOf = ({ role, placeId }: Team): string =>
  role === 'gym_manager' ? `/gyms/${placeId}/managers` : `/galas/${placeId}/matchmakers`;

export const listMemberships = (team: Team, cursor?: string): Promise<Page<Membership>> =>
  api.get(pathOf(team), { params: { cursor } });

export const invite = (team: Team, email: string): Promise<Membership> => api.post(pathOf(team), { email });

export const revokeMembership = (team: Team, seatId: string): Promise<Membership> =>
  api.delete(`${pathOf(team)}/${seatId}`);

export const previewInvitation = (token: string): Promise<Invitation> =>
  api.post('/invitations/preview', { token });

export const acceptInvitation = (token: string): Promise<Account> =>
  api.post('/invitations/accept', { token });

export const readEmailPrefs = (gymId: string): Promise<ManagerEmailPrefs> =>
  api.get(`/gyms/${gymId}/email-prefs`);

export const saveEmailPrefs = (gymId: string, prefs: ManagerEmailPrefs): Promise<ManagerEmailPrefs> =>
  api.put(`/gyms/${gymId}/email-prefs`, prefs);
