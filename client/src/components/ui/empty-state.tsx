import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage, hasErrorCode, isAccessError } from '../../api/api-error';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { goBack } from '../../utils/navigation';
import { Button } from './button';
import { Illustration, type IllustrationName } from './illustration';
import { Text } from './text';
import type { Action } from './text-link';

interface EmptyStateProps {
  illustration?: IllustrationName;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  illustration = 'box',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  // With large text the illustration would push the action off the screen.
  const isLargeText = useIsLargeText();
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-8">
      {!isLargeText && <Illustration name={illustration} />}
      <Text variant="heading" accessibilityRole="header" className="pt-3 text-center">
        {title}
      </Text>
      <Text variant="label" weight="regular" color="muted" className="max-w-72 text-center">
        {message}
      </Text>
      {action && <Button {...action} size="small" className="min-w-36 pt-4" />}
      {secondaryAction && <Button {...secondaryAction} variant="ghost" size="small" />}
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const message = getErrorMessage(error);

  if (isAccessError(error)) {
    return (
      <EmptyState
        illustration="search"
        title={t('common.notFound.title')}
        message={message}
        action={{ label: t('common.goBack'), onPress: goBack }}
      />
    );
  }
  const isOffline = hasErrorCode(error, 'NETWORK_UNAVAILABLE');
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'warning'}
      title={isOffline ? t('common.offline.title') : t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
