import {
  type OnChangeFn,
  rowSelectionFeature,
  type RowSelectionState,
  tableFeatures,
  useTable,
} from '@tanstack/react-table';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../query-states';

const features = tableFeatures({ rowSelectionFeature });

const COLUMN_CLASSES = {
  text: 'text-left',
  compact: 'whitespace-nowrap text-left',
  number: 'whitespace-nowrap pr-7 text-right tabular-nums',
  printOnly: 'hidden text-left print:table-cell',
};

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  kind?: keyof typeof COLUMN_CLASSES;
}

interface TableSelection<Row> {
  state: RowSelectionState;
  onChange: OnChangeFn<RowSelectionState>;
  canSelect: (row: Row) => boolean;
  getLabel: (row: Row) => string;
}

interface DataTableProps<Row> {
  rows: Row[];
  columns: Column<Row>[];
  emptyMessage?: string;
  getRowId?: (row: Row) => string;
  /** A click on the row calls it. The first cell becomes a button for the keyboard. */
  onOpenRow?: (row: Row) => void;
  selection?: TableSelection<Row>;
}

export function DataTable<Row extends object>({
  rows,
  columns,
  emptyMessage,
  getRowId,
  onOpenRow,
  selection,
}: DataTableProps<Row>): ReactNode {
  const { t } = useTranslation();
  const table = useTable({
    features,
    data: rows,
    columns: columns.map(({ header }) => ({ id: header })),
    getRowId,
    state: selection && { rowSelection: selection.state },
    onRowSelectionChange: selection?.onChange,
    enableRowSelection: (row) => selection?.canSelect(row.original) ?? false,
  });

  if (rows.length === 0) {
    return <EmptyState message={emptyMessage ?? t('common.noRows')} />;
  }
  return (
    <div
      className="relative overflow-x-auto -outline-offset-2 print:overflow-visible"
      tabIndex={onOpenRow ? undefined : 0}
    >
      <table className="w-full print:text-xs">
        <thead className="bg-background text-xs text-muted">
          <tr>
            {selection && (
              <td className="w-10 pl-5 print:hidden">
                <input
                  type="checkbox"
                  className="checkbox"
                  aria-label={t('common.selectAll')}
                  checked={table.getIsAllRowsSelected()}
                  onChange={table.getToggleAllRowsSelectedHandler()}
                />
              </td>
            )}
            {columns.map(({ header, kind = 'text' }, columnIndex) => (
              <th
                key={columnIndex}
                scope="col"
                className={clsx('cell whitespace-nowrap font-semibold', COLUMN_CLASSES[kind])}
              >
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {table.getRowModel().rows.map((row) => (
            <tr
              key={row.id}
              className={clsx(
                'break-inside-avoid border-t print:border-border-strong',
                onOpenRow && 'cursor-pointer hover:bg-background',
              )}
            >
              {selection && (
                <td className="pl-5 print:hidden">
                  {row.getCanSelect() && (
                    <input
                      type="checkbox"
                      className="checkbox"
                      aria-label={selection.getLabel(row.original)}
                      checked={row.getIsSelected()}
                      onChange={row.getToggleSelectedHandler()}
                    />
                  )}
                </td>
              )}
              {columns.map(({ renderCell, kind = 'text' }, columnIndex) => (
                <td
                  key={columnIndex}
                  className={clsx('cell', COLUMN_CLASSES[kind])}
                  onClick={() => onOpenRow?.(row.original)}
                >
                  {onOpenRow && columnIndex === 0 ? (
                    <button type="button" className="rounded text-left font-semibold">
                      {renderCell(row.original)}
                    </button>
                  ) : (
                    renderCell(row.original)
                  )}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
