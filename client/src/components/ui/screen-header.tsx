import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack } from '../../utils/navigation';
import { IconButton } from './button';
import { Text } from './text';

export interface ScreenHeaderProps {
  title: string;
  headerRight?: ReactNode;
  onBack?: () => unknown;
  /** A tab has a large title and no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
}

export function ScreenHeader({
  title,
  headerRight,
  onBack = goBack,
  isTab,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      className={clsx('min-h-14 flex-row items-center gap-1 pr-2', isTab ? 'pl-gutter' : 'pl-2')}
    >
      {!isTab && (
        <IconButton icon="arrow-left" accessibilityLabel={t('common.back')} onPress={onBack} />
      )}
      <Text
        variant={isTab ? 'title' : 'heading'}
        accessibilityRole="header"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        className="flex-1"
      >
        {title}
      </Text>
      {headerRight}
    </View>
  );
}
