import type { OrderDetail } from '@holgabun/contracts/orders/orders';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { type PaymentFlow, usePayment } from '../../hooks/use-payment';
import { playSuccessHaptic } from '../../services/feedback';

/** A payment that replaces the current screen with the order's confirmation. */
export function useOrderPayment(order?: OrderDetail): PaymentFlow {
  const [paidOrderId, setPaidOrderId] = useState<string>();

  // A slow payment can settle while another screen is on top, and that one must stay.
  useFocusEffect(
    useCallback(() => {
      if (paidOrderId) {
        playSuccessHaptic();
        router.replace(`/orders/${paidOrderId}/confirmation`);
      }
    }, [paidOrderId]),
  );

  const pendingPayment = order?.status === 'pending_payment' ? order.pendingPayment : null;
  return usePayment({
    recordType: 'order',
    pendingPayment,
    onPaid: (payment) => setPaidOrderId(payment.orderRef),
  });
}
