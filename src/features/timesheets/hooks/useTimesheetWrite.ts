import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { useWrite } from '@/hooks/useWrite';
import { api, type TimesheetDetail } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';

type WriteParameters<
  Args extends unknown[],
  Values extends FieldValues,
> = Parameters<typeof useWrite<Args, TimesheetDetail, Values>>;

/** A useWrite that shows the returned timesheet before the refetch does, and explains a version conflict. */
export function useTimesheetWrite<
  Args extends unknown[],
  Values extends FieldValues = FieldValues,
>(...[write, options]: WriteParameters<Args, Values>) {
  const { t } = useTranslation('timesheets');
  const dispatch = useAppDispatch();
  return useWrite<Args, TimesheetDetail, Values>(write, {
    ...options,
    onSuccess(timesheet) {
      dispatch(
        api.util.updateQueryData(
          'getTimesheet',
          { timesheetId: timesheet.id },
          () => timesheet,
        ),
      );
      options?.onSuccess?.(timesheet);
    },
    onError({ code }) {
      if (code !== 'timesheet_changed') return false;
      showToast({
        tone: 'warning',
        title: t('changed.title'),
        message: t('changed.notSaved'),
      });
      return true;
    },
  });
}
