import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '../../context/theme-context';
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
  return (
    <View className="min-h-touch flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text variant="label">{label}</Text>
        {Boolean(caption) && (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        )}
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
  );
}
