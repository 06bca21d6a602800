import { MyTickets } from '@/screens/account/MyTickets';

import { later } from '../later';
import type { Table } from '../types';

export type AccountParams = {
  MyTickets: undefined;
  Home: undefined;
  Settings: undefined;
  NotificationSettings: undefined;
  Inbox: undefined;
  Devices: undefined;
  ChangePassword: undefined;
  ChangeEmail: undefined;
  DeleteAccount: undefined;
};

export const accountTable: Table<AccountParams> = {
  MyTickets: {
    path: 'tickets',
    component: MyTickets,
    access: 'public',
    menu: { icon: 'confirmation-number', label: 'common.nav.tickets' },
  },
  Home: {
    path: 'home',
    component: later('Home'),
    access: 'account',
    menu: { icon: 'account-circle', label: 'common.nav.account' },
  },
  Settings: {
    path: 'settings',
    component: later('Settings'),
    access: 'public',
    menu: { icon: 'settings', label: 'common.nav.settings' },
  },
  NotificationSettings: {
    path: 'settings/notifications',
    component: later('NotificationSettings'),
    access: 'account',
    parent: 'Settings',
  },
  Inbox: { path: 'inbox', component: later('Inbox'), access: 'account' },
  Devices: { path: 'settings/devices', component: later('Devices'), access: 'account', parent: 'Settings' },
  ChangePassword: {
    path: 'settings/password',
    component: later('ChangePassword'),
    access: 'account',
    parent: 'Settings',
  },
  ChangeEmail: {
    path: 'settings/email',
    component: later('ChangeEmail'),
    access: 'account',
    parent: 'Settings',
  },
  DeleteAccount: {
    path: 'settings/delete',
    component: later('DeleteAccount'),
    access: 'account',
    parent: 'Settings',
  },
};
