import type { ReactElement } from 'react';

interface SelectRowProps<Value extends string> {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange(value: Value): void;
}

export function SelectRow<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  return (
    <label className="row">
      {label}
      <select
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
