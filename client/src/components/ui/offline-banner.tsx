import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAuth } from '../../context/auth-context';
import { useIsOnline } from '../../hooks/use-is-online';
import { Icon } from './icon';
import { Text } from './text';

export function OfflineBanner({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const { account } = useAuth();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <View
      accessible
      accessibilityRole="alert"
      className={clsx('flex-row items-center gap-2 bg-warning-tint px-gutter py-2', className)}
    >
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <Text
        variant="caption"
        weight="semibold"
        color="warning"
        maxFontSizeMultiplier={1.3}
        className="flex-1"
      >
        {account ? t('common.offline.banner') : t('common.offline.signedOutBanner')}
      </Text>
    </View>
  );
}
