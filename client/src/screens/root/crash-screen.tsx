import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/ui';
import { ThemeProvider } from '../../context/theme-context';

/** Replaces the root layout after a render error, so it has none of the layout's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemeProvider>
      <View className="flex-1 bg-background px-gutter">
        <EmptyState
          illustration="warning"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </View>
    </ThemeProvider>
  );
}
