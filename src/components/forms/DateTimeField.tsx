import { useController, type FieldValues } from 'react-hook-form';

import { useDevice } from '@/device';
import { formatDate, formatIsoTime, type IsoDate } from '@/formatting';
import { useTheme } from '@/theme';

import { Field, type FieldProps } from './Field';
import { PickerValue } from './PickerValue';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
}

const MODES = {
  date: {
    icon: 'calendar',
    formatValue: (date: string) => formatDate(date, 'year'),
  },
  time: { icon: 'clock', formatValue: formatIsoTime },
} as const;

function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  minimumDate,
  maximumDate,
  isDisabled,
  ...fieldProps
}: DateFieldProps<Values, Output> & { mode: keyof typeof MODES }) {
  const { scheme } = useTheme();
  const { DateTimePicker } = useDevice();
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  const value: string | null = field.value || null;
  const { icon, formatValue } = MODES[mode];
  return (
    <Field {...fieldProps} error={error?.message}>
      <DateTimePicker
        mode={mode}
        value={value}
        onChange={field.onChange}
        accessibilityLabel={fieldProps.label}
        colorScheme={scheme}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        isDisabled={isDisabled}
      >
        <PickerValue
          icon={icon}
          text={value ? formatValue(value) : undefined}
          isInvalid={Boolean(error)}
        />
      </DateTimePicker>
    </Field>
  );
}

/** The value is YYYY-MM-DD. */
export function DateField<Values extends FieldValues, Output>(
  props: DateFieldProps<Values, Output>,
) {
  return <PickerField {...props} mode="date" />;
}

/** The value is HH:mm. */
export function TimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  return <PickerField {...props} mode="time" />;
}
