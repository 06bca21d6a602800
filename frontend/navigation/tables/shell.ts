import { More } from '@/screens/shell/More';
import { NotFound } from '@/screens/shell/NotFound';

import type { Table } from '../types';

export type ShellParams = {
  More: undefined;
  NotFound: undefined;
};

export const shellTable: Table<ShellParams> = {
  More: {
    path: 'more',
    component: More,
    access: 'account',
    menu: { icon: 'menu', label: 'common.nav.more' },
  },
  NotFound: { path: '*', component: NotFound, access: 'public' },
};
