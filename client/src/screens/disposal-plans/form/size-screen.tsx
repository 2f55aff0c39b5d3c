import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getItemIcon } from '../../../components/item-icons';
import { Badge, Button, RowIcon, Screen, Section, StepHeading } from '../../../components/ui';
import { useHardwareBack } from '../../../hooks/use-hardware-back';
import type { AssistedLine } from '../../fee-picker/assisted-lines';
import { SizeAssistantSheet } from '../../fee-picker/size-assistant-sheet';
import { findSizeHelp } from '../../fee-picker/size-help';
import { SampleFeesNotice } from '../../orders/new/cart-notices';
import { getLocalName } from '../plan-text';
import { FeeSearchScreen } from './fee-search-screen';
import { needsAssistant, type PlannedItem } from './planned-items';
import { SizeRows } from './size-rows';

interface SizeScreenProps {
  item: PlannedItem;
  /** The items whose size is not chosen, including this one. */
  remainingCount: number;
  address: AddressSnapshot;
  tableRows: FeeItem[];
  subheader: ReactNode;
  /** Gets the lines of one piece, or none to go without a sticker. */
  onSelect: (lines: AssistedLine[]) => void;
  onSplit: (() => void) | undefined;
  onBack: () => void;
}

/** Prompts for one item's size. One tap selects it, unless the fee needs the size assistant. */
export function SizeScreen(props: SizeScreenProps): ReactNode {
  const { item, remainingCount, address, tableRows, onSelect, onSplit } = props;
  const { feeRows, relatedFeeRows } = item;
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const [help, setHelp] = useState(() =>
    feeRows.every((row) => row.sizeRate) ? findSizeHelp(feeRows, tableRows) : undefined,
  );
  const name = getLocalName(item);
  const isListed = feeRows.length > 0;
  useHardwareBack(isSearching ? () => setIsSearching(false) : props.onBack);

  function selectRow(row: FeeItem): void {
    const rowHelp = needsAssistant(row, tableRows) && findSizeHelp([row], tableRows);
    if (rowHelp) {
      setHelp(rowHelp);
    } else {
      onSelect([{ row, qty: 1 }]);
    }
  }

  if (isSearching) {
    return (
      <FeeSearchScreen
        title={item.qty > 1 ? t('plans.size.onePiece', { name }) : name}
        address={address}
        onSelect={onSelect}
        onBack={() => setIsSearching(false)}
      />
    );
  }
  const rowProps = { tableRows, onSelectRow: selectRow, onOpenAssistant: setHelp };
  return (
    <Screen title={t('plans.title')} subheader={props.subheader} onBack={props.onBack}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-2">
          {remainingCount > 0 && (
            <Badge label={t('plans.size.remaining', { count: remainingCount })} />
          )}
          <StepHeading
            title={t('plans.size.title', { name })}
            description={t(isListed ? 'plans.size.description' : 'plans.size.unlisted')}
          />
        </View>
        <RowIcon icon={getItemIcon(item.name)} size="large" />
      </View>
      {tableRows.some((row) => row.isSample) && <SampleFeesNotice />}
      {onSplit && (
        <Button
          label={t('plans.size.split', { count: item.qty })}
          variant="secondary"
          size="small"
          icon="call-split"
          onPress={onSplit}
        />
      )}
      <SizeRows rows={feeRows} {...rowProps} />
      {relatedFeeRows.length > 0 && (
        <Section title={t('plans.size.related')}>
          <SizeRows rows={relatedFeeRows} {...rowProps} />
        </Section>
      )}
      <Button
        label={t('plans.size.search')}
        variant={isListed ? 'outline' : 'primary'}
        size="small"
        icon="magnify"
        onPress={() => setIsSearching(true)}
      />
      <Button
        label={t('plans.size.skip')}
        variant="ghost"
        size="small"
        onPress={() => onSelect([])}
      />
      {help && (
        <SizeAssistantSheet
          help={help}
          address={address}
          tableRows={tableRows}
          existingLines={[]}
          onSelect={onSelect}
          onClose={() => setHelp(undefined)}
        />
      )}
    </Screen>
  );
}
