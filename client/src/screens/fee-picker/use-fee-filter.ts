import { countLineItems, type LineAmount } from '@holgabun/contracts/catalog/fee-lines';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { MAX_SEARCH_QUERY_LENGTH } from '@holgabun/contracts/common/fields';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/ui';
import { formatCategory } from '../orders/order-text';
import { createFeeCatalog, orderByHeading, searchByTitle } from './fee-catalog';
import { useDictionaryMatch } from './use-dictionary-match';

export interface PickedLine extends LineAmount {
  feeItemId: string;
}

interface Tab extends Option<string> {
  items: FeeItem[];
}

interface FeeFilterOptions {
  feeItems: FeeItem[];
  lines: readonly PickedLine[];
  initialQuery: string;
  initialTab: 'cart' | 'common';
}

interface FeeFilter {
  query: string;
  setQuery: (query: string) => void;
  /** Empty during a search, which covers the whole table. */
  tabs: Tab[];
  tabValue: string | undefined;
  setTabValue: (value: string) => void;
  visibleItems: FeeItem[];
  /** The dictionary may still add rows to `visibleItems`. */
  isMatching: boolean;
  isApplianceQuery: boolean;
}

export function useFeeFilter({
  feeItems,
  lines,
  initialQuery,
  initialTab,
}: FeeFilterOptions): FeeFilter {
  const { t } = useTranslation();
  const [prefilledQuery, setPrefilledQuery] = useState<string | undefined>(initialQuery);
  const [query, setQuery] = useState(initialQuery);
  const [chosenTabValue, setTabValue] = useState<string>(initialTab);
  const catalog = useMemo(() => createFeeCatalog(feeItems), [feeItems]);
  const searchText = useDeferredValue([...query.trim()].slice(0, MAX_SEARCH_QUERY_LENGTH).join(''));
  const match = useDictionaryMatch(feeItems[0]?.districtCode, searchText);
  const localResults = useMemo(() => {
    if (!searchText) {
      return undefined;
    }
    return searchText === prefilledQuery
      ? searchByTitle(catalog, searchText)
      : catalog.searchItems(searchText);
  }, [catalog, prefilledQuery, searchText]);

  const matchedItems = (match.result?.feeItemIds ?? []).flatMap(
    (id) => feeItems.find((item) => item.id === id) ?? [],
  );
  // The dictionary's rows load later and are appended, which avoids a layout shift.
  const results = localResults && [...new Set([...localResults, ...matchedItems])];
  const isApplianceQuery = match.result?.isAppliance ?? results?.[0]?.isAppliance ?? false;

  // Another screen's title, such as 기타 가구, is not a search that the user should see fail.
  if (
    !match.isLoading &&
    feeItems.length > 0 &&
    results?.length === 0 &&
    !isApplianceQuery &&
    query === prefilledQuery
  ) {
    setQuery('');
    setPrefilledQuery(undefined);
  }

  const listedLines = lines.filter((line) =>
    feeItems.some((item) => item.id === line.feeItemId && !item.isSurcharge),
  );
  const itemCount = listedLines.reduce((count, line) => count + countLineItems(line), 0);
  const cartItems = feeItems.filter((item) => lines.some((line) => line.feeItemId === item.id));
  const categoryTabs = catalog.categories.map((category) => ({
    value: `category/${category}`,
    label: catalog.categories.length > 1 ? formatCategory(category) : t('orders.form.allItems'),
    items: feeItems.filter((item) => item.category === category),
  }));
  const tabs = [
    { value: 'cart', label: t('orders.form.cart', { count: itemCount }), items: cartItems },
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
    visibleItems: orderByHeading(results ?? tab?.items ?? []),
    isMatching: match.isLoading,
    isApplianceQuery,
  };
}
