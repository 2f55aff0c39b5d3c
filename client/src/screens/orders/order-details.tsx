import type { CollectionFailure, OrderDetail } from '@holgabun/contracts/orders/orders';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoStrip } from '../../components/photos/photo-strip';
import {
  Card,
  Divider,
  Notice,
  Section,
  StatusChip,
  SummaryRow,
  Text,
  TimelineSection,
} from '../../components/ui';
import { useSeoulToday } from '../../hooks/use-server-now';
import { formatDate, formatMoney } from '../../localization/formatters';
import { OrderActions } from './order-actions';
import { getActiveReservationNo, getDisplayStatus, UPCOMING_STATUSES } from './order-status';
import { OrderLineRow, PutOutCard } from './order-summary';
import { formatTimelineReason } from './order-text';
import { ReservationCard } from './reservation-card';

interface OrderProps {
  order: OrderDetail;
}

function StatusHeading({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const today = useSeoulToday();
  const status = getDisplayStatus(order);

  function getHeadline(): string {
    if (status === 'scheduled' && order.putOutDate < today) {
      return t('orders.detail.awaitingCollection');
    }
    if ((status === 'cancelled' || status === 'refunded') && order.totalKrw === 0) {
      return t('orders.cancel.done');
    }
    const values = { date: formatDate(order.putOutDate), amount: formatMoney(order.totalKrw) };
    return t(`orders.detail.headlines.${status}`, values);
  }

  return (
    <View className="gap-2">
      <StatusChip recordType="order" status={status} />
      <Text variant="title" accessibilityRole="header">
        {getHeadline()}
      </Text>
    </View>
  );
}

function FailureNotice({ failure }: { failure: CollectionFailure }): ReactNode {
  const { t } = useTranslation();
  const advice = t(`orders.failure.advice.${failure.reason}`);
  const note = failure.note && t('orders.failure.note', { note: failure.note });
  return (
    <Notice
      tone="warning"
      title={t(`orders.failure.reasons.${failure.reason}`)}
      message={[advice, note].filter(Boolean).join('\n')}
    />
  );
}

function LinesCard({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {order.items.map((line, index) => (
        <OrderLineRow key={index} line={line}>
          <PhotoStrip photos={order.photos.filter((photo) => line.photoIds.includes(photo.id))} />
        </OrderLineRow>
      ))}
      <Divider />
      {order.reservationNo !== null && !getActiveReservationNo(order) && (
        <SummaryRow
          label={t('orders.reservationNoShort')}
          value={formatReservationNo(order.reservationNo)}
        />
      )}
      <SummaryRow label={t('common.total')} value={formatMoney(order.totalKrw)} isEmphasized />
    </Card>
  );
}

export function OrderDetails({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const reservationNo = getActiveReservationNo(order);
  const failure = order.status === 'scheduled' ? order.collectionFailure : null;

  return (
    <>
      <StatusHeading order={order} />
      {failure && <FailureNotice failure={failure} />}
      {failure && <OrderActions order={order} />}
      {reservationNo !== null && (
        <ReservationCard order={order} reservationNo={reservationNo}>
          <Text variant="label" className="text-center">
            {t('orders.writeHint')}
          </Text>
        </ReservationCard>
      )}
      <TimelineSection
        recordType="order"
        history={order.history}
        upcomingStatuses={UPCOMING_STATUSES[order.status]}
        formatReason={formatTimelineReason}
      />
      <Section title={t('orders.items')}>
        <LinesCard order={order} />
      </Section>
      <Section title={t('orders.putOutDetails')}>
        <PutOutCard
          address={order.address}
          putOutDate={order.putOutDate}
          putOutLocation={order.putOutLocation}
        />
      </Section>
      {!failure && <OrderActions order={order} />}
    </>
  );
}
