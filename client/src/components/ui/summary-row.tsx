import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface SummaryRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export function SummaryRow({ label, value, isEmphasized }: SummaryRowProps): ReactNode {
  return (
    <View accessible className="flex-row items-baseline justify-between gap-4">
      <Text
        variant="label"
        weight={isEmphasized ? 'semibold' : 'regular'}
        color={isEmphasized ? 'foreground' : 'muted'}
        className="max-w-[55%]"
      >
        {label}
      </Text>
      <Text
        variant={isEmphasized ? 'title' : 'label'}
        color={isEmphasized ? 'primary' : 'foreground'}
        className="flex-1 text-right"
      >
        {value}
      </Text>
    </View>
  );
}
