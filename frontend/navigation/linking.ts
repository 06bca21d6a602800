import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type NavigationAction,
  type PartialState,
  type NavigationState,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { withFragment } from '@/platform/address-bar';
import { serverOrigin } from '@/platform/server-origin';
import { useSession } from '@/session';

import { currentHome } from '@/routing/actions';
import { isTab, screenNames, screens } from './tables';
import type { ScreenName, Screens } from '@/routing/types';

/** The stack's first route, which holds every screen that has a menu entry. */
export const tabsRoute = 'Tabs';

const config = { screens: Object.fromEntries(screenNames.map((name) => [name, screens[name].path])) };

interface Target {
  name: string;
  params?: object;
  path?: string;
}

function parse(path: string): Target | undefined {
  try {
    return getStateFromPath(path, config)?.routes[0];
  } catch {
    // A stray percent sign cannot be decoded.
    return undefined;
  }
}

export function targetOf(link: string): Target {
  const [path = '', secret] = link.split('#');
  if (/^\/?(\?|$)/.test(path)) return { name: currentHome() };
  const target = parse(path) ?? { name: 'NotFound', path };
  // The gate cannot turn anyone away from the first screen, since the navigator is not ready by then.
  if (screens[target.name as ScreenName].access === 'guest' && useSession.getState().account)
    return { name: currentHome() };
  return secret ? { ...target, params: { ...target.params, secret } } : target;
}

/** A screen with the tab that it goes back to beneath it. */
export function stateOf(target: Target): PartialState<NavigationState> {
  const tabs = (tab: Target): PartialState<NavigationState>['routes'][number] => ({
    name: tabsRoute,
    state: { routes: [tab] },
  });
  if (isTab(target.name)) return { routes: [tabs(target)] };
  return {
    index: 1,
    routes: [tabs({ name: screens[target.name as ScreenName].parent ?? currentHome() }), target],
  };
}

export const actionFor = (target: Target): NavigationAction => ({ type: 'NAVIGATE', payload: target });

function pathOf(state: InitialState): string {
  const { name = currentHome(), params } = findFocusedRoute(state) ?? {};
  // A query string ends up in the logs of servers and proxies.
  const { secret: _secret, ...shown } = (params ?? {}) as Record<string, unknown>;
  const given = Object.fromEntries(Object.entries(shown).filter(([, value]) => value !== undefined));
  return getPathFromState({ routes: [{ name, params: given }] }, config);
}

export const linking: LinkingOptions<Screens> = {
  prefixes: [createURL('/'), serverOrigin],
  getStateFromPath: (path) => stateOf(targetOf(withFragment(path))),
  getPathFromState: pathOf,
  getActionFromState: (state) => actionFor(findFocusedRoute(state) as Target) as never,
};
