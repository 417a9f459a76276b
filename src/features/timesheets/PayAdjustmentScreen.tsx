import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import {
  Banner,
  Card,
  Divider,
  FormScreen,
  KeyValueRow,
  SegmentedControl,
  TextField,
} from '@/components';
import {
  formatDate,
  formatHours,
  formatMoney,
  joinDetails,
  parseCents,
} from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import {
  useCreatePayAdjustmentMutation,
  type TimesheetDetail,
} from '@/services/api/generated';

import { TimesheetGate } from './components/TimesheetGate';
import { formatSignedHours } from './descriptions';
import { useTimesheetWrite } from './hooks/useTimesheetWrite';
import { createReasonSchema, MAX_REASON_LENGTH } from './timesForm';
import {
  calculateAmountCents,
  sumAdjustmentHours,
  sumHours,
} from './workedTime';

/** Hours have two decimals, like an amount. Returns 0 for text that is not such a number. */
function parseHours(text: string): number {
  return (parseCents(text) ?? 0) / 100;
}

function AdjustmentPreview({
  timesheet,
  hours,
}: {
  timesheet: TimesheetDetail;
  hours: number;
}) {
  const { t } = useTranslation('timesheets');
  const { currency } = useCurrentUser();
  const { rateCents } = timesheet;
  const approvedHours = sumHours([
    timesheet.hours,
    sumAdjustmentHours(timesheet),
  ]);
  const netHours = sumHours([approvedHours, hours]);
  return (
    <Card>
      <KeyValueRow
        label={t('payAdjustment.approvedHours')}
        value={formatHours(approvedHours)}
      />
      <KeyValueRow
        label={t('payAdjustment.change')}
        value={formatSignedHours(hours)}
      />
      <Divider />
      <KeyValueRow
        label={t('payAdjustment.newTotal')}
        value={formatHours(netHours)}
      />
      {rateCents !== null && (
        <KeyValueRow
          label={t('payAdjustment.amount')}
          value={formatMoney(
            calculateAmountCents(netHours, rateCents) -
              calculateAmountCents(approvedHours, rateCents),
            currency,
          )}
          color={hours < 0 ? 'danger' : 'success'}
        />
      )}
    </Card>
  );
}

function PayAdjustmentForm({ timesheet }: { timesheet: TimesheetDetail }) {
  const { t } = useTranslation('timesheets');
  // One id for all attempts makes a retry idempotent.
  const [id] = useState(() => randomUUID());
  const [direction, setDirection] = useState<'add' | 'subtract'>('add');
  const form = useForm({
    defaultValues: { hours: '', reason: '' },
    resolver: yupResolver(
      object({
        hours: string()
          .defined()
          .test('positive', t('errors.hours'), (text) => parseHours(text) > 0),
        reason: createReasonSchema(),
      }),
    ),
  });
  const { control } = form;
  const enteredHours = parseHours(useWatch({ control, name: 'hours' }));
  const hours = direction === 'add' ? enteredHours : 0 - enteredHours;
  const [createPayAdjustment] = useCreatePayAdjustmentMutation();
  const save = useTimesheetWrite(
    ({ reason }: { reason: string }) =>
      createPayAdjustment({
        timesheetId: timesheet.id,
        payAdjustmentCreate: { id, hours, reason },
      }).unwrap(),
    {
      form,
      successMessage: t('payAdjustment.saved'),
    },
  );

  return (
    <FormScreen
      title={t('payAdjustment.title')}
      subtitle={joinDetails(
        timesheet.userName,
        timesheet.eventName,
        formatDate(timesheet.workDate),
      )}
      submitLabel={t('payAdjustment.save')}
      form={form}
      save={save}
    >
      <Banner message={t('payAdjustment.explanation')} />
      <SegmentedControl
        value={direction}
        onChange={setDirection}
        options={[
          { value: 'add', label: t('payAdjustment.add') },
          { value: 'subtract', label: t('payAdjustment.subtract') },
        ]}
      />
      <TextField
        control={control}
        name="hours"
        label={t('hours')}
        hint={t('payAdjustment.hoursHint')}
        inputMode="decimal"
        maxLength={5}
      />
      <TextField
        control={control}
        name="reason"
        label={t('reason')}
        hint={t('adjust.reasonHint')}
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
      <AdjustmentPreview timesheet={timesheet} hours={hours} />
    </FormScreen>
  );
}

export function PayAdjustmentScreen({ route }: ScreenProps<'PayAdjustment'>) {
  const { t } = useTranslation('timesheets');
  return (
    <TimesheetGate
      timesheetId={route.params.timesheetId}
      title={t('payAdjustment.title')}
    >
      {(timesheet) => <PayAdjustmentForm timesheet={timesheet} />}
    </TimesheetGate>
  );
}
