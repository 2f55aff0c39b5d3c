import { getEarliestPutOutDate, getLatestPutOutDate } from '@holgabun/contracts/orders/order-rules';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField, type FormFieldProps } from '../../components/ui';
import { useServerNow } from '../../hooks/use-server-now';

export function PutOutDateField<Input extends FieldValues, Output>(
  props: FormFieldProps<Input, Output>,
): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  return (
    <FormDateField
      {...props}
      label={t('orders.putOutDate')}
      minimumDate={getEarliestPutOutDate(now)}
      maximumDate={getLatestPutOutDate(now)}
    />
  );
}
