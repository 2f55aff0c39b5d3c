import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { Card, type FormFieldProps, QuantityStepper, Text } from '../ui';

interface CountFieldProps<Input extends FieldValues, Output> extends FormFieldProps<Input, Output> {
  label: string;
  hint: string;
  max: number;
}

/** The number of bags or boxes. */
export function CountField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  max,
}: CountFieldProps<Input, Output>): ReactNode {
  const isLargeText = useIsLargeText();
  const { field } = useController({ control, name });
  return (
    <Card className={clsx(!isLargeText && 'flex-row items-center')}>
      <View className={clsx('gap-0.5', !isLargeText && 'flex-1')}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      </View>
      <QuantityStepper
        label={label}
        value={field.value}
        onChange={field.onChange}
        min={1}
        max={max}
      />
    </Card>
  );
}
