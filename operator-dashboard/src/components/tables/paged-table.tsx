import { ChevronDownIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedList } from '../../hooks/use-paged-list';
import { Button } from '../button';
import { QueryContent } from '../query-states';
import { type Column, DataTable } from './data-table';

interface PagedTableProps<Row> {
  list: PagedList<Row>;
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
      <QueryContent query={list}>
        {(rows) => <DataTable rows={rows} getRowId={(row) => row.id} {...tableProps} />}
      </QueryContent>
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
