import { createContext } from 'react';

import type { IconName } from '@/components/common';
import type { AppText } from '@/i18n/i18n';

import type { ScreenName } from '@/routing/types';

export interface MenuEntry {
  name: ScreenName;
  href: string;
  icon: IconName;
  label: AppText;
}

export interface Menu {
  /** All of them, for the top bar and the sidebar. */
  entries: MenuEntry[];
  tabs: MenuEntry[];
  /** What did not fit in the tabs. */
  overflow: MenuEntry[];
}

/** Screens read the menu from here, because the tables that it is made from import the screens. */
export const MenuContext = createContext<Menu>({ entries: [], tabs: [], overflow: [] });
