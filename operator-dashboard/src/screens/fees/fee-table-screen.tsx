'use client';

import { knownDistrictCodeSchema } from '@holgabun/contracts/addresses/districts';
import type { FeeRow } from '@holgabun/contracts/catalog/fees';
import { searchQuerySchema } from '@holgabun/contracts/common/fields';
import { useQuery } from '@tanstack/react-query';
import { PlusIcon } from 'lucide-react';
import Link from 'next/link';
import { notFound } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { exportFeeTable, getFeeTable } from '../../api/fees';
import { Card } from '../../components/card';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { DownloadButton } from '../../components/download-button';
import { SearchForm } from '../../components/filters/search-form';
import { Notice } from '../../components/notice';
import { QueryBoundary } from '../../components/query-states';
import { Screen } from '../../components/screen';
import { type Column, DataTable } from '../../components/tables/data-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenRecord } from '../../hooks/use-open-record';
import { useUrlParam } from '../../hooks/use-url-param';
import { FeeImportButton } from './fee-import-dialog';
import { FeeItemDialog } from './fee-item-dialog';

function FeeTable({ districtCode }: { districtCode: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRegion } = useFormatters();
  const [searchText = '', setSearchText] = useUrlParam('q', searchQuerySchema);
  const { openId, openRecord, closeRecord } = useOpenRecord();
  const feeTable = useQuery({
    queryKey: ['feeTable', districtCode, searchText],
    queryFn: () => getFeeTable(districtCode, searchText || undefined),
  });
  const rows = feeTable.data?.items ?? [];
  const openRow = rows.find((row) => row.id === openId);
  const title = t('fees.tableTitle', { district: formatRegion(districtCode) });

  const columns: Column<FeeRow>[] = [
    { header: t('fees.fields.itemName'), renderCell: (row) => row.itemName },
    { header: t('fees.fields.sizeLabel'), renderCell: (row) => row.sizeLabel },
    { header: t('fees.fields.category'), renderCell: (row) => row.category },
    {
      header: t('fees.fields.feeKrw'),
      kind: 'number',
      renderCell: (row) => formatMoney(row.feeKrw),
    },
  ];

  return (
    <Screen
      title={title}
      description={t('fees.tableDescription')}
      actions={
        <>
          {(rows.length > 0 || searchText !== '') && (
            <>
              <DownloadButton
                label={t('common.download.csv')}
                fileName={`${title}.csv`}
                fetchFile={() => exportFeeTable(districtCode, 'csv')}
              />
              <DownloadButton
                label={t('common.download.xlsx')}
                fileName={`${title}.xlsx`}
                fetchFile={() => exportFeeTable(districtCode, 'xlsx')}
              />
            </>
          )}
          <DialogButton label={t('fees.create.title')} icon={PlusIcon}>
            {(closeDialog) => <FeeItemDialog districtCode={districtCode} onClose={closeDialog} />}
          </DialogButton>
          <FeeImportButton districtCode={districtCode} />
        </>
      }
    >
      {rows.some((row) => row.isSample) && <Notice tone="info">{t('fees.sampleNotice')}</Notice>}
      <Card
        toolbar={
          <>
            <SearchForm label={t('fees.findItem')} value={searchText} onSearch={setSearchText} />
            <Link href="/fees/" className="link ml-auto">
              {t('common.allDistricts')}
            </Link>
          </>
        }
      >
        <QueryBoundary query={feeTable}>
          {({ items }) => (
            <DataTable
              rows={items}
              columns={columns}
              emptyMessage={t(searchText ? 'fees.noMatchingItems' : 'fees.noItems')}
              onOpenRow={openRecord}
            />
          )}
        </QueryBoundary>
      </Card>
      {openRow && (
        <FeeItemDialog
          key={openRow.id}
          districtCode={districtCode}
          row={openRow}
          onClose={closeRecord}
        />
      )}
    </Screen>
  );
}

export function FeeTableScreen(): ReactNode {
  const [districtCode] = useUrlParam('districtCode', knownDistrictCodeSchema);
  return districtCode ? <FeeTable districtCode={districtCode} /> : notFound();
}
