import { idSchema } from '@holgabun/contracts/common/fields';
import { calculateOrderTotal } from '@holgabun/contracts/orders/order-rules';
import type { Order } from '@holgabun/contracts/orders/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { removeOrderLine } from '../../api/order-corrections';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { SelectField } from '../../components/form-fields';
import { useFormatters } from '../../hooks/use-formatters';
import { useZodForm } from '../../hooks/use-zod-form';
import { formatLineSize } from '../orders/order-text';

const schema = z.object({ lineId: z.string().min(1).pipe(idSchema) });

export function RemoveLineDialog({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const form = useZodForm(schema, { lineId: '' });
  const lineOptions = order.items
    .filter((line) => !line.collectedAt)
    .map((line) => ({
      value: line.id,
      label: `${line.itemName} ${formatLineSize(line)} · ${formatMoney(calculateOrderTotal([line]))}`,
    }));
  return (
    <FormDialog
      texts={t('orderCorrections.removeLine', { returnObjects: true })}
      variant="destructive"
      form={form}
      onSubmit={({ lineId }, idempotencyKey) => removeOrderLine(order.id, lineId, idempotencyKey)}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="lineId"
        label={t('common.item')}
        options={[{ value: '', label: t('common.select') }, ...lineOptions]}
      />
    </FormDialog>
  );
}
