import { addLineAmounts } from '@holgabun/contracts/catalog/fee-lines';
import {
  calculateUncollectedTotal,
  canAmendOrder,
  ORDER_STATUS_TRANSITIONS,
} from '@holgabun/contracts/orders/order-rules';
import {
  canRescheduleOrder,
  type OrderDetail,
  type OrderLine,
} from '@holgabun/contracts/orders/orders';
import { canTransition } from '@holgabun/contracts/common/status-history';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmButton } from '../../components/confirm-button';
import { Button } from '../../components/ui';
import { useCancelOrder, useDeleteUnpaidOrder } from '../../hooks/use-orders';
import { useSeoulToday } from '../../hooks/use-server-now';
import { formatMoney } from '../../localization/formatters';
import { i18n } from '../../localization/i18n';
import { useReorder } from './new/use-reorder';
import { RescheduleSheet } from './reschedule-sheet';

interface OrderProps {
  order: OrderDetail;
}

function hasWrongSize({ items }: OrderDetail): boolean {
  return items.some((line) => line.collectionFailure?.reason === 'wrong_size');
}

/** A new date alone does not resolve an item that has the wrong size or is not accepted. */
function isAmendmentAdvised(order: OrderDetail): boolean {
  return (
    hasWrongSize(order) ||
    order.items.some((line) => line.collectionFailure?.reason === 'not_accepted')
  );
}

function AmendButton({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const isAmendmentBeingPaid = order.pendingPayment !== null && order.pendingAmendment !== null;
  return (
    <Button
      label={t(hasWrongSize(order) ? 'orders.amend.correctSize' : 'orders.amend.action')}
      variant={isAmendmentAdvised(order) ? 'primary' : 'outline'}
      size="small"
      icon="playlist-edit"
      disabledReason={isAmendmentBeingPaid ? t('orders.amend.paymentInProgress') : undefined}
      requiresNetwork
      onPress={() => router.push(`/orders/${order.id}/amend`)}
    />
  );
}

function RescheduleButton({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        label={t('orders.reschedule.action')}
        variant={order.collectionFailure && !isAmendmentAdvised(order) ? 'primary' : 'outline'}
        size="small"
        icon="calendar-edit-outline"
        requiresNetwork
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && <RescheduleSheet order={order} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}

function describeRefund({ items, totalKrw }: OrderDetail): string {
  const refundKrw = calculateUncollectedTotal(items);
  if (refundKrw === 0) {
    return i18n.t('orders.cancel.freeMessage');
  }
  const amount = formatMoney(refundKrw);
  return i18n.t(refundKrw < totalKrw ? 'orders.cancel.partialMessage' : 'orders.cancel.message', {
    amount,
  });
}

function describePendingPayment({ pendingPayment }: OrderDetail): string | null {
  return (
    pendingPayment &&
    i18n.t('payments.pendingRefundNote', { amount: formatMoney(pendingPayment.amountKrw) })
  );
}

function CancelButton({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const cancelMutation = useCancelOrder(order.id);
  const isPutOut = order.putOutDate <= useSeoulToday();
  const message = [
    isPutOut && t('orders.cancel.indoorsMessage'),
    describeRefund(order),
    describePendingPayment(order),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <ConfirmButton
      label={t('orders.cancel.action')}
      variant="destructive"
      size="small"
      question={t(isPutOut ? 'orders.cancel.indoorsTitle' : 'orders.cancel.title')}
      confirmLabel={isPutOut ? t('orders.cancel.indoorsConfirm') : undefined}
      message={message}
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
      message={describePendingPayment(order) ?? t('orders.unpaid.deleteMessage')}
      confirmLabel={t('common.delete')}
      mutation={deleteMutation}
    />
  );
}

/** The order form holds one line for each fee item, and an amended order can have several. */
function mergeLines(lines: OrderLine[]): OrderLine[] {
  const linesByFeeItemId = new Map<string, OrderLine>();
  for (const line of lines) {
    const amount = addLineAmounts(linesByFeeItemId.get(line.feeItemId), line);
    linesByFeeItemId.set(line.feeItemId, { ...line, ...amount });
  }
  return [...linesByFeeItemId.values()];
}

function OrderAgainButton({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const openOrderForm = useReorder();
  return (
    <Button
      label={t('orders.orderAgain')}
      variant="outline"
      size="small"
      icon="repeat"
      onPress={() => openOrderForm(order.addressId, mergeLines(order.items))}
    />
  );
}

export function OrderActions({ order }: OrderProps): ReactNode {
  return (
    <View className="gap-2.5">
      {canAmendOrder(order) && <AmendButton order={order} />}
      {canRescheduleOrder(order) && <RescheduleButton order={order} />}
      {canTransition(ORDER_STATUS_TRANSITIONS, order.status, 'cancelled') && (
        <CancelButton order={order} />
      )}
      {order.status === 'pending_payment' && <DeleteButton order={order} />}
      {order.status !== 'pending_payment' && !canAmendOrder(order) && (
        <OrderAgainButton order={order} />
      )}
    </View>
  );
}
