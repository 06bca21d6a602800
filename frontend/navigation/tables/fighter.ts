import { lazyScreen } from '../lazy-screen';
import type { Table } from '../types';

export type FighterParams = {
  Passport: undefined;
  Registrations: undefined;
  RegistrationDetail: { registrationId: string };
  FighterMatches: undefined;
  FighterBout: { matchId: string };
  Records: undefined;
  FighterProfile: undefined;
};

export const fighterTable: Table<FighterParams> = {
  Passport: {
    path: 'fighter/passport',
    component: lazyScreen('Passport'),
    access: ['fighter'],
    menu: { icon: 'badge', label: 'common.nav.passport' },
  },
  Registrations: {
    path: 'fighter/registrations',
    component: lazyScreen('Registrations'),
    access: ['fighter'],
    menu: { icon: 'assignment', label: 'common.nav.registrations' },
  },
  RegistrationDetail: {
    path: 'fighter/registrations/:registrationId',
    component: lazyScreen('RegistrationDetail'),
    access: ['fighter'],
    parent: 'Registrations',
  },
  FighterMatches: {
    path: 'fighter/matches',
    component: lazyScreen('FighterMatches'),
    access: ['fighter'],
    menu: { icon: 'sports-mma', label: 'common.nav.matches' },
  },
  FighterBout: {
    path: 'fighter/matches/:matchId',
    component: lazyScreen('FighterBout'),
    access: ['fighter'],
    parent: 'FighterMatches',
  },
  Records: {
    path: 'fighter/records',
    component: lazyScreen('Records'),
    access: ['fighter'],
    menu: { icon: 'emoji-events', label: 'common.nav.records' },
  },
  FighterProfile: {
    path: 'fighter/profile',
    component: lazyScreen('FighterProfile'),
    access: ['fighter'],
    menu: { icon: 'person', label: 'common.nav.profile' },
  },
};
