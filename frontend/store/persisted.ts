import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions, type StateStorage } from 'zustand/middleware';

import { keysOf, storage, type Scope, type ScopedKey } from '@/platform/storage';

const stores = new Map<ScopedKey, { load: () => Promise<void> | void; reset: () => void }>();

/** A store that lasts through a restart, and is emptied with the scope that `platform/storage.ts` gives its key. */
export function persistedStore<State>(
  key: ScopedKey,
  initial: State,
  options?: Pick<PersistOptions<State, Partial<State>>, 'partialize' | 'version' | 'migrate'>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initial, {
      ...options,
      name: key,
      storage: createJSONStorage(() => storage as StateStorage),
    }),
  );
  stores.set(key, { load: store.persist.rehydrate, reset: () => void store.setState(initial, true) });
  return store;
}

/** Resolves once every store holds what the device has. */
export async function loadStores(): Promise<void> {
  await Promise.all([...stores.values()].map(({ load }) => load()));
}

/** Reads one store again, which another browser tab may have changed. */
export const reloadStore = async (key: ScopedKey): Promise<void> => stores.get(key)?.load();

/** Empties the scope's stores at once, and then removes all its values from the device. */
export async function clearScope(scope: Exclude<Scope, 'device'>): Promise<void> {
  const keys = keysOf(scope);
  keys.forEach((key) => stores.get(key)?.reset());
  await Promise.all(keys.map(storage.removeItem));
}
