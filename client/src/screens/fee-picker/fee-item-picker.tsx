import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import { findSurchargeWithoutBase, type LineAmount } from '@holgabun/contracts/catalog/fee-lines';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { clsx } from 'clsx';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ChipGroup, EmptyState, SearchField, Skeleton } from '../../components/ui';
import { useRefreshControl } from '../../hooks/use-refresh-control';
import { openTicketForm } from '../../utils/ticket-form-link';
import { EWasteNotice } from '../dictionary/e-waste-notice';
import type { AssistedLine } from './assisted-lines';
import { getHeadingKey } from './fee-catalog';
import { FeeRow } from './fee-row';
import { formatMeasuredItems } from './fee-text';
import { SizeAssistantSheet } from './size-assistant-sheet';
import { addAssistedAmount, type SizeHelp } from './size-help';
import { type PickedLine, useFeeFilter } from './use-fee-filter';

const NO_ITEMS: FeeItem[] = [];

interface FeeItemPickerProps {
  /** A saved address, or the snapshot in a record. */
  address: (AddressSnapshot & { id?: string }) | undefined;
  /** The table of the address's district. */
  feeItems: FeeItem[] | undefined;
  lines: readonly PickedLine[];
  /** A `qty` of 0 removes the line. One tap can call it for several rows. Keep it stable. */
  onChangeLine: (item: FeeItem, amount: LineAmount) => void;
  onRefresh: () => Promise<unknown>;
  /** Shows in place of the list while there are no `feeItems`. */
  placeholder: ReactNode;
  /** Scrolls with the list, and is hidden during a search. */
  header?: ReactNode;
  initialQuery?: string;
  initialTab?: 'cart' | 'common';
}

/** Searches and browses a fee table. It scrolls by itself, so its screen must not. */
export function FeeItemPicker({
  address,
  feeItems = NO_ITEMS,
  lines,
  onChangeLine,
  onRefresh,
  placeholder,
  header,
  initialQuery = '',
  initialTab = 'common',
}: FeeItemPickerProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<FeeItem>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [sizeHelp, setSizeHelp] = useState<SizeHelp>();
  const {
    query,
    setQuery,
    tabs,
    tabValue,
    setTabValue,
    visibleItems,
    isMatching,
    isApplianceQuery,
  } = useFeeFilter({ feeItems, lines, initialQuery, initialTab });
  const linesById = new Map(lines.map((line) => [line.feeItemId, line]));
  const pickedItems = feeItems.filter((item) => linesById.has(item.id));
  const headingKeys = visibleItems.map(getHeadingKey);
  const isSearching = feeItems.length > 0 && (isKeyboardVisible || query !== '');

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function addLines(assistedLines: AssistedLine[]): void {
    for (const { row, ...amount } of assistedLines) {
      onChangeLine(row, addAssistedAmount(linesById.get(row.id), amount));
    }
    setSizeHelp(undefined);
  }

  function renderEmptyList(): ReactNode {
    if (feeItems.length === 0) {
      return placeholder;
    }
    if (isMatching) {
      return <Skeleton className="h-32" />;
    }
    return (
      <EmptyState
        illustration="search"
        title={t(isApplianceQuery ? 'fees.unlistedAppliance.title' : 'orders.form.noMatchTitle')}
        message={t(
          isApplianceQuery ? 'fees.unlistedAppliance.message' : 'orders.form.noMatchMessage',
        )}
        action={{
          label: t('support.askWithPhoto'),
          onPress: () => openTicketForm({ addressId: address?.id, itemName: query }),
        }}
        secondaryAction={{ label: t('orders.form.browse'), onPress: () => setQuery('') }}
      />
    );
  }

  const listHeader = (
    <View className="gap-3 pt-2">
      {/* Hidden and not unmounted, because it can hold form fields. */}
      <View className={clsx('gap-3', isSearching && 'hidden')}>{header}</View>
      {isApplianceQuery && visibleItems.length === 0 && <EWasteNotice />}
      {tabs.length > 0 && !isKeyboardVisible && (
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
            qty={linesById.get(item.id)?.qty ?? 0}
            measuredText={formatMeasuredItems(linesById.get(item.id))}
            lacksBase={findSurchargeWithoutBase([item, ...pickedItems]) === 0}
            isFirstOfItem={headingKeys[index - 1] !== headingKeys[index]}
            isLastOfItem={headingKeys[index + 1] !== headingKeys[index]}
            tableRows={feeItems}
            onChangeLine={onChangeLine}
            onOpenAssistant={setSizeHelp}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<View className="grow pt-3">{renderEmptyList()}</View>}
        ListFooterComponent={
          isApplianceQuery && visibleItems.length > 0 ? (
            <View className="pt-3">
              <EWasteNotice />
            </View>
          ) : null
        }
        refreshControl={refreshControl}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="grow px-gutter pb-6"
      />
      {sizeHelp && address && (
        <SizeAssistantSheet
          help={sizeHelp}
          address={address}
          tableRows={feeItems}
          existingLines={lines}
          onSelect={addLines}
          onClose={() => setSizeHelp(undefined)}
        />
      )}
    </>
  );
}
