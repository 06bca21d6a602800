import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import type {
  AsyncStorage,
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { storage } from '@/platform/storage';

import { isWithheld, type ApiError } from './api-error';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    /** `stored: true` puts a read in the device's offline copy. */
    queryMeta: { stored?: boolean };
  }
}

const keptMs = 14 * 24 * 60 * 60 * 1000;
/** Android reads no stored value over 2 MB, and a character can take more than one byte. */
export const storedCharacters = 800_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: keptMs,
      // Such a retry waits for the connection. Time-outs and refusals are shown at once.
      retry: (failures, error) => error.kind === 'offline' && failures < 2,
      retryDelay: 500,
    },
    // A write is never queued for later: it is refused while offline.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** The most recently read records that fit, each as a plain success. */
function packCache({ clientState, ...rest }: PersistedClient): string {
  let room = storedCharacters;
  const queries = clientState.queries
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length + 1;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...rest, clientState: { mutations: [], queries } });
}

/** Version 0.1.0 stored its reads without marking them, and they must outlast the next save. */
function unpackCache(text: string): PersistedClient {
  const client = JSON.parse(text) as PersistedClient;
  for (const query of client.clientState.queries) query.meta = { stored: true };
  return client;
}

/** Anyone may read the events. */
const isPrivate = ({ queryKey }: { queryKey: QueryKey }): boolean => queryKey[0] !== 'events';

let dropping = false;

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: storage as AsyncStorage,
    key: 'records',
    serialize: packCache,
    deserialize: unpackCache,
    throttleTime: 500,
  }),
  maxAge: keptMs,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) =>
      query.state.data !== undefined &&
      query.meta?.stored === true &&
      !isWithheld(query.state.error) &&
      !(dropping && isPrivate(query)),
  },
};

/** The first record to go sets off a save, which must not put the others back on the device. */
async function dropRecords(fromMemory: () => void): Promise<void> {
  dropping = true;
  try {
    fromMemory();
  } finally {
    dropping = false;
  }
  // The background task has no screen open, and nothing else then writes the device's copy.
  await persistOptions.persister.removeClient();
}

/** Drops all but the events: an open checkout would lose what was typed with its event. */
export const dropPrivateReads = (): Promise<void> =>
  dropRecords(() => queryClient.removeQueries({ predicate: isPrivate }));

/** Drops every record from memory and from the device. Open screens read theirs again. */
export const wipeCache = (): Promise<void> =>
  dropRecords(() => {
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    void queryClient.resetQueries();
  });
