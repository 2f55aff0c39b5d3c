import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { MAX_LINE_QTY } from '@holgabun/contracts/orders/order-rules';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Icon,
  IconCircle,
  PressableArea,
  QuantityStepper,
  Text,
} from '../../../components/ui';
import { formatMoney } from '../../../localization/formatters';
import { getItemIcon } from '../item-icons';
import { formatLocalItemLabel, getTranslatedName, getTranslatedSize } from '../order-text';

function ItemHeading({ item }: { item: FeeItem }): ReactNode {
  const { t } = useTranslation();
  const translatedName = getTranslatedName(item);
  return (
    <View className="mt-3 flex-row items-center gap-3 rounded-t-card bg-surface px-4 py-3">
      <IconCircle icon={getItemIcon(item)} size="small" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View accessible accessibilityRole="header" className="shrink">
          <Text variant="heading">{translatedName ?? item.itemName}</Text>
          {Boolean(translatedName) && (
            <Text variant="caption" color="muted">
              {item.itemName}
            </Text>
          )}
        </View>
        {item.isAppliance && <Badge tone="info" label={t('orders.eWaste.badge')} />}
      </View>
    </View>
  );
}

interface SizeRowProps {
  item: FeeItem;
  qty: number;
  onChangeQty: (item: FeeItem, qty: number) => void;
}

function SizeRow({ item, qty, onChangeQty }: SizeRowProps): ReactNode {
  const { t } = useTranslation();
  const label = formatLocalItemLabel(item);
  const sizeText = [...new Set([getTranslatedSize(item) ?? item.sizeLabel, item.sizeLabel])].join(
    ' · ',
  );
  const fee = item.feeKrw === 0 ? t('orders.form.free') : formatMoney(item.feeKrw);
  const note = item.hasSeveralFees ? t('orders.form.severalFees') : undefined;
  const rowClass = 'mx-4 min-h-[68px] flex-row items-center gap-3 border-t border-border py-2';

  const description = (
    <View className="flex-1">
      <Text variant="label" weight="regular">
        {sizeText || t('orders.form.noSize')}
      </Text>
      <Text variant="label" weight="bold" color={qty > 0 ? 'primary' : 'foreground'}>
        {fee}
      </Text>
      {note !== undefined && (
        <Text variant="caption" color="warning">
          {note}
        </Text>
      )}
    </View>
  );

  if (qty > 0) {
    return (
      <View className={rowClass}>
        {description}
        <QuantityStepper
          label={label}
          value={qty}
          min={0}
          max={MAX_LINE_QTY}
          onChange={(newQty) => onChangeQty(item, newQty)}
        />
      </View>
    );
  }
  return (
    <PressableArea
      accessibilityLabel={t('orders.form.add', { label })}
      accessibilityValue={{ text: fee }}
      accessibilityHint={note}
      onPress={() => onChangeQty(item, 1)}
      className={rowClass}
    >
      {description}
      <View className="mr-1 h-10 w-10 items-center justify-center rounded-full bg-primary-tint">
        <Icon name="plus" size={24} color="on-primary-tint" />
      </View>
    </PressableArea>
  );
}

interface FeeRowProps extends SizeRowProps {
  /** Neighbouring rows of one item form one card. */
  isFirstOfItem: boolean;
  isLastOfItem: boolean;
}

export const FeeRow = memo(function FeeRow({
  isFirstOfItem,
  isLastOfItem,
  ...sizeProps
}: FeeRowProps): ReactNode {
  return (
    <View>
      {isFirstOfItem && <ItemHeading item={sizeProps.item} />}
      <View className={clsx('bg-surface', isLastOfItem && 'rounded-b-card')}>
        <SizeRow {...sizeProps} />
      </View>
    </View>
  );
});
