import type { PromoterRole } from '@csm/contract/rules/permissions';
import type { Account } from '@csm/contract/schemas/accounts';
import type { Role } from '@csm/contract/schemas/codes';

import { admits, opensTo } from './access';
import { homeOf } from '@/routing/actions';
import type { Menu, MenuEntry } from '@/components/shell/menu-context';
import { screenNames, screens } from './tables';
import type { ScreenName } from '@/routing/types';

const mostTabs = 5;

function entryOf(name: ScreenName): MenuEntry[] {
  const { menu, path } = screens[name];
  return menu ? [{ name, href: `/${path}`, ...menu }] : [];
}

export function menuFor(account: Account | null, role: Role | null, promoterRole: PromoterRole): Menu {
  const inRole = account && { ...account, roles: role ? [role] : [] };
  const names = screenNames.filter(
    (name) => name !== 'More' && admits(screens[name].access, inRole) && opensTo(promoterRole, screens[name]),
  );
  const entries = [...new Set([homeOf(account, role), ...names])].flatMap(entryOf);
  if (entries.length <= mostTabs) return { entries, tabs: entries, overflow: [] };
  // Events is a tab for everyone.
  const others = entries.filter(({ name }) => name !== 'Events');
  return {
    entries,
    tabs: [...others.slice(0, mostTabs - 2), ...entryOf('Events'), ...entryOf('More')],
    overflow: others.slice(mostTabs - 2),
  };
}
