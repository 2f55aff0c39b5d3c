import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import { countLineItems } from '@holgabun/contracts/catalog/fee-lines';
import type {
  CollectionListQuery,
  OperatorOrder,
} from '@holgabun/contracts/orders/operator-orders';
import { ORDER_STATUS_TRANSITIONS } from '@holgabun/contracts/orders/order-rules';
import type { Order } from '@holgabun/contracts/orders/orders';
import { canTransition } from '@holgabun/contracts/common/status-history';
import { useQuery } from '@tanstack/react-query';
import type { RowSelectionState } from '@tanstack/react-table';
import { PrinterIcon, SquareIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCollectionList } from '../../api/orders';
import { Button } from '../../components/button';
import { CaptionedText } from '../../components/captioned-text';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { QueryBoundary } from '../../components/query-states';
import { type Column, DataTable } from '../../components/tables/data-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenRecord } from '../../hooks/use-open-record';
import { useHasPermission } from '../../hooks/use-permission';
import { BulkCollectButton } from './bulk-collect-button';
import { OrderActions } from './order-actions';
import { OrderStatusBadge } from './order-status-badge';
import { formatLineSize, formatOrderNo } from './order-text';

function canCollect(order: Order): boolean {
  return canTransition(ORDER_STATUS_TRANSITIONS, order.status, 'collected');
}

function renderLines({ items }: Order): ReactNode {
  return items.map((line) => (
    <p key={line.id}>
      {line.itemName} <span className="text-muted">{formatLineSize(line)}</span>{' '}
      <strong>×{countLineItems(line)}</strong>
    </p>
  ));
}

function renderActions(order: Order): ReactNode {
  return (
    <div className="flex flex-wrap gap-2 print:hidden">
      <OrderActions order={order} />
    </div>
  );
}

/** The crew's sheet for one district and day. It prints without the controls. */
export function CollectionList({ districtCode, putOutDate }: CollectionListQuery): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRegion } = useFormatters();
  const { openRecord } = useOpenRecord();
  const canReadOrders = useHasPermission('read_orders');
  const canManageCollections = useHasPermission('manage_collections');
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
    canReadOrders
      ? {
          header: t('common.resident'),
          kind: 'compact',
          renderCell: ({ resident }) => (
            <Contact name={resident?.displayName} phone={resident?.phone} />
          ),
        }
      : { header: t('collections.result'), renderCell: renderActions },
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
        {canManageCollections && <BulkCollectButton orderIds={selectedIds} />}
        <Button icon={PrinterIcon} disabled={orders.length === 0} onClick={() => window.print()}>
          {t('collections.print')}
        </Button>
      </div>
      <Card>
        <QueryBoundary query={collectionList}>
          {({ items }) => (
            <DataTable
              rows={items}
              columns={columns}
              emptyMessage={t('collections.empty')}
              getRowId={(order) => order.id}
              onOpenRow={canReadOrders ? openRecord : undefined}
              selection={
                canManageCollections
                  ? {
                      state: rowSelection,
                      onChange: setRowSelection,
                      canSelect: canCollect,
                      getLabel: (order) => formatOrderNo(t, order),
                    }
                  : undefined
              }
            />
          )}
        </QueryBoundary>
      </Card>
    </>
  );
}
