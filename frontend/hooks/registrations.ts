import { openStates } from '@csm/contract/rules/registration-states';
import {
  type Entrant,
  type EntryTerms,
  type Registration,
  type RegistrationInput,
  SONG_MEGABYTES,
} from '@csm/contract/schemas/registrations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { toast } from '@/store/toast';
import { ApiError } from '@/api/api-error';
import { i18n } from '@/i18n/i18n';
import { pickFile } from '@/platform/pick-file';
import { call, type Versioned } from '@/api/client';
import { download, upload } from '@/api/files';

import { boardKey, changesBoard } from './board';
import { type Paged, usePaged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

const registrationsKey = [...boardKey, 'registrations'];

export const useOwnRegistrations = (): Paged<Registration> =>
  usePaged(
    [...registrationsKey, 'own'],
    (cursor) => call('GET /fighter/registrations', { query: { cursor } }),
    { meta: { stored: true } },
  );

export const useEntries = (gymId: string, eventId?: string): Paged<Registration> =>
  usePaged(
    [...registrationsKey, 'gym', gymId, eventId],
    (cursor) => call('GET /registrations', { query: { gymId, eventId, cursor } }),
    { meta: { stored: true } },
  );

export const useRegistration = (id: string): UseQueryResult<Registration> =>
  useQuery({
    queryKey: [...registrationsKey, id],
    queryFn: () => call('GET /registrations/:id', { params: { id } }),
    meta: { stored: true },
  });

export interface EntryOutcome {
  entered: number;
  refused: { fighterId: string; reason: string }[];
}

const ALREADY_ENTERED = openStates.map((state) => `entry_${state}`);

/** A refusal concerns one fighter and lets the others through. Any other failure stops, and can be tried again. */
async function enterEach(inputs: RegistrationInput[]): Promise<EntryOutcome> {
  const refused: EntryOutcome['refused'] = [];
  for (const input of inputs) {
    try {
      await call('POST /registrations', { body: input });
    } catch (error) {
      if (!(error instanceof ApiError) || ![404, 409, 422].includes(error.status)) throw error;
      if (!ALREADY_ENTERED.includes(error.code))
        refused.push({ fighterId: input.fighterId, reason: error.message });
    }
  }
  return { entered: inputs.length - refused.length, refused };
}

export const useEnterFighters = (): Write<RegistrationInput[], EntryOutcome> =>
  useWrite(enterEach, changesBoard);

export const useEditRegistration = (id: string): Write<Versioned<EntryTerms>, Registration> =>
  useWrite((body) => call('PUT /registrations/:id', { params: { id }, body }), {
    ...changesBoard,
    done: 'common.saved',
  });

export const useRegistrationAction = (
  action: 'withdraw' | 'restore' | 'remove',
): Write<Entrant, Registration> =>
  useWrite(
    ({ id, version }) => call(`POST /registrations/:id/${action}`, { params: { id }, body: { version } }),
    {
      ...changesBoard,
      done: `board.${action}.done`,
    },
  );

const SONG_TYPES = ['audio/mpeg', 'audio/mp4', 'audio/x-m4a'];

export const useChooseSong = (): Write<string, void> =>
  useWrite(async (id) => {
    const file = await pickFile(SONG_TYPES, SONG_MEGABYTES);
    if (!file) return;
    await upload('POST /registrations/:id/song', { params: { id }, file });
    toast(i18n.t('board.song.saved'));
  }, changesBoard);

export const useRemoveSong = (): Write<string, Registration> =>
  useWrite((id) => call('DELETE /registrations/:id/song', { params: { id } }), changesBoard);

export const useDownloadSong = (): Write<Registration, void> =>
  useWrite(({ id, name, songFormat }) =>
    download('GET /registrations/:id/song', { params: { id }, fileName: `${name}.${songFormat}` }),
  );
