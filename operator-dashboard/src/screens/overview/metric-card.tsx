import type { MetricName, Statistics } from '@holgabun/contracts/aggregation/overview';
import { CoinsIcon, type LucideIcon, RecycleIcon, TicketIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryCard } from '../../components/summary-card';
import { useFormatters } from '../../hooks/use-formatters';
import { DailyChart } from './daily-chart';

const METRIC_ICONS: Record<MetricName, LucideIcon> = {
  orderCount: TicketIcon,
  revenueKrw: CoinsIcon,
  reusedCount: RecycleIcon,
};
const RANKED_DISTRICT_COUNT = 5;

export function MetricCard({
  metric,
  statistics,
}: {
  metric: MetricName;
  statistics: Statistics;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatRegion } = useFormatters();
  const formatValue = metric === 'revenueKrw' ? formatMoney : formatNumber;
  const total = statistics.days.reduce((sum, day) => sum + day[metric], 0);
  const topDistricts = statistics.districts
    .filter((district) => district[metric] > 0)
    .sort((first, second) => second[metric] - first[metric])
    .slice(0, RANKED_DISTRICT_COUNT);

  return (
    <SummaryCard
      icon={METRIC_ICONS[metric]}
      label={t(`overview.metrics.${metric}`)}
      value={formatValue(total)}
    >
      <p className="-mt-4 px-5 text-xs text-muted">{t(`overview.metricHints.${metric}`)}</p>
      <DailyChart metric={metric} days={statistics.days} formatValue={formatValue} />
      <div className="space-y-3 border-t p-5">
        <h3 className="text-xs font-semibold text-muted">{t('overview.topDistricts')}</h3>
        {topDistricts.length === 0 && <p className="text-muted">{t('overview.noActivity')}</p>}
        {topDistricts.map((district) => (
          <div key={district.districtCode}>
            <p className="flex justify-between gap-3">
              {formatRegion(district.districtCode)} <strong>{formatValue(district[metric])}</strong>
            </p>
            <div className="mt-1.5 h-1.5 rounded-full bg-background">
              <div
                className="h-full rounded-full bg-primary"
                style={{ width: `${(district[metric] / total) * 100}%` }}
              />
            </div>
          </div>
        ))}
      </div>
    </SummaryCard>
  );
}
