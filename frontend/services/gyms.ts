import type { Page } from '@csm/contract/schemas/common';
import type { Gym, GymInput, GymListing } from '@csm/contract/schemas/gyms';

import { api } from '@/api/http';

export const readMyGyms = async (): Promise<Gym[]> =>
  (await api.get<Page<Gym>>('/me/gyms', { params: { limit: 200 } })).items;

export const readGym = (id: string): Promise<Gym> => api.get(`/gyms/${id}`);

export const searchGyms = (q: string, cursor?: string): Promise<Page<GymListing>> =>
  api.get('/gyms', { params: { q, cursor, limit: 20 } });

export const createGym = (input: GymInput): Promise<Gym> => api.post('/gyms', input);

export const editGym = (id: string, input: GymInput): Promise<Gym> => api.put(`/gyms/${id}`, input);
