import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/auth-context';
import { useTheme } from '../../context/theme-context';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsOnline } from '../../hooks/use-is-online';
import { RouteGuard, useAccessRedirect } from './route-access';
import { SessionEffects } from './session-effects';

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const { account } = useAuth();
  const { colors, colorScheme } = useTheme();
  useAccessRedirect();
  // Every screen of the stack has an offline banner, so a banner would announce this many times.
  useAnnouncement(useIsOnline() ? undefined : t('common.offline.title'));
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
        screenLayout={({ route, children }) => (
          <RouteGuard routeName={route.name}>{children}</RouteGuard>
        )}
      />
      {account?.user.isOnboarded && <SessionEffects key={account.token} />}
    </>
  );
}
