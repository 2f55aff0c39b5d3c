import { ORDER_STATUS_TRANSITIONS } from '@holgabun/contracts/orders/order-rules';
import { canRescheduleOrder, type Order } from '@holgabun/contracts/orders/orders';
import { canTransition } from '@holgabun/contracts/common/status-history';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmButton } from '../../components/confirm-button';
import { Button } from '../../components/ui';
import { useCancelOrder, useDeleteUnpaidOrder } from '../../hooks/use-orders';
import { formatMoney } from '../../localization/formatters';
import { RescheduleSheet } from './reschedule-sheet';

interface OrderProps {
  order: Order;
}

function RescheduleButton({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        label={t('orders.reschedule.action')}
        variant={order.collectionFailure ? 'primary' : 'outline'}
        size="small"
        icon="calendar-edit-outline"
        requiresNetwork
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && <RescheduleSheet order={order} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}

function CancelButton({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const cancelMutation = useCancelOrder(order.id);
  const amount = formatMoney(order.totalKrw);

  return (
    <ConfirmButton
      label={t('orders.cancel.action')}
      variant="destructive"
      size="small"
      question={t('orders.cancel.title')}
      message={
        order.totalKrw > 0 ? t('orders.cancel.message', { amount }) : t('orders.cancel.freeMessage')
      }
      mutation={cancelMutation}
    />
  );
}

function DeleteButton({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const deleteMutation = useDeleteUnpaidOrder(order.id);

  return (
    <ConfirmButton
      label={t('orders.unpaid.delete')}
      variant="destructive"
      size="small"
      question={t('orders.unpaid.deleteTitle')}
      message={t('orders.unpaid.deleteMessage')}
      confirmLabel={t('common.delete')}
      mutation={deleteMutation}
    />
  );
}

export function OrderActions({ order }: OrderProps): ReactNode {
  return (
    <View className="gap-2.5">
      {canRescheduleOrder(order) && <RescheduleButton order={order} />}
      {canTransition(ORDER_STATUS_TRANSITIONS, order.status, 'cancelled') && (
        <CancelButton order={order} />
      )}
      {order.status === 'pending_payment' && <DeleteButton order={order} />}
    </View>
  );
}
