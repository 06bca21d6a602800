import { later } from '../later';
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
    component: later('Passport'),
    access: ['fighter'],
    menu: { icon: 'badge', label: 'common.nav.passport' },
  },
  Registrations: {
    path: 'fighter/registrations',
    component: later('Registrations'),
    access: ['fighter'],
    menu: { icon: 'assignment', label: 'common.nav.registrations' },
  },
  RegistrationDetail: {
    path: 'fighter/registrations/:registrationId',
    component: later('RegistrationDetail'),
    access: ['fighter'],
    parent: 'Registrations',
  },
  FighterMatches: {
    path: 'fighter/matches',
    component: later('FighterMatches'),
    access: ['fighter'],
    menu: { icon: 'sports-mma', label: 'common.nav.matches' },
  },
  FighterBout: {
    path: 'fighter/matches/:matchId',
    component: later('FighterBout'),
    access: ['fighter'],
    parent: 'FighterMatches',
  },
  Records: {
    path: 'fighter/records',
    component: later('Records'),
    access: ['fighter'],
    menu: { icon: 'emoji-events', label: 'common.nav.records' },
  },
  FighterProfile: {
    path: 'fighter/profile',
    component: later('FighterProfile'),
    access: ['fighter'],
    menu: { icon: 'person', label: 'common.nav.profile' },
  },
};
