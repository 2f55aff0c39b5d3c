import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, PressableArea, Text } from '../../components/ui';

export function openPostForm(): void {
  router.push('/share-posts/new');
}

export function NewPostButton({ isFloating }: { isFloating: boolean }): ReactNode {
  const { t } = useTranslation();
  if (!isFloating) {
    return (
      <Button label={t('share.give')} icon="plus" variant="secondary" onPress={openPostForm} />
    );
  }
  return (
    <PressableArea
      accessibilityLabel={t('share.give')}
      onPress={openPostForm}
      className="absolute bottom-4 right-gutter min-h-14 flex-row items-center gap-1.5 rounded-full bg-primary pl-4 pr-5 shadow-lg"
    >
      <Icon name="plus" size={22} color="on-primary" />
      <Text weight="bold" color="on-primary" maxFontSizeMultiplier={1.4}>
        {t('share.give')}
      </Text>
    </PressableArea>
  );
}
