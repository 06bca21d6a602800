import type { Page } from '@csm/contract/schemas/common';
import type { Gala, GalaInput, GalasQuery, GalaSummary, GalaUpdate } from '@csm/contract/schemas/galas';

import { api } from '@/api/http';

export const readGalas = (when: GalasQuery['when'], cursor?: string): Promise<Page<GalaSummary>> =>
  api.get('/galas', { params: { when, cursor } });

export const readGala = (eventId: string): Promise<Gala> => api.get(`/galas/${eventId}`);

export const createGala = (input: GalaInput): Promise<Gala> => api.post('/galas', input);

export const updateGala = (eventId: string, input: GalaUpdate): Promise<Gala> =>
  api.put(`/galas/${eventId}`, input);

export const cancelGala = (eventId: string): Promise<Gala> => api.post(`/galas/${eventId}/cancel`);
