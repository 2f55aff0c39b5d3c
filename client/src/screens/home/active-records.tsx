import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/api-error';
import { ActivityCard } from '../../components/activity-card';
import { Button, Notice, Section, SkeletonList } from '../../components/ui';
import { useHomeSummary } from '../../hooks/use-home-summary';

// More cards would push the services off the first screen.
const COLLAPSED_ITEM_COUNT = 2;

export function ActiveRecords(): ReactNode {
  const { t } = useTranslation();
  const { data: summary, error, refetch } = useHomeSummary();
  const [isExpanded, setIsExpanded] = useState(false);

  if (!summary) {
    return error ? (
      <Notice
        tone="warning"
        title={t('home.activeLoadFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    ) : (
      <SkeletonList rowCount={1} />
    );
  }
  if (summary.activeItems.length === 0) {
    return null;
  }

  const items = isExpanded
    ? summary.activeItems
    : summary.activeItems.slice(0, COLLAPSED_ITEM_COUNT);
  const hiddenCount = summary.activeItems.length - items.length;
  return (
    <Section
      title={t('home.active')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/activity') }}
    >
      {items.map((item) => (
        <ActivityCard key={item.id} item={item} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="ghost"
          size="small"
          icon="chevron-down"
          label={t('home.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
          className="-mb-4 -mt-2"
        />
      )}
    </Section>
  );
}
