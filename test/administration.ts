import type { Role, User, UserCounts } from '@/services/api/generated';

import { createFakeServer } from './fakeServer';
import { ADMIN_PERMISSIONS, buildUser, STAFF_PERMISSIONS } from './users';

export const admin = buildUser({
  id: 'admin-1',
  name: 'Alex Morgan',
  roleId: 'role-admin',
  roleName: 'Admin',
  permissions: ADMIN_PERMISSIONS,
});

export function buildPage<Item>(...items: Item[]) {
  return { items, nextCursor: null };
}

export function buildRole(overrides: Partial<Role> = {}): Role {
  return {
    id: 'role-staff',
    name: 'Staff',
    permissions: [...STAFF_PERMISSIONS].sort(),
    userCount: 11,
    isEditable: true,
    ...overrides,
  };
}

/** A user as an admin sees them. */
export function buildAccount(overrides: Partial<User> = {}): User {
  return {
    id: 'user-2',
    name: 'Chen Hui',
    email: 'chen@example.com',
    phone: '+447700900010',
    formattedPhone: '+44 7700 900010',
    status: 'active',
    payrollId: null,
    roleId: 'role-staff',
    roleName: 'Staff',
    orgId: admin.orgId,
    orgName: admin.orgName,
    orgType: 'agency',
    faceState: 'enrolled',
    faceEnrolledAt: '2027-01-04T09:00:00Z',
    createdAt: '2027-01-04T09:00:00Z',
    onboardingState: 'signed_in',
    hasPassword: true,
    isEditable: true,
    invitedAt: '2027-01-04T09:00:00Z',
    lastSignInAt: '2027-01-05T09:00:00Z',
    deletedAt: null,
    ...overrides,
  };
}

export function buildUserCounts(
  overrides: Partial<UserCounts> = {},
): UserCounts {
  return {
    totalCount: 12,
    notSignedInCount: 3,
    notInvitedCount: 0,
    deactivatedCount: 0,
    pendingDeletionCount: 0,
    ...overrides,
  };
}

/** Serves `account`, the Staff and Manager roles, and no clients. */
export function createAdministrationServer(account = buildAccount()) {
  const server = createFakeServer();
  server.on('GET /users', buildPage(account));
  server.on(`GET /users/${account.id}`, account);
  server.on('PATCH /users/:userId', account);
  server.on('GET /users/counts', buildUserCounts());
  server.on(
    'GET /roles',
    buildPage(
      buildRole(),
      buildRole({ id: 'role-manager', name: 'Manager', userCount: 1 }),
    ),
  );
  server.on('GET /organizations', buildPage());
  return server;
}
