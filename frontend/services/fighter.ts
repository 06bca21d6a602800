import type { Page } from '@csm/contract/schemas/common';
import type { FighterInput, FighterProfile, PassportStatus } from '@csm/contract/schemas/fighters';
import type { FightRecord, RecordInput } from '@csm/contract/schemas/records';
import type { StoredPicture } from '@csm/contract/schemas/uploads';

import { upload } from '@/api/files';
import { api } from '@/api/http';
import type { PickedFile } from '@/platform/pick-file';

export const readFighter = (): Promise<FighterProfile | null> => api.get('/fighter');

export const saveFighter = (input: FighterInput): Promise<FighterProfile> => api.put('/fighter', input);

export const uploadPhoto = (file: PickedFile): Promise<StoredPicture> => upload('/fighter/photos', file);

export const readPassport = (): Promise<PassportStatus> => api.get('/fighter/passport');

export const readRecords = (cursor?: string): Promise<Page<FightRecord>> =>
  api.get('/fighter/records', { params: { cursor } });

export const saveRecord = (input: RecordInput, id?: string): Promise<FightRecord> =>
  id ? api.put(`/fighter/records/${id}`, input) : api.post('/fighter/records', input);

export const deleteRecord = (id: string): Promise<FightRecord> => api.delete(`/fighter/records/${id}`);
