import { getEarliestPutOutDate } from '@holgabun/contracts/order-rules';
import { type Order, rescheduleOrderRequestSchema } from '@holgabun/contracts/orders';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormError, Sheet, Text } from '../../components/ui';
import { useRescheduleOrder } from '../../hooks/use-orders';
import { createSubmitHandler, useZodForm } from '../../hooks/use-zod-form';
import { getServerNow } from '../../store/server-time';
import { PutOutDateField } from './put-out-date-field';

export function RescheduleSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const rescheduling = useRescheduleOrder(order.id);
  const earliestDate = getEarliestPutOutDate(getServerNow());
  const form = useZodForm({
    schema: rescheduleOrderRequestSchema,
    defaultValues: {
      putOutDate: order.putOutDate > earliestDate ? order.putOutDate : earliestDate,
    },
  });
  const putOutDate = useWatch({ control: form.control, name: 'putOutDate' });
  const submit = createSubmitHandler(form, async (request) => {
    await rescheduling.mutateAsync(request);
    onClose();
  });

  const footer = (
    <>
      <FormError control={form.control} />
      <Button
        label={t('orders.reschedule.submit')}
        requiresNetwork
        isLoading={rescheduling.isPending}
        disabledReason={
          putOutDate === order.putOutDate && !rescheduling.isPending
            ? t('orders.reschedule.sameDate')
            : undefined
        }
        onPress={submit}
      />
    </>
  );
  return (
    <Sheet isVisible title={t('orders.reschedule.action')} onClose={onClose} footer={footer}>
      <Text variant="label" weight="regular" color="muted">
        {t('orders.reschedule.message')}
      </Text>
      <PutOutDateField control={form.control} name="putOutDate" />
    </Sheet>
  );
}
