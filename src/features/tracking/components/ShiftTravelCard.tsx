import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { openScreen } from '@/navigation/navigationRef';
import type { Shift } from '@/services/api/generated';

/** Links a shift's detail to its travel points, once tracking has started. */
export function ShiftTravelCard({ shift }: { shift: Shift }) {
  const { t } = useTranslation('tracking');
  if (shift.trackingEndsAt === null) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="navigation"
        tone="neutral"
        title={t('points.title')}
        subtitle={t('points.rowSubtitle')}
        onPress={() => openScreen('TravelPoints', { shiftId: shift.id })}
      />
    </ListGroup>
  );
}
