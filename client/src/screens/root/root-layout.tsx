import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '../../components/ui';
import { AuthProvider } from '../../context/auth-context';
import { ThemeProvider } from '../../context/theme-context';
import { RootNavigator } from './root-navigator';
import { useStartup } from './use-startup';

void preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const isReady = useStartup();
  if (!isReady) {
    return null;
  }
  return (
    <KeyboardProvider>
      <ThemeProvider>
        <AuthProvider>
          <RootNavigator />
        </AuthProvider>
        <ToastHost />
      </ThemeProvider>
    </KeyboardProvider>
  );
}
