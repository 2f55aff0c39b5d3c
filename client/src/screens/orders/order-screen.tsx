import type { OrderDetail } from '@holgabun/contracts/orders/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import {
  EmptyState,
  QueryBoundary,
  RecordHelpButton,
  RowPreview,
  Screen,
} from '../../components/ui';
import { useActivePlanOfRecord } from '../../hooks/use-disposal-plans';
import { useOrder } from '../../hooks/use-orders';
import type { PaymentFlow } from '../../hooks/use-payment';
import { useRouteId } from '../../hooks/use-route-id';
import { OrderDetails } from './order-details';
import { AmendmentPaymentFooter, PaymentFooter } from './payment-footer';
import { useOrderPayment } from './use-order-payment';

/** Receives its payment as a prop, so that the order form can pass a pending one. */
export function OrderView({ id, payment }: { id: string; payment: PaymentFlow }): ReactNode {
  const { t } = useTranslation();
  const query = useOrder(id);
  const order = query.data;
  // Starts the request for `LineOfferButton` together with the order's.
  useActivePlanOfRecord(id);

  if (hasErrorCode(query.error, 'NOT_FOUND')) {
    return (
      <Screen title={t('orders.detail.title')}>
        <EmptyState
          illustration="warning"
          title={t('orders.unpaid.goneTitle')}
          message={t('orders.unpaid.goneMessage')}
          action={{
            label: t('orders.unpaid.startAgain'),
            onPress: () => router.replace('/orders/new'),
          }}
        />
      </Screen>
    );
  }

  function renderFooter(loadedOrder: OrderDetail): ReactNode {
    const { paymentDueAt, pendingAmendment, totalKrw } = loadedOrder;
    if (paymentDueAt) {
      return (
        <PaymentFooter
          orderRef={id}
          amountKrw={totalKrw}
          paymentDueAt={paymentDueAt}
          payment={payment}
          onExpired={query.refetch}
        />
      );
    }
    return (
      pendingAmendment && (
        <AmendmentPaymentFooter
          key={pendingAmendment.id}
          order={loadedOrder}
          amendment={pendingAmendment}
          onExpired={query.refetch}
        />
      )
    );
  }

  return (
    <Screen
      title={t('orders.detail.title')}
      onRefresh={query.refetch}
      footer={order && renderFooter(order)}
    >
      <RowPreview query={query} />
      <QueryBoundary query={query}>
        {(loadedOrder) => <OrderDetails order={loadedOrder} />}
      </QueryBoundary>
      {order && <RecordHelpButton recordId={id} />}
    </Screen>
  );
}

export function OrderScreen(): ReactNode {
  const id = useRouteId();
  const payment = useOrderPayment(useOrder(id).data);
  return <OrderView id={id} payment={payment} />;
}
