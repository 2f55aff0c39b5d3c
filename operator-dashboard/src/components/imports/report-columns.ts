import type { RowLocation } from '@holgabun/contracts/common/imports';
import type { TFunction } from 'i18next';
import type { Column } from '../tables/data-table';

export function createRowNumberColumn(t: TFunction): Column<RowLocation> {
  return {
    header: t('imports.rowNumber'),
    kind: 'compact',
    renderCell: ({ sheetName, rowNumber }) =>
      sheetName ? `${sheetName} · ${rowNumber}` : rowNumber,
  };
}

export function createSkippedRowColumns<Row extends RowLocation & { text: string }>(
  t: TFunction,
  translateReason: (row: Row) => string,
): Column<Row>[] {
  return [
    createRowNumberColumn(t),
    { header: t('common.reason'), renderCell: translateReason },
    { header: t('imports.rowText'), renderCell: (row) => row.text },
  ];
}
