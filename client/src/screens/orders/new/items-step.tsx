import type { Address } from '@holgabun/contracts/addresses/addresses';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import type { UseQueryResult } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AddressField } from '../../../components/addresses/address-field';
import { ChipGroup, EmptyState, QueryBoundary, SearchField } from '../../../components/ui';
import { useAddresses } from '../../../hooks/use-addresses';
import { useRefreshControl } from '../../../hooks/use-refresh-control';
import { type Cart, setItemQty } from './cart';
import { SampleFeesNotice, UnavailableLinesNotice } from './cart-notices';
import { FeeRow } from './fee-row';
import { MissingFeeTable } from './missing-fee-table';
import type { OrderForm } from './order-draft';
import { useFeeFilter } from './use-fee-filter';

const NO_ITEMS: FeeItem[] = [];

interface ItemsStepProps {
  form: OrderForm;
  cart: Cart;
  address: Address | undefined;
  feeQuery: UseQueryResult<FeeItem[]>;
  isSearching: boolean;
  initialQuery?: string;
}

export function ItemsStep({
  form,
  cart,
  address,
  feeQuery,
  isSearching,
  initialQuery = '',
}: ItemsStepProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<FeeItem>>(null);
  const addressQuery = useAddresses();
  const refreshControl = useRefreshControl(address ? feeQuery.refetch : addressQuery.refetch);
  const feeItems = feeQuery.data ?? NO_ITEMS;
  const isCartInitiallySelected = form.getValues('items').length > 0;
  const { query, setQuery, tabs, tabValue, setTabValue, visibleItems } = useFeeFilter({
    feeItems,
    cart,
    initialQuery,
    isCartInitiallySelected,
  });
  const changeQty = useCallback(
    (item: FeeItem, qty: number) => setItemQty(form, item, qty),
    [form],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const header = (
    <View className={clsx('gap-3 pt-2', isSearching && 'hidden')}>
      {/* Hidden and not unmounted, because the field fills in the address. */}
      <View className={clsx(query !== '' && feeItems.length > 0 && 'hidden')}>
        <AddressField control={form.control} name="addressId" label={t('orders.address')} />
      </View>
      {feeItems.some((item) => item.isSample) && <SampleFeesNotice />}
      {feeItems.length > 0 && <UnavailableLinesNotice form={form} cart={cart} />}
      {tabs.length > 0 && (
        <View className="-mb-2 -mt-1">
          <ChipGroup
            label={t('orders.form.category')}
            options={tabs}
            value={tabValue}
            onChange={setTabValue}
            isScrollable
          />
        </View>
      )}
    </View>
  );

  function renderEmptyList(): ReactNode {
    if (!address) {
      return (
        <EmptyState
          illustration="location"
          title={t('orders.form.noAddressTitle')}
          message={t('orders.form.noAddressMessage')}
        />
      );
    }
    if (feeItems.length === 0) {
      return <MissingFeeTable address={address} />;
    }
    return (
      <EmptyState
        illustration="search"
        title={t('orders.form.noMatchTitle')}
        message={t('orders.form.noMatchMessage')}
        action={{ label: t('orders.form.browse'), onPress: () => setQuery('') }}
      />
    );
  }

  return (
    <>
      {feeItems.length > 0 && (
        <View className="px-gutter pb-2 pt-1">
          <SearchField
            label={t('orders.form.search')}
            placeholder={t('orders.form.searchPlaceholder')}
            value={query}
            onChange={setQuery}
          />
        </View>
      )}
      <FlatList
        ref={listRef}
        data={visibleItems}
        renderItem={({ item, index }) => (
          <FeeRow
            item={item}
            qty={cart.lines.find((line) => line.feeItemId === item.id)?.qty ?? 0}
            isFirstOfItem={visibleItems[index - 1]?.itemName !== item.itemName}
            isLastOfItem={visibleItems[index + 1]?.itemName !== item.itemName}
            onChangeQty={changeQty}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View className="grow pt-3">
            <QueryBoundary<unknown> query={address ? feeQuery : addressQuery}>
              {renderEmptyList}
            </QueryBoundary>
          </View>
        }
        refreshControl={refreshControl}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="grow px-gutter pb-6"
      />
    </>
  );
}
