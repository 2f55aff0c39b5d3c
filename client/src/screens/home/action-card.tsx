import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientPanel, PressableArea, Text } from '../../components/ui';
import { ActionDrawing } from './action-drawing';

const ACTIONS = {
  sticker: { href: '/orders/new', drawing: 'sofa', palette: 'action' },
  carryOut: { href: '/carry-out/new', drawing: 'truck', palette: 'accent' },
  nearby: { href: '/share', drawing: 'gift', palette: 'accent' },
} as const;

interface ActionCardProps {
  name: keyof typeof ACTIONS;
  /** A full-width card has its drawing beside the text, and a half-width one below it. */
  isFullWidth: boolean;
}

export function ActionCard({ name, isFullWidth }: ActionCardProps): ReactNode {
  const { t } = useTranslation();
  const { href, drawing, palette } = ACTIONS[name];
  const title = t(`home.${name}.title`);
  const description = t(`home.${name}.description`);

  return (
    <PressableArea
      accessibilityLabel={title}
      accessibilityHint={description}
      onPress={() => router.navigate(href)}
      className={clsx(!isFullWidth && 'flex-1')}
    >
      <GradientPanel
        palette={palette}
        className={clsx(
          'justify-between gap-3 rounded-action p-4',
          isFullWidth ? 'flex-row items-center' : 'grow items-end',
        )}
      >
        <View className={clsx('gap-1', isFullWidth ? 'flex-1' : 'self-stretch')}>
          <Text variant="heading" color="on-gradient">
            {title}
          </Text>
          <Text variant="caption" color="on-gradient">
            {description}
          </Text>
        </View>
        <ActionDrawing name={drawing} />
      </GradientPanel>
    </PressableArea>
  );
}
