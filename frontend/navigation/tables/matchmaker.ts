import { later } from '../later';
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
    component: later('Boards'),
    access: ['matchmaker'],
    menu: { icon: 'view-kanban', label: 'common.nav.boards' },
  },
  Board: { path: 'boards/:eventId', component: later('Board'), access: ['matchmaker', 'promoter'] },
  RegistrationEdit: {
    path: 'boards/:eventId/registrations/:registrationId',
    component: later('RegistrationEdit'),
    access: ['matchmaker', 'promoter'],
  },
  MatchEdit: {
    path: 'boards/:eventId/match/:matchId?',
    component: later('MatchEdit'),
    access: ['matchmaker', 'promoter'],
  },
};
