import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { removeDuplicates } from '@holgabun/contracts/common/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ListGroup, PressableArea, Text } from '../../../components/ui';
import { formatFee, getSizeTexts } from '../../fee-picker/fee-text';
import { findSizeHelp, type SizeHelp } from '../../fee-picker/size-help';
import { formatLocalItemLabel, getTranslatedName } from '../../orders/order-text';

interface SizeRowsProps {
  rows: FeeItem[];
  tableRows: FeeItem[];
  onSelectRow: (row: FeeItem) => void;
  onOpenAssistant: (help: SizeHelp) => void;
}

function SizeRow({ row, onPress }: { row: FeeItem; onPress: () => void }): ReactNode {
  const { size, officialSize } = getSizeTexts(row);
  return (
    <PressableArea
      accessibilityLabel={formatLocalItemLabel(row)}
      accessibilityValue={{ text: formatFee(row.feeKrw) }}
      onPress={onPress}
      className="min-h-14 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-2"
    >
      <View className="shrink">
        <Text>{size}</Text>
        {officialSize !== undefined && (
          <Text variant="caption" color="muted">
            {officialSize}
          </Text>
        )}
      </View>
      <Text weight="bold" color="primary">
        {formatFee(row.feeKrw)}
      </Text>
    </PressableArea>
  );
}

/** `rows` share an item name. */
function SizeGroup({ rows, tableRows, onSelectRow, onOpenAssistant }: SizeRowsProps): ReactNode {
  const { t } = useTranslation();
  const help = findSizeHelp(rows, tableRows);
  const name = removeDuplicates(
    rows.slice(0, 1).flatMap((row) => [getTranslatedName(row) ?? row.itemName, row.itemName]),
  ).join(' · ');
  return (
    <View className="gap-2">
      <Text variant="label" color="muted" accessibilityRole="header">
        {name}
      </Text>
      <ListGroup>
        {rows.map((row) => (
          <SizeRow key={row.id} row={row} onPress={() => onSelectRow(row)} />
        ))}
        {help?.variants.some(({ axes }) => axes.length > 0) && (
          <Button
            label={t('fees.assistant.open')}
            accessibilityLabel={t('fees.assistant.openFor', { name })}
            variant="ghost"
            size="small"
            icon="ruler"
            onPress={() => onOpenAssistant(help)}
          />
        )}
      </ListGroup>
    </View>
  );
}

/** The ordinary kind is the one that the district calls so, or else the one with the most sizes. */
function rankGroup({ itemName, rows }: { itemName: string; rows: FeeItem[] }): number {
  return itemName.includes('일반') ? Number.MAX_SAFE_INTEGER : rows.length;
}

/** One card for each item name, with the ordinary kind first. */
export function SizeRows({ rows, ...groupProps }: SizeRowsProps): ReactNode {
  return removeDuplicates(rows.map((row) => row.itemName))
    .map((itemName) => ({ itemName, rows: rows.filter((row) => row.itemName === itemName) }))
    .sort((left, right) => rankGroup(right) - rankGroup(left))
    .map((group) => <SizeGroup key={group.itemName} rows={group.rows} {...groupProps} />);
}
