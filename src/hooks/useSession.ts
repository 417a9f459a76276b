import { createContext, useContext } from 'react';

import type { SessionEndCause } from '@/services/createServices';
import {
  hasPermission,
  type CurrentUser,
  type PermissionRequirement,
} from '@/services/session/permissions';

import { useEmitter } from './useEmitter';
import { useServices } from './useServices';

export const CurrentUserContext = createContext<CurrentUser | null>(null);

export function useCurrentUser(): CurrentUser {
  const user = useContext(CurrentUserContext);
  if (user === null) {
    throw new Error('useCurrentUser must be called while a user is signed in');
  }
  return user;
}

export function useHasPermission(requirement: PermissionRequirement): boolean {
  return hasPermission(useCurrentUser().permissions, requirement);
}

/** Calls `listener` on sign-out and on a 401, before the screens unmount. */
export function useSessionEnd(
  listener: (cause: SessionEndCause) => void,
): void {
  useEmitter(useServices().sessionEnded, listener);
}
