import type { Account } from '@csm/contract/schemas/accounts';
import type { Page } from '@csm/contract/schemas/common';
import type { Invitation, ManagerEmailPrefs, Seat, Team } from '@csm/contract/schemas/invitations';

import { api } from '@/lib/http';

const pathOf = ({ role, placeId }: Team): string =>
  role === 'gym_manager' ? `/gyms/${placeId}/managers` : `/galas/${placeId}/matchmakers`;

export const listSeats = (team: Team, cursor?: string): Promise<Page<Seat>> =>
  api.get(pathOf(team), { params: { cursor } });

export const invite = (team: Team, email: string): Promise<Seat> => api.post(pathOf(team), { email });

export const revokeSeat = (team: Team, seatId: string): Promise<Seat> =>
  api.delete(`${pathOf(team)}/${seatId}`);

export const previewInvitation = (token: string): Promise<Invitation> =>
  api.post('/invitations/preview', { token });

export const acceptInvitation = (token: string): Promise<Account> =>
  api.post('/invitations/accept', { token });

export const readEmailPrefs = (gymId: string): Promise<ManagerEmailPrefs> =>
  api.get(`/gyms/${gymId}/email-prefs`);

export const saveEmailPrefs = (gymId: string, prefs: ManagerEmailPrefs): Promise<ManagerEmailPrefs> =>
  api.put(`/gyms/${gymId}/email-prefs`, prefs);
