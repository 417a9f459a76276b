import type { Organization, Role } from '../../src/services/api/generated';
import {
  DETAIL_STATES,
  LIST_STATES,
  type Scene,
  type SceneContext,
} from '../screenChecks/scene';
import {
  chooseImportFile,
  INVALID_IMPORT_LINES,
  VALID_IMPORT_LINES,
} from '../support/userImport';

const login = 'admin';

async function getUserParams({ api }: SceneContext): Promise<object> {
  return { userId: (await api.findItem('/users?q=Maya+Rossi')).id };
}

async function getRoleParams({ api }: SceneContext): Promise<object> {
  const role = await api.findItem<Role>(
    '/roles',
    ({ name }) => name === 'Manager',
  );
  return { roleId: role.id };
}

async function getClientParams({ api }: SceneContext): Promise<object> {
  const client = await api.findItem<Organization>(
    '/organizations',
    ({ name }) => name.startsWith('Northbank FC'),
  );
  return { orgId: client.id };
}

export const scenes: Scene[] = [
  { screen: 'users', login, route: 'Users', dataStates: LIST_STATES },
  {
    screen: 'users',
    state: 'no-matches',
    login,
    route: 'Users',
    prepare: async ({ page }) => {
      await page.getByRole('searchbox').fill('Quentin');
      await page.getByText('No matches').waitFor();
    },
  },
  {
    screen: 'user',
    login,
    route: 'User',
    getParams: getUserParams,
    dataStates: DETAIL_STATES,
  },
  {
    screen: 'user',
    state: 'change-role',
    login,
    route: 'User',
    getParams: getUserParams,
    prepare: ({ page }) =>
      page.getByRole('button', { name: /^Change role/ }).click(),
  },
  { screen: 'user-form', login, route: 'UserForm', dataStates: DETAIL_STATES },
  {
    screen: 'user-import',
    login,
    route: 'UserImport',
    dataStates: ['offline'],
  },
  {
    screen: 'user-import',
    state: 'preview',
    login,
    route: 'UserImport',
    prepare: async ({ page }) => {
      await chooseImportFile(page, VALID_IMPORT_LINES);
      await page.getByText('Zoë Lindqvist').waitFor();
    },
  },
  {
    screen: 'user-import',
    state: 'row-errors',
    login,
    route: 'UserImport',
    prepare: async ({ page }) => {
      await chooseImportFile(page, INVALID_IMPORT_LINES);
      await page.getByText('2 rows need fixing').waitFor();
    },
  },
  {
    screen: 'user-import',
    state: 'imported',
    login,
    route: 'UserImport',
    changesData: true,
    prepare: async ({ page }) => {
      await chooseImportFile(page, VALID_IMPORT_LINES);
      await page.getByRole('button', { name: 'Import 3 people' }).click();
      await page.getByRole('button', { name: 'Invite', exact: true }).waitFor();
    },
  },
  { screen: 'clients', login, route: 'Clients', dataStates: LIST_STATES },
  {
    screen: 'client',
    login,
    route: 'Client',
    getParams: getClientParams,
    dataStates: LIST_STATES,
  },
  { screen: 'roles', login, route: 'Roles', dataStates: DETAIL_STATES },
  {
    screen: 'role',
    login,
    route: 'Role',
    getParams: getRoleParams,
    dataStates: DETAIL_STATES,
  },
  {
    screen: 'agency-settings',
    login,
    route: 'AgencySettings',
    dataStates: DETAIL_STATES,
  },
  {
    screen: 'deletion-requests',
    login,
    route: 'DeletionRequests',
    dataStates: LIST_STATES,
  },
  {
    screen: 'deletion-requests',
    state: 'confirm',
    login,
    route: 'DeletionRequests',
    prepare: ({ page }) =>
      page.getByRole('button', { name: /^Delete/ }).click(),
  },
  { screen: 'audit-log', login, route: 'AuditLog', dataStates: LIST_STATES },
  {
    screen: 'error-reports',
    login,
    route: 'ErrorReports',
    dataStates: LIST_STATES,
  },
  {
    screen: 'error-reports',
    state: 'report',
    login,
    route: 'ErrorReports',
    prepare: ({ page }) =>
      page.getByRole('button', { name: /^TypeError/ }).click(),
  },
];
