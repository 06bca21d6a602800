import { later } from '../later';
import type { Table } from '../types';

export type GymParams = {
  GymHome: { gymId?: string } | undefined;
  Roster: { gymId?: string; tab?: string } | undefined;
  Entries: { gymId?: string; eventId?: string } | undefined;
  EnterFighters: { gymId?: string; eventId?: string } | undefined;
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
    component: later('GymHome'),
    access: ['gym_manager'],
    menu: { icon: 'fitness-center', label: 'common.nav.gym' },
  },
  Roster: {
    path: 'gym/roster',
    component: later('Roster'),
    access: ['gym_manager'],
    menu: { icon: 'groups', label: 'common.nav.roster' },
  },
  Entries: {
    path: 'gym/entries',
    component: later('Entries'),
    access: ['gym_manager'],
    menu: { icon: 'assignment', label: 'common.nav.entries' },
  },
  EnterFighters: {
    path: 'gym/enter',
    component: later('EnterFighters'),
    access: ['gym_manager'],
    parent: 'Entries',
  },
  EntryDetail: {
    path: 'gym/entries/:registrationId',
    component: later('EntryDetail'),
    access: ['gym_manager'],
    parent: 'Entries',
  },
  GymMatches: {
    path: 'gym/matches',
    component: later('GymMatches'),
    access: ['gym_manager'],
    menu: { icon: 'sports-mma', label: 'common.nav.matches' },
  },
  GymBout: {
    path: 'gym/matches/:matchId',
    component: later('GymBout'),
    access: ['gym_manager'],
    parent: 'GymMatches',
  },
  FightersWanted: {
    path: 'gym/wanted',
    component: later('FightersWanted'),
    access: ['gym_manager'],
    menu: { icon: 'person-search', label: 'common.nav.wanted' },
  },
  Commission: {
    path: 'gym/commission',
    component: later('Commission'),
    access: ['gym_manager'],
    menu: { icon: 'payments', label: 'common.nav.commission' },
  },
  Managers: {
    path: 'gym/managers',
    component: later('Managers'),
    access: ['gym_manager'],
    menu: { icon: 'manage-accounts', label: 'common.nav.managers' },
  },
  GymProfile: {
    path: 'gym/profile',
    component: later('GymProfile'),
    access: ['gym_manager'],
    menu: { icon: 'storefront', label: 'common.nav.gymProfile' },
  },
};
