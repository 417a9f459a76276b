import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/routes';
import { useUpdateTimesheetMutation } from '@/services/api/generated';

import { TimesForm } from './components/TimesForm';
import { TimesheetGate } from './components/TimesheetGate';

/** The owner's correction of an unsubmitted timesheet. */
export function CorrectTimesheetScreen({
  route,
}: ScreenProps<'CorrectTimesheet'>) {
  const { t } = useTranslation('timesheets');
  const { timesheetId } = route.params;
  const [updateTimesheet] = useUpdateTimesheetMutation();
  return (
    <TimesheetGate timesheetId={timesheetId} title={t('correct.title')}>
      {(timesheet) => (
        <TimesForm
          purpose="correct"
          shift={timesheet}
          workedTime={timesheet}
          rateCents={timesheet.rateCents}
          onSave={(entry) =>
            updateTimesheet({
              timesheetId,
              timesheetUpdate: { ...entry, version: timesheet.version },
            }).unwrap()
          }
        />
      )}
    </TimesheetGate>
  );
}
