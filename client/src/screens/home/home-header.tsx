import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AddressSelector } from '../../components/addresses/address-selector';
import { Logo } from '../../components/logo';
import { GradientPanel, Icon, PressableArea, Text } from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { useIsLargeText } from '../../hooks/use-is-large-text';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { displayName, role } = useCurrentUser();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();

  return (
    <GradientPanel className="rounded-b-header" style={{ paddingTop: insets.top }}>
      <View className="gap-3 px-gutter pb-6 pt-2">
        <AddressSelector tone="header" />
        <View className="flex-row items-center gap-2 pb-1">
          <Text variant="title" color="on-gradient" accessibilityRole="header" className="flex-1">
            {t(role === 'picker' ? 'home.pickerGreeting' : 'home.greeting', { name: displayName })}
          </Text>
          {!isLargeText && <Logo size={60} />}
        </View>
        <PressableArea
          accessibilityLabel={t('home.search')}
          onPress={() => router.push('/dictionary')}
          className="min-h-[52px] flex-row items-center gap-2.5 rounded-card bg-surface px-4 py-2"
        >
          <Icon name="magnify" color="primary" />
          <Text color="muted" className="flex-1">
            {t('home.search')}
          </Text>
        </PressableArea>
      </View>
    </GradientPanel>
  );
}
