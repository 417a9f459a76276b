import type { CurrentUser, Permission } from '@/services/session/permissions';

export const STAFF_PERMISSIONS: Permission[] = [
  'shifts.view',
  'timesheets.submit',
  'pay.view',
  'messages.send',
  'training.view',
  'documents.upload',
];

export const MANAGER_PERMISSIONS: Permission[] = [
  ...STAFF_PERMISSIONS,
  'events.view',
  'shifts.manage',
  'attendance.confirm',
  'timesheets.approve',
  'incidents.report',
  'map.view',
];

export const ADMIN_PERMISSIONS: Permission[] = [
  ...MANAGER_PERMISSIONS,
  'events.manage',
  'events.all',
  'dashboard.view',
  'users.manage',
  'roles.manage',
  'training.manage',
  'documents.review',
  'payroll.run',
  'settings.manage',
];

export const CLIENT_PERMISSIONS: Permission[] = [
  'events.view',
  'incidents.report',
  'messages.send',
];

export function buildUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: 'user-1',
    name: 'Maya Rossi',
    email: 'maya@example.com',
    phone: '+447700900001',
    formattedPhone: '+44 7700 900001',
    status: 'active',
    payrollId: null,
    roleId: 'role-1',
    roleName: 'Staff',
    orgId: 'organization-1',
    orgName: 'Harbour Event Staff',
    orgType: 'agency',
    faceState: 'enrolled',
    faceEnrolledAt: '2027-01-04T09:00:00Z',
    createdAt: '2027-01-04T09:00:00Z',
    permissions: STAFF_PERMISSIONS,
    agencyName: 'Harbour Event Staff',
    timeZone: 'Europe/London',
    currency: 'GBP',
    phoneRegion: 'GB',
    ...overrides,
  };
}
