import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldErrorText } from './field';
import { Icon } from './icon';
import { PressableArea } from './pressable-area';
import { Text } from './text';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  error?: string;
}

export function Checkbox({ label, value, onChange, description, error }: CheckboxProps): ReactNode {
  return (
    <View className="gap-1">
      <PressableArea
        accessibilityRole="checkbox"
        accessibilityLabel={label}
        accessibilityHint={description}
        aria-checked={value}
        onPress={() => onChange(!value)}
        className={clsx('min-h-touch flex-row gap-3', description ? 'items-start' : 'items-center')}
      >
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={value ? 'primary' : 'border-strong'}
        />
        <View className="flex-1 gap-0.5 py-0.5">
          <Text variant="label">{label}</Text>
          {Boolean(description) && (
            <Text variant="caption" color="muted">
              {description}
            </Text>
          )}
        </View>
      </PressableArea>
      <FieldErrorText error={error} />
    </View>
  );
}
