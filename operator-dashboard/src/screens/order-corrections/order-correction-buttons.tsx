import { canAmendOrder } from '@holgabun/contracts/orders/order-rules';
import type { Order } from '@holgabun/contracts/orders/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { MoveOrderDialog } from './move-order-dialog';
import { RemoveLineDialog } from './remove-line-dialog';

/** It needs `correct_orders`. An order with one line is cancelled instead of reduced. */
export function OrderCorrectionButtons({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  if (!canAmendOrder(order)) {
    return null;
  }
  return (
    <>
      <DialogButton label={t('orderCorrections.move.label')}>
        {(closeDialog) => <MoveOrderDialog order={order} onClose={closeDialog} />}
      </DialogButton>
      {order.items.length > 1 && (
        <DialogButton label={t('orderCorrections.removeLine.label')}>
          {(closeDialog) => <RemoveLineDialog order={order} onClose={closeDialog} />}
        </DialogButton>
      )}
    </>
  );
}
