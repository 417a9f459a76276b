import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/routes';
import { useAdjustTimesheetMutation } from '@/services/api/generated';

import { ChangedBanner } from './components/ChangedBanner';
import { TimesForm } from './components/TimesForm';
import { TimesheetGate } from './components/TimesheetGate';

/** A reviewer's change of the times before approval. */
export function AdjustTimesheetScreen({
  route,
}: ScreenProps<'AdjustTimesheet'>) {
  const { t } = useTranslation('timesheets');
  const { timesheetId } = route.params;
  const [adjustTimesheet] = useAdjustTimesheetMutation();
  return (
    <TimesheetGate timesheetId={timesheetId} title={t('adjust.title')}>
      {(timesheet) => (
        <TimesForm
          purpose="adjust"
          shift={timesheet}
          workedTime={timesheet}
          rateCents={timesheet.rateCents}
          banner={<ChangedBanner timesheet={timesheet} />}
          onSave={(entry) =>
            adjustTimesheet({
              timesheetId,
              timesheetAdjust: { ...entry, version: timesheet.version },
            }).unwrap()
          }
        />
      )}
    </TimesheetGate>
  );
}
