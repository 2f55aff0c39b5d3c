import {
  type DueCollection,
  MAX_DUE_COLLECTION_COUNT,
} from '@holgabun/contracts/aggregation/overview';
import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listDueCollections } from '../../api/overview';
import { Card } from '../../components/card';
import { QueryBoundary } from '../../components/query-states';
import { type Column, DataTable } from '../../components/tables/data-table';
import { useFormatters } from '../../hooks/use-formatters';

export function DueCollectionsCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatRegion } = useFormatters();
  const router = useRouter();
  const dueCollections = useQuery({ queryKey: ['dueCollections'], queryFn: listDueCollections });
  const columns: Column<DueCollection>[] = [
    { header: t('common.district'), renderCell: (row) => formatRegion(row.districtCode) },
    { header: t('orders.putOutDate'), renderCell: (row) => formatDate(row.putOutDate) },
    {
      header: t('collections.uncollectedCount'),
      kind: 'number',
      renderCell: (row) => formatNumber(row.orderCount),
    },
  ];

  function openCollectionList({ districtCode, putOutDate }: DueCollection): void {
    router.push(`/collections/?${new URLSearchParams({ districtCode, putOutDate })}`);
  }

  return (
    <Card
      title={t('collections.dueTitle')}
      toolbar={
        <p className="text-muted">
          {t('collections.dueHint', { limit: MAX_DUE_COLLECTION_COUNT })}
        </p>
      }
    >
      <QueryBoundary query={dueCollections}>
        {({ items }) => (
          <DataTable
            rows={items}
            columns={columns}
            emptyMessage={t('collections.dueEmpty')}
            onOpenRow={openCollectionList}
          />
        )}
      </QueryBoundary>
    </Card>
  );
}
