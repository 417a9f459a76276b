import { useTranslation } from 'react-i18next';

import { useCurrentUser, useHasPermission } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';

import { TimesheetEditor } from './components/TimesheetEditor';
import { TimesheetGate } from './components/TimesheetGate';
import { TimesheetViewer } from './components/TimesheetViewer';
import { isAwaitingSubmission } from './status';

export function TimesheetScreen({ route }: ScreenProps<'Timesheet'>) {
  const { t } = useTranslation('timesheets');
  const user = useCurrentUser();
  const canSubmit = useHasPermission('timesheets.submit');
  const { timesheetId } = route.params;
  return (
    // A notification can replace the params of the open screen, and form state must not carry over.
    <TimesheetGate
      key={timesheetId}
      timesheetId={timesheetId}
      title={t('timesheet')}
    >
      {(timesheet) =>
        canSubmit &&
        timesheet.userId === user.id &&
        isAwaitingSubmission(timesheet) ? (
          <TimesheetEditor timesheet={timesheet} />
        ) : (
          <TimesheetViewer timesheet={timesheet} />
        )
      }
    </TimesheetGate>
  );
}
