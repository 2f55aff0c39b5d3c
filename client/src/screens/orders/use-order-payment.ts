import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { type PaymentFlow, usePayment } from '../../hooks/use-payment';
import { playSuccessHaptic } from '../../services/feedback';

/** A payment that replaces the current screen with the order's confirmation. */
export function useOrderPayment(): PaymentFlow {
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

  return usePayment({ recordType: 'order', onPaid: (payment) => setPaidOrderId(payment.orderRef) });
}
