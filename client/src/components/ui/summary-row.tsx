import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { Text } from './text';

interface SummaryRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export function SummaryRow({ label, value, isEmphasized }: SummaryRowProps): ReactNode {
  // With large text, a value that does not fit beside its label moves under it.
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      className={clsx(
        'flex-row items-baseline justify-between gap-x-4',
        isLargeText && 'flex-wrap',
      )}
    >
      <Text
        variant="label"
        weight={isEmphasized ? 'semibold' : 'regular'}
        color={isEmphasized ? 'foreground' : 'muted'}
        className={isLargeText ? 'shrink' : 'max-w-[55%]'}
      >
        {label}
      </Text>
      <Text
        variant={isEmphasized ? 'title' : 'label'}
        color={isEmphasized ? 'primary' : 'foreground'}
        className={isLargeText ? 'shrink' : 'flex-1 text-right'}
      >
        {value}
      </Text>
    </View>
  );
}
