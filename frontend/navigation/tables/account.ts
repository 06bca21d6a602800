import { MyTickets } from '@/screens/account/MyTickets';

import { lazyScreen } from '../lazy-screen';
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
    component: lazyScreen('Home'),
    access: 'account',
    menu: { icon: 'account-circle', label: 'common.nav.account' },
  },
  Settings: {
    path: 'settings',
    component: lazyScreen('Settings'),
    access: 'public',
    menu: { icon: 'settings', label: 'common.nav.settings' },
  },
  NotificationSettings: {
    path: 'settings/notifications',
    component: lazyScreen('NotificationSettings'),
    access: 'account',
    parent: 'Settings',
  },
  Inbox: { path: 'inbox', component: lazyScreen('Inbox'), access: 'account' },
  Devices: {
    path: 'settings/devices',
    component: lazyScreen('Devices'),
    access: 'account',
    parent: 'Settings',
  },
  ChangePassword: {
    path: 'settings/password',
    component: lazyScreen('ChangePassword'),
    access: 'account',
    parent: 'Settings',
  },
  ChangeEmail: {
    path: 'settings/email',
    component: lazyScreen('ChangeEmail'),
    access: 'account',
    parent: 'Settings',
  },
  DeleteAccount: {
    path: 'settings/delete',
    component: lazyScreen('DeleteAccount'),
    access: 'account',
    parent: 'Settings',
  },
};
