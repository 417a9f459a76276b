import type { ScreenProps } from '@/navigation/routes';
import { useCreateTimesheetMutation } from '@/services/api/generated';

import { TimesForm } from './components/TimesForm';

/** The form starts with the clocked times where there are any, and otherwise with the scheduled ones. */
export function AddTimesheetScreen({ route }: ScreenProps<'AddTimesheet'>) {
  const { shift } = route.params;
  const { shiftId, userId } = shift;
  const [createTimesheet] = useCreateTimesheetMutation();
  return (
    <TimesForm
      purpose="add"
      shift={shift}
      workedTime={{
        clockIn: shift.clockIn ?? shift.scheduledStart,
        clockOut: shift.clockOut ?? shift.scheduledEnd,
        breakMin: shift.scheduledBreakMin,
      }}
      rateCents={null}
      onSave={(entry) =>
        createTimesheet({
          timesheetCreate: { ...entry, shiftId, userId },
        }).unwrap()
      }
    />
  );
}
