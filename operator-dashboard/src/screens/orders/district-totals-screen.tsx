'use client';

import {
  type DistrictTotal,
  districtTotalsQuerySchema,
} from '@holgabun/contracts/orders/operator-orders';
import { useQuery } from '@tanstack/react-query';
import { format, parseISO, subMonths } from 'date-fns';
import { LandmarkIcon, TruckIcon, Undo2Icon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { exportDistrictTotals, listDistrictTotals } from '../../api/orders';
import { getServerDate } from '../../api/server-time';
import { Card } from '../../components/card';
import { DownloadButton } from '../../components/download-button';
import { Select } from '../../components/filters/select';
import { QueryBoundary } from '../../components/query-states';
import { Screen } from '../../components/screen';
import { SummaryCard } from '../../components/summary-card';
import { type Column, DataTable } from '../../components/tables/data-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useUrlParam } from '../../hooks/use-url-param';

// Payment records are kept for five years.
const SELECTABLE_MONTH_COUNT = 60;

function listRecentMonths(currentMonth: string): string[] {
  return Array.from({ length: SELECTABLE_MONTH_COUNT }, (_, index) =>
    format(subMonths(parseISO(currentMonth), index), 'yyyy-MM'),
  );
}

export function DistrictTotalsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatNumber, formatRegion } = useFormatters();
  const currentMonth = getServerDate().slice(0, 7);
  const [month = currentMonth, setMonth] = useUrlParam(
    'month',
    districtTotalsQuerySchema.shape.month,
  );
  const totals = useQuery({
    queryKey: ['districtTotals', month],
    queryFn: () => listDistrictTotals(month),
  });
  const monthOptions = [...new Set([...listRecentMonths(currentMonth), month])].map((value) => ({
    value,
    label: formatMonth(value),
  }));

  function formatSum(field: 'owedKrw' | 'collectedKrw' | 'cancelledKrw'): string {
    return totals.data
      ? formatMoney(totals.data.items.reduce((sum, row) => sum + row[field], 0))
      : '–';
  }

  const columns: Column<DistrictTotal>[] = [
    { header: t('common.district'), renderCell: (row) => formatRegion(row.districtCode) },
    {
      header: t('districtTotals.orderCount'),
      kind: 'number',
      renderCell: (row) => formatNumber(row.orderCount),
    },
    {
      header: t('districtTotals.owed'),
      kind: 'number',
      renderCell: (row) => <strong>{formatMoney(row.owedKrw)}</strong>,
    },
    {
      header: t('districtTotals.collected'),
      kind: 'number',
      renderCell: (row) => formatMoney(row.collectedKrw),
    },
    {
      header: t('districtTotals.cancelled'),
      kind: 'number',
      renderCell: (row) => formatMoney(row.cancelledKrw),
    },
  ];

  return (
    <Screen
      title={t('navigation.districtTotals')}
      description={t('districtTotals.description')}
      actions={
        <>
          <Select
            label={t('districtTotals.month')}
            value={month}
            options={monthOptions}
            onChange={setMonth}
          />
          <DownloadButton
            label={t('common.export')}
            fileName={`${t('navigation.districtTotals')} ${month}.csv`}
            fetchFile={() => exportDistrictTotals(month)}
          />
        </>
      }
    >
      <div className="grid gap-4 md:grid-cols-3">
        <SummaryCard
          icon={LandmarkIcon}
          label={t('districtTotals.owed')}
          value={formatSum('owedKrw')}
        />
        <SummaryCard
          icon={TruckIcon}
          label={t('districtTotals.collected')}
          value={formatSum('collectedKrw')}
        />
        <SummaryCard
          icon={Undo2Icon}
          label={t('districtTotals.cancelled')}
          value={formatSum('cancelledKrw')}
        />
      </div>
      <Card>
        <QueryBoundary query={totals}>
          {({ items }) => (
            <DataTable rows={items} columns={columns} emptyMessage={t('districtTotals.empty')} />
          )}
        </QueryBoundary>
      </Card>
    </Screen>
  );
}
