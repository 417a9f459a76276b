import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  List,
  ListRow,
  Screen,
  StackHeader,
} from '@/components';
import {
  formatDate,
  formatDateRange,
  formatHours,
  formatMoney,
  formatTimeRange,
  joinDetails,
} from '@/formatting';
import { useCanOpenScreen } from '@/hooks/useCanOpenScreen';
import { usePagedList } from '@/hooks/usePagedList';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import type { ScreenProps } from '@/navigation/routes';
import { api, type BookedShift } from '@/services/api/generated';

import { STATE_APPEARANCES } from './bookedShiftStates';

/** Opens the timesheet, or the event when there is none. Undefined when the user may not open it. */
function useOpenShift({ timesheetId, eventId }: BookedShift) {
  const canOpen = useCanOpenScreen(timesheetId ? 'Timesheet' : 'Event');
  if (!canOpen) return undefined;
  return timesheetId
    ? () => openScreen('Timesheet', { timesheetId })
    : () => openScreen('Event', { eventId });
}

function BookedShiftRow({ shift }: { shift: BookedShift }) {
  const { currency } = useCurrentUser();
  const openShift = useOpenShift(shift);
  const { hours, amountCents, scheduledStart, scheduledEnd } = shift;
  const hasAmount = amountCents !== null && shift.state !== 'no_show';
  return (
    <ListRow
      leading={<Avatar name={shift.userName} />}
      title={shift.userName}
      subtitle={joinDetails(
        shift.role,
        hours === null
          ? formatTimeRange(scheduledStart, scheduledEnd, shift.timeZone)
          : formatHours(hours),
      )}
      value={hasAmount ? formatMoney(amountCents, currency) : undefined}
      onPress={openShift}
    />
  );
}

export function PayRunShiftsScreen({ route }: ScreenProps<'PayRunShifts'>) {
  const { t } = useTranslation('payroll');
  const { from, to, state } = route.params;
  const shifts = usePagedList(
    api.endpoints.listPayRunPreviewShifts,
    route.params,
  );
  const { icon } = STATE_APPEARANCES[state];
  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={t(`states.${state}.title`)}
          subtitle={formatDateRange(from, to)}
        />
      }
    >
      <List
        query={shifts}
        items={shifts.items}
        header={
          shifts.items.length > 0 && (
            <Banner message={t(`states.${state}.description`)} />
          )
        }
        getKey={(shift) => `${shift.shiftId}-${shift.userId}`}
        getSection={(shift) => ({
          id: `${shift.eventId}-${shift.workDate}`,
          title: shift.eventName,
          detail: formatDate(shift.workDate),
        })}
        renderItem={(shift) => <BookedShiftRow shift={shift} />}
        empty={{
          icon,
          title: t('shifts.emptyTitle'),
          message: t('shifts.emptyMessage'),
        }}
      />
    </Screen>
  );
}
