import { getPickupDateRange, type PickupDateRange } from '@holgabun/contracts/pickup-dates';
import type { ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/use-server-now';
import { DateField } from '../ui';

interface PickupDateFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  getRange?: (now: Date) => PickupDateRange;
}

export function PickupDateField<Input extends FieldValues, Output>({
  control,
  name,
  getRange = getPickupDateRange,
}: PickupDateFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { minDate, maxDate } = getRange(useServerNow());
  return (
    <DateField
      label={t('clothes.pickupDate')}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      minimumDate={minDate}
      maximumDate={maxDate}
    />
  );
}
