import type { ReactNode } from 'react';
import type { DatePickerProps } from '../../src/services/device/date-picker';

export function DatePicker(props: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      required
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) => target.validity.valid && props.onSelect(target.value)}
      style={{ padding: 16, borderRadius: 16, fontSize: 18 }}
    />
  );
}
