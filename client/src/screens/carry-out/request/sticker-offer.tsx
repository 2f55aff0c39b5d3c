import type { ActivityItem } from '@holgabun/contracts/aggregation/activity';
import type { CarryOutDetail } from '@holgabun/contracts/carry-out/carry-out';
import { getEarliestPutOutDate } from '@holgabun/contracts/orders/order-rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ListGroup, ListRow, RowIcon, Text } from '../../../components/ui';
import { useHomeSummary } from '../../../hooks/use-home-summary';
import { useOpenPrefilledForm } from '../../../hooks/use-open-prefilled-form';
import { useServerNow } from '../../../hooks/use-server-now';
import { formatDate } from '../../../localization/formatters';
import { getLocalTitle } from '../../../localization/messages';
import { getRecordHref } from '../../../utils/record-links';

function isPaidOrderOn(item: ActivityItem, putOutDate: string): boolean {
  const isPaid = item.status === 'paid' || item.status === 'scheduled';
  return item.recordType === 'order' && isPaid && item.date === putOutDate;
}

/** A sticker cannot be bought for today, so a job today is offered the earliest put-out date. */
export function StickerOffer({ request }: { request: CarryOutDetail }): ReactNode {
  const { t } = useTranslation();
  const openForm = useOpenPrefilledForm();
  const earliestDate = getEarliestPutOutDate(useServerNow());
  const { addressId, photos } = request;
  const isSameDate = request.date >= earliestDate;
  const date = isSameDate ? request.date : earliestDate;
  const { data: summary } = useHomeSummary();
  const order = summary?.activeItems.find((item) => isPaidOrderOn(item, request.date));

  function openOrderForm(): Promise<void> {
    return openForm('order', { addressId, date, photos });
  }

  if (order) {
    return (
      <ListGroup>
        <ListRow
          icon="sticker-check-outline"
          title={t('carryOut.sticker.bought')}
          subtitle={getLocalTitle(order)}
          onPress={() => router.push(getRecordHref('order', order.id))}
        />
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
  );
}
