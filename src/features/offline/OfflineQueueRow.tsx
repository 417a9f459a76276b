import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { useQueueItems } from '@/hooks/useOfflineQueue';
import { openScreen } from '@/navigation/navigationRef';

export function OfflineQueueRow() {
  const { t } = useTranslation('offline');
  const count = useQueueItems().length;
  return (
    <ListRow
      icon="upload-cloud"
      tone={count > 0 ? 'warning' : 'neutral'}
      title={t('title')}
      subtitle={count > 0 ? t('itemCount', { count }) : t('allSent')}
      onPress={() => openScreen('OfflineQueue')}
    />
  );
}
