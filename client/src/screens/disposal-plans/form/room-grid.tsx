import type { NamedEntry } from '@holgabun/contracts/disposal-plans/proposals';
import { ROOMS } from '@holgabun/contracts/disposal-plans/rooms';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getItemIcon } from '../../../components/item-icons';
import { Icon, PressableArea, Section, Text } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/use-is-large-text';
import { countPieces, formatPlanItem, getLocalName } from '../plan-text';
import type { DraftItem } from './plan-draft';

type CheckHandler = (entry: NamedEntry, isChecked: boolean) => void;

interface EntryTileProps {
  entry: NamedEntry;
  qty: number;
  onCheck: CheckHandler;
}

const EntryTile = memo(function EntryTile({ entry, qty, onCheck }: EntryTileProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isChecked = qty > 0;
  const color = isChecked ? 'on-primary-tint' : 'foreground';
  return (
    <PressableArea
      accessibilityRole="checkbox"
      accessibilityLabel={getLocalName(entry)}
      aria-checked={isChecked}
      onPress={() => onCheck(entry, !isChecked)}
      className={clsx(
        'items-center rounded-card border-2',
        isChecked ? 'border-primary bg-primary-tint' : 'border-border bg-surface',
        isLargeText ? 'w-full flex-row gap-3 p-3' : 'grow basis-[30%] gap-1 px-1 py-3',
      )}
    >
      <Icon name={getItemIcon(entry.name)} size={30} color={isChecked ? color : 'muted'} />
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        className={isLargeText ? 'flex-1' : 'text-center'}
      >
        {formatPlanItem({ ...entry, qty })}
      </Text>
      {isChecked && (
        <View className={clsx(!isLargeText && 'absolute right-1 top-1')}>
          <Icon name="check-circle" size={18} color="primary" />
        </View>
      )}
    </PressableArea>
  );
});

/** Keep `onCheck` stable, so that a tap renders only its own tile. */
export function RoomGrid({
  items,
  onCheck,
}: {
  items: DraftItem[];
  onCheck: CheckHandler;
}): ReactNode {
  const { t } = useTranslation();
  return ROOMS.map(({ name, entries }) => (
    <Section key={name} title={t(`plans.rooms.${name}`)}>
      <View className="flex-row flex-wrap gap-2">
        {entries.map((entry) => (
          <EntryTile
            key={entry.entryId}
            entry={entry}
            qty={countPieces(items.filter((item) => item.entryId === entry.entryId))}
            onCheck={onCheck}
          />
        ))}
      </View>
    </Section>
  ));
}
