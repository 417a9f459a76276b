import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { openScreen } from '@/navigation/navigationRef';

export function SettingsLinkRow() {
  const { t } = useTranslation('notifications');
  return (
    <ListRow
      icon="bell"
      title={t('settings.title')}
      subtitle={t('settings.subtitle')}
      onPress={() => openScreen('NotificationSettings')}
    />
  );
}
