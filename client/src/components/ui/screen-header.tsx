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
  /** The first screen of a stack has a large title and no back button. */
  isRoot?: boolean;
}

export function ScreenHeader({
  title,
  headerRight,
  onBack = goBack,
  isRoot,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      className={clsx('min-h-14 flex-row items-center gap-1 pr-2', isRoot ? 'pl-gutter' : 'pl-2')}
    >
      {!isRoot && (
        <IconButton icon="arrow-left" accessibilityLabel={t('common.back')} onPress={onBack} />
      )}
      <Text
        variant={isRoot ? 'title' : 'heading'}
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
