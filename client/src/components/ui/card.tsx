import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { type AccessibilityValue, View } from 'react-native';
import { PressableArea } from './pressable-area';

interface BaseCardProps {
  children: ReactNode;
  className?: string;
  isPadded?: boolean;
}

type CardProps = BaseCardProps &
  (
    | {
        onPress: () => unknown;
        accessibilityLabel: string;
        accessibilityValue?: AccessibilityValue;
      }
    | { onPress?: undefined }
  );

export function Card(props: CardProps): ReactNode {
  const { children, isPadded = true } = props;
  const className = clsx(
    'overflow-hidden rounded-card border border-border bg-surface',
    isPadded && 'gap-3 p-4',
    props.className,
  );

  if (!props.onPress) {
    return <View className={className}>{children}</View>;
  }
  return (
    <PressableArea
      accessibilityLabel={props.accessibilityLabel}
      accessibilityValue={props.accessibilityValue}
      onPress={props.onPress}
      className={className}
    >
      {children}
    </PressableArea>
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}
