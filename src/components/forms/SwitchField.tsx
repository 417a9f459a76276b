import { useController, type FieldValues } from 'react-hook-form';

import { SwitchRow } from '../ChoiceRow';
import { Field, type FieldProps } from './Field';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isDisabled,
}: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} isLabelHidden error={fieldState.error?.message}>
      <SwitchRow
        title={label}
        subtitle={hint}
        value={Boolean(field.value)}
        onChange={field.onChange}
        isDisabled={isDisabled}
      />
    </Field>
  );
}
