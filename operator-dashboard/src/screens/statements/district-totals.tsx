import type { DistrictTotal } from '@holgabun/contracts/billing/statements';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerDate } from '../../api/server-time';
import { listDistrictTotals } from '../../api/statements';
import { Card } from '../../components/card';
import { QueryBoundary } from '../../components/query-states';
import { type Column, DataTable } from '../../components/tables/data-table';
import { useFormatters } from '../../hooks/use-formatters';
import { StatementBadge } from './statement-badge';
import { TotalCards } from './total-cards';

interface DistrictTotalsProps {
  month: string;
  onOpenDistrict: (districtCode: string) => void;
}

export function DistrictTotals({ month, onOpenDistrict }: DistrictTotalsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatRegion } = useFormatters();
  const totals = useQuery({
    queryKey: ['districtTotals', month],
    queryFn: () => listDistrictTotals(month),
  });
  const isClosed = month < getServerDate().slice(0, 7);

  const columns: Column<DistrictTotal>[] = [
    { header: t('common.district'), renderCell: (row) => formatRegion(row.districtCode) },
    {
      header: t('common.status'),
      kind: 'compact',
      renderCell: (row) => <StatementBadge {...row} isClosed={isClosed} />,
    },
    {
      header: t('statements.orderCount'),
      kind: 'number',
      renderCell: (row) => formatNumber(row.orderCount),
    },
    {
      header: t('statements.charged'),
      kind: 'number',
      renderCell: (row) => formatMoney(row.chargedKrw),
    },
    {
      header: t('statements.refunded'),
      kind: 'number',
      renderCell: (row) => formatMoney(row.refundedKrw),
    },
    {
      header: t('statements.owed'),
      kind: 'number',
      renderCell: (row) => <strong>{formatMoney(row.owedKrw)}</strong>,
    },
    {
      header: t('statements.remitted'),
      kind: 'number',
      renderCell: (row) => formatMoney(row.remittedKrw),
    },
  ];

  return (
    <>
      <TotalCards totals={totals.data?.items} />
      <Card>
        <QueryBoundary query={totals}>
          {({ items }) => (
            <DataTable
              rows={items}
              columns={columns}
              emptyMessage={t('statements.empty')}
              onOpenRow={(row) => onOpenDistrict(row.districtCode)}
            />
          )}
        </QueryBoundary>
      </Card>
    </>
  );
}
