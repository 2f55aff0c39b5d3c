import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '../../context/theme-context';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { Text } from './text';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  /** Disables the switch, and shows in place of `description`. */
  disabledReason?: string;
}

export function SwitchRow({
  label,
  value,
  onChange,
  description,
  disabledReason,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const caption = disabledReason ?? description;
  // With large text, the caption takes the whole width, under the switch.
  const isLargeText = useIsLargeText();
  const captionText = Boolean(caption) && (
    <Text variant="caption" color="muted">
      {caption}
    </Text>
  );
  return (
    <View>
      <View className="min-h-touch flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="label">{label}</Text>
          {!isLargeText && captionText}
        </View>
        <Switch
          accessibilityLabel={label}
          accessibilityHint={caption}
          aria-disabled={Boolean(disabledReason)}
          disabled={Boolean(disabledReason)}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors['border-strong'], true: colors.primary }}
          thumbColor={colors['on-gradient']}
        />
      </View>
      {isLargeText && captionText}
    </View>
  );
}
