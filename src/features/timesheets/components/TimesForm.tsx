import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, IconText, StepperField, TextField } from '@/components';
import { formatDate, joinDetails } from '@/formatting';
import type { Timesheet, TimesheetDetail } from '@/services/api/generated';

import { describeSchedule } from '../descriptions';
import { useTimesheetWrite } from '../hooks/useTimesheetWrite';
import {
  BREAK_STEP_MIN,
  createTimesSchema,
  MAX_REASON_LENGTH,
  parseTimes,
  toTimesFormValues,
  type TimesFormValues,
} from '../timesForm';
import { calculateHours, type Schedule, type WorkedTime } from '../workedTime';
import { ClockFields } from './ClockFields';
import { FiguresCard } from './FiguresCard';
import { ClockChangeNote } from './TimeRows';

interface TimesFormProps {
  /** Selects the texts. */
  purpose: 'correct' | 'adjust' | 'add';
  shift: Schedule & Pick<Timesheet, 'userName' | 'eventName' | 'workDate'>;
  workedTime: WorkedTime;
  rateCents: number | null;
  onSave: (entry: WorkedTime & { reason: string }) => Promise<TimesheetDetail>;
  banner?: ReactNode;
}

/** A screen for a start, an end, a break and the reason for them. Times are in the venue's zone. */
export function TimesForm({
  purpose,
  shift,
  workedTime,
  rateCents,
  onSave,
  banner,
}: TimesFormProps) {
  const { t } = useTranslation('timesheets');
  const { timeZone } = shift;
  const initialValues = toTimesFormValues(workedTime, timeZone);
  const form = useForm<TimesFormValues>({
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
    resolver: yupResolver(createTimesSchema(shift)),
  });
  const { control } = form;
  const times = parseTimes(
    { ...initialValues, ...useWatch({ control }) },
    shift,
  );
  const save = useTimesheetWrite(onSave, {
    form,
    successMessage: t(`${purpose}.saved`),
  });
  const saveValues = ({ reason }: TimesFormValues) =>
    times.isValid && save.run({ ...times.workedTime, reason });

  return (
    <FormScreen
      title={t(`${purpose}.title`)}
      subtitle={joinDetails(
        purpose !== 'correct' && shift.userName,
        shift.eventName,
        formatDate(shift.workDate),
      )}
      submitLabel={t(`${purpose}.save`)}
      form={form}
      save={{ ...save, run: saveValues }}
    >
      {banner}
      <FiguresCard
        hours={times.isValid ? calculateHours(times.workedTime) : null}
        rateCents={rateCents}
      />
      <IconText icon="calendar" variant="detail" color="secondary">
        {t('times.schedule', { times: describeSchedule(shift) })}
      </IconText>
      {times.isValid && (
        <ClockChangeNote {...times.workedTime} timeZone={timeZone} />
      )}
      <ClockFields control={control} name="clockIn" timeZone={timeZone} />
      <ClockFields control={control} name="clockOut" timeZone={timeZone} />
      <StepperField
        control={control}
        name="breakMin"
        label={t('break')}
        unit={t('minutesUnit')}
        step={BREAK_STEP_MIN}
      />
      <TextField
        control={control}
        name="reason"
        label={t('reason')}
        hint={t(`${purpose}.reasonHint`)}
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
    </FormScreen>
  );
}
