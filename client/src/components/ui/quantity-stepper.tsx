import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { IconButton } from './button';
import { Text } from './text';

interface QuantityStepperProps {
  /** For screen readers only. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
}

export function QuantityStepper({
  label,
  value,
  onChange,
  min,
  max,
}: QuantityStepperProps): ReactNode {
  const { t } = useTranslation();

  function changeValue(newValue: number): void {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(`${label} ${newValue}`);
  }

  return (
    <View className="flex-row">
      <View className="flex-row items-center rounded-full border border-border bg-surface">
        <IconButton
          icon="minus"
          color="primary"
          accessibilityLabel={t('common.input.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <Text
          variant="heading"
          accessibilityLabel={`${label} ${value}`}
          className="min-w-6 text-center"
        >
          {value}
        </Text>
        <IconButton
          icon="plus"
          color="primary"
          accessibilityLabel={t('common.input.increase', { label })}
          isDisabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </View>
  );
}
