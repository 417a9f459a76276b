import type { FeatureDefinition } from '@/features/featureDefinition';
import { openScreen } from '@/navigation/navigationRef';

import { ClientScreen } from './clients/ClientScreen';
import { ClientsScreen } from './clients/ClientsScreen';
import { DeletionRequestsScreen } from './deletions/DeletionRequestsScreen';
import { UserImportScreen } from './import/UserImportScreen';
import { AuditLogScreen } from './logs/AuditLogScreen';
import { ErrorReportsScreen } from './logs/ErrorReportsScreen';
import { moreRows } from './moreRows';
import { RoleScreen } from './roles/RoleScreen';
import { RolesScreen } from './roles/RolesScreen';
import { AgencySettingsScreen } from './settings/AgencySettingsScreen';
import { useAdministrationTodoItems } from './useAdministrationTodoItems';
import { UserFormScreen } from './users/UserFormScreen';
import { UserScreen } from './users/UserScreen';
import { UsersScreen } from './users/UsersScreen';

export const administrationFeature: FeatureDefinition = {
  tabs: [
    {
      name: 'Users',
      component: UsersScreen,
      icon: 'users',
      getLabel: (t) => t('administration:users.title'),
      permission: 'users.manage',
    },
  ],
  screens: [
    { name: 'User', component: UserScreen, permission: 'users.manage' },
    { name: 'UserForm', component: UserFormScreen, permission: 'users.manage' },
    {
      name: 'UserImport',
      component: UserImportScreen,
      permission: 'users.manage',
    },
    { name: 'Clients', component: ClientsScreen, permission: 'users.manage' },
    { name: 'Client', component: ClientScreen, permission: 'users.manage' },
    {
      name: 'DeletionRequests',
      component: DeletionRequestsScreen,
      permission: 'users.manage',
    },
    { name: 'Roles', component: RolesScreen, permission: 'roles.manage' },
    { name: 'Role', component: RoleScreen, permission: 'roles.manage' },
    {
      name: 'AgencySettings',
      component: AgencySettingsScreen,
      permission: 'settings.manage',
    },
    {
      name: 'AuditLog',
      component: AuditLogScreen,
      permission: 'settings.manage',
    },
    {
      name: 'ErrorReports',
      component: ErrorReportsScreen,
      permission: 'settings.manage',
    },
  ],
  moreRows,
  todoSources: [
    {
      id: 'administration',
      order: 80,
      useTodoItems: useAdministrationTodoItems,
      permission: 'users.manage',
    },
  ],
  quickActions: [
    {
      id: 'addPeople',
      order: 15,
      icon: 'user-plus',
      tone: 'violet',
      getLabel: (t) => t('administration:users.addPeople'),
      onPress: () => openScreen('UserForm'),
      permission: 'users.manage',
    },
  ],
  notificationTargets: [
    {
      kinds: ['deletion_requested', 'deletion_due'],
      open: () => openScreen('DeletionRequests'),
      permission: 'users.manage',
    },
  ],
};
