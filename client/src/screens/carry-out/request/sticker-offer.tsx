import type { CarryOutDetail, StickerOrder } from '@holgabun/contracts/carry-out/carry-out';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { getEarliestPutOutDate } from '@holgabun/contracts/orders/order-rules';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ListGroup, ListRow, RowIcon, Text } from '../../../components/ui';
import { useOpenPrefilledForm } from '../../../hooks/use-open-prefilled-form';
import { useServerNow } from '../../../hooks/use-server-now';
import { formatDate } from '../../../localization/formatters';
import { getRecordHref } from '../../../utils/record-links';

function StickerOrderRow({
  order,
  bookedDate,
}: {
  order: StickerOrder;
  bookedDate: string;
}): ReactNode {
  const { t } = useTranslation();
  const openOrder = (): void => router.push(getRecordHref('order', order.id));
  if (order.putOutDate === bookedDate) {
    return (
      <ListRow
        icon="sticker-check-outline"
        title={t('carryOut.sticker.bought')}
        subtitle={formatReservationNo(order.reservationNo)}
        onPress={openOrder}
      />
    );
  }
  return (
    <ListRow
      icon="sticker-alert-outline"
      tone="warning"
      title={t('carryOut.sticker.otherDate', { date: formatDate(order.putOutDate) })}
      subtitle={t('carryOut.sticker.otherDateHint')}
      onPress={openOrder}
    />
  );
}

/** A sticker cannot be bought for today, so a booking today is offered the earliest put-out date. */
export function StickerOffer({ request }: { request: CarryOutDetail }): ReactNode {
  const { t } = useTranslation();
  const openForm = useOpenPrefilledForm();
  const now = useServerNow();
  const earliestDate = getEarliestPutOutDate(now);
  const { addressId, photos, stickerOrders } = request;
  const isSameDate = request.date >= earliestDate;
  const date = isSameDate ? request.date : earliestDate;

  function openOrderForm(): Promise<void> {
    return openForm('order', { addressId, date, photos });
  }

  const orderRows = stickerOrders
    .filter(({ putOutDate }) => putOutDate === request.date || putOutDate >= getSeoulDate(now))
    .map((order) => <StickerOrderRow key={order.id} order={order} bookedDate={request.date} />);

  if (stickerOrders.some((order) => order.putOutDate === request.date)) {
    return (
      <ListGroup>
        {orderRows}
        <ListRow
          icon="plus"
          tone="neutral"
          title={t('carryOut.sticker.buyAnother')}
          onPress={openOrderForm}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <Card>
        <View className="flex-row gap-3">
          <RowIcon icon="sticker-check-outline" tone="warning" />
          <View className="flex-1 gap-0.5">
            <Text weight="bold">{t('carryOut.sticker.title')}</Text>
            <Text variant="caption" color="muted">
              {t(isSameDate ? 'carryOut.sticker.sameDate' : 'carryOut.sticker.earliestDate', {
                date: formatDate(date),
              })}
            </Text>
          </View>
        </View>
        <Button
          label={t('carryOut.sticker.buy')}
          variant="secondary"
          size="small"
          onPress={openOrderForm}
        />
      </Card>
      {orderRows.length > 0 && <ListGroup>{orderRows}</ListGroup>}
    </>
  );
}
