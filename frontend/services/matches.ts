import type { Page } from '@csm/contract/schemas/common';
import type { Match, MatchInput, MatchTerms } from '@csm/contract/schemas/matches';

import { api } from '@/api/http';

export const listOwnMatches = (cursor?: string): Promise<Page<Match>> =>
  api.get('/fighter/matches', { params: { cursor } });

export const listGymMatches = (gymId: string, cursor?: string): Promise<Page<Match>> =>
  api.get(`/gyms/${gymId}/matches`, { params: { cursor } });

export const readMatch = (id: string): Promise<Match> => api.get(`/matches/${id}`);

export const proposeMatch = (input: MatchInput): Promise<Match> => api.post('/matches', input);

export const editMatch = (id: string, terms: MatchTerms): Promise<Match> => api.put(`/matches/${id}`, terms);

export const confirmMatch = (id: string): Promise<Match> => api.post(`/matches/${id}/confirm`);

export const cancelMatch = (id: string): Promise<Match> => api.post(`/matches/${id}/cancel`);
