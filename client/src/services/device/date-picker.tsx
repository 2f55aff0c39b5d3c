import DateTimePicker from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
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
  // Android resets its open dialog whenever a handler changes, so the handlers stay the same.
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });
  const handleDismiss = useCallback(() => propsRef.current.onDismiss(), []);
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    propsRef.current.onSelect(lightFormat(date, 'yyyy-MM-dd'));
  }, []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseISO(`${props.value}T12:00`)}
      minimumDate={parseISO(props.minimumDate)}
      maximumDate={endOfDay(parseISO(props.maximumDate))}
      locale={props.language}
      accentColor={props.accentColor}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
