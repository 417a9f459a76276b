import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, FieldRow, FilterChips } from '@/components';
import type { PayRunDates } from '@/services/api/generated';

import type { DatePreset } from '../runDates';

interface RunDateFieldsProps {
  control: Control<PayRunDates>;
  dates: PayRunDates;
  presets: readonly DatePreset[];
  onSelectPreset: (dates: PayRunDates) => void;
}

export function RunDateFields({
  control,
  dates,
  presets,
  onSelectPreset,
}: RunDateFieldsProps) {
  const { t } = useTranslation('payroll');
  const selectedPreset = presets.find(
    ({ from, to }) => from === dates.from && to === dates.to,
  );
  const selectPreset = (name: string) => {
    const preset = presets.find((each) => each.name === name);
    if (preset) onSelectPreset(preset);
  };
  return (
    <>
      <FilterChips<string>
        options={presets.map(({ name }) => ({
          value: name,
          label: t(`newRun.presets.${name}`),
        }))}
        value={selectedPreset?.name ?? ''}
        onChange={selectPreset}
      />
      <FieldRow>
        <DateField control={control} name="from" label={t('newRun.from')} />
        <DateField control={control} name="to" label={t('newRun.to')} />
      </FieldRow>
    </>
  );
}
