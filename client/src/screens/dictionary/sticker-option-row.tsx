import type { StickerOption } from '@holgabun/contracts/catalog/disposal-options';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/ui';
import { useOpenPrefilledForm } from '../../hooks/use-open-prefilled-form';
import type { Prefill } from '../../store/drafts';
import { formatFee } from '../fee-picker/fee-text';
import { useAddToOrder } from '../orders/new/use-add-to-order';
import { FeeChoices } from './fee-choices';
import { PricedRow } from './priced-row';

function formatFeeRange(t: TFunction, feeItems: FeeItem[]): string {
  const fees = feeItems.filter((feeItem) => !feeItem.isSurcharge).map((feeItem) => feeItem.feeKrw);
  const min = formatFee(Math.min(...fees));
  const max = formatFee(Math.max(...fees));
  return min === max ? min : t('dictionary.options.sticker.range', { min, max });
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
  const { feeStatus, feeItems, relatedFeeItems } = option;
  const { addressId } = prefill;
  const addToOrder = useAddToOrder(addressId);

  /** A surcharge needs a base row and a rate needs a size, which the form's list asks for. */
  function chooseFeeItem(feeItem: FeeItem): unknown {
    return feeItem.isSurcharge || feeItem.sizeRate
      ? openForm('order', { addressId, itemName: feeItem.itemName })
      : addToOrder(feeItem);
  }

  const sampleBadge = [...feeItems, ...relatedFeeItems].some((feeItem) => feeItem.isSample) && (
    <View className="px-4 pb-1.5">
      <Badge tone="warning" label={t('dictionary.options.sticker.sample')} />
    </View>
  );
  const relatedChoices = (
    <FeeChoices
      title={t('dictionary.options.sticker.related')}
      feeItems={relatedFeeItems}
      onChoose={chooseFeeItem}
    />
  );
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
            onPress={() => openForm('order', prefill)}
          />
          {sampleBadge}
          <FeeChoices feeItems={feeItems} onChoose={chooseFeeItem} />
          {relatedChoices}
        </>
      );
    case 'item_unlisted':
      return (
        <>
          <PricedRow
            {...rowProps}
            price={t('dictionary.options.sticker.openFeeList')}
            onPress={() => openForm('order', { addressId })}
          />
          {sampleBadge}
          {relatedChoices}
        </>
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
