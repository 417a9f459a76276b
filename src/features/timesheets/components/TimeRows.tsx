import { useTranslation } from 'react-i18next';

import { IconText, KeyValueRow } from '@/components';
import {
  formatClockChange,
  formatDateTime,
  formatTime,
  toIsoDate,
} from '@/formatting';
import type { Timesheet } from '@/services/api/generated';

import { describeSchedule } from '../descriptions';

export function ClockChangeNote({
  clockIn,
  clockOut,
  timeZone,
}: Pick<Timesheet, 'clockIn' | 'clockOut' | 'timeZone'>) {
  const note = formatClockChange(clockIn, clockOut, timeZone);
  if (!note) return null;
  return (
    <IconText icon="info" variant="detail" color="secondary">
      {note}
    </IconText>
  );
}

/** The scheduled and recorded times, for a Card. A time that is not on the work date has its date. */
export function TimeRows({ timesheet }: { timesheet: Timesheet }) {
  const { t } = useTranslation('timesheets');
  const { clockIn, clockOut, workDate, timeZone } = timesheet;
  const formatClockTime = (instant: string) =>
    toIsoDate(instant, timeZone) === workDate
      ? formatTime(instant, timeZone)
      : formatDateTime(instant, timeZone);
  return (
    <>
      <KeyValueRow label={t('scheduled')} value={describeSchedule(timesheet)} />
      <KeyValueRow label={t('clockedIn')} value={formatClockTime(clockIn)} />
      <KeyValueRow label={t('clockedOut')} value={formatClockTime(clockOut)} />
      <ClockChangeNote
        clockIn={clockIn}
        clockOut={clockOut}
        timeZone={timeZone}
      />
    </>
  );
}
