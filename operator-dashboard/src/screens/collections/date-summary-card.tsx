import type { CollectionListSummary } from '@holgabun/contracts/collections/collection-lists';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listCollectionLists } from '../../api/collections';
import { Card } from '../../components/card';
import { QueryBoundary } from '../../components/query-states';
import { type Column, DataTable } from '../../components/tables/data-table';
import { useFormatters } from '../../hooks/use-formatters';

interface DateSummaryCardProps {
  putOutDate: string;
  onSelectDistrict: (districtCode: string) => void;
}

export function DateSummaryCard({ putOutDate, onSelectDistrict }: DateSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatRegion } = useFormatters();
  const summaries = useQuery({
    queryKey: ['collectionLists', putOutDate],
    queryFn: () => listCollectionLists(putOutDate),
  });
  const columns: Column<CollectionListSummary>[] = [
    { header: t('common.district'), renderCell: (row) => formatRegion(row.districtCode) },
    {
      header: t('collections.totalCount'),
      kind: 'number',
      renderCell: (row) => formatNumber(row.orderCount),
    },
    {
      header: t('collections.uncollectedCount'),
      kind: 'number',
      renderCell: (row) => formatNumber(row.uncollectedCount),
    },
  ];
  return (
    <Card title={t('collections.dateTitle', { date: formatDate(putOutDate) })}>
      <QueryBoundary query={summaries}>
        {({ items }) => (
          <DataTable
            rows={items}
            columns={columns}
            emptyMessage={t('collections.empty')}
            onOpenRow={(row) => onSelectDistrict(row.districtCode)}
          />
        )}
      </QueryBoundary>
    </Card>
  );
}
