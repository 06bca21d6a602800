import { later } from '../later';
import type { Table } from '../types';

export type PromoterParams = {
  Galas: undefined;
  GalaEdit: { eventId?: string } | undefined;
  Boxes: { eventId: string };
  BoxOffice: { eventId: string };
  Reports: { eventId: string };
  Downloads: { eventId: string };
  Matchmakers: { eventId: string };
  Orders: { eventId?: string } | undefined;
  OrderDetail: { orderId: string };
  ScannerCode: undefined;
  Statements: undefined;
  Owed: { eventId?: string } | undefined;
  PromoterProfile: undefined;
};

export const promoterTable: Table<PromoterParams> = {
  Galas: {
    path: 'promoter/galas',
    component: later('Galas'),
    access: ['promoter'],
    menu: { icon: 'stadium', label: 'common.nav.galas' },
  },
  GalaEdit: {
    path: 'promoter/galas/edit/:eventId?',
    component: later('GalaEdit'),
    access: ['promoter'],
    parent: 'Galas',
  },
  Boxes: {
    path: 'promoter/galas/:eventId/boxes',
    component: later('Boxes'),
    access: ['promoter'],
    parent: 'Galas',
  },
  BoxOffice: {
    path: 'promoter/galas/:eventId/box-office',
    component: later('BoxOffice'),
    access: ['promoter'],
    parent: 'Galas',
  },
  Reports: {
    path: 'promoter/galas/:eventId/reports',
    component: later('Reports'),
    access: ['promoter'],
    parent: 'Galas',
  },
  Downloads: {
    path: 'promoter/galas/:eventId/downloads',
    component: later('Downloads'),
    access: ['promoter'],
    parent: 'Galas',
  },
  Matchmakers: {
    path: 'promoter/galas/:eventId/matchmakers',
    component: later('Matchmakers'),
    access: ['promoter'],
    parent: 'Galas',
  },
  Orders: {
    path: 'promoter/orders',
    component: later('Orders'),
    access: ['promoter'],
    menu: { icon: 'receipt-long', label: 'common.nav.orders' },
  },
  OrderDetail: {
    path: 'promoter/orders/:orderId',
    component: later('OrderDetail'),
    access: ['promoter'],
    parent: 'Orders',
  },
  ScannerCode: {
    path: 'promoter/scanner',
    component: later('ScannerCode'),
    access: ['promoter'],
    menu: { icon: 'qr-code-2', label: 'common.nav.scanner' },
  },
  Statements: {
    path: 'promoter/statements',
    component: later('Statements'),
    access: ['promoter'],
    menu: { icon: 'account-balance', label: 'common.nav.statements' },
  },
  Owed: {
    path: 'promoter/owed',
    component: later('Owed'),
    access: ['promoter'],
    menu: { icon: 'currency-exchange', label: 'common.nav.owed' },
  },
  PromoterProfile: {
    path: 'promoter/profile',
    component: later('PromoterProfile'),
    access: ['promoter'],
    menu: { icon: 'business', label: 'common.nav.promoterProfile' },
  },
};
