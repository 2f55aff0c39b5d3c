import type { LineAmount } from '@holgabun/contracts/catalog/fee-lines';
import { MAX_LINE_QTY } from '@holgabun/contracts/orders/order-rules';
import type { OrderLine } from '@holgabun/contracts/orders/orders';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getItemIcon } from '../../../components/item-icons';
import { Badge, Button, QuantityStepper, RowIcon, Text } from '../../../components/ui';
import { formatMoney } from '../../../localization/formatters';
import { LineResult } from '../order-summary';
import { appendMeasurement, formatLocalItemLabel } from '../order-text';
import type { FormItem } from './amendment-form';

interface AmendedItemRowProps {
  item: FormItem;
  /** The order's line, or undefined for an added item. */
  line: OrderLine | undefined;
  totalKrw: number;
  onChange: (amount: LineAmount) => void;
}

export function AmendedItemRow({ item, line, totalKrw, onChange }: AmendedItemRowProps): ReactNode {
  const { t } = useTranslation();
  const isRemoved = item.qty === 0;
  const label = appendMeasurement(formatLocalItemLabel(item), item);

  function renderControl(): ReactNode {
    if (line && isRemoved) {
      return (
        <Button
          label={t('orders.amend.restore')}
          accessibilityLabel={t('orders.amend.restoreItem', { label })}
          variant="outline"
          size="small"
          onPress={() => onChange(line)}
        />
      );
    }
    // The quantity of a measured item follows from its size, so only the picker changes it.
    if (item.measurement) {
      return (
        <Button
          label={t('orders.amend.remove')}
          accessibilityLabel={t('orders.amend.removeItem', { label })}
          variant="outline"
          size="small"
          onPress={() => onChange({ qty: 0 })}
        />
      );
    }
    return (
      <QuantityStepper
        label={label}
        value={item.qty}
        min={0}
        max={MAX_LINE_QTY}
        onChange={(qty) => onChange({ qty })}
      />
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <RowIcon icon={getItemIcon(item.itemName, item.category)} size="small" />
        <Text
          variant="label"
          color={isRemoved ? 'muted' : 'foreground'}
          className={clsx('flex-1', isRemoved && 'line-through')}
        >
          {label}
        </Text>
      </View>
      {line && <LineResult line={line} />}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="flex-row items-center gap-2">
          {isRemoved ? (
            <Badge label={t('orders.amend.removed')} tone="neutral" />
          ) : (
            <Text variant="heading">{formatMoney(totalKrw)}</Text>
          )}
          {!line && <Badge label={t('orders.amend.added')} tone="primary" />}
        </View>
        {!line?.collectedAt && renderControl()}
      </View>
    </View>
  );
}
