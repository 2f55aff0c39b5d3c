import type { StickerOption } from '@holgabun/contracts/catalog/disposal-options';
import type { FeeRow } from '@holgabun/contracts/catalog/fees';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Icon, Notice, PressableArea, Text } from '../../components/ui';
import { useOpenPrefilledForm } from '../../hooks/use-open-prefilled-form';
import { formatMoney } from '../../localization/formatters';
import type { Prefill } from '../../store/drafts';
import { useAddToOrder } from '../orders/new/use-add-to-order';
import { formatItemLabel, getTranslatedSize } from '../orders/order-text';
import { PricedRow } from './priced-row';

const COLLAPSED_SIZE_COUNT = 4;

function formatFee(t: TFunction, feeKrw: number): string {
  return feeKrw === 0 ? t('dictionary.options.free') : formatMoney(feeKrw);
}

function formatFeeRange(t: TFunction, feeItems: FeeRow[]): string {
  const fees = feeItems.map((feeItem) => feeItem.feeKrw);
  const min = formatFee(t, Math.min(...fees));
  const max = formatFee(t, Math.max(...fees));
  return min === max ? min : t('dictionary.options.sticker.range', { min, max });
}

interface SizeChoicesProps {
  option: StickerOption;
  onChoose: (feeItem: FeeRow) => unknown;
}

function SizeChoices({ option, onChoose }: SizeChoicesProps): ReactNode {
  const { feeItems, hasSeveralFees } = option;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? feeItems : feeItems.slice(0, COLLAPSED_SIZE_COUNT);

  return (
    <View className="gap-1.5 px-4 pb-4">
      {feeItems.some((feeItem) => feeItem.isSample) && (
        <Badge tone="warning" label={t('dictionary.options.sticker.sample')} />
      )}
      {visibleItems.map((feeItem) => {
        const officialLabel = formatItemLabel(feeItem);
        const translatedSize = getTranslatedSize(feeItem);
        const label = translatedSize ? `${translatedSize} (${feeItem.itemName})` : officialLabel;
        const fee = formatFee(t, feeItem.feeKrw);
        return (
          <PressableArea
            key={feeItem.id}
            accessibilityLabel={`${label}, ${fee}`}
            onPress={() => onChoose(feeItem)}
            className="min-h-touch flex-row items-center gap-2 rounded-xl bg-background py-2 pl-3.5 pr-2"
          >
            <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
              <Text variant="label" weight="regular" className="shrink">
                {label}
              </Text>
              <Text variant="label" weight="bold">
                {fee}
              </Text>
            </View>
            <Icon name="chevron-right" size={18} color="border-strong" />
          </PressableArea>
        );
      })}
      {visibleItems.length < feeItems.length && (
        <Button
          variant="ghost"
          size="small"
          label={t('dictionary.options.sticker.showAll', { count: feeItems.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {hasSeveralFees && (
        <Notice tone="warning" message={t('dictionary.options.sticker.severalFees')} />
      )}
    </View>
  );
}

interface StickerOptionRowProps {
  option: StickerOption;
  prefill: Prefill;
  districtName: string;
}

export function StickerOptionRow({
  option,
  prefill,
  districtName,
}: StickerOptionRowProps): ReactNode {
  const { t } = useTranslation();
  const openForm = useOpenPrefilledForm();
  const { feeStatus, feeItems } = option;
  const { addressId } = prefill;
  const onlyFeeItem = feeItems.length === 1 ? feeItems[0] : undefined;
  const addToOrder = useAddToOrder(addressId);

  const rowProps = {
    icon: 'sticker-text-outline',
    tone: 'info',
    title: t('dictionary.options.sticker.title'),
    description: t(`dictionary.options.sticker.${feeStatus}`, { district: districtName }),
  } as const;

  switch (feeStatus) {
    case 'listed':
      return (
        <>
          <PricedRow
            {...rowProps}
            price={formatFeeRange(t, feeItems)}
            onPress={() => (onlyFeeItem ? addToOrder(onlyFeeItem) : openForm('order', prefill))}
          />
          <SizeChoices option={option} onChoose={addToOrder} />
        </>
      );
    case 'item_unlisted':
      return (
        <PricedRow
          {...rowProps}
          price={t('dictionary.options.sticker.openFeeList')}
          onPress={() => openForm('order', { addressId })}
        />
      );
    case 'address_missing':
      return (
        <PricedRow
          {...rowProps}
          price={t('dictionary.options.sticker.addAddress')}
          onPress={() => router.push('/addresses/new')}
        />
      );
    case 'table_missing':
      return <PricedRow {...rowProps} />;
  }
}
