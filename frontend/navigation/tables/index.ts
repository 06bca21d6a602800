import type { ScreenName, Screens } from '@/routing/types';
import type { Table } from '../types';
import { accountTable } from './account';
import { authTable } from './auth';
import { fighterTable } from './fighter';
import { guestTable } from './guest';
import { gymTable } from './gym';
import { matchmakerTable } from './matchmaker';
import { operatorTable } from './operator';
import { promoterTable } from './promoter';
import { shellTable } from './shell';

/** Menus list their entries in this order. */
export const screens: Table<Screens> = {
  ...fighterTable,
  ...gymTable,
  ...promoterTable,
  ...matchmakerTable,
  ...operatorTable,
  ...guestTable,
  ...accountTable,
  ...authTable,
  ...shellTable,
};

export const screenNames = Object.keys(screens) as ScreenName[];

export const isTab = (name: string): boolean => screens[name as ScreenName]?.menu !== undefined;
