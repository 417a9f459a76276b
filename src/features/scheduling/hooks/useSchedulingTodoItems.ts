import { useTranslation } from 'react-i18next';

import type { TodoItem } from '@/features/featureDefinition';
import { formatDate, joinDetails } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { openScreen } from '@/navigation/navigationRef';

import { findCurrentShift, getShiftAction } from '../shiftRules';
import { useUpcomingShifts } from './useShifts';

/** One row for the shifts to confirm, apart from the one that has its own card on Home. */
export function useSchedulingTodoItems(): TodoItem[] | undefined {
  const { t } = useTranslation('scheduling');
  const nowMs = useNow();
  const shifts = useUpcomingShifts().currentData;
  if (!shifts) return undefined;

  const currentShift = findCurrentShift(shifts, nowMs);
  const unconfirmedShifts = shifts.filter(
    (shift) =>
      shift !== currentShift && getShiftAction(shift, nowMs) === 'confirm',
  );
  const [firstShift] = unconfirmedShifts;
  if (!firstShift) return [];

  return [
    {
      id: 'confirm-shifts',
      icon: 'calendar',
      tone: 'warning',
      title: t('todo.confirm', { count: unconfirmedShifts.length }),
      subtitle: joinDetails(
        firstShift.event.name,
        formatDate(firstShift.workDate),
      ),
      onPress: () => openScreen('ShiftDetail', { shiftId: firstShift.id }),
    },
  ];
}
