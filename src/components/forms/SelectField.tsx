import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { IconName } from '../Icon';
import { OptionSheet, type SelectOption } from '../sheets/OptionSheet';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { PickerValue } from './PickerValue';

type OptionValue = string | number;

interface SelectFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  options: readonly SelectOption<OptionValue>[];
  placeholder?: string;
  icon?: IconName;
  /** Renders content above the options, such as a button that adds one. */
  renderSheetHeader?: (closeSheet: () => void) => ReactNode;
}

function OptionField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  placeholder,
  icon,
  renderSheetHeader,
  isDisabled,
  isMultiple,
  ...fieldProps
}: SelectFieldProps<Values, Output> & { isMultiple: boolean }) {
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const selectedValues: OptionValue[] = isMultiple
    ? (field.value ?? [])
    : [field.value];
  const text = options
    .filter(({ value }) => selectedValues.includes(value))
    .map(({ label }) => label)
    .join(', ');

  const selectOne = (value: OptionValue) => {
    // Choosing the selected option again clears an optional field.
    field.onChange(
      fieldProps.isOptional && value === field.value ? null : value,
    );
    closeSheet();
  };
  const toggleOne = (value: OptionValue) =>
    field.onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((other) => other !== value)
        : [...selectedValues, value],
    );

  return (
    <Field {...fieldProps} error={error?.message}>
      <Touchable
        aria-label={text ? `${fieldProps.label}, ${text}` : fieldProps.label}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
      >
        <PickerValue
          text={text}
          placeholder={placeholder}
          icon={icon}
          isInvalid={Boolean(error)}
          hasChevron
        />
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={fieldProps.label}
        options={options}
        selectedValues={selectedValues}
        isMultiple={isMultiple}
        onSelect={isMultiple ? toggleOne : selectOne}
      >
        {renderSheetHeader?.(closeSheet)}
      </OptionSheet>
    </Field>
  );
}

export function SelectField<Values extends FieldValues, Output>(
  props: SelectFieldProps<Values, Output>,
) {
  return <OptionField {...props} isMultiple={false} />;
}

/** The value is an array of the options' values. */
export function MultiSelectField<Values extends FieldValues, Output>(
  props: SelectFieldProps<Values, Output>,
) {
  return <OptionField {...props} isMultiple />;
}
