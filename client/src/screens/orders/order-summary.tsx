import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import { calculateOrderTotal } from '@holgabun/contracts/orders/order-rules';
import type { OrderLine, PricedItem } from '@holgabun/contracts/orders/orders';
import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getItemIcon } from '../../components/item-icons';
import { Card, RowIcon, SummaryRow, Text } from '../../components/ui';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { formatDate, formatMoney } from '../../localization/formatters';
import {
  appendMeasurement,
  formatItemLabel,
  formatLocalItemLabel,
  formatPutOutLocation,
} from './order-text';

interface OrderLineRowProps extends PropsWithChildren {
  line: Omit<PricedItem, 'feeItemId'>;
}

export function OrderLineRow({ line, children }: OrderLineRowProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const label = formatItemLabel(line);
  const localLabel = formatLocalItemLabel(line);

  return (
    <View className="gap-2">
      <View accessible className={isLargeText ? 'gap-1' : 'flex-row items-center gap-3'}>
        <RowIcon icon={getItemIcon(line.itemName, line.category)} size="small" />
        <View className={clsx(!isLargeText && 'flex-1')}>
          <Text variant="label">{appendMeasurement(localLabel, line)}</Text>
          {localLabel !== label && <Text variant="caption">{label}</Text>}
          {line.qty > 1 && (
            <Text variant="caption" color="muted">
              {t(line.measurement ? 'orders.feeTimesUnits' : 'orders.feeTimesQty', {
                fee: formatMoney(line.feeKrw),
                qty: line.qty,
              })}
            </Text>
          )}
        </View>
        <Text variant="label">{formatMoney(calculateOrderTotal([line]))}</Text>
      </View>
      {children}
    </View>
  );
}

export function LineResult({ line }: { line: OrderLine }): ReactNode {
  const { t } = useTranslation();
  const { collectedAt, collectionFailure, sizeCorrection } = line;
  if (collectedAt) {
    return (
      <Text variant="caption" color="success">
        {t('orders.statuses.order.collected')}
      </Text>
    );
  }
  if (!collectionFailure) {
    return null;
  }
  const text = sizeCorrection
    ? t('orders.failure.sizeCorrection', {
        label: appendMeasurement(formatLocalItemLabel(sizeCorrection), sizeCorrection),
      })
    : t(`orders.failure.reasons.${collectionFailure.reason}`);
  return (
    <Text variant="caption" color="warning">
      {text}
    </Text>
  );
}

interface PutOutCardProps {
  address: { roadAddress: string; unitDetail: string };
  putOutDate: string;
  expectedCollectionDate?: string;
  putOutLocation: string;
}

export function PutOutCard({
  address,
  putOutDate,
  expectedCollectionDate,
  putOutLocation,
}: PutOutCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <SummaryRow label={t('orders.putOutDate')} value={formatDate(putOutDate)} />
      {expectedCollectionDate !== undefined && (
        <SummaryRow
          label={t('orders.expectedCollection')}
          value={t('orders.byDate', { date: formatDate(expectedCollectionDate) })}
        />
      )}
      <SummaryRow label={t('orders.putOutLocation')} value={formatPutOutLocation(putOutLocation)} />
      <SummaryRow label={t('orders.address')} value={formatFullAddress(address)} />
    </Card>
  );
}
