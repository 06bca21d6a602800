import { lazyScreen } from '../lazy-screen';
import type { Table } from '../types';

export type MatchmakerParams = {
  Boards: undefined;
  Board: { eventId: string };
  RegistrationEdit: { eventId: string; registrationId: string };
  MatchEdit: { eventId: string; matchId?: string; redRegId?: string };
};

export const matchmakerTable: Table<MatchmakerParams> = {
  Boards: {
    path: 'boards',
    component: lazyScreen('Boards'),
    access: ['matchmaker'],
    menu: { icon: 'view-kanban', label: 'common.nav.boards' },
  },
  Board: { path: 'boards/:eventId', component: lazyScreen('Board'), access: ['matchmaker', 'promoter'] },
  RegistrationEdit: {
    path: 'boards/:eventId/registrations/:registrationId',
    component: lazyScreen('RegistrationEdit'),
    access: ['matchmaker', 'promoter'],
  },
  MatchEdit: {
    path: 'boards/:eventId/match/:matchId?',
    component: lazyScreen('MatchEdit'),
    access: ['matchmaker', 'promoter'],
  },
};
