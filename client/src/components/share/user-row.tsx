import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui';
import { UserAvatar } from './user-avatar';

interface UserRowProps {
  name: string | null;
  caption: string;
  trailing?: ReactNode;
}

export function UserRow({ name, caption, trailing }: UserRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <UserAvatar name={name} />
      <View className="flex-1">
        <Text variant="label">{name ?? t('common.deletedUser')}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
