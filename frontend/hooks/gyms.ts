import type { Gym, GymInput, GymListing } from '@csm/contract/schemas/gyms';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryClient } from '@/api/query-cache';
import { call, type Versioned } from '@/api/client';
import { useChosenGym } from '@/store/current-gym';

import { refetchOn } from './shared/refetch-on';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

export const gymsKey = ['gyms'] as const;
refetchOn(['fighter_joined', 'suspension'], gymsKey);
const mineKey = [...gymsKey, 'mine'];

export const useMyGyms = (): UseQueryResult<Gym[]> =>
  useQuery({
    queryKey: mineKey,
    queryFn: async () => (await call('GET /me/gyms', { query: { limit: 200 } })).items,
    meta: { stored: true },
  });

export function useCurrentGym(linkedId?: string): Gym | undefined {
  const gyms = useMyGyms().data;
  const chosenId = useChosenGym((chosen) => chosen.gymId);
  return gyms?.find(({ id }) => id === linkedId) ?? gyms?.find(({ id }) => id === chosenId) ?? gyms?.[0];
}

export const useGym = (id: string): UseQueryResult<Gym> =>
  useQuery({
    queryKey: [...gymsKey, 'one', id],
    queryFn: () => call('GET /gyms/:id', { params: { id } }),
    meta: { stored: true },
  });

export const useGymSearch = (q: string): Paged<GymListing> =>
  usePaged([...gymsKey, 'search', q], (cursor) => call('GET /gyms', { query: { q, cursor, limit: 20 } }), {
    keepPrevious: true,
  });

export const useCreateGym = (): Write<GymInput, Gym> =>
  useWrite((body) => call('POST /gyms', { body }), {
    invalidates: [gymsKey],
    onSuccess(gym) {
      queryClient.setQueryData<Gym[]>(mineKey, (gyms = []) => [...gyms, gym]);
      useChosenGym.setState({ gymId: gym.id });
    },
  });

export const useEditGym = (id: string): Write<Versioned<GymInput>, Gym> =>
  useWrite((body) => call('PUT /gyms/:id', { params: { id }, body }), {
    invalidates: [gymsKey],
    done: 'common.saved',
  });
