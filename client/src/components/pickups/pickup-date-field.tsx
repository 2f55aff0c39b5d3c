import { getPickupDateRange, type PickupDateRange } from '@holgabun/contracts/common/pickup-dates';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/use-server-now';
import { FormDateField, type FormFieldProps } from '../ui';

interface PickupDateFieldProps<Input extends FieldValues, Output> extends FormFieldProps<
  Input,
  Output
> {
  getRange?: (now: Date) => PickupDateRange;
}

export function PickupDateField<Input extends FieldValues, Output>({
  getRange = getPickupDateRange,
  ...fieldProps
}: PickupDateFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { minDate, maxDate } = getRange(useServerNow());
  return (
    <FormDateField
      {...fieldProps}
      label={t('clothes.pickupDate')}
      minimumDate={minDate}
      maximumDate={maxDate}
    />
  );
}
