import { i18n } from '@/locales/i18n';
import type { Permission } from '@/services/session/permissions';

export const PERMISSION_GROUPS = [
  'work',
  'events',
  'office',
  'administration',
] as const;

type PermissionGroup = (typeof PERMISSION_GROUPS)[number];

/** In the checklist's order. The type makes a new permission a compile error until it has a group. */
const GROUP_BY_PERMISSION: Record<Permission, PermissionGroup> = {
  'shifts.view': 'work',
  'timesheets.submit': 'work',
  'pay.view': 'work',
  'messages.send': 'work',
  'training.view': 'work',
  'documents.upload': 'work',
  'events.view': 'events',
  'shifts.manage': 'events',
  'attendance.confirm': 'events',
  'timesheets.approve': 'events',
  'incidents.report': 'events',
  'map.view': 'events',
  'events.manage': 'office',
  'events.all': 'office',
  'dashboard.view': 'office',
  'training.manage': 'office',
  'documents.review': 'office',
  'payroll.run': 'office',
  'users.manage': 'administration',
  'roles.manage': 'administration',
  'settings.manage': 'administration',
};

const PERMISSIONS = Object.keys(GROUP_BY_PERMISSION) as Permission[];

export function isPermission(value: string): value is Permission {
  return value in GROUP_BY_PERMISSION;
}

export function listGroupPermissions(group: PermissionGroup): Permission[] {
  return PERMISSIONS.filter(
    (permission) => GROUP_BY_PERMISSION[permission] === group,
  );
}

export function getPermissionTitle(permission: Permission): string {
  return i18n.t(`administration:permissions.${permission}.title`);
}

/** "Full access", "No access" or "6 of 21 permissions". */
export function describePermissions({ length }: readonly Permission[]): string {
  if (length === 0) return i18n.t('administration:roles.noAccess');
  if (length === PERMISSIONS.length)
    return i18n.t('administration:roles.fullAccess');
  return i18n.t('administration:roles.permissionCount', {
    grantedCount: length,
    totalCount: PERMISSIONS.length,
  });
}
