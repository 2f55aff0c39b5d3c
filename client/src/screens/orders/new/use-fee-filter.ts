import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { MAX_SEARCH_QUERY_LENGTH } from '@holgabun/contracts/common/fields';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components/ui';
import { formatCategory } from '../order-text';
import type { Cart } from './cart';
import { createFeeCatalog, searchByTitle } from './fee-catalog';

interface Tab extends Option<string> {
  items: FeeItem[];
}

interface FeeFilterOptions {
  feeItems: FeeItem[];
  cart: Cart;
  initialQuery: string;
  isCartInitiallySelected: boolean;
}

interface FeeFilter {
  query: string;
  setQuery: (query: string) => void;
  /** Empty during a search, which covers the whole table. */
  tabs: Tab[];
  tabValue: string | undefined;
  setTabValue: (value: string) => void;
  visibleItems: FeeItem[];
}

export function useFeeFilter({
  feeItems,
  cart,
  initialQuery,
  isCartInitiallySelected,
}: FeeFilterOptions): FeeFilter {
  const { t } = useTranslation();
  const [prefilledQuery] = useState(initialQuery);
  const [query, setQuery] = useState(initialQuery);
  const [chosenTabValue, setTabValue] = useState(isCartInitiallySelected ? 'cart' : 'common');
  const catalog = useMemo(() => createFeeCatalog(feeItems), [feeItems]);
  const searchText = useDeferredValue(query.trim().slice(0, MAX_SEARCH_QUERY_LENGTH));
  const results = useMemo(() => {
    if (!searchText) {
      return undefined;
    }
    return searchText === prefilledQuery
      ? searchByTitle(catalog, searchText)
      : catalog.searchItems(searchText);
  }, [catalog, prefilledQuery, searchText]);

  const cartItems = feeItems.filter((item) =>
    cart.lines.some((line) => line.feeItemId === item.id),
  );
  const categoryTabs = catalog.categories.map((category) => ({
    value: `category/${category}`,
    label: catalog.categories.length > 1 ? formatCategory(category) : t('orders.form.allItems'),
    items: feeItems.filter((item) => item.category === category),
  }));
  const tabs = [
    { value: 'cart', label: t('orders.form.cart', { count: cart.itemCount }), items: cartItems },
    { value: 'common', label: t('orders.form.commonItems'), items: catalog.commonItems },
    ...categoryTabs,
  ].filter(({ items }) => items.length > 0);
  const tab =
    tabs.find(({ value }) => value === chosenTabValue) ??
    tabs.find(({ value }) => value !== 'cart');

  // Otherwise the list would jump back to an emptied cart when the next item is added.
  if (tab && tab.value !== chosenTabValue) {
    setTabValue(tab.value);
  }

  return {
    query,
    setQuery,
    tabs: results ? [] : tabs,
    tabValue: tab?.value,
    setTabValue,
    visibleItems: results ?? tab?.items ?? [],
  };
}
