import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { openScreen } from '@/navigation/navigationRef';

export function VenuesRow() {
  const { t } = useTranslation('staffing');
  return (
    <ListRow
      icon="map-pin"
      title={t('venues.title')}
      subtitle={t('venues.moreSubtitle')}
      onPress={() => openScreen('Venues')}
    />
  );
}

export function PositionsRow() {
  const { t } = useTranslation('staffing');
  return (
    <ListRow
      icon="briefcase"
      tone="violet"
      title={t('positions.title')}
      subtitle={t('positions.moreSubtitle')}
      onPress={() => openScreen('Positions')}
    />
  );
}
