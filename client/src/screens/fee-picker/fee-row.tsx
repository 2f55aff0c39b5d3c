import type { LineAmount } from '@holgabun/contracts/catalog/fee-lines';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { MAX_LINE_QTY } from '@holgabun/contracts/orders/order-rules';
import { clsx } from 'clsx';
import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getItemIcon } from '../../components/item-icons';
import {
  Badge,
  Button,
  Icon,
  IconButton,
  PressableArea,
  QuantityStepper,
  RowIcon,
  Text,
} from '../../components/ui';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { formatLocalItemLabel, getTranslatedName } from '../orders/order-text';
import { formatFee, getSizeTexts } from './fee-text';
import { findSizeHelp, type SizeHelp } from './size-help';
import { getHeadingKey } from './fee-catalog';

function ItemHeading({ item }: { item: FeeItem }): ReactNode {
  const { t } = useTranslation();
  const translatedName = getTranslatedName(item);
  return (
    <View className="mt-3 flex-row items-center gap-3 rounded-t-card bg-surface px-4 py-3">
      <RowIcon icon={getItemIcon(item.itemName, item.category)} size="small" />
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

interface AssistantButtonProps {
  item: FeeItem;
  tableRows: FeeItem[];
  onOpenAssistant: (help: SizeHelp) => void;
}

function AssistantButton({ item, tableRows, onOpenAssistant }: AssistantButtonProps): ReactNode {
  const { t } = useTranslation();
  const headingKey = getHeadingKey(item);
  const help = useMemo(() => {
    const cardRows = tableRows.filter((row) => getHeadingKey(row) === headingKey);
    return findSizeHelp(cardRows, tableRows);
  }, [headingKey, tableRows]);
  return (
    help && (
      <View className="px-4 pb-3">
        <Button
          label={t('fees.assistant.open')}
          accessibilityLabel={t('fees.assistant.openFor', {
            name: getTranslatedName(item) ?? item.itemName,
          })}
          variant="secondary"
          size="small"
          icon="ruler"
          onPress={() => onOpenAssistant(help)}
        />
      </View>
    )
  );
}

interface SizeRowProps {
  item: FeeItem;
  qty: number;
  /** A string, because the form clones the measurement on each change, which would defeat `memo`. */
  measuredText: string | undefined;
  /** The row is a surcharge, and no base row of its item is chosen. */
  lacksBase: boolean;
  onChangeLine: (item: FeeItem, amount: LineAmount) => void;
}

function SizeRow({ item, qty, measuredText, lacksBase, onChangeLine }: SizeRowProps): ReactNode {
  const { t } = useTranslation();
  const label = formatLocalItemLabel(item);
  const { size, officialSize } = getSizeTexts(item);
  const fee = formatFee(item.feeKrw);
  const note = [
    lacksBase && t('fees.surchargeNote'),
    item.hasSeveralFees && t('orders.form.severalFees'),
    item.sizeRate && qty > 0 && !measuredText && !item.isSurcharge && t('fees.rateNote'),
  ].find((text) => typeof text === 'string');
  // Beside the stepper, large text would break the fee across lines.
  const isStacked = useIsLargeText() && qty > 0 && !measuredText;
  const rowClass = clsx(
    'mx-4 min-h-[68px] gap-3 border-t border-border py-2',
    !isStacked && 'flex-row items-center',
  );

  const description = (
    <View className={clsx(!isStacked && 'flex-1')}>
      <Text variant="label" weight="regular">
        {size}
      </Text>
      {officialSize !== undefined && (
        <Text variant="caption" color="muted">
          {officialSize}
        </Text>
      )}
      <Text variant="label" weight="bold" color={qty > 0 ? 'primary' : 'foreground'}>
        {measuredText ? `${fee} × ${qty}` : fee}
      </Text>
      {measuredText !== undefined && (
        <Text variant="caption" color="primary">
          {measuredText}
        </Text>
      )}
      {note !== undefined && (
        <Text variant="caption" color="warning">
          {note}
        </Text>
      )}
    </View>
  );

  if (measuredText) {
    return (
      <View className={rowClass}>
        {description}
        <IconButton
          icon="trash-can-outline"
          color="muted"
          accessibilityLabel={t('fees.remove', { label })}
          onPress={() => onChangeLine(item, { qty: 0 })}
        />
      </View>
    );
  }
  if (qty > 0) {
    return (
      <View className={rowClass}>
        {description}
        <QuantityStepper
          label={label}
          value={qty}
          min={0}
          max={MAX_LINE_QTY}
          onChange={(newQty) => onChangeLine(item, { qty: newQty })}
        />
      </View>
    );
  }
  if (lacksBase) {
    return (
      <View accessible className={rowClass}>
        {description}
      </View>
    );
  }
  return (
    <PressableArea
      accessibilityLabel={t('orders.form.add', { label })}
      accessibilityValue={{ text: fee }}
      accessibilityHint={note}
      onPress={() => onChangeLine(item, { qty: 1 })}
      className={rowClass}
    >
      {description}
      <View className="mr-1 h-10 w-10 items-center justify-center rounded-full bg-primary-tint">
        <Icon name="plus" size={24} color="on-primary-tint" />
      </View>
    </PressableArea>
  );
}

interface FeeRowProps extends SizeRowProps, AssistantButtonProps {
  /** Neighbouring rows of one item form one card. */
  isFirstOfItem: boolean;
  isLastOfItem: boolean;
}

export const FeeRow = memo(function FeeRow({
  isFirstOfItem,
  isLastOfItem,
  tableRows,
  onOpenAssistant,
  ...sizeProps
}: FeeRowProps): ReactNode {
  return (
    <View>
      {isFirstOfItem && <ItemHeading item={sizeProps.item} />}
      <View className={clsx('bg-surface', isLastOfItem && 'rounded-b-card')}>
        {isFirstOfItem && (
          <AssistantButton
            item={sizeProps.item}
            tableRows={tableRows}
            onOpenAssistant={onOpenAssistant}
          />
        )}
        <SizeRow {...sizeProps} />
      </View>
    </View>
  );
});
