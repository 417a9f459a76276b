import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import type { MoreRowEntry } from '@/features/featureDefinition';
import { openScreen } from '@/navigation/navigationRef';
import { useGetUserCountsQuery } from '@/services/api/generated';

function ClientsRow() {
  const { t } = useTranslation('administration');
  return (
    <ListRow
      icon="briefcase"
      title={t('clients.title')}
      subtitle={t('clients.subtitle')}
      onPress={() => openScreen('Clients')}
    />
  );
}

function RolesRow() {
  const { t } = useTranslation('administration');
  return (
    <ListRow
      icon="key"
      tone="violet"
      title={t('roles.title')}
      subtitle={t('roles.subtitle')}
      onPress={() => openScreen('Roles')}
    />
  );
}

function DeletionRequestsRow() {
  const { t } = useTranslation(['administration', 'more']);
  const count = useGetUserCountsQuery().data?.pendingDeletionCount ?? 0;
  return (
    <ListRow
      icon="user-x"
      tone="warning"
      title={t('deletions.title')}
      subtitle={t('deletions.subtitle')}
      badge={
        count > 0
          ? { label: t('more:waiting', { count }), tone: 'warning' }
          : undefined
      }
      onPress={() => openScreen('DeletionRequests')}
    />
  );
}

function AgencySettingsRow() {
  const { t } = useTranslation('administration');
  return (
    <ListRow
      icon="settings"
      tone="neutral"
      title={t('settings.title')}
      subtitle={t('settings.subtitle')}
      onPress={() => openScreen('AgencySettings')}
    />
  );
}

function AuditLogRow() {
  const { t } = useTranslation('administration');
  return (
    <ListRow
      icon="list"
      tone="neutral"
      title={t('audit.title')}
      subtitle={t('audit.subtitle')}
      onPress={() => openScreen('AuditLog')}
    />
  );
}

function ErrorReportsRow() {
  const { t } = useTranslation('administration');
  return (
    <ListRow
      icon="activity"
      tone="neutral"
      title={t('errors.title')}
      subtitle={t('errors.subtitle')}
      onPress={() => openScreen('ErrorReports')}
    />
  );
}

const group = 'administration';

// prettier-ignore
export const moreRows: MoreRowEntry[] = [
  { id: 'clients', group, order: 10, component: ClientsRow, permission: 'users.manage' },
  { id: 'roles', group, order: 15, component: RolesRow, permission: 'roles.manage' },
  { id: 'deletionRequests', group, order: 80, component: DeletionRequestsRow, permission: 'users.manage' },
  { id: 'agencySettings', group, order: 85, component: AgencySettingsRow, permission: 'settings.manage' },
  { id: 'auditLog', group, order: 90, component: AuditLogRow, permission: 'settings.manage' },
  { id: 'errorReports', group, order: 95, component: ErrorReportsRow, permission: 'settings.manage' },
];
