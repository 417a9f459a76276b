import { Avatar, ListRow } from '@/components';
import {
  describeWorkedTime,
  quoteText,
} from '@/features/timesheets/descriptions';
import { formatHours, joinDetails } from '@/formatting';
import { openScreen } from '@/navigation/navigationRef';
import type { Timesheet } from '@/services/api/generated';

export function AsScheduledRow({ timesheet }: { timesheet: Timesheet }) {
  const { id: timesheetId, userName, notes, timeZone } = timesheet;
  return (
    <ListRow
      leading={<Avatar name={userName} />}
      title={userName}
      subtitle={joinDetails(
        describeWorkedTime(timesheet, timeZone),
        notes && quoteText(notes),
      )}
      numberOfLines={3}
      value={formatHours(timesheet.hours)}
      hasChevron={false}
      onPress={() => openScreen('Timesheet', { timesheetId })}
    />
  );
}
