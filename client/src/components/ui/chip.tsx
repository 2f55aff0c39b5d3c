import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ChoiceProps } from './field';
import { Icon, type IconName } from './icon';
import { PressableArea } from './pressable-area';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const color = isSelected ? 'on-primary' : 'foreground';
  return (
    <PressableArea
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-touch max-w-full justify-center py-1"
    >
      <View
        className={clsx(
          'min-w-touch flex-row items-center justify-center gap-1.5 rounded-3xl border px-3.5 py-2',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={17} color={color} />}
        <Text
          variant="label"
          weight={isSelected ? 'semibold' : 'regular'}
          color={color}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </PressableArea>
  );
}

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** For screen readers only. */
  label: string;
  /** One row that scrolls from edge to edge of a screen with gutters, in place of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<const Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>): ReactNode {
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  if (!isScrollable) {
    return (
      <View accessibilityLabel={label} className="flex-row flex-wrap gap-x-2">
        {chips}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      accessibilityLabel={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter grow-0"
      contentContainerClassName="gap-2 px-gutter"
    >
      {chips}
    </ScrollView>
  );
}
