import type { FeeRow } from '@holgabun/contracts/catalog/fees';
import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text } from '../../components/ui';
import { useAddresses } from '../../hooks/use-addresses';
import { useFeeItems } from '../../hooks/use-fee-items';
import { useOpenPrefilledForm } from '../../hooks/use-open-prefilled-form';
import { getLanguage } from '../../localization/i18n';
import { formatFee, getSizeTexts } from '../fee-picker/fee-text';
import { useAddToOrder } from '../orders/new/use-add-to-order';

interface SuggestedFeeCardProps {
  suggestedRow: FeeRow;
  ticketAddressId: string | null;
}

/** Shows the row as the district's table has it now, because the fee can change after the answer. */
export function SuggestedFeeCard({
  suggestedRow,
  ticketAddressId,
}: SuggestedFeeCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addressesQuery = useAddresses();
  const feeItemsQuery = useFeeItems(suggestedRow.districtCode);
  const districtAddresses = addressesQuery.data?.filter(
    ({ districtCode }) => districtCode === suggestedRow.districtCode,
  );
  const address =
    districtAddresses?.find(({ id }) => id === ticketAddressId) ?? districtAddresses?.[0];
  const addToOrder = useAddToOrder(address?.id);
  const openForm = useOpenPrefilledForm();

  const currentItem = feeItemsQuery.data?.find(({ id }) => id === suggestedRow.id);
  const item = currentItem ?? { ...suggestedRow, englishName: null, englishSizeLabel: null };
  const name =
    getLanguage() === 'en' && item.englishName
      ? `${item.englishName} (${item.itemName})`
      : item.itemName;

  /** The form that led to this ticket would otherwise still hold the cart after it is paid. */
  function closeEarlierOrderForm(): void {
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.name !== 'orders/new');
      return { type: 'RESET', payload: { ...state, routes, index: routes.length - 1 } };
    });
  }

  /** The form's list asks for the base row of a surcharge, the size of a rate, or a replaced row. */
  function addItem(): Promise<void> {
    closeEarlierOrderForm();
    return currentItem && !currentItem.isSurcharge && !currentItem.sizeRate
      ? addToOrder(currentItem)
      : openForm('order', { addressId: address?.id, itemName: item.itemName });
  }

  return (
    <Card className="mt-2">
      <View className="gap-0.5">
        <Text variant="caption" color="primary">
          {t('support.suggestion.title')}
        </Text>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="heading" className="shrink">
            {name}
          </Text>
          <Text variant="heading">{formatFee(item.feeKrw)}</Text>
        </View>
        <Text color="muted">{getSizeTexts(item).size}</Text>
      </View>
      <Button
        size="small"
        icon="plus"
        label={t('support.suggestion.add')}
        isLoading={addressesQuery.isLoading || feeItemsQuery.isLoading}
        disabledReason={
          districtAddresses?.length === 0 ? t('support.suggestion.noAddress') : undefined
        }
        onPress={addItem}
      />
    </Card>
  );
}
