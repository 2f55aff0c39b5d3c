import type { Order } from '@holgabun/contracts/orders';
import { formatReservationNo } from '@holgabun/contracts/reservation-number';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  IconCircle,
  PagedList,
  Screen,
  StatusChip,
  SummaryRow,
  Text,
} from '../../components/ui';
import { useOrders } from '../../hooks/use-orders';
import { formatDate, formatMoney } from '../../localization/formatters';
import { getStatusLabel } from '../../localization/messages';
import { getRecordHref } from '../../utils/record-links';
import { getItemIcon } from './item-icons';
import { getActiveReservationNo, getDisplayStatus } from './order-status';
import { formatOrderTitle } from './order-text';
import { useNamedLines } from './use-named-lines';

function OrderCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const lines = useNamedLines(order);
  const [firstLine] = lines;
  const title = formatOrderTitle(lines);
  const status = getDisplayStatus(order);
  const dateText = t('orders.list.putOutOn', { date: formatDate(order.putOutDate) });
  const total = formatMoney(order.totalKrw);
  const reservationNo = getActiveReservationNo(order);

  return (
    <Card
      accessibilityLabel={[title, getStatusLabel('order', status), dateText, total].join(', ')}
      accessibilityValue={{ text: reservationNo?.split('').join(' ') }}
      onPress={() => router.push(getRecordHref('order', order.id))}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusChip recordType="order" status={status} />
        <Text variant="caption" color="muted">
          {dateText}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        {firstLine && <IconCircle icon={getItemIcon(firstLine)} />}
        <Text variant="heading" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        <Text variant="heading">{total}</Text>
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
