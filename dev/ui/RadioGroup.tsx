import { useId } from 'react';

interface RadioGroupProps<Value> {
  label: string;
  variant: 'segmented' | 'list';
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export const RadioGroup = <const Value,>({
  label,
  variant,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) => {
  const groupId = useId();
  return (
    <div
      className={`radio-group ${variant}`}
      role="radiogroup"
      aria-labelledby={groupId}
    >
      <span id={groupId}>{label}</span>
      <div className={variant === 'list' ? 'system-list' : 'segments'}>
        {options.map(option => (
          <label key={option.label}>
            <input
              type="radio"
              name={groupId}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            {option.label}
          </label>
        ))}
      </div>
    </div>
  );
};
