import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface PressableAreaProps extends Omit<PressableProps, 'onPress'> {
  accessibilityLabel: string;
  onPress: () => unknown;
}

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export function PressableArea({ className, onPress, ...props }: PressableAreaProps): ReactNode {
  return (
    <Pressable
      accessibilityRole="button"
      className={clsx('active:opacity-70', className)}
      onPress={() => void onPress()}
      {...props}
    />
  );
}
