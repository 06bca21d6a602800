import type { Permission } from '@csm/contract/rules/permissions';
import type { Role } from '@csm/contract/schemas/codes';
import type { ComponentType } from 'react';

import type { IconName } from '@/components/common';
import type { AppText } from '@/i18n/i18n';
import type { ScreenName, ScreenProps } from '@/routing/types';

import type { AccountParams } from './tables/account';
import type { AuthParams } from './tables/auth';
import type { FighterParams } from './tables/fighter';
import type { GuestParams } from './tables/guest';
import type { GymParams } from './tables/gym';
import type { MatchmakerParams } from './tables/matchmaker';
import type { OperatorParams } from './tables/operator';
import type { PromoterParams } from './tables/promoter';
import type { ShellParams } from './tables/shell';

type AllParams = GuestParams &
  AuthParams &
  AccountParams &
  FighterParams &
  GymParams &
  PromoterParams &
  MatchmakerParams &
  OperatorParams &
  ShellParams;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the library reads its types from this interface
    interface RootParamList extends AllParams {}
  }
}

/** `guest` screens make way once someone is signed in. A list of roles admits each of them. */
export type Access = 'public' | 'guest' | 'account' | 'operator' | readonly Role[];

interface ScreenRow<Name extends ScreenName> {
  path: string;
  component: ComponentType<ScreenProps<Name>>;
  access: Access;
  /** For a promoter's screen: what a team member needs to open it. Without one, it is closed to cashiers. */
  permission?: Permission;
  /** Makes the screen a tab and a sidebar entry, in the order of its table. */
  menu?: { icon: IconName; label: AppText };
  /** The menu entry that this screen belongs to, and goes back to when a link opened it. */
  parent?: ScreenName;
  /** Fills the window, without header and tabs. */
  bare?: boolean;
}

export type Table<Params> = { [Name in keyof Params & ScreenName]: ScreenRow<Name> };
