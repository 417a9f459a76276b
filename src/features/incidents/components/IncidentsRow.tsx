import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { openScreen } from '@/navigation/navigationRef';

import { useIncidents } from '../hooks/useIncidents';

export function IncidentsRow() {
  const { t } = useTranslation('incidents');
  const { items, hasMore } = useIncidents('open');
  return (
    <ListRow
      icon="alert-triangle"
      tone="danger"
      title={t('title')}
      subtitle={t(hasMore ? 'openCountOrMore' : 'openCount', {
        count: items.length,
      })}
      onPress={() => openScreen('Incidents')}
    />
  );
}
