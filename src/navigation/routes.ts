import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabName =
  | 'Home'
  | 'Events'
  | 'Users'
  | 'Approvals'
  | 'Schedule'
  | 'Timesheets'
  | 'Messages'
  | 'More';

export type TabParamList = Record<TabName, object | undefined>;

/**
 * Each feature adds its screens by augmenting this interface in its own
 * routes.ts. It may also declare narrower params for its tab.
 */
export interface RootParamList extends TabParamList {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

export type RouteName = keyof RootParamList;

/** React Navigation needs a type alias: an interface has no index signature. */
export type RootStackParamList = { [Name in RouteName]: RootParamList[Name] };

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
