import { useTranslation } from 'react-i18next';

import { Card, EmptyState, MissingDataState } from '@/components';
import { useNow } from '@/hooks/useNow';
import { useHasPermission } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';

import { useNoShiftsTitle } from '../hooks/useNoShiftsTitle';
import { useUpcomingShifts } from '../hooks/useShifts';
import { findCurrentShift } from '../shiftRules';
import { NextShiftCard } from './NextShiftCard';
import { OnShiftCard } from './OnShiftCard';
import { ShiftCardSkeleton } from './skeletons';

/** Home's card for the shift in progress or the next one. */
export function CurrentShiftSection() {
  const { t } = useTranslation('scheduling');
  const {
    currentData: shifts,
    error,
    isFetching,
    refetch,
  } = useUpcomingShifts();
  const nowMs = useNow();
  const isManager = useHasPermission('events.view');
  const shift = findCurrentShift(shifts ?? [], nowMs);
  const noShiftsTitle = useNoShiftsTitle({
    isEmpty: Boolean(shifts) && !shift && !isManager,
  });

  if (shift?.status === 'in_progress')
    return <OnShiftCard shift={shift} nowMs={nowMs} />;
  if (shift) return <NextShiftCard shift={shift} nowMs={nowMs} />;
  // Most managers work no shifts of their own, and their Home is about their events.
  if (isManager) return null;
  if (!shifts && (isFetching || !error)) return <ShiftCardSkeleton />;

  return (
    <Card>
      {shifts ? (
        <EmptyState
          isCompact
          icon="calendar"
          title={noShiftsTitle}
          message={t('empty.upcoming.message')}
          action={{
            label: t('findOpenShifts'),
            onPress: () => openScreen('Schedule', { period: 'open' }),
          }}
        />
      ) : (
        <MissingDataState isCompact error={error} onRetry={refetch} />
      )}
    </Card>
  );
}
