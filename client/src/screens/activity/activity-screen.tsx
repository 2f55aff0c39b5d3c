import { ACTIVITY_RECORD_TYPES } from '@holgabun/contracts/common/records';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityCard } from '../../components/activity-card';
import { ChipGroup, EmptyState, PagedList, Screen, SegmentedControl } from '../../components/ui';
import { type ActivityFilter, useActivity } from '../../hooks/use-activity';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ActivityFilter>({});
  const query = useActivity(filter);

  const filterControls = (
    <>
      <SegmentedControl
        label={t('activity.stateFilter')}
        options={[
          { value: undefined, label: t('activity.states.all') },
          { value: 'active', label: t('activity.states.active') },
          { value: 'finished', label: t('activity.states.finished') },
        ]}
        value={filter.state}
        onChange={(state) => setFilter({ ...filter, state })}
      />
      <ChipGroup
        isScrollable
        label={t('activity.typeFilter')}
        options={[
          { value: undefined, label: t('activity.allTypes') },
          ...ACTIVITY_RECORD_TYPES.map((value) => ({ value, label: t(`activity.types.${value}`) })),
        ]}
        value={filter.recordType}
        onChange={(recordType) => setFilter({ ...filter, recordType })}
      />
    </>
  );

  const emptyState =
    filter.state || filter.recordType ? (
      <EmptyState
        illustration="search"
        title={t('activity.noMatch.title')}
        message={t('activity.noMatch.message')}
        action={{ label: t('activity.noMatch.action'), onPress: () => setFilter({}) }}
      />
    ) : (
      <EmptyState
        title={t('activity.empty.title')}
        message={t('activity.empty.message')}
        action={{ label: t('activity.empty.action'), onPress: () => router.navigate('/') }}
      />
    );

  return (
    <Screen isTab isScrollable={false} title={t('activity.title')} subheader={filterControls}>
      <PagedList
        key={`${filter.state} ${filter.recordType}`}
        query={query}
        renderItem={(item) => <ActivityCard item={item} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
