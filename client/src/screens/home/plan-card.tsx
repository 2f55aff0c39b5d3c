import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { GradientPanel, Icon, PressableArea, Text } from '../../components/ui';
import { useAccountStore } from '../../context/auth-context';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { PLAN_DRAFT } from '../../store/draft-definitions/disposal-plans';
import { hasDraft } from '../../store/drafts';
import { ActionDrawing } from './action-drawing';

export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const store = useAccountStore();
  const isStarted = useStore(store, () => hasDraft(store, PLAN_DRAFT.name));

  return (
    <PressableArea
      accessibilityLabel={t('plans.title')}
      accessibilityHint={t('home.plan.description')}
      onPress={() => router.navigate('/disposal-plans/new')}
    >
      <GradientPanel palette="action" className="gap-4 rounded-action p-5">
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-1">
            <Text variant="title" color="on-gradient">
              {t('plans.title')}
            </Text>
            <Text variant="caption" color="on-gradient">
              {t('home.plan.description')}
            </Text>
          </View>
          {!isLargeText && <ActionDrawing name="checklist" />}
        </View>
        <View className="flex-row items-center justify-center gap-1 rounded-card bg-surface px-4 py-3">
          <Text variant="label" weight="bold" color="primary" className="shrink text-center">
            {t(isStarted ? 'home.plan.resume' : 'home.plan.start')}
          </Text>
          <Icon name="arrow-right" size={18} color="primary" />
        </View>
      </GradientPanel>
    </PressableArea>
  );
}
