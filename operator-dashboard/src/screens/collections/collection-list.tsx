import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import { countLineItems } from '@holgabun/contracts/catalog/fee-lines';
import type {
  CollectionListQuery,
  OperatorOrder,
} from '@holgabun/contracts/orders/operator-orders';
import { canCollectInBulk, type Order } from '@holgabun/contracts/orders/orders';
import { useQuery } from '@tanstack/react-query';
import type { RowSelectionState } from '@tanstack/react-table';
import { PrinterIcon, SquareIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportCollectionList } from '../../api/collections';
import { getCollectionList } from '../../api/orders';
import { getServerDate } from '../../api/server-time';
import { Button } from '../../components/button';
import { CaptionedText } from '../../components/captioned-text';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { DownloadButton } from '../../components/download-button';
import { QueryBoundary } from '../../components/query-states';
import { type Column, DataTable } from '../../components/tables/data-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenRecord } from '../../hooks/use-open-record';
import { BulkCollectButton } from './bulk-collect-button';
import { OrderStatusBadge } from '../orders/order-status-badge';
import { formatLineSize, formatOrderNo } from '../orders/order-text';

function canCollect(order: Order): boolean {
  return canCollectInBulk(order, getServerDate());
}

function renderLines({ items }: Order): ReactNode {
  return items.map((line) => (
    <p key={line.id}>
      {line.itemName} <span className="text-muted">{formatLineSize(line)}</span>{' '}
      <strong>×{countLineItems(line)}</strong>
    </p>
  ));
}

/** The crew's sheet for one district and day. It prints without the controls. */
export function CollectionList({ districtCode, putOutDate }: CollectionListQuery): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRegion } = useFormatters();
  const { openRecord } = useOpenRecord();
  const [rowSelection, setRowSelection] = useState<RowSelectionState>({});
  const collectionList = useQuery({
    queryKey: ['collectionList', districtCode, putOutDate],
    queryFn: () => getCollectionList({ districtCode, putOutDate }),
    // Each fetch is an entry in the audit log.
    refetchOnWindowFocus: false,
  });
  const orders = collectionList.data?.items ?? [];
  const selectedIds = orders
    .filter((order) => rowSelection[order.id] && canCollect(order))
    .map((order) => order.id);

  const columns: Column<OperatorOrder>[] = [
    {
      header: t('orders.reservationNo'),
      kind: 'compact',
      renderCell: (order) => formatOrderNo(t, order),
    },
    {
      header: t('common.address'),
      renderCell: (order) => (
        <CaptionedText caption={order.putOutLocation}>
          {formatFullAddress(order.address)}
        </CaptionedText>
      ),
    },
    { header: t('common.item'), renderCell: renderLines },
    {
      header: t('common.resident'),
      kind: 'compact',
      renderCell: ({ resident }) => (
        <Contact name={resident?.displayName} phone={resident?.phone} />
      ),
    },
    { header: t('common.status'), renderCell: (order) => <OrderStatusBadge order={order} /> },
    {
      header: t('collections.crewCheck'),
      kind: 'printOnly',
      renderCell: () => <SquareIcon className="size-5" strokeWidth={1} />,
    },
  ];

  return (
    <>
      <div className="flex flex-wrap items-center gap-2">
        <h2 className="mr-auto text-base font-bold">
          {formatRegion(districtCode)} · {formatDate(putOutDate)}
          {collectionList.data && (
            <span className="ml-2 font-normal text-muted">
              {t('collections.orderCount', { orderCount: orders.length })}
            </span>
          )}
        </h2>
        {(['xlsx', 'csv'] as const).map((format) => (
          <DownloadButton
            key={format}
            label={t(`common.download.${format}`)}
            fileName={`collections-${districtCode}-${putOutDate}.${format}`}
            fetchFile={() => exportCollectionList({ districtCode, putOutDate, format })}
          />
        ))}
        <Button icon={PrinterIcon} disabled={orders.length === 0} onClick={() => window.print()}>
          {t('collections.print')}
        </Button>
      </div>
      <Card toolbar={<BulkCollectButton orderIds={selectedIds} />}>
        <QueryBoundary query={collectionList}>
          {({ items }) => (
            <DataTable
              rows={items}
              columns={columns}
              emptyMessage={t('collections.empty')}
              getRowId={(order) => order.id}
              onOpenRow={openRecord}
              selection={{
                state: rowSelection,
                onChange: setRowSelection,
                canSelect: canCollect,
                getLabel: (order) => formatOrderNo(t, order),
              }}
            />
          )}
        </QueryBoundary>
      </Card>
    </>
  );
}
