import { useTranslation } from 'react-i18next';

import {
  Banner,
  ListGroup,
  QueryView,
  Screen,
  StackHeader,
  Text,
} from '@/components';
import { useDevice } from '@/device';
import { useDevicePermission } from '@/hooks/useDevicePermission';
import { useListNotificationSettingsQuery } from '@/services/api/generated';

import { SettingRow } from './components/SettingRow';

export function NotificationSettingsScreen() {
  const { t } = useTranslation(['notifications', 'common']);
  const { localNotifications, system } = useDevice();
  const permission = useDevicePermission(localNotifications);
  const query = useListNotificationSettingsQuery();

  return (
    <Screen
      header={<StackHeader title={t('settings.title')} />}
      onRefresh={query.refetch}
    >
      {permission === 'denied' && (
        <Banner
          tone="warning"
          icon="bell-off"
          title={t('settings.deniedTitle')}
          message={t('settings.deniedMessage')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: system.openSettings,
          }}
        />
      )}
      <QueryView query={query}>
        {({ items }) => (
          <>
            <ListGroup>
              {items.map((setting) => (
                <SettingRow key={setting.group} setting={setting} />
              ))}
            </ListGroup>
            <Text variant="detail" color="secondary">
              {t('settings.footnote')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
