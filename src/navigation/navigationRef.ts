import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';

import type { RootStackParamList, RouteName } from './routes';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

export type OpenScreenArgs<Name extends RouteName> =
  undefined extends RootStackParamList[Name]
    ? [name: Name, params?: RootStackParamList[Name]]
    : [name: Name, params: RootStackParamList[Name]];

/** True when an id in `params`, such as `threadId`, differs from the one in `currentParams`. */
function hasOtherId(params: object = {}, currentParams: object = {}): boolean {
  const currentValues = new Map(Object.entries(currentParams));
  return Object.entries(params).some(
    ([key, value]) => key.endsWith('Id') && value !== currentValues.get(key),
  );
}

/**
 * Opens a stack screen or a tab, from inside or outside React. Whether a work
 * tab is in the tab bar or on the stack depends on the user's permissions.
 */
export function openScreen<Name extends RouteName>(
  ...[name, params]: OpenScreenArgs<Name>
): void {
  const state = navigationRef.getRootState();
  const routeNames = state?.routeNames ?? [];
  const topRoute = state?.routes.at(-1);
  if (topRoute?.name === name && hasOtherId(params, topRoute.params)) {
    // navigate would reuse the screen for the other record, and lose or carry over its unsaved input.
    navigationRef.dispatch(StackActions.push(name, params));
  } else if (routeNames.includes(name)) {
    navigationRef.dispatch(CommonActions.navigate(name, params));
  } else if (routeNames.includes('Tabs')) {
    navigationRef.dispatch(
      StackActions.popTo('Tabs', { screen: name, params }),
    );
  }
}

/** Remounts the first screen: Home, or Login when signed out. */
export function resetNavigation(): void {
  const name = navigationRef.isReady()
    ? navigationRef.getRootState()?.routeNames[0]
    : undefined;
  if (name !== undefined) {
    navigationRef.resetRoot({ index: 0, routes: [{ name }] });
  }
}
