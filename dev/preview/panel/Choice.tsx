interface ChoiceProps<Value> {
  label: string;
  value: Value;
  options: readonly (readonly [value: Value, label: string])[];
  onChange: (value: Value) => void;
}

export function Choice<Value extends string | boolean | null>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <div className="panel-row" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="panel-choice">
        {options.map(([optionValue, optionLabel]) => (
          <button
            key={optionLabel}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}
