import { lazyScreen } from '../lazy-screen';
import type { Table } from '../types';

export type GymParams = {
  GymHome: { gymId?: string } | undefined;
  Roster: { gymId?: string; tab?: string } | undefined;
  Entries: { gymId?: string; eventId?: string } | undefined;
  EnterFighters: { gymId?: string; eventId?: string; fighterId?: string } | undefined;
  EntryDetail: { registrationId: string };
  GymMatches: { gymId?: string } | undefined;
  GymBout: { matchId: string };
  FightersWanted: { eventId?: string } | undefined;
  Commission: { gymId?: string } | undefined;
  Managers: { gymId?: string } | undefined;
  GymProfile: { gymId?: string } | undefined;
};

export const gymTable: Table<GymParams> = {
  GymHome: {
    path: 'gym',
    component: lazyScreen('GymHome'),
    access: ['gym_manager'],
    menu: { icon: 'fitness-center', label: 'common.nav.gym' },
  },
  Roster: {
    path: 'gym/roster',
    component: lazyScreen('Roster'),
    access: ['gym_manager'],
    menu: { icon: 'groups', label: 'common.nav.roster' },
  },
  Entries: {
    path: 'gym/entries',
    component: lazyScreen('Entries'),
    access: ['gym_manager'],
    menu: { icon: 'assignment', label: 'common.nav.entries' },
  },
  EnterFighters: {
    path: 'gym/enter',
    component: lazyScreen('EnterFighters'),
    access: ['gym_manager'],
    parent: 'Entries',
  },
  EntryDetail: {
    path: 'gym/entries/:registrationId',
    component: lazyScreen('EntryDetail'),
    access: ['gym_manager'],
    parent: 'Entries',
  },
  GymMatches: {
    path: 'gym/matches',
    component: lazyScreen('GymMatches'),
    access: ['gym_manager'],
    menu: { icon: 'sports-mma', label: 'common.nav.matches' },
  },
  GymBout: {
    path: 'gym/matches/:matchId',
    component: lazyScreen('GymBout'),
    access: ['gym_manager'],
    parent: 'GymMatches',
  },
  FightersWanted: {
    path: 'gym/wanted',
    component: lazyScreen('FightersWanted'),
    access: ['gym_manager'],
    menu: { icon: 'person-search', label: 'common.nav.wanted' },
  },
  Commission: {
    path: 'gym/commission',
    component: lazyScreen('Commission'),
    access: ['gym_manager'],
    menu: { icon: 'payments', label: 'common.nav.commission' },
  },
  Managers: {
    path: 'gym/managers',
    component: lazyScreen('Managers'),
    access: ['gym_manager'],
    menu: { icon: 'manage-accounts', label: 'common.nav.managers' },
  },
  GymProfile: {
    path: 'gym/profile',
    component: lazyScreen('GymProfile'),
    access: ['gym_manager'],
    menu: { icon: 'storefront', label: 'common.nav.gymProfile' },
  },
};
