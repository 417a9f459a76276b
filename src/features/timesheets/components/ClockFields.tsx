import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, FieldRow, SelectField, TimeField } from '@/components';
import { formatIsoTime } from '@/formatting';

import type { ClockFieldName, TimesFormValues } from '../timesForm';
import { listTimestamps } from '../wallClock';

interface ClockFieldsProps {
  control: Control<TimesFormValues>;
  name: ClockFieldName;
  timeZone: string;
}

/** The date and time of the start or the end. For a repeated time, it asks which occurrence is meant. */
export function ClockFields({ control, name, timeZone }: ClockFieldsProps) {
  const { t } = useTranslation('timesheets');
  const [date, time] = useWatch({ control, name: [`${name}Date`, name] });
  const isRepeated = listTimestamps({ date, time }, timeZone).length > 1;
  return (
    <>
      <FieldRow>
        <DateField
          control={control}
          name={`${name}Date`}
          label={t(`times.${name}.date`)}
        />
        <TimeField
          control={control}
          name={name}
          label={t(`times.${name}.time`)}
        />
      </FieldRow>
      {isRepeated && (
        <SelectField
          control={control}
          name={`${name}Occurrence`}
          label={t('times.occurrence.label', { time: formatIsoTime(time) })}
          options={[
            { value: 'first', label: t('times.occurrence.first') },
            { value: 'second', label: t('times.occurrence.second') },
          ]}
        />
      )}
    </>
  );
}
