import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../hooks/use-is-large-text';
import { formatMoney } from '../localization/formatters';
import { GradientPanel, Icon, type IconName, Text } from './ui';

interface StatusPanelProps {
  icon: IconName;
  title: string;
  message: string;
  /** `current` counts the steps that are reached. */
  progress?: { current: number; total: number };
  amountKrw?: number;
}

export function StatusPanel({
  icon,
  title,
  message,
  progress,
  amountKrw,
}: StatusPanelProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <GradientPanel accessible className="gap-3 rounded-card p-5">
      <View className="flex-row items-center gap-2.5">
        {!isLargeText && <Icon name={icon} size={28} color="on-gradient" />}
        <Text variant="title" color="on-gradient" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="label" weight="regular" color="on-gradient">
        {message}
      </Text>
      {amountKrw !== undefined && (
        <Text variant="title" color="on-gradient">
          {formatMoney(amountKrw)}
        </Text>
      )}
      {progress && (
        <View className="flex-row gap-1.5 pt-1">
          {Array.from({ length: progress.total }, (_value, index) => (
            <View
              key={index}
              className={clsx(
                'h-1.5 flex-1 rounded-full bg-on-gradient',
                index >= progress.current && 'opacity-25',
              )}
            />
          ))}
        </View>
      )}
    </GradientPanel>
  );
}
