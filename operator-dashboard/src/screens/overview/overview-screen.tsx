'use client';

import { knownDistrictCodeSchema } from '@holgabun/contracts/addresses/districts';
import {
  DEFAULT_STATISTICS_DAY_COUNT,
  MAX_STATISTICS_DAY_COUNT,
  METRIC_NAMES,
  statisticsQuerySchema,
} from '@holgabun/contracts/aggregation/overview';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getStatistics } from '../../api/overview';
import { DistrictSelect } from '../../components/filters/district-select';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { PermissionGuard } from '../../components/permission-guard';
import { QueryBoundary } from '../../components/query-states';
import { Screen } from '../../components/screen';
import { useSession } from '../../hooks/use-session';
import { useUrlParam } from '../../hooks/use-url-param';
import { DueCollectionsCard } from '../collections/due-collections-card';
import { MetricCard } from './metric-card';
import { QueueCards } from './queue-cards';
import { SmsSection } from './sms-section';

const PERIOD_DAY_COUNTS = [7, DEFAULT_STATISTICS_DAY_COUNT, MAX_STATISTICS_DAY_COUNT];

function StatisticsSection(): ReactNode {
  const { t } = useTranslation();
  const [dayCount = DEFAULT_STATISTICS_DAY_COUNT, setDayCount] = useUrlParam(
    'dayCount',
    statisticsQuerySchema.shape.dayCount,
  );
  const [districtCode, setDistrictCode] = useUrlParam('districtCode', knownDistrictCodeSchema);
  const statistics = useQuery({
    queryKey: ['statistics', dayCount, districtCode],
    queryFn: () => getStatistics({ dayCount, districtCode }),
  });
  const periodOptions = PERIOD_DAY_COUNTS.map((value) => ({
    value: String(value),
    label: t('overview.dayCount', { dayCount: value }),
  }));

  return (
    <>
      <div className="mt-2 flex flex-wrap items-center gap-3">
        <h2 className="mr-auto text-[1.0625rem] font-bold">{t('overview.statistics')}</h2>
        <SegmentedControl
          label={t('overview.period')}
          value={String(dayCount)}
          options={periodOptions}
          onChange={setDayCount}
        />
        <DistrictSelect
          value={districtCode}
          emptyLabel={t('common.allDistricts')}
          onChange={setDistrictCode}
        />
      </div>
      <QueryBoundary query={statistics}>
        {(data) => (
          <div className="grid gap-4 xl:grid-cols-3">
            {METRIC_NAMES.map((metric) => (
              <MetricCard key={metric} metric={metric} statistics={data} />
            ))}
          </div>
        )}
      </QueryBoundary>
    </>
  );
}

export function OverviewScreen(): ReactNode {
  const { t } = useTranslation();
  const isDistrictClerk = useSession().data?.role === 'district_clerk';
  return (
    <Screen title={t('navigation.overview')} description={t('overview.description')}>
      <QueueCards />
      <PermissionGuard permission="read_statistics">
        <SmsSection />
        <StatisticsSection />
      </PermissionGuard>
      {isDistrictClerk && <DueCollectionsCard />}
    </Screen>
  );
}
