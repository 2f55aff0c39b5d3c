import { ChevronDownIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../hooks/use-paged-query';
import { Button } from '../button';
import { QueryBoundary } from '../query-states';
import { type Column, DataTable } from './data-table';

interface PagedTableProps<Row> {
  list: PagedQuery<Row>;
  columns: Column<Row>[];
  emptyMessage: string;
  onOpenRow?: (row: Row) => void;
}

export function PagedTable<Row extends { id: string }>({
  list,
  ...tableProps
}: PagedTableProps<Row>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <QueryBoundary query={list}>
        {(rows) => <DataTable rows={rows} getRowId={(row) => row.id} {...tableProps} />}
      </QueryBoundary>
      {list.hasNextPage && (
        <div className="grid border-t p-2">
          <Button
            variant="ghost"
            icon={ChevronDownIcon}
            isPending={list.isFetchingNextPage}
            onClick={() => list.fetchNextPage()}
          >
            {t('common.loadMore')}
          </Button>
        </div>
      )}
    </>
  );
}
