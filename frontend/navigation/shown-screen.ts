import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';

import { currentHome } from '@/routing/actions';
import { tabsRoute } from './linking';
import type { ScreenName } from '@/routing/types';

/** The screen that a route of the stack shows. */
export const shownScreen = (route: Route<string>): ScreenName =>
  (route.name === tabsRoute
    ? (getFocusedRouteNameFromRoute(route) ?? currentHome())
    : route.name) as ScreenName;
