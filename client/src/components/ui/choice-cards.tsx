import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { type ChoiceProps, Field, type FieldProps, type Option } from './field';
import { Icon, RowIcon } from './icon';
import { PressableArea } from './pressable-area';
import { Text } from './text';

interface ChoiceCardProps {
  option: Option<unknown>;
  isSelected: boolean;
  isHalfWidth: boolean;
  onPress: () => void;
}

function ChoiceCard({ option, isSelected, isHalfWidth, onPress }: ChoiceCardProps): ReactNode {
  const isStacked = isHalfWidth && option.icon !== undefined;
  return (
    <PressableArea
      accessibilityRole="radio"
      accessibilityLabel={option.label}
      accessibilityHint={option.description}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'min-h-touch gap-3 rounded-card border-2 bg-surface p-3.5',
        isSelected ? 'border-primary' : 'border-border',
        isHalfWidth && 'grow basis-2/5',
        !isStacked && 'flex-row items-center',
      )}
    >
      {option.icon && <RowIcon icon={option.icon} tone={isSelected ? 'primary' : 'neutral'} />}
      <View className={clsx('gap-0.5', !isStacked && 'flex-1')}>
        <Text weight="semibold">{option.label}</Text>
        {Boolean(option.description) && (
          <Text variant="caption" color="muted">
            {option.description}
          </Text>
        )}
      </View>
      <View className={clsx(isStacked && 'absolute right-3 top-3')}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primary' : 'border-strong'}
        />
      </View>
    </PressableArea>
  );
}

interface ChoiceCardsProps<Value> extends FieldProps, ChoiceProps<Value> {
  columnCount?: 1 | 2;
}

export function ChoiceCards<const Value>({
  options,
  value,
  onChange,
  columnCount = 1,
  ...fieldProps
}: ChoiceCardsProps<Value>): ReactNode {
  const isLargeText = useIsLargeText();
  const hasTwoColumns = columnCount === 2 && !isLargeText;
  return (
    <Field {...fieldProps}>
      <View
        accessibilityRole="radiogroup"
        className={clsx('gap-2.5', hasTwoColumns && 'flex-row flex-wrap')}
      >
        {options.map((option) => (
          <ChoiceCard
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            isHalfWidth={hasTwoColumns}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
