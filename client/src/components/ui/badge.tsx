import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type Tone, TONE_STYLES } from './tones';

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactNode {
  const { fillClass, color } = TONE_STYLES[tone];
  // The outer row keeps the fill as narrow as the text, in a column as well as in a row.
  return (
    <View className="max-w-full flex-row">
      <View
        className={clsx('shrink flex-row items-center gap-1 rounded-lg px-2 py-0.5', fillClass)}
      >
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="caption" weight="semibold" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

export function formatBadgeCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) {
    return null;
  }
  return (
    <View className="min-w-5 items-center rounded-full bg-error px-1.5">
      <Text variant="caption" weight="bold" color="surface">
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}
