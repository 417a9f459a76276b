import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { IconName } from '@/components';
import type { i18n } from '@/locales/i18n';
import type { RouteName, ScreenProps, TabName } from '@/navigation/routes';
import type { Shift } from '@/services/api/generated';
import type { PermissionRequirement } from '@/services/session/permissions';
import type { Tone } from '@/theme';

interface Entry {
  /** Without it, every signed-in user gets the entry. */
  permission?: PermissionRequirement;
}

interface OrderedEntry extends Entry {
  id: string;
  /** Entries of all features are sorted by it, lowest first. */
  order: number;
}

export type ScreenEntry = {
  [Name in RouteName]: Entry & {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
}[RouteName];

export interface TabEntry extends Entry {
  name: TabName;
  component: ComponentType;
  icon: IconName;
  getLabel(t: typeof i18n.t): string;
  useBadgeCount?(): number;
}

export interface ComponentEntry extends OrderedEntry {
  component: ComponentType;
}

export type MoreGroup =
  'work' | 'readiness' | 'management' | 'administration' | 'account';

export interface MoreRowEntry extends ComponentEntry {
  group: MoreGroup;
}

export interface TodoItem {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  onPress(): void;
}

export interface TodoSourceEntry extends OrderedEntry {
  /** Undefined until the source has data, so that Home does not say "Nothing pending" too early. */
  useTodoItems(): TodoItem[] | undefined;
}

export interface QuickActionEntry extends OrderedEntry {
  icon: IconName;
  tone: Tone;
  getLabel(t: typeof i18n.t): string;
  onPress(): void;
}

export interface NotificationTargetEntry extends Entry {
  kinds: readonly string[];
  /** `data` holds the notification's ids, such as `shiftId`. */
  open(data: Partial<Record<string, string>>): void;
}

/** Mounted for as long as a user is signed in. */
export interface BackgroundEntry extends Entry {
  id: string;
  component: ComponentType;
}

/** A card on Shift detail. The component renders null when it has nothing for the shift. */
export interface ShiftSectionEntry extends OrderedEntry {
  component: ComponentType<{ shift: Shift }>;
}

/** An IconButton beside a person, such as Message. */
export interface ContactActionEntry extends OrderedEntry {
  component: ComponentType<{ userId: string; name: string }>;
}

/** A card on an admin's page of a user. The component renders null when it has nothing for the user. */
export interface UserSectionEntry extends OrderedEntry {
  component: ComponentType<{ userId: string; name: string }>;
}

/** A row in the Event screen's menu, such as "Report an incident". */
export interface EventActionEntry extends OrderedEntry {
  icon: IconName;
  getLabel(t: typeof i18n.t): string;
  onPress(eventId: string): void;
}

export interface FeatureEntries {
  screens: ScreenEntry;
  tabs: TabEntry;
  moreRows: MoreRowEntry;
  homeHeaderActions: ComponentEntry;
  homeSections: ComponentEntry;
  todoSources: TodoSourceEntry;
  quickActions: QuickActionEntry;
  profileRows: ComponentEntry;
  shiftSections: ShiftSectionEntry;
  userSections: UserSectionEntry;
  eventActions: EventActionEntry;
  contactActions: ContactActionEntry;
  notificationTargets: NotificationTargetEntry;
  backgroundComponents: BackgroundEntry;
}

/** What a feature adds to the app. navigation/features.ts lists every one. */
export type FeatureDefinition = {
  [Key in keyof FeatureEntries]?: readonly FeatureEntries[Key][];
};
