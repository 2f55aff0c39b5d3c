import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import { calculateOrderTotal } from '@holgabun/contracts/orders/order-rules';
import type { PricedItem } from '@holgabun/contracts/orders/orders';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, RowIcon, SummaryRow, Text } from '../../components/ui';
import { formatDate, formatMoney } from '../../localization/formatters';
import { getItemIcon } from './item-icons';
import { formatItemLabel, formatLocalItemLabel, formatPutOutLocation } from './order-text';

interface OrderLineRowProps extends PropsWithChildren {
  line: Omit<PricedItem, 'feeItemId'>;
}

export function OrderLineRow({ line, children }: OrderLineRowProps): ReactNode {
  const { t } = useTranslation();
  const label = formatItemLabel(line);
  const localLabel = formatLocalItemLabel(line);

  return (
    <View className="gap-2">
      <View accessible className="flex-row items-center gap-3">
        <RowIcon icon={getItemIcon(line)} size="small" />
        <View className="flex-1">
          <Text variant="label">{localLabel}</Text>
          {localLabel !== label && <Text variant="caption">{label}</Text>}
          {line.qty > 1 && (
            <Text variant="caption" color="muted">
              {t('orders.feeTimesQty', { fee: formatMoney(line.feeKrw), qty: line.qty })}
            </Text>
          )}
        </View>
        <Text variant="label">{formatMoney(calculateOrderTotal([line]))}</Text>
      </View>
      {children}
    </View>
  );
}

interface PutOutCardProps {
  address: { roadAddress: string; unitDetail: string };
  putOutDate: string;
  putOutLocation: string;
}

export function PutOutCard({ address, putOutDate, putOutLocation }: PutOutCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <SummaryRow label={t('orders.putOutDate')} value={formatDate(putOutDate)} />
      <SummaryRow label={t('orders.putOutLocation')} value={formatPutOutLocation(putOutLocation)} />
      <SummaryRow label={t('orders.address')} value={formatFullAddress(address)} />
    </Card>
  );
}
