import { lazyScreen } from '../lazy-screen';
import type { Table } from '../types';

export type OperatorParams = {
  Operator: undefined;
};

export const operatorTable: Table<OperatorParams> = {
  Operator: {
    path: 'operator',
    component: lazyScreen('Operator'),
    access: 'operator',
    menu: { icon: 'admin-panel-settings', label: 'common.nav.operator' },
  },
};
