import type { FighterInput, FighterProfile, PassportStatus } from '@csm/contract/schemas/fighters';
import type { FightRecord, RecordInput } from '@csm/contract/schemas/records';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryClient } from '@/api/query-cache';
import {
  deleteRecord,
  readFighter,
  readPassport,
  readRecords,
  saveFighter,
  saveRecord,
  uploadPhoto,
} from '@/services/fighter';

import { gymsKey } from './gyms';
import { usePictureUpload } from './pictures';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

export const fighterKey = ['fighter'] as const;
const profileKey = [...fighterKey, 'profile'];
const recordsKey = [...fighterKey, 'records'];

export const useFighter = (): UseQueryResult<FighterProfile | null> =>
  useQuery({ queryKey: profileKey, queryFn: readFighter });

export const useSaveFighter = (): Write<FighterInput, FighterProfile> =>
  useWrite(saveFighter, {
    invalidates: [fighterKey, gymsKey],
    onSuccess: (profile) => queryClient.setQueryData(profileKey, profile),
  });

export const usePhotoUpload = (): ReturnType<typeof usePictureUpload> => usePictureUpload(uploadPhoto);

export const usePassport = (): UseQueryResult<PassportStatus> =>
  useQuery({ queryKey: [...fighterKey, 'passport'], queryFn: readPassport });

export const useRecords = (): Paged<FightRecord> => usePaged(recordsKey, readRecords);

export const useSaveRecord = (id?: string): Write<RecordInput, FightRecord> =>
  useWrite((input) => saveRecord(input, id), { invalidates: [recordsKey] });

export const useDeleteRecord = (): Write<string, FightRecord> =>
  useWrite(deleteRecord, { invalidates: [recordsKey] });
