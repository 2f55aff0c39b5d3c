import {
  hasTimeWindowEnded,
  TIME_WINDOWS,
  type TimeWindow,
} from '@holgabun/contracts/partners/time-windows';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/use-server-now';
import { formatTimeWindow } from '../../localization/time-window-text';
import { ChoiceCards, type FormFieldProps, type IconName } from '../ui';

const ICONS: Record<TimeWindow, IconName> = {
  morning: 'weather-sunset-up',
  afternoon: 'white-balance-sunny',
  evening: 'weather-sunset-down',
};

interface TimeWindowFieldProps {
  label: string;
  /** The chosen date, or an empty string. Its windows that have ended are not offered. */
  date: string;
  /** Adds a card for any time, whose value is null. */
  isOptional?: boolean;
}

export function TimeWindowField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  date,
  isOptional = false,
}: FormFieldProps<Input, Output> & TimeWindowFieldProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const { field, fieldState } = useController({ control, name });
  // An ended window stays while it is selected, so that its error has a visible cause.
  const timeWindows = TIME_WINDOWS.filter(
    (timeWindow) =>
      !date || timeWindow === field.value || !hasTimeWindowEnded(date, timeWindow, now),
  );
  const values = isOptional ? [null, ...timeWindows] : timeWindows;

  return (
    <ChoiceCards
      label={label}
      hint={values.length === 0 ? t('partners.timeWindows.noneLeft') : undefined}
      error={fieldState.error?.message}
      columnCount={isOptional ? 2 : 1}
      options={values.map((value) => ({
        value,
        label: formatTimeWindow(value),
        icon: value ? ICONS[value] : 'clock-outline',
      }))}
      value={field.value ?? null}
      onChange={field.onChange}
    />
  );
}
