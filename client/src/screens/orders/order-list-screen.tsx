import type { Order } from '@holgabun/contracts/orders/orders';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getItemIcon } from '../../components/item-icons';
import { openRecordRow } from '../../components/open-row';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  PagedList,
  RowIcon,
  Screen,
  StatusChip,
  SummaryRow,
  Text,
} from '../../components/ui';
import { useOrders } from '../../hooks/use-orders';
import { useSeoulToday } from '../../hooks/use-server-now';
import { formatDate, formatMoney } from '../../localization/formatters';
import { getStatusLabel } from '../../localization/messages';
import { getActiveReservationNo, getDisplayStatus } from './order-status';
import { formatOrderTitle } from './order-text';

function OrderCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const today = useSeoulToday();
  const [firstLine] = order.items;
  const title = formatOrderTitle(order.items);
  const status = getDisplayStatus(order, today);
  const dateText = t('orders.list.putOutOn', { date: formatDate(order.putOutDate) });
  const total = formatMoney(order.totalKrw);
  const reservationNo = getActiveReservationNo(order);
  const details = [reservationNo && formatReservationNo(reservationNo), dateText, total];

  return (
    <Card
      accessibilityLabel={[title, getStatusLabel('order', status), dateText, total].join(', ')}
      accessibilityValue={{ text: reservationNo?.split('').join(' ') }}
      onPress={() => openRecordRow({ recordType: 'order', id: order.id, status, title, details })}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusChip recordType="order" status={status} />
        <Text variant="caption" color="muted">
          {dateText}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        {firstLine && <RowIcon icon={getItemIcon(firstLine.itemName, firstLine.category)} />}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="heading" numberOfLines={2} className="shrink">
            {title}
          </Text>
          <Text variant="heading">{total}</Text>
        </View>
      </View>
      {reservationNo !== null && (
        <>
          <Divider />
          <SummaryRow
            label={t('orders.reservationNoShort')}
            value={formatReservationNo(reservationNo)}
          />
        </>
      )}
    </Card>
  );
}

export function OrderListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOrders();
  return (
    <Screen
      title={t('orders.list.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('orders.list.create')}
          icon="plus"
          onPress={() => router.push('/orders/new')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(order) => <OrderCard order={order} />}
        emptyState={
          <EmptyState title={t('orders.list.emptyTitle')} message={t('orders.list.emptyMessage')} />
        }
      />
    </Screen>
  );
}
