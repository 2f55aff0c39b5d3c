import { getEarliestPutOutDate, getLatestPutOutDate } from '@holgabun/contracts/order-rules';
import type { ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/ui';
import { useServerNow } from '../../hooks/use-server-now';

interface PutOutDateFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

export function PutOutDateField<Input extends FieldValues, Output>(
  props: PutOutDateFieldProps<Input, Output>,
): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController(props);
  const now = useServerNow();
  return (
    <DateField
      label={t('orders.putOutDate')}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      minimumDate={getEarliestPutOutDate(now)}
      maximumDate={getLatestPutOutDate(now)}
    />
  );
}
