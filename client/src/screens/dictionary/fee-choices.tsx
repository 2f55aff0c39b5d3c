import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Notice, PressableArea, Text } from '../../components/ui';
import { formatFee } from '../fee-picker/fee-text';
import { formatItemLabel, formatLocalItemLabel } from '../orders/order-text';

const COLLAPSED_ROW_COUNT = 4;

interface ChoiceProps {
  onChoose: (feeItem: FeeItem) => unknown;
}

function FeeChoice({ feeItem, onChoose }: ChoiceProps & { feeItem: FeeItem }): ReactNode {
  const { t } = useTranslation();
  const officialLabel = formatItemLabel(feeItem);
  const label = formatLocalItemLabel(feeItem);
  const amount = formatFee(feeItem.feeKrw);
  const fee = feeItem.isSurcharge ? t('dictionary.options.sticker.surcharge', { amount }) : amount;

  return (
    <PressableArea
      accessibilityLabel={`${label}, ${fee}`}
      onPress={() => onChoose(feeItem)}
      className="min-h-touch flex-row items-center gap-2 rounded-xl bg-background py-2 pl-3.5 pr-2"
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink">
          <Text variant="label" weight="regular">
            {label}
          </Text>
          {label !== officialLabel && (
            <Text variant="caption" color="muted" accessibilityLanguage="ko">
              {officialLabel}
            </Text>
          )}
        </View>
        <Text variant="label" weight="bold">
          {fee}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} color="border-strong" />
    </PressableArea>
  );
}

interface FeeChoicesProps extends ChoiceProps {
  feeItems: FeeItem[];
  title?: string;
}

export function FeeChoices({ feeItems, title, onChoose }: FeeChoicesProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? feeItems : feeItems.slice(0, COLLAPSED_ROW_COUNT);

  if (feeItems.length === 0) {
    return null;
  }
  return (
    <View className="gap-1.5 px-4 pb-4">
      {title !== undefined && (
        <Text variant="label" color="muted" accessibilityRole="header">
          {title}
        </Text>
      )}
      {visibleItems.map((feeItem) => (
        <FeeChoice key={feeItem.id} feeItem={feeItem} onChoose={onChoose} />
      ))}
      {visibleItems.length < feeItems.length && (
        <Button
          variant="ghost"
          size="small"
          label={t('dictionary.options.sticker.showAll', { count: feeItems.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {visibleItems.some((feeItem) => feeItem.hasSeveralFees) && (
        <Notice tone="warning" message={t('dictionary.options.sticker.severalFees')} />
      )}
    </View>
  );
}
