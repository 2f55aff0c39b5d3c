import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../ui';

/** Shows the first letter of `name`, or an icon when it has no letter or the account is deleted. */
export function UserAvatar({ name }: { name: string | null }): ReactNode {
  const initial = name?.match(/\p{L}/u)?.[0].toUpperCase();
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-full bg-primary-tint"
    >
      {initial ? (
        <Text weight="bold" color="on-primary-tint" maxFontSizeMultiplier={1}>
          {initial}
        </Text>
      ) : (
        <Icon name="account-outline" size={22} color="on-primary-tint" />
      )}
    </View>
  );
}
