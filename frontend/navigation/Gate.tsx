import { StackActions, useFocusEffect, useIsFocused } from '@react-navigation/native';
import { Suspense, useCallback, useContext, useState, type ComponentType, type ReactNode } from 'react';

import { ScreenLoading } from '@/components/shell/ScreenLoading';
import { NotAllowed, NotInTeamRole } from '@/components/shell/NotAllowed';
import { useLayout } from '@/components/theme';
import { switchRole, useAccount, useSession } from '@/session';
import { useWorkplace } from '@/store/workplace';

import { admits, isPromotersOnly, needsAccount, opensTo } from './access';
import { goHome, navigationRef } from '@/routing/actions';
import { MenuContext } from '@/components/shell/menu-context';
import { shownScreen } from './shown-screen';
import { screens } from './tables';
import type { ScreenName, ScreenProps } from '@/routing/types';
import type { Access } from './types';
import { useAndroidBack } from './use-android-back';
import { BackContext } from '@/routing/use-back';
import { asksForReturn } from '@/routing/use-sign-in-return';

/** Returns to the screen that asked for sign-in if the account may see it, or else goes Home. */
function leaveSignIn(): void {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const index = routes.findLastIndex((route) => screens[shownScreen(route)].access !== 'guest');
  const origin = routes[index];
  const access = origin ? screens[shownScreen(origin)].access : 'public';
  const asked = origin && (needsAccount(access) || asksForReturn(origin.key));
  if (asked && admits(access, useSession.getState().account)) {
    navigationRef.dispatch(StackActions.pop(routes.length - 1 - index));
  } else {
    goHome();
  }
}

function takeRoleFor(access: Access): void {
  const { account, role } = useSession.getState();
  if (typeof access === 'string' || (role && access.includes(role))) return;
  const needed = access.find((candidate) => account?.roles.includes(candidate));
  if (needed) switchRole(needed);
}

/** The ids in a screen's path. Another record gets a fresh screen, without what was typed for the last one. */
const recordKey = (path: string, params: object = {}): string =>
  JSON.stringify(Object.entries(params).filter(([name]) => path.includes(`:${name}`)));

/** Stands before every screen. A guest gets the login in its place, so that the address keeps its target. */
export function Gate(props: ScreenProps<ScreenName>): ReactNode {
  const { route, navigation } = props;
  const { access, path, menu, component } = screens[route.name];
  const account = useAccount();
  const admitted = admits(access, account);
  const team = useWorkplace(({ current }) => (current?.role === 'owner' ? undefined : current));
  const { overflow } = useContext(MenuContext);
  const { desktop } = useLayout();
  const underMore = !desktop && overflow.some(({ name }) => name === route.name);
  useAndroidBack(menu && route.name, underMore);

  useFocusEffect(
    useCallback(() => {
      if (admitted) takeRoleFor(access);
      else if (access === 'guest') leaveSignIn();
    }, [access, admitted]),
  );

  // The tab beneath a linked screen reads nothing until it is seen.
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  if (!seen || (!admitted && (!focused || access === 'guest'))) return null;

  const back = underMore ? () => navigation.navigate('More') : menu ? undefined : () => navigation.goBack();
  const permitted = opensTo(team?.role ?? 'owner', screens[route.name]) ? component : NotInTeamRole;
  const Screen = (admitted ? permitted : account ? NotAllowed : screens.Login.component) as ComponentType<
    typeof props
  >;
  // What one account typed never shows to the next, and neither does what it typed for another promoter.
  const owner = [needsAccount(access) && account?.id, isPromotersOnly(access) && team?.id].join();
  return (
    <BackContext value={back}>
      <Suspense fallback={<ScreenLoading />}>
        <Screen key={`${owner} ${recordKey(path, route.params)}`} {...props} />
      </Suspense>
    </BackContext>
  );
}
