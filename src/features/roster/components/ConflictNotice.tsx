import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components';
import { toIsoDate } from '@/formatting';
import { useCanOpenScreen } from '@/hooks/useCanOpenScreen';
import { openScreen } from '@/navigation/navigationRef';
import type { ClockEvent } from '@/services/api/generated';

function openNewTimesheet(clockEvent: ClockEvent): void {
  const { shiftId, userId, userName, eventName, timeZone } = clockEvent;
  openScreen('AddTimesheet', {
    shift: {
      shiftId,
      userId,
      userName,
      eventName,
      timeZone,
      workDate: toIsoDate(clockEvent.shiftStart, timeZone),
      scheduledStart: clockEvent.shiftStart,
      scheduledEnd: clockEvent.shiftEnd,
      scheduledBreakMin: clockEvent.shiftBreakMin,
    },
  });
}

/** Says why a queued clock event changed nothing, and offers a way to pay for the time. */
export function ConflictNotice({ clockEvent }: { clockEvent: ClockEvent }) {
  const { t } = useTranslation('roster');
  const canAddTimesheet = useCanOpenScreen('AddTimesheet');
  const { conflict } = clockEvent;
  if (conflict === null) return null;
  return (
    <>
      <Text color="secondary">
        {t('review.conflictMessage', { conflict: t(`conflicts.${conflict}`) })}
      </Text>
      {canAddTimesheet && conflict !== 'already_recorded' && (
        <Button
          variant="tinted"
          size="small"
          icon="plus"
          label={t('review.addTimesheet')}
          onPress={() => openNewTimesheet(clockEvent)}
        />
      )}
    </>
  );
}
