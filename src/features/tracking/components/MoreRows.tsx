import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { openScreen } from '@/navigation/navigationRef';

export function LiveMapRow() {
  const { t } = useTranslation('tracking');
  return (
    <ListRow
      icon="map"
      tone="success"
      title={t('liveMap.title')}
      subtitle={t('liveMap.moreSubtitle')}
      onPress={() => openScreen('LiveMap')}
    />
  );
}

export function LocationHistoryRow() {
  const { t } = useTranslation('tracking');
  return (
    <ListRow
      icon="map-pin"
      tone="neutral"
      title={t('history.title')}
      subtitle={t('history.moreSubtitle')}
      onPress={() => openScreen('LocationHistory')}
    />
  );
}
