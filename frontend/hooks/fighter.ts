import type { FighterInput, FighterProfile, PassportStatus } from '@csm/contract/schemas/fighters';
import type { FightRecord, RecordInput } from '@csm/contract/schemas/records';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryClient } from '@/api/query-cache';
import { call, type Versioned } from '@/api/client';

import { gymsKey } from './gyms';
import { usePictureUpload } from './pictures';
import { refetchOn } from './shared/refetch-on';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

export const fighterKey = ['fighter'] as const;
refetchOn(['fighter_joined', 'suspension'], fighterKey);
const profileKey = [...fighterKey, 'profile'];
const recordsKey = [...fighterKey, 'records'];

export const useFighter = (): UseQueryResult<FighterProfile | null> =>
  useQuery({ queryKey: profileKey, queryFn: () => call('GET /fighter'), meta: { stored: true } });

export const useSaveFighter = (): Write<Versioned<FighterInput>, FighterProfile> =>
  useWrite((body) => call('PUT /fighter', { body }), {
    invalidates: [fighterKey, gymsKey],
    onSuccess: (profile) => queryClient.setQueryData(profileKey, profile),
  });

export const usePhotoUpload = (): ReturnType<typeof usePictureUpload> =>
  usePictureUpload('POST /fighter/photos');

export const usePassport = (): UseQueryResult<PassportStatus> =>
  useQuery({
    queryKey: [...fighterKey, 'passport'],
    queryFn: () => call('GET /fighter/passport'),
    meta: { stored: true },
  });

export const useRecords = (): Paged<FightRecord> =>
  usePaged(recordsKey, (cursor) => call('GET /fighter/records', { query: { cursor } }), {
    meta: { stored: true },
  });

export const useSaveRecord = (id?: string): Write<RecordInput, FightRecord> =>
  useWrite(
    (body) =>
      id
        ? call('PUT /fighter/records/:id', { params: { id }, body })
        : call('POST /fighter/records', { body }),
    {
      invalidates: [recordsKey],
      amend: (created, body) => call('PUT /fighter/records/:id', { params: { id: created.id }, body }),
    },
  );

export const useDeleteRecord = (): Write<string, FightRecord> =>
  useWrite((id) => call('DELETE /fighter/records/:id', { params: { id } }), { invalidates: [recordsKey] });
