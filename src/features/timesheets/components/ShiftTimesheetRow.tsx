import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { formatHours } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import { useListTimesheetsQuery, type Shift } from '@/services/api/generated';

import { getStatusBadge } from '../status';

/** The user's own timesheet for the shift, once there is one. */
export function ShiftTimesheetRow({ shift }: { shift: Shift }) {
  const { t } = useTranslation('timesheets');
  const hasStarted = useNow() >= Date.parse(shift.clockInAt ?? shift.start);
  const { currentData: page } = useListTimesheetsQuery(
    { shiftId: shift.id, userId: useCurrentUser().id },
    { skip: !hasStarted },
  );
  const timesheet = page?.items[0];
  if (!timesheet) return null;
  return (
    <ListGroup>
      <ListRow
        icon="clock"
        title={t('timesheet')}
        subtitle={formatHours(timesheet.hours)}
        badge={getStatusBadge(timesheet)}
        onPress={() => openScreen('Timesheet', { timesheetId: timesheet.id })}
      />
    </ListGroup>
  );
}
