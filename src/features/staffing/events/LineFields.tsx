import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DateField,
  FieldRow,
  MoneyField,
  SelectField,
  StepperField,
  SwitchField,
  TextField,
  TimeField,
} from '@/components';
import { formatDuration } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';

import type { LineValues } from './lineValues';
import { inferEndDate } from './period';

const BREAK_OPTIONS_MIN = [0, 15, 20, 30, 45, 60, 90, 120];

interface LineFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** The line's current values. */
  line: LineValues;
  /** Returns the path of a line's field in the form. */
  getName: (name: keyof LineValues) => FieldPath<Values>;
  hasClaimSwitch: boolean;
}

export function LineFields<Values extends FieldValues, Output>({
  control,
  line,
  getName,
  hasClaimSwitch,
}: LineFieldsProps<Values, Output>) {
  const { t } = useTranslation('staffing');
  const { currency } = useCurrentUser();
  const breakOptions = [...new Set([...BREAK_OPTIONS_MIN, line.breakMin])].map(
    (value) => ({
      value,
      label: value === 0 ? t('lines.noBreak') : formatDuration(value),
    }),
  );
  const endsNextDay = inferEndDate(line) !== line.startDate;

  return (
    <>
      {line.positionId === null && (
        <TextField
          control={control}
          name={getName('role')}
          label={t('lineForm.role')}
          autoCapitalize="words"
        />
      )}
      <StepperField
        control={control}
        name={getName('shiftCount')}
        label={t('lineForm.count')}
        min={1}
      />
      <DateField
        control={control}
        name={getName('startDate')}
        label={t('lineForm.date')}
      />
      <FieldRow>
        <TimeField
          control={control}
          name={getName('start')}
          label={t('lineForm.start')}
        />
        <TimeField
          control={control}
          name={getName('end')}
          label={t('lineForm.end')}
          hint={endsNextDay ? t('lineForm.endsNextDay') : undefined}
        />
      </FieldRow>
      <FieldRow>
        <SelectField
          control={control}
          name={getName('breakMin')}
          label={t('lineForm.break')}
          options={breakOptions}
        />
        <MoneyField
          control={control}
          name={getName('rateCents')}
          label={t('lineForm.rate')}
          currency={currency}
        />
      </FieldRow>
      {hasClaimSwitch && (
        <SwitchField
          control={control}
          name={getName('claimable')}
          label={t('lines.claimable')}
          hint={t('lineForm.claimableHint')}
        />
      )}
    </>
  );
}
