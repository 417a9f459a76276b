import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Avatar, ListRow } from '@/components';
import {
  formatDate,
  formatHours,
  formatMoney,
  formatTimeRange,
  joinDetails,
} from '@/formatting';
import { useCanOpenScreen } from '@/hooks/useCanOpenScreen';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import type { BookedShift } from '@/services/api/generated';

interface BookedShiftRowProps {
  shift: BookedShift;
  nowMs: number;
}

/** Opens the timesheet, or the event when there is none. Undefined when the user may not open it. */
function useOpenShift({ timesheetId, eventId }: BookedShift) {
  const canOpen = useCanOpenScreen(timesheetId ? 'Timesheet' : 'Event');
  if (!canOpen) return undefined;
  return timesheetId
    ? () => openScreen('Timesheet', { timesheetId })
    : () => openScreen('Event', { eventId });
}

/** For an ended shift without a timesheet, a press also offers to add one. */
export function BookedShiftRow({ shift, nowMs }: BookedShiftRowProps) {
  const { t } = useTranslation(['payroll', 'timesheets']);
  const { currency } = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openShift = useOpenShift(shift);
  const { userName, hours, amountCents, scheduledStart, scheduledEnd } = shift;
  const hasAmount = amountCents !== null && shift.state !== 'no_show';
  const canAddTimesheet =
    useCanOpenScreen('AddTimesheet') &&
    shift.timesheetId === null &&
    Date.parse(scheduledEnd) <= nowMs;

  return (
    <>
      <ListRow
        leading={<Avatar name={userName} />}
        title={userName}
        subtitle={joinDetails(
          shift.role,
          hours === null
            ? formatTimeRange(scheduledStart, scheduledEnd, shift.timeZone)
            : formatHours(hours),
        )}
        value={hasAmount ? formatMoney(amountCents, currency) : undefined}
        onPress={canAddTimesheet ? () => setIsSheetOpen(true) : openShift}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={userName}
        message={joinDetails(shift.eventName, formatDate(shift.workDate))}
        actions={[
          {
            label: t('timesheets:add.title'),
            description: t('shifts.addHint'),
            icon: 'plus',
            requiresConnection: true,
            onPress: () => openScreen('AddTimesheet', { shift }),
          },
          openShift !== undefined && {
            label: t('shifts.openEvent'),
            description: t('shifts.openEventHint'),
            icon: 'calendar',
            onPress: openShift,
          },
        ]}
      />
    </>
  );
}
