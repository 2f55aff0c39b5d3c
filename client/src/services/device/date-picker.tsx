import DateTimePicker from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

/** Dates are calendar dates (`YYYY-MM-DD`). */
export interface DatePickerProps {
  value: string;
  minimumDate: string;
  maximumDate: string;
  language: string;
  accentColor: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

/**
 * A dialog on Android and an inline calendar on iOS. The native picker works in the phone's time
 * zone, so both conversions use that zone and the tapped day is the returned date.
 */
export function DatePicker(props: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseISO(`${props.value}T12:00`)}
      minimumDate={parseISO(props.minimumDate)}
      maximumDate={endOfDay(parseISO(props.maximumDate))}
      locale={props.language}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onSelect(lightFormat(date, 'yyyy-MM-dd'))}
      onDismiss={props.onDismiss}
    />
  );
}
