import type { Order } from '@holgabun/contracts/orders/orders';
import { moveOrderRequestSchema } from '@holgabun/contracts/support/order-corrections';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listPutOutDates, moveOrder } from '../../api/order-corrections';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { SelectField } from '../../components/form-fields';
import { QueryBoundary } from '../../components/query-states';
import { useFormatters } from '../../hooks/use-formatters';
import { useZodForm } from '../../hooks/use-zod-form';

export function MoveOrderDialog({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const form = useZodForm(moveOrderRequestSchema, { putOutDate: '' });
  const datesQuery = useQuery({
    queryKey: ['putOutDates', order.id],
    queryFn: () => listPutOutDates(order.id),
  });
  return (
    <FormDialog
      texts={t('orderCorrections.move', { returnObjects: true })}
      form={form}
      onSubmit={(request, idempotencyKey) => moveOrder(order.id, request, idempotencyKey)}
      onClose={onClose}
    >
      <QueryBoundary query={datesQuery}>
        {({ items }) => (
          <SelectField
            control={form.control}
            name="putOutDate"
            label={t('orderCorrections.newDate')}
            hint={t('orderCorrections.currentDate', { date: formatDate(order.putOutDate) })}
            options={[
              { value: '', label: t('common.select') },
              ...items
                .filter(({ date }) => date !== order.putOutDate)
                .map(({ date }) => ({ value: date, label: formatDate(date) })),
            ]}
          />
        )}
      </QueryBoundary>
    </FormDialog>
  );
}
