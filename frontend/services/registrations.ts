import type { Page } from '@csm/contract/schemas/common';
import type { EntryTerms, Registration, RegistrationInput } from '@csm/contract/schemas/registrations';

import { download, upload } from '@/api/files';
import { api } from '@/api/http';
import type { PickedFile } from '@/platform/pick-file';

export const listOwnRegistrations = (cursor?: string): Promise<Page<Registration>> =>
  api.get('/fighter/registrations', { params: { cursor } });

export const listEntries = (gymId: string, eventId?: string, cursor?: string): Promise<Page<Registration>> =>
  api.get('/registrations', { params: { gymId, eventId, cursor } });

export const readRegistration = (id: string): Promise<Registration> => api.get(`/registrations/${id}`);

export const enterFighter = (input: RegistrationInput): Promise<Registration> =>
  api.post('/registrations', input);

export const editRegistration = (id: string, terms: EntryTerms): Promise<Registration> =>
  api.put(`/registrations/${id}`, terms);

export type RegistrationAction = 'withdraw' | 'restore' | 'remove';

export const actOnRegistration = (id: string, action: RegistrationAction): Promise<Registration> =>
  api.post(`/registrations/${id}/${action}`);

export const uploadSong = (id: string, file: PickedFile): Promise<Registration> =>
  upload(`/registrations/${id}/song`, file);

export const removeSong = (id: string): Promise<Registration> => api.delete(`/registrations/${id}/song`);

export const downloadSong = ({ id, name, songFormat }: Registration): Promise<void> =>
  download(`/registrations/${id}/song`, `${name}.${songFormat}`);
