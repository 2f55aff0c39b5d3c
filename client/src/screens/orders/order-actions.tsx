import { ORDER_STATUS_TRANSITIONS } from '@holgabun/contracts/order-rules';
import { canRescheduleOrder, type Order } from '@holgabun/contracts/orders';
import { canTransition } from '@holgabun/contracts/status-history';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui';
import { useConfirm } from '../../hooks/use-confirm';
import { useCancelOrder, useDeleteUnpaidOrder } from '../../hooks/use-orders';
import { formatMoney } from '../../localization/formatters';
import { RescheduleSheet } from './reschedule-sheet';

interface OrderProps {
  order: Order;
}

function RescheduleButton({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={t('orders.reschedule.action')}
        variant={order.collectionFailure ? 'primary' : 'outline'}
        size="small"
        icon="calendar-edit-outline"
        requiresNetwork
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RescheduleSheet order={order} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function CancelButton({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const cancellation = useCancelOrder(order.id);

  async function confirmCancellation(): Promise<void> {
    const amount = formatMoney(order.totalKrw);
    const isConfirmed = await confirm({
      title: t('orders.cancel.title'),
      message:
        order.totalKrw > 0
          ? t('orders.cancel.message', { amount })
          : t('orders.cancel.freeMessage'),
      confirmLabel: t('orders.cancel.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancellation.mutate();
    }
  }

  return (
    <Button
      label={t('orders.cancel.action')}
      variant="destructive"
      size="small"
      requiresNetwork
      isLoading={cancellation.isPending}
      onPress={confirmCancellation}
    />
  );
}

function DeleteButton({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deletion = useDeleteUnpaidOrder(order.id);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('orders.unpaid.deleteTitle'),
      message: t('orders.unpaid.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <Button
      label={t('orders.unpaid.delete')}
      variant="destructive"
      size="small"
      requiresNetwork
      isLoading={deletion.isPending}
      onPress={confirmDeletion}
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
