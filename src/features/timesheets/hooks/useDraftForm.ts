import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { number, object, string } from 'yup';

import {
  useSubmitTimesheetMutation,
  useUpdateTimesheetMutation,
  type TimesheetDetail,
} from '@/services/api/generated';

import { getBreakError } from '../timesForm';
import { useTimesheetWrite } from './useTimesheetWrite';

type DraftValues = Pick<TimesheetDetail, 'breakMin' | 'notes'>;

function toDraftValues({ breakMin, notes }: DraftValues): DraftValues {
  return { breakMin, notes };
}

/** The break and notes of one's own unsubmitted timesheet. Each action saves them first. */
export function useDraftForm(timesheet: TimesheetDetail) {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const [updateTimesheet] = useUpdateTimesheetMutation();
  const [submitTimesheet] = useSubmitTimesheetMutation();
  const { id: timesheetId, maxBreakMin } = timesheet;
  const form = useForm<DraftValues>({
    mode: 'onChange',
    values: toDraftValues(timesheet),
    resetOptions: { keepDirtyValues: true },
    resolver: yupResolver(
      object({
        breakMin: number()
          .required()
          .max(maxBreakMin, getBreakError(maxBreakMin)),
        notes: string().trim().defined(),
      }),
    ),
  });
  const [breakMin, notes] = useWatch({
    control: form.control,
    name: ['breakMin', 'notes'],
  });
  const isDirty =
    breakMin !== timesheet.breakMin || notes.trim() !== timesheet.notes;

  async function saveChanges(values: DraftValues): Promise<TimesheetDetail> {
    if (!isDirty) return timesheet;
    return updateTimesheet({
      timesheetId,
      timesheetUpdate: { ...values, version: timesheet.version },
    }).unwrap();
  }

  async function saveAndSubmit(values: DraftValues): Promise<TimesheetDetail> {
    const { version } = await saveChanges(values);
    return submitTimesheet({
      timesheetId,
      timesheetVersion: { version },
    }).unwrap();
  }

  const markSaved = (saved: TimesheetDetail) =>
    form.reset(toDraftValues(saved), { keepDirtyValues: false });

  const save = useTimesheetWrite(saveChanges, {
    form,
    successMessage: t('draft.saved'),
    onSuccess: markSaved,
  });
  const submit = useTimesheetWrite(saveAndSubmit, {
    form,
    successMessage: t('draft.submitted'),
  });
  const correctTimes = useTimesheetWrite(saveChanges, {
    form,
    onSuccess(saved) {
      markSaved(saved);
      navigation.navigate('CorrectTimesheet', { timesheetId });
    },
  });

  return { form, breakMin, isDirty, save, submit, correctTimes };
}
