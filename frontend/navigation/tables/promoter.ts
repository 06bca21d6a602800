import { lazyScreen } from '../lazy-screen';
import type { Table } from '../types';

export type PromoterParams = {
  Galas: undefined;
  GalaEdit: { eventId?: string } | undefined;
  Boxes: { eventId: string };
  BoxOffice: { eventId: string };
  Reports: { eventId: string };
  Downloads: { eventId: string };
  Matchmakers: { eventId: string };
  Holds: { eventId: string };
  Orders: { eventId?: string; origin?: string } | undefined;
  OrderDetail: { orderId: string };
  ScannerCode: undefined;
  Statements: undefined;
  Owed: { eventId?: string } | undefined;
  Team: undefined;
  PromoterProfile: undefined;
};

export const promoterTable: Table<PromoterParams> = {
  Galas: {
    path: 'promoter/galas',
    component: lazyScreen('Galas'),
    access: ['promoter'],
    permission: 'till.use',
    menu: { icon: 'stadium', label: 'common.nav.galas' },
  },
  GalaEdit: {
    path: 'promoter/galas/edit/:eventId?',
    component: lazyScreen('GalaEdit'),
    access: ['promoter'],
    permission: 'galas.manage',
    parent: 'Galas',
  },
  Boxes: {
    path: 'promoter/galas/:eventId/boxes',
    component: lazyScreen('Boxes'),
    access: ['promoter'],
    permission: 'reports.read',
    parent: 'Galas',
  },
  BoxOffice: {
    path: 'promoter/galas/:eventId/box-office',
    component: lazyScreen('BoxOffice'),
    access: ['promoter'],
    permission: 'till.use',
    parent: 'Galas',
  },
  Holds: {
    path: 'promoter/galas/:eventId/holds',
    component: lazyScreen('Holds'),
    access: ['promoter'],
    parent: 'Galas',
  },
  Reports: {
    path: 'promoter/galas/:eventId/reports',
    component: lazyScreen('Reports'),
    access: ['promoter'],
    permission: 'reports.read',
    parent: 'Galas',
  },
  Downloads: {
    path: 'promoter/galas/:eventId/downloads',
    component: lazyScreen('Downloads'),
    access: ['promoter'],
    permission: 'reports.read',
    parent: 'Galas',
  },
  Matchmakers: {
    path: 'promoter/galas/:eventId/matchmakers',
    component: lazyScreen('Matchmakers'),
    access: ['promoter'],
    permission: 'galas.manage',
    parent: 'Galas',
  },
  Orders: {
    path: 'promoter/orders',
    component: lazyScreen('Orders'),
    access: ['promoter'],
    menu: { icon: 'receipt-long', label: 'common.nav.orders' },
  },
  OrderDetail: {
    path: 'promoter/orders/:orderId',
    component: lazyScreen('OrderDetail'),
    access: ['promoter'],
    parent: 'Orders',
  },
  ScannerCode: {
    path: 'promoter/scanner',
    component: lazyScreen('ScannerCode'),
    access: ['promoter'],
    permission: 'door.scan',
    menu: { icon: 'qr-code-2', label: 'common.nav.scanner' },
  },
  Statements: {
    path: 'promoter/statements',
    component: lazyScreen('Statements'),
    access: ['promoter'],
    menu: { icon: 'account-balance', label: 'common.nav.statements' },
  },
  Owed: {
    path: 'promoter/owed',
    component: lazyScreen('Owed'),
    access: ['promoter'],
    menu: { icon: 'currency-exchange', label: 'common.nav.owed' },
  },
  Team: {
    path: 'promoter/team',
    component: lazyScreen('Team'),
    access: ['promoter'],
    permission: 'team.manage',
    menu: { icon: 'groups', label: 'common.nav.team' },
  },
  PromoterProfile: {
    path: 'promoter/profile',
    component: lazyScreen('PromoterProfile'),
    access: ['promoter'],
    permission: 'profile.edit',
    menu: { icon: 'business', label: 'common.nav.promoterProfile' },
  },
};
