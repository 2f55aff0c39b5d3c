import type { Order } from '@holgabun/contracts/orders/orders';
import { type ReactNode, useState } from 'react';
import { OrderView } from '../order-screen';
import { useHasUnpaidAttempt } from '../use-has-unpaid-attempt';
import { useOrderPayment } from '../use-order-payment';
import { OrderFormSteps } from './order-form-steps';

/** The form stays until its payment is paid. Any other result shows the unpaid order in its place. */
export function NewOrderScreen(): ReactNode {
  const payment = useOrderPayment();
  const [orderId, setOrderId] = useState<string>();
  const hasUnpaidAttempt = useHasUnpaidAttempt(payment);

  function payOrder(order: Order): void {
    setOrderId(order.id);
    payment.startPayment({ orderRef: order.id, amountKrw: order.totalKrw });
  }

  return orderId && hasUnpaidAttempt ? (
    <OrderView id={orderId} payment={payment} />
  ) : (
    <OrderFormSteps payment={payment} onCreated={payOrder} />
  );
}
