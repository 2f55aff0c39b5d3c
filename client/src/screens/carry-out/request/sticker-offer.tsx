import type { CarryOutDetail } from '@holgabun/contracts/carry-out';
import { getEarliestPutOutDate } from '@holgabun/contracts/order-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconCircle, Text } from '../../../components/ui';
import { useOpenPrefilledForm } from '../../../hooks/use-open-prefilled-form';
import { useServerNow } from '../../../hooks/use-server-now';
import { formatDate } from '../../../localization/formatters';

/** A sticker cannot be bought for today, so a job today is offered the earliest put-out date. */
export function StickerOffer({ request }: { request: CarryOutDetail }): ReactNode {
  const { t } = useTranslation();
  const openForm = useOpenPrefilledForm();
  const earliestDate = getEarliestPutOutDate(useServerNow());
  const { addressId, photos } = request;
  const isSameDate = request.date >= earliestDate;
  const date = isSameDate ? request.date : earliestDate;

  return (
    <Card>
      <View className="flex-row gap-3">
        <IconCircle icon="sticker-check-outline" tone="warning" />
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
        onPress={() => openForm('order', { addressId, date, photos })}
      />
    </Card>
  );
}
