import { getEarliestPutOutDate } from '@holgabun/contracts/orders/order-rules';
import { type Order, rescheduleOrderRequestSchema } from '@holgabun/contracts/orders/orders';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PutOutDateField } from '../../components/districts/put-out-date-field';
import { FormSheet } from '../../components/form-sheet';
import { useRescheduleOrder } from '../../hooks/use-orders';
import { useZodForm } from '../../hooks/use-zod-form';
import { getServerNow } from '../../store/server-time';

export function RescheduleSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const rescheduleMutation = useRescheduleOrder(order.id);
  const earliestDate = getEarliestPutOutDate(getServerNow());
  const form = useZodForm({
    schema: rescheduleOrderRequestSchema,
    defaultValues: {
      putOutDate: order.putOutDate > earliestDate ? order.putOutDate : earliestDate,
    },
  });
  const putOutDate = useWatch({ control: form.control, name: 'putOutDate' });
  const isDateUnchanged = putOutDate === order.putOutDate && !rescheduleMutation.isPending;

  return (
    <FormSheet
      form={form}
      isVisible
      title={t('orders.reschedule.action')}
      description={t('orders.reschedule.message')}
      submitLabel={t('orders.reschedule.submit')}
      disabledReason={isDateUnchanged ? t('orders.reschedule.sameDate') : undefined}
      onSubmit={rescheduleMutation.mutateAsync}
      onClose={onClose}
    >
      <PutOutDateField control={form.control} name="putOutDate" source={{ orderId: order.id }} />
    </FormSheet>
  );
}
