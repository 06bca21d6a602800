import {
  StackActions,
  type NavigationAction,
  type ParamListBase,
  type Router,
  type StackNavigationState,
} from '@react-navigation/native';

import { tabsRoute } from './linking';
import { isTab } from './tables';

const opening = ['NAVIGATE', 'PUSH', 'REPLACE', 'POP_TO'];

/** Lets any screen open a tab by its plain name: the stack closes, and that tab is shown. */
export function openTabsByName<Action extends NavigationAction>(
  stack: Router<StackNavigationState<ParamListBase>, Action>,
): Partial<Router<StackNavigationState<ParamListBase>, Action>> {
  return {
    getStateForAction(state, action, options) {
      const { name = '', params } = (action.payload ?? {}) as { name?: string; params?: object };
      const toTab = opening.includes(action.type) && isTab(name);
      const redirected = toTab ? (StackActions.popTo(tabsRoute, { screen: name, params }) as Action) : action;
      return stack.getStateForAction(state, redirected, options);
    },
  };
}
