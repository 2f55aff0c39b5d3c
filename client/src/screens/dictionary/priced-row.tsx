import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, PressableArea, RowIcon, Text, type Tone } from '../../components/ui';

interface PricedRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  /** An amount, or the action that yields one. */
  price?: string;
  /** Without it the row is disabled, and `description` says why. */
  onPress?: () => unknown;
}

export function PricedRow({
  icon,
  tone,
  title,
  description,
  price,
  onPress,
}: PricedRowProps): ReactNode {
  return (
    <PressableArea
      accessibilityLabel={title}
      accessibilityValue={{ text: price ? `${price}, ${description}` : description }}
      disabled={!onPress}
      onPress={() => onPress?.()}
      className="flex-row items-center gap-3 py-3.5 pl-4 pr-2.5"
    >
      <RowIcon icon={icon} tone={onPress ? tone : 'neutral'} size="small" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text weight="semibold" className="shrink">
            {title}
          </Text>
          <Text weight="bold" color="primary" className="shrink">
            {price}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {description}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" size={20} color="border-strong" />}
    </PressableArea>
  );
}
