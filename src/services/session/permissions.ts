import type { GetMeApiResponse } from '@/services/api/generated';

export type CurrentUser = GetMeApiResponse;
export type Permission = CurrentUser['permissions'][number];

/** An array is satisfied by any one of its permissions. */
export type PermissionRequirement = Permission | readonly Permission[];

export function hasPermission(
  granted: readonly Permission[],
  requirement: PermissionRequirement | undefined,
): boolean {
  if (requirement === undefined) {
    return true;
  }
  return [requirement]
    .flat()
    .some((permission) => granted.includes(permission));
}
