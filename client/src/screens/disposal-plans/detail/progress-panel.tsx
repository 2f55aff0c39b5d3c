import { DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { isGone, isReused } from '@holgabun/contracts/disposal-plans/plan-rules';
import type { DisposalPlan } from '@holgabun/contracts/disposal-plans/plans';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientPanel, StatusChip, StepHeading, Text } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/use-is-large-text';
import { useSeoulToday } from '../../../hooks/use-server-now';
import { formatDate, formatMoney } from '../../../localization/formatters';
import { ActionDrawing } from '../../home/action-drawing';
import { countPieces } from '../plan-text';

function Results({ plan: { items, totals } }: { plan: DisposalPlan }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const reusedCount = countPieces(items.filter((item) => isReused(item.status)));
  const results = [
    { label: t('plans.results.reused'), value: t('plans.pieceCount', { count: reusedCount }) },
    { label: t('plans.results.saved'), value: formatMoney(totals.savedKrw) },
    { label: t('plans.results.earned'), value: formatMoney(totals.earnedKrw) },
  ];
  return (
    <View className={clsx('gap-2', !isLargeText && 'flex-row flex-wrap justify-between')}>
      {results.map(({ label, value }) => (
        <View key={label} accessible>
          <Text variant="caption" color="on-gradient">
            {label}
          </Text>
          <Text variant="heading" color="on-gradient">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ProgressPanel({ plan }: { plan: DisposalPlan }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const today = useSeoulToday();
  const { status, items, deadlineDate } = plan;

  if (status !== 'active' && status !== 'completed') {
    return (
      <View className="gap-2">
        <StatusChip recordType="disposal_plan" status={status} />
        <StepHeading
          title={t(`plans.headlines.${status}`)}
          description={t(`plans.explanations.${status}`)}
        />
      </View>
    );
  }

  const totalCount = countPieces(items);
  const goneCount = countPieces(items.filter((item) => isGone(item.status)));
  const dayCount = (Date.parse(deadlineDate) - Date.parse(today)) / DAY_MS;
  const captions = [t('plans.byDate', { date: formatDate(deadlineDate) })];
  if (status === 'active' && dayCount >= 0) {
    captions.push(dayCount === 0 ? t('common.today') : t('plans.daysLeft', { count: dayCount }));
  }

  function getHeadline(): string {
    if (goneCount === totalCount) {
      return t('plans.headlines.allGone');
    }
    return goneCount === 0 && status === 'active'
      ? t('plans.headlines.started', { count: totalCount })
      : t('plans.headlines.progress', { goneCount, totalCount });
  }

  return (
    <GradientPanel palette="action" className="gap-4 rounded-action p-5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <Text variant="caption" weight="semibold" color="on-gradient">
            {captions.join(' · ')}
          </Text>
          <Text variant="title" color="on-gradient" accessibilityRole="header">
            {getHeadline()}
          </Text>
        </View>
        {!isLargeText && <ActionDrawing name="checklist" />}
      </View>
      <View aria-hidden className="h-2.5 overflow-hidden rounded-full">
        <View className="absolute inset-0 bg-on-gradient opacity-20" />
        <View
          className="h-full rounded-full bg-highlight"
          style={{ width: `${(100 * goneCount) / totalCount}%` }}
        />
      </View>
      <Results plan={plan} />
    </GradientPanel>
  );
}
