import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import type { ChoiceProps } from './field';
import { PressableArea } from './pressable-area';
import { Text } from './text';

/** `label` is for screen readers only. */
export function SegmentedControl<const Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }): ReactNode {
  // Equal widths would break a word of large text, so there the segments wrap.
  const widthClass = useIsLargeText() ? 'grow' : 'flex-1';
  return (
    <View
      accessibilityRole="tablist"
      accessibilityLabel={label}
      className="flex-row flex-wrap rounded-card bg-neutral-tint"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={String(option.value)}
            accessibilityRole="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx('min-h-touch p-1', widthClass)}
          >
            <View
              // Android drops the radius of a flattened view that later gains a background.
              collapsable={false}
              className={clsx('grow justify-center rounded-xl p-1', isSelected && 'bg-surface')}
            >
              <Text
                variant="label"
                weight={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'foreground' : 'neutral'}
                maxFontSizeMultiplier={1.5}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
}
