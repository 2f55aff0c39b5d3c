import type { OrderStatus } from '@holgabun/contracts/orders/order-rules';
import { isOrderOverdue, type Order } from '@holgabun/contracts/orders/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerDate } from '../../api/server-time';
import { Badge, type Tone } from '../../components/badge';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  pending_payment: 'neutral',
  paid: 'info',
  scheduled: 'warning',
  collected: 'success',
  cancelled: 'neutral',
  refunded: 'neutral',
};

export function OrderStatusBadge({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  if (order.status === 'scheduled' && order.collectionFailure) {
    return <Badge tone="error">{t('orders.statuses.collection_failed')}</Badge>;
  }
  if (isOrderOverdue(order, getServerDate())) {
    return <Badge tone="error">{t('orders.statuses.overdue')}</Badge>;
  }
  return <Badge tone={STATUS_TONES[order.status]}>{t(`orders.statuses.${order.status}`)}</Badge>;
}
