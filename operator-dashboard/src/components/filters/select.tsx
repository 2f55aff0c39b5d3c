import type { ReactNode } from 'react';
import type { ChoiceProps } from '../../utils/choices';
import { NativeSelect } from '../native-select';

export function Select({ label, value, options, onChange }: ChoiceProps): ReactNode {
  return (
    <NativeSelect
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
    >
      {options.map((option) => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </NativeSelect>
  );
}
