import type { DateTimePickerProps } from '@/device';

/** A transparent input covers the field, so that it takes both clicks and typed values. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  return (
    <div className="date-time-picker">
      {props.children}
      <input
        type={props.mode}
        aria-label={props.accessibilityLabel}
        value={props.value ?? ''}
        min={props.minimumDate}
        max={props.maximumDate}
        disabled={props.isDisabled}
        style={{ colorScheme: props.colorScheme }}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => target.value && props.onChange(target.value)}
      />
    </div>
  );
}
