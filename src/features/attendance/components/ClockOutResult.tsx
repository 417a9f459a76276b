import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow } from '@/components';
import {
  formatDuration,
  formatHours,
  formatTime,
  joinDetails,
} from '@/formatting';
import { useHasPermission } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';
import {
  useGetTimesheetQuery,
  useSubmitTimesheetMutation,
  type Shift,
  type TimesheetDetail,
} from '@/services/api/generated';

import type { RecordedClockOut } from '../hooks/useClockOut';
import { SharingRow } from './resultRows';
import { ResultScreen } from './ResultScreen';
import { WorkedTimeTiles } from './WorkedTimeTiles';

function TimesheetRow({ timesheet }: { timesheet: TimesheetDetail }) {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="file-text"
      tone="violet"
      title={t('timesheet.title', { hours: formatHours(timesheet.hours) })}
      subtitle={
        timesheet.breakMin > 0
          ? t('timesheet.withBreak', {
              duration: formatDuration(timesheet.breakMin),
            })
          : t('timesheet.withoutBreak')
      }
      onPress={() =>
        navigation.navigate('Timesheet', { timesheetId: timesheet.id })
      }
    />
  );
}

function SubmitTimesheetActions({ timesheet }: { timesheet: TimesheetDetail }) {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const [submitTimesheet] = useSubmitTimesheetMutation();
  const submit = useWrite(
    () =>
      submitTimesheet({
        timesheetId: timesheet.id,
        timesheetVersion: { version: timesheet.version },
      }).unwrap(),
    {
      successMessage: t('timesheet.submitted'),
      onSuccess: () => navigation.goBack(),
    },
  );
  return (
    <>
      <Button
        label={t('timesheet.submit')}
        icon="send"
        requiresConnection
        isLoading={submit.isPending}
        onPress={submit.run}
      />
      <Button
        label={t('timesheet.later')}
        variant="text"
        size="small"
        onPress={navigation.goBack}
      />
    </>
  );
}

export function ClockOutResult({
  shift,
  outcome,
}: {
  shift: Shift;
  outcome: RecordedClockOut;
}) {
  const { t } = useTranslation(['attendance', 'common']);
  const navigation = useNavigation();
  const canSubmit = useHasPermission('timesheets.submit');
  const { kind, at, timesheetId } = outcome;
  const { data: timesheet } = useGetTimesheetQuery(
    timesheetId && canSubmit ? { timesheetId } : skipToken,
  );
  const { timeZone } = shift.venue;

  return (
    <ResultScreen
      icon={kind === 'sent' ? 'check' : 'smartphone'}
      tone={kind === 'sent' ? 'success' : 'primary'}
      title={t(`clockOut.titles.${kind}`)}
      figure={formatTime(at, timeZone)}
      caption={joinDetails(shift.event.name, shift.role)}
      message={kind === 'saved' ? t('clockOut.savedMessage') : undefined}
      footer={
        timesheet?.status === 'draft' ? (
          <SubmitTimesheetActions timesheet={timesheet} />
        ) : (
          <Button
            label={t('common:actions.done')}
            onPress={navigation.goBack}
          />
        )
      }
    >
      {shift.clockInAt ? (
        <WorkedTimeTiles
          clockInAt={shift.clockInAt}
          clockOutAtMs={Date.parse(at)}
          timeZone={timeZone}
        />
      ) : null}
      <ListGroup>
        {timesheet && <TimesheetRow timesheet={timesheet} />}
        <SharingRow shiftId={shift.id} />
      </ListGroup>
    </ResultScreen>
  );
}
