import type { FeeRow } from '@holgabun/contracts/catalog/fees';
import { useQuery } from '@tanstack/react-query';
import { TagIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFeeTable } from '../../api/fees';
import { Card } from '../../components/card';
import { Dialog } from '../../components/dialogs/dialog';
import { SearchForm } from '../../components/filters/search-form';
import { Select } from '../../components/filters/select';
import { QueryBoundary } from '../../components/query-states';
import { type Column, DataTable } from '../../components/tables/data-table';
import { useFormatters } from '../../hooks/use-formatters';

export function FeeRowSummary({ row }: { row: FeeRow }): ReactNode {
  const { formatMoney } = useFormatters();
  return (
    <p className="flex items-center gap-2 font-semibold">
      <TagIcon className="size-4 shrink-0 text-primary" />
      {[row.itemName, row.sizeLabel, formatMoney(row.feeKrw)].filter(Boolean).join(' · ')}
    </p>
  );
}

interface FeeRowPickerProps {
  /** The first is selected at the start. */
  districtCodes: string[];
  onSelect: (row: FeeRow) => void;
  onClose: () => void;
}

export function FeeRowPicker({ districtCodes, onSelect, onClose }: FeeRowPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRegion } = useFormatters();
  const [districtCode, setDistrictCode] = useState(districtCodes[0] ?? '');
  const [searchText, setSearchText] = useState('');
  const query = useQuery({
    queryKey: ['suggestedFeeRows', districtCode, searchText],
    queryFn: () => getFeeTable(districtCode, searchText || undefined),
  });
  const columns: Column<FeeRow>[] = [
    { header: t('common.item'), renderCell: (row) => row.itemName },
    { header: t('fees.fields.sizeLabel'), renderCell: (row) => row.sizeLabel },
    {
      header: t('fees.fields.feeKrw'),
      kind: 'number',
      renderCell: (row) => formatMoney(row.feeKrw),
    },
  ];

  function selectRow(row: FeeRow): void {
    onSelect(row);
    onClose();
  }

  return (
    <Dialog
      title={t('tickets.suggestItem')}
      description={t('tickets.suggestItemHint')}
      width="medium"
      onClose={onClose}
    >
      <Card
        toolbar={
          <>
            <SearchForm label={t('tickets.findItem')} value={searchText} onSearch={setSearchText} />
            <Select
              label={t('common.district')}
              value={districtCode}
              options={districtCodes.map((value) => ({ value, label: formatRegion(value) }))}
              onChange={setDistrictCode}
            />
          </>
        }
      >
        <QueryBoundary query={query}>
          {({ items }) => (
            <DataTable
              rows={items}
              columns={columns}
              emptyMessage={t('tickets.noItem')}
              onOpenRow={selectRow}
            />
          )}
        </QueryBoundary>
      </Card>
    </Dialog>
  );
}
