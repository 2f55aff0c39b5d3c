import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type Action, TextLink } from './text-link';
import { type Tone, TONE_STYLES } from './tones';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'lightbulb-on-outline',
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps): ReactNode {
  const { fillClass, color } = TONE_STYLES[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <View className={clsx('flex-row gap-2.5 rounded-card p-3.5', fillClass)}>
      {!isLargeText && <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={color} />}
      <View className="flex-1 items-start gap-1">
        {Boolean(title) && (
          <Text variant="label" weight="bold" color={color}>
            {title}
          </Text>
        )}
        <Text variant="label" weight="regular" color={color}>
          {message}
        </Text>
        {action && <TextLink {...action} color={color} />}
      </View>
    </View>
  );
}
