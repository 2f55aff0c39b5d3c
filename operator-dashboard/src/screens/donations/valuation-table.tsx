import { calculateValuationTotal } from '@holgabun/contracts/donations/donation-rules';
import type { ValuationLine } from '@holgabun/contracts/donations/donations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { type Column, DataTable } from '../../components/tables/data-table';
import { useFormatters } from '../../hooks/use-formatters';

export function ValuationTable({ items }: { items: ValuationLine[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const columns: Column<ValuationLine>[] = [
    { header: t('common.item'), renderCell: (line) => line.itemName },
    { header: t('common.quantity'), kind: 'number', renderCell: (line) => line.qty },
    {
      header: t('donations.unitPrice'),
      kind: 'number',
      renderCell: (line) => formatMoney(line.unitPriceKrw),
    },
    {
      header: t('common.amount'),
      kind: 'number',
      renderCell: (line) => formatMoney(calculateValuationTotal([line])),
    },
  ];
  return (
    <Card>
      <DataTable rows={items} columns={columns} />
    </Card>
  );
}
