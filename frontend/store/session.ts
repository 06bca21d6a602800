import type { Account } from '@csm/contract/schemas/accounts';
import type { Role } from '@csm/contract/schemas/codes';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Session {
  /** A snapshot, so that the app opens signed in without a network. */
  account: Account | null;
  /** The role whose tabs are shown. */
  role: Role | null;
  /** Whose records the device holds. An expired sign-in leaves it, and so leaves their tickets. */
  holderId: string | null;
}

export const sessionKey = 'session';

export const useSession = create<Session>()(
  persist((): Session => ({ account: null, role: null, holderId: null }), {
    name: sessionKey,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const useAccount = (): Account | null => useSession((session) => session.account);

export const useRole = (): Role | null => useSession((session) => session.role);

/** Calls back when an account's records must leave the device: at sign-out, or when another one signs in. */
export const onAccountLeft = (wipe: (accountId: string) => void): (() => void) =>
  useSession.subscribe(({ holderId }, { holderId: previous }) => {
    if (previous && previous !== holderId) wipe(previous);
  });
