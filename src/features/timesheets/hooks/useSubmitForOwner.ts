import { useTranslation } from 'react-i18next';

import { useSubmitTimesheetMutation } from '@/services/api/generated';

import { useTimesheetWrite } from './useTimesheetWrite';

/** `run(timesheetId, version)` submits, as a reviewer, the timesheet of someone who has not. */
export function useSubmitForOwner() {
  const { t } = useTranslation('timesheets');
  const [submitTimesheet] = useSubmitTimesheetMutation();
  return useTimesheetWrite(
    (timesheetId: string, version: number) =>
      submitTimesheet({ timesheetId, timesheetVersion: { version } }).unwrap(),
    {
      successMessage: ({ userName }) =>
        t('review.submittedFor', { name: userName }),
    },
  );
}
