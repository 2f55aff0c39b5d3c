import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatBadgeCount } from '../../components/ui';
import { useTheme } from '../../context/theme-context';
import { useHomeSummary } from '../../hooks/use-home-summary';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { route: 'index', labelKey: 'home', icon: 'home-variant' },
  { route: 'share', labelKey: 'share', icon: 'gift' },
  { route: 'activity', labelKey: 'activity', icon: 'clipboard-text' },
  { route: 'inbox', labelKey: 'inbox', icon: 'message-text' },
  { route: 'profile', labelKey: 'profile', icon: 'account' },
] as const;

export function TabLayout(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { data: summary } = useHomeSummary();
  const unreadCount = summary ? summary.unreadMessageCount + summary.unreadNotificationCount : 0;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.background },
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: 'Inter', fontSize: 11, lineHeight: 16, fontWeight: '600' },
        tabBarBadgeStyle: {
          end: -12,
          fontFamily: 'Inter',
          backgroundColor: colors.error,
          color: colors.surface,
          fontSize: 11,
          fontWeight: '700',
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      }}
    >
      {TABS.map(({ route, labelKey, icon }) => {
        const label = t(`home.tabs.${labelKey}`);
        const hasBadge = route === 'inbox' && unreadCount > 0;
        return (
          <Tabs.Screen
            key={route}
            name={route}
            options={{
              title: label,
              tabBarAccessibilityLabel: hasBadge
                ? t('home.unreadTab', { label, count: unreadCount })
                : label,
              tabBarBadge: hasBadge ? formatBadgeCount(unreadCount) : undefined,
              tabBarIcon: ({ color, focused }) => (
                <MaterialCommunityIcons
                  name={focused ? icon : `${icon}-outline`}
                  size={25}
                  color={color}
                />
              ),
            }}
          />
        );
      })}
    </Tabs>
  );
}
