import { TAILWIND_THEME } from '@holgabun/contracts/common/design-tokens';
import type { MetricName, Statistics } from '@holgabun/contracts/aggregation/overview';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { useFormatters } from '../../hooks/use-formatters';

const { colors } = TAILWIND_THEME;
const AXIS_PROPS = { axisLine: false, tickLine: false, tick: { fill: colors.muted, fontSize: 11 } };
const TOOLTIP_STYLE = { background: colors.surface, borderColor: colors.border, borderRadius: 12 };

interface DailyChartProps {
  metric: MetricName;
  days: Statistics['days'];
  formatValue: (value: number) => string;
}

export function DailyChart({ metric, days, formatValue }: DailyChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatCompactNumber, formatDate, formatShortDate } = useFormatters();
  const metricLabel = t(`overview.metrics.${metric}`);
  return (
    <BarChart
      responsive
      width="100%"
      height={180}
      data={days}
      margin={{ top: 20, right: 24, bottom: 4, left: 16 }}
      aria-label={t('overview.dailyChart', { metric: metricLabel })}
    >
      <CartesianGrid vertical={false} stroke={colors.border} />
      <XAxis {...AXIS_PROPS} dataKey="date" tickFormatter={formatShortDate} minTickGap={28} />
      <YAxis
        {...AXIS_PROPS}
        width="auto"
        allowDecimals={false}
        tickFormatter={formatCompactNumber}
      />
      <Tooltip
        cursor={{ fill: colors.background }}
        contentStyle={TOOLTIP_STYLE}
        labelFormatter={(date) => formatDate(String(date))}
        formatter={(value) => formatValue(Number(value))}
      />
      <Bar
        dataKey={metric}
        name={metricLabel}
        fill={colors.primary}
        radius={[3, 3, 0, 0]}
        isAnimationActive={false}
      />
    </BarChart>
  );
}
