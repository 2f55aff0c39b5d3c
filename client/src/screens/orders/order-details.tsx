import { describeHistory } from '@holgabun/contracts/orders/amendments';
import { calculateUncollectedTotal } from '@holgabun/contracts/orders/order-rules';
import {
  type CollectionFailure,
  isOrderOverdue,
  type OrderAmendment,
  type OrderDetail,
} from '@holgabun/contracts/orders/orders';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmButton } from '../../components/confirm-button';
import { DistrictContact } from '../../components/districts/district-contact';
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
import { useDiscardAmendment } from '../../hooks/use-orders';
import { useSeoulToday } from '../../hooks/use-server-now';
import { formatDate, formatMoney } from '../../localization/formatters';
import { LineOfferButton } from '../disposal-plans/line-offer-button';
import { OrderActions } from './order-actions';
import {
  getActiveReservationNo,
  getDisplayStatus,
  isCancelledWithoutRefund,
  UPCOMING_STATUSES,
} from './order-status';
import { LineResult, OrderLineRow, PutOutCard } from './order-summary';
import { describeAppliedAmendment, describeChanges, formatTimelineReason } from './order-text';
import { OverdueCard } from './overdue-card';
import { PaymentsSection } from './payments-section';
import { ReservationCard } from './reservation-card';

interface OrderProps {
  order: OrderDetail;
}

function StatusHeading({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const today = useSeoulToday();
  const status = getDisplayStatus(order, today);

  function getHeadline(): string {
    if (status === 'scheduled' && order.putOutDate < today) {
      return t('orders.detail.awaitingCollection');
    }
    if (isCancelledWithoutRefund(order)) {
      return t('orders.cancel.done');
    }
    const values = {
      date: formatDate(order.putOutDate),
      amount: formatMoney(calculateUncollectedTotal(order.items)),
    };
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

/** Lines that failed in the same way share one notice. */
function FailureNotices({ order }: OrderProps): ReactNode {
  const failures = order.items.flatMap((line) => line.collectionFailure ?? []);
  const failuresByKey = new Map(failures.map((failure) => [JSON.stringify(failure), failure]));
  return [...failuresByKey].map(([key, failure]) => (
    <View key={key} className="gap-2">
      <FailureNotice failure={failure} />
      <PhotoStrip photos={order.photos.filter((photo) => failure.photoIds?.includes(photo.id))} />
    </View>
  ));
}

function PendingAmendmentCard({ amendment }: { amendment: OrderAmendment }): ReactNode {
  const { t } = useTranslation();
  const discardMutation = useDiscardAmendment(amendment.orderId);
  return (
    <Card>
      <Notice
        tone="warning"
        icon="clock-outline"
        title={t('orders.pendingAmendment.title')}
        message={describeChanges(amendment)}
      />
      <ConfirmButton
        label={t('orders.pendingAmendment.discard')}
        variant="outline"
        size="small"
        question={t('orders.pendingAmendment.discardTitle')}
        message={t('orders.pendingAmendment.discardMessage', {
          amount: formatMoney(amendment.amountDueKrw),
        })}
        mutation={discardMutation}
      />
    </Card>
  );
}

/** Shows while the payment of an expired or discarded amendment has no result. */
function OrphanedPaymentNotice({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  const { pendingPayment, pendingAmendment } = order;
  if (
    pendingPayment?.payableType !== 'order_amendment' ||
    pendingPayment.orderRef === pendingAmendment?.id
  ) {
    return null;
  }
  const amount = formatMoney(pendingPayment.amountKrw);
  return <Notice icon="timer-sand" message={t('payments.pendingRefundNote', { amount })} />;
}

function LinesCard({ order }: OrderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {order.items.map((line) => (
        <OrderLineRow key={line.id} line={line}>
          {order.status !== 'collected' && <LineResult line={line} />}
          <PhotoStrip photos={order.photos.filter((photo) => line.photoIds.includes(photo.id))} />
          <LineOfferButton order={order} line={line} />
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
  const today = useSeoulToday();
  const reservationNo = getActiveReservationNo(order);
  const failure = order.status === 'scheduled' ? order.collectionFailure : null;
  const hasNoRefund = isCancelledWithoutRefund(order);
  const history = describeHistory(order, describeAppliedAmendment).filter(
    (change) => !(hasNoRefund && change.status === 'refunded'),
  );

  return (
    <>
      <StatusHeading order={order} />
      {order.pendingAmendment && <PendingAmendmentCard amendment={order.pendingAmendment} />}
      <OrphanedPaymentNotice order={order} />
      {isOrderOverdue(order, today) && <OverdueCard order={order} />}
      {failure && <FailureNotices order={order} />}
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
        history={history}
        upcomingStatuses={hasNoRefund ? [] : UPCOMING_STATUSES[order.status]}
        formatReason={formatTimelineReason}
      />
      <Section title={t('orders.items')}>
        <LinesCard order={order} />
      </Section>
      <Section title={t('orders.putOutDetails')}>
        <PutOutCard
          address={order.address}
          putOutDate={order.putOutDate}
          expectedCollectionDate={
            reservationNo && !failure ? order.expectedCollectionDate : undefined
          }
          putOutLocation={order.putOutLocation}
        />
      </Section>
      {!failure && <OrderActions order={order} />}
      {order.transactions.length > 0 && <PaymentsSection order={order} />}
      {reservationNo !== null && (
        <DistrictContact address={order.address} title={t('orders.districtContact')} />
      )}
    </>
  );
}
