import type { Account } from '@csm/contract/schemas/accounts';
import type { Role } from '@csm/contract/schemas/codes';
import { createNavigationContainerRef } from '@react-navigation/native';
import { create } from 'zustand';

import { useSession } from '@/session';

import type { Screens } from './types';

export const navigationRef = createNavigationContainerRef<Screens>();

const homes = {
  fighter: 'Passport',
  gym_manager: 'GymHome',
  promoter: 'Galas',
  matchmaker: 'Boards',
} as const;

type HomeName = (typeof homes)[Role] | 'Home' | 'Events';

export const homeOf = (account: Account | null, role: Role | null): HomeName =>
  account ? (role ? homes[role] : 'Home') : 'Events';

export function currentHome(): HomeName {
  const { account, role } = useSession.getState();
  return homeOf(account, role);
}

/** Opens the Home of the given role, which switches to it, or else of the active one. */
export const goHome = (role?: Role): void => navigationRef.navigate(role ? homes[role] : currentHome());

/** Holds a link until the navigator can follow it. */
export const useWaitingLink = create<{ path: string | null }>(() => ({ path: null }));

/** Opens a path such as `/gym/matches/ID` from anywhere, also before the first screen is drawn. */
export const openLink = (path: string): void => useWaitingLink.setState({ path });
