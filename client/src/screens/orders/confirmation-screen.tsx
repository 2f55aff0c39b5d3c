import { MAX_PHOTO_COUNT } from '@holgabun/contracts/common/fields';
import type { OrderDetail } from '@holgabun/contracts/orders/orders';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../api/api-error';
import {
  Button,
  ListGroup,
  ListRow,
  QueryBoundary,
  RowIcon,
  Screen,
  SkeletonList,
  Text,
} from '../../components/ui';
import { useOpenPrefilledForm } from '../../hooks/use-open-prefilled-form';
import { useOrder } from '../../hooks/use-orders';
import { useReminderPermission } from '../../hooks/use-put-out-reminders';
import { useRouteId } from '../../hooks/use-route-id';
import { formatDate, formatDateTime, formatMoney } from '../../localization/formatters';
import { getRecordHref } from '../../utils/record-links';
import { LabelDrawing } from './label-drawing';
import { getActiveReservationNo } from './order-status';
import { formatLinesForPartner, formatPutOutLocation } from './order-text';
import { ReservationCard } from './reservation-card';

function Confirmation({
  order,
  reservationNo,
}: {
  order: OrderDetail;
  reservationNo: string;
}): ReactNode {
  const { t } = useTranslation();
  const openForm = useOpenPrefilledForm();
  const { addressId, putOutDate } = order;
  const reminderInstant = useReminderPermission(putOutDate);
  const carryOutPrefill = {
    addressId,
    date: putOutDate,
    itemName: formatLinesForPartner(order.items),
    photos: order.photos.slice(0, MAX_PHOTO_COUNT),
  };

  return (
    <>
      <View className="flex-row items-center gap-3">
        <RowIcon icon="check-bold" />
        <View className="flex-1">
          <Text variant="title" accessibilityRole="header">
            {t('orders.confirmation.heading')}
          </Text>
          <Text variant="label" weight="regular" color="muted">
            {order.totalKrw > 0
              ? t('orders.confirmation.paid', { amount: formatMoney(order.totalKrw) })
              : t('orders.confirmation.free')}
          </Text>
        </View>
      </View>
      <ReservationCard order={order} reservationNo={reservationNo}>
        <LabelDrawing reservationNo={reservationNo} putOutDate={putOutDate} />
        <View className="gap-1">
          <Text variant="heading" className="text-center">
            {t('orders.writeHint')}
          </Text>
          <Text variant="label" weight="regular" color="muted" className="text-center">
            {t('orders.confirmation.noPrinting')}
          </Text>
        </View>
      </ReservationCard>
      <ListGroup>
        <ListRow
          icon="calendar-check-outline"
          title={t('orders.confirmation.putOut', { date: formatDate(putOutDate) })}
          subtitle={formatPutOutLocation(order.putOutLocation)}
        />
        {reminderInstant && (
          <ListRow
            icon="bell-outline"
            title={t('orders.confirmation.reminder')}
            subtitle={formatDateTime(reminderInstant)}
          />
        )}
        <ListRow
          icon="truck-outline"
          tone="info"
          title={t('orders.confirmation.carryOut')}
          subtitle={t('orders.confirmation.carryOutHint')}
          onPress={() => openForm('carry_out', carryOutPrefill)}
        />
      </ListGroup>
    </>
  );
}

export function ConfirmationScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const query = useOrder(id);
  const detailHref = getRecordHref('order', id);

  function renderOrder(order: OrderDetail): ReactNode {
    const reservationNo = getActiveReservationNo(order);
    if (reservationNo) {
      return <Confirmation order={order} reservationNo={reservationNo} />;
    }
    // The cache can still hold the order as it was before the payment.
    return query.isFetching ? <SkeletonList /> : <Redirect href={detailHref} />;
  }

  // The detail screen explains an order that was deleted before its payment settled.
  if (hasErrorCode(query.error, 'NOT_FOUND')) {
    return <Redirect href={detailHref} />;
  }
  return (
    <Screen
      title={t('orders.confirmation.title')}
      footer={
        <Button
          label={t('orders.confirmation.viewOrder')}
          onPress={() => router.replace(detailHref)}
        />
      }
    >
      <QueryBoundary query={query}>{renderOrder}</QueryBoundary>
    </Screen>
  );
}
