import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { openScreen } from '@/navigation/navigationRef';

export function AvailabilityRow() {
  const { t } = useTranslation('scheduling');
  return (
    <ListRow
      icon="calendar"
      title={t('availability.title')}
      subtitle={t('availability.subtitle')}
      onPress={() => openScreen('Availability')}
    />
  );
}
