'use client';

import {
  FEE_TABLE_STATUSES,
  type FeeTableStatus,
  type FeeTableSummary,
} from '@holgabun/contracts/catalog/fees';
import { searchQuerySchema } from '@holgabun/contracts/common/fields';
import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listFeeTables } from '../../api/fees';
import { Badge, type Tone } from '../../components/badge';
import { Card } from '../../components/card';
import { SearchForm } from '../../components/filters/search-form';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { QueryBoundary } from '../../components/query-states';
import { Screen } from '../../components/screen';
import { type Column, DataTable } from '../../components/tables/data-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { useUrlParam } from '../../hooks/use-url-param';
import { containsText } from '../../utils/text-search';
import { FeeImportButton } from './fee-import-dialog';

const STATUS_TONES: Record<FeeTableStatus, Tone> = {
  missing: 'warning',
  sample: 'info',
  official: 'success',
};

export function FeesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber, formatRegion } = useFormatters();
  const router = useRouter();
  const feeTables = useQuery({ queryKey: ['feeTables'], queryFn: listFeeTables });
  const [searchText = '', setSearchText] = useUrlParam('q', searchQuerySchema);
  const { status, controlProps } = useStatusFilter(FEE_TABLE_STATUSES, (value) => {
    const districtCount = feeTables.data?.items.filter((table) => table.status === value).length;
    return `${t(`fees.statuses.${value}`)} ${districtCount ?? ''}`;
  });

  function matchesFilters(table: FeeTableSummary): boolean {
    return (
      (!status || table.status === status) &&
      containsText([table.districtName, formatRegion(table.districtCode)], searchText)
    );
  }

  const columns: Column<FeeTableSummary>[] = [
    { header: t('common.district'), renderCell: (table) => formatRegion(table.districtCode) },
    {
      header: t('common.status'),
      renderCell: (table) => (
        <Badge tone={STATUS_TONES[table.status]}>{t(`fees.statuses.${table.status}`)}</Badge>
      ),
    },
    {
      header: t('fees.updatedAt'),
      renderCell: (table) => table.updatedAt && formatDateTime(table.updatedAt),
    },
    {
      header: t('fees.itemCount'),
      kind: 'number',
      renderCell: (table) => formatNumber(table.itemCount),
    },
  ];

  return (
    <Screen
      title={t('navigation.fees')}
      description={t('fees.description')}
      actions={<FeeImportButton />}
    >
      <Card
        toolbar={
          <>
            <SegmentedControl {...controlProps} />
            <SearchForm
              label={t('fees.findDistrict')}
              value={searchText}
              onSearch={setSearchText}
            />
          </>
        }
      >
        <QueryBoundary query={feeTables}>
          {({ items }) => (
            <DataTable
              rows={items.filter(matchesFilters)}
              columns={columns}
              emptyMessage={t('fees.noDistricts')}
              onOpenRow={(table) => router.push(`/fees/table/?districtCode=${table.districtCode}`)}
            />
          )}
        </QueryBoundary>
      </Card>
    </Screen>
  );
}
