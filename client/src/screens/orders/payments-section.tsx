import type { OrderDetail } from '@holgabun/contracts/orders/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Section, Text } from '../../components/ui';
import { useOpenOrderReceipt } from '../../hooks/use-orders';
import { formatDateTime, formatMoney } from '../../localization/formatters';

export function PaymentsSection({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const receiptMutation = useOpenOrderReceipt(order.id);
  return (
    <Section title={t('orders.payments.title')}>
      <Card>
        {order.transactions.map(({ type, amountKrw, occurredAt }, index) => (
          <View key={index} accessible>
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="label">{t(`orders.payments.${type}`)}</Text>
              <Text variant="label">{formatMoney(type === 'refund' ? -amountKrw : amountKrw)}</Text>
            </View>
            <Text variant="caption" color="muted">
              {formatDateTime(occurredAt)}
            </Text>
          </View>
        ))}
        <Button
          label={t('orders.payments.receipt')}
          variant="outline"
          size="small"
          icon="file-pdf-box"
          isLoading={receiptMutation.isPending}
          requiresNetwork
          onPress={() => receiptMutation.mutate()}
        />
      </Card>
    </Section>
  );
}
