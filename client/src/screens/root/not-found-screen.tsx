import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/ui';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        illustration="search"
        title={t('common.notFound.heading')}
        message={t('common.notFound.message')}
        action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
