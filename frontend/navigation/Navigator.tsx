import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Frame } from '@/components/shell/Frame';
import { useReducedMotion, useTheme } from '@/components/theme';
import { onAccountLeft, useAccount, useRole, useSession } from '@/session';
import { usePromoterRole } from '@/store/workplace';

import { needsAccount } from './access';
import { currentHome, homeOf, navigationRef, useWaitingLink } from '@/routing/actions';
import { Gate } from './Gate';
import { actionFor, linking, stateOf, tabsRoute, targetOf } from './linking';
import { menuFor } from './menu';
import { MenuContext } from '@/components/shell/menu-context';
import { shownScreen } from './shown-screen';
import { openTabsByName } from './stack-router';
import { isTab, screenNames, screens } from './tables';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const gate = Gate as ComponentType;

function Tabs(): ReactNode {
  const [firstTab] = useState(currentHome);
  return (
    // The frame draws the bar, so that it stays when a detail screen covers the tabs.
    <Tab.Navigator
      initialRouteName={firstTab}
      backBehavior="fullHistory"
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
    >
      {screenNames.filter(isTab).map((name) => (
        <Tab.Screen key={name} name={name} component={gate} />
      ))}
    </Tab.Navigator>
  );
}

function Framed({ state, children }: { state: NavigationState; children: ReactNode }): ReactNode {
  const account = useAccount();
  const role = useRole();
  const promoterRole = usePromoterRole();
  const shown = state.routes.map(shownScreen);
  const { access, bare = false, parent } = screens[shown[state.index] ?? 'Events'];
  // A screen that several roles share, such as the board, belongs under the Home of the active one.
  const active = parent ?? (Array.isArray(access) && state.index > 0 ? homeOf(account, role) : shown[0]);
  return (
    <MenuContext value={menuFor(account, role, promoterRole)}>
      <Frame active={active} bare={bare || (!account && needsAccount(access))}>
        {children}
      </Frame>
    </MenuContext>
  );
}

export function Navigator({ onReady }: { onReady: () => void }): ReactNode {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const reducedMotion = useReducedMotion();
  const [ready, setReady] = useState(false);
  const waitingLink = useWaitingLink(({ path }) => path);

  useEffect(() => {
    if (!ready || waitingLink === null) return;
    useWaitingLink.setState({ path: null });
    navigationRef.dispatch(actionFor(targetOf(waitingLink)));
  }, [ready, waitingLink]);

  useEffect(
    () =>
      onAccountLeft(() => {
        const session = useSession.getState();
        // A device that was signed out from elsewhere stays where it is, so that a new sign-in goes on there.
        if (session.status === 'guest' && !session.notice)
          navigationRef.resetRoot(stateOf({ name: 'Events' }));
      }),
    [],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } }}
      documentTitle={{
        formatter: (options) => [options?.title, t('codes.appName')].filter(Boolean).join(' · '),
      }}
      onReady={() => {
        setReady(true);
        onReady();
      }}
    >
      <Stack.Navigator
        UNSTABLE_router={openTabsByName}
        layout={({ state, children }) => <Framed state={state}>{children}</Framed>}
        screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'slide_from_right' }}
      >
        <Stack.Screen name={tabsRoute} component={Tabs} />
        {screenNames
          .filter((name) => !isTab(name))
          .map((name) => (
            <Stack.Screen key={name} name={name} component={gate} />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
