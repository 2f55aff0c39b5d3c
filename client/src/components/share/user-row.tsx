import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { formatUserName } from '../../localization/messages';
import { Text } from '../ui';
import { UserAvatar } from './user-avatar';

interface UserRowProps {
  name: string | null;
  caption: string;
  trailing?: ReactNode;
}

export function UserRow({ name, caption, trailing }: UserRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-center gap-3">
      {!isLargeText && <UserAvatar name={name} />}
      <View className="flex-1">
        <Text variant="label">{formatUserName(name)}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
