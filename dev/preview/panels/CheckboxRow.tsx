import type { ReactElement } from 'react';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckboxRow({
  label,
  isChecked,
  onChange,
}: CheckboxRowProps): ReactElement {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
