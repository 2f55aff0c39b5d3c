import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import { countLineItems } from '@holgabun/contracts/catalog/fee-lines';
import { describeHistory } from '@holgabun/contracts/orders/amendments';
import type { OperatorOrderDetail } from '@holgabun/contracts/orders/operator-orders';
import { calculateOrderTotal } from '@holgabun/contracts/orders/order-rules';
import type { OrderLine } from '@holgabun/contracts/orders/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getOrder } from '../../api/orders';
import { CaptionedText } from '../../components/captioned-text';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { Detail, DetailList } from '../../components/details';
import { Dialog } from '../../components/dialogs/dialog';
import { RecordDialogLoader } from '../../components/dialogs/record-dialog-loader';
import { Notice } from '../../components/notice';
import { PaidAmount } from '../../components/paid-amount';
import { PhotoGallery } from '../../components/photo-gallery';
import { type Column, DataTable } from '../../components/tables/data-table';
import { Timeline } from '../../components/timeline';
import { useFormatters } from '../../hooks/use-formatters';
import { OrderActions } from './order-actions';
import { OrderStatusBadge } from './order-status-badge';
import {
  describeAmendment,
  formatCollectionFailure,
  formatLineSize,
  formatOrderHistoryReason,
  formatOrderNo,
} from './order-text';
import { OverdueReportNotice } from './overdue-report-notice';

function LineResult({ line }: { line: OrderLine }): ReactNode {
  const { t } = useTranslation();
  const { collectedAt, collectionFailure, sizeCorrection } = line;
  if (!collectionFailure) {
    return collectedAt && t('orders.statuses.collected');
  }
  const caption = sizeCorrection
    ? t('orders.sizeCorrection', {
        item: `${sizeCorrection.itemName} ${formatLineSize(sizeCorrection)}`,
      })
    : '';
  return (
    <CaptionedText caption={caption}>
      {t(`orders.failureReasons.${collectionFailure.reason}`)}
    </CaptionedText>
  );
}

function OrderDialog({
  order,
  onClose,
}: {
  order: OperatorOrderDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const lineColumns: Column<OrderLine>[] = [
    {
      header: t('common.item'),
      renderCell: (line) => (
        <CaptionedText caption={formatLineSize(line)}>{line.itemName}</CaptionedText>
      ),
    },
    {
      header: t('fees.fields.feeKrw'),
      kind: 'number',
      renderCell: (line) => formatMoney(line.feeKrw),
    },
    { header: t('common.quantity'), kind: 'number', renderCell: countLineItems },
    {
      header: t('common.amount'),
      kind: 'number',
      renderCell: (line) => formatMoney(calculateOrderTotal([line])),
    },
  ];
  if (order.items.some((line) => line.collectedAt || line.collectionFailure)) {
    lineColumns.push({
      header: t('common.status'),
      renderCell: (line) => <LineResult line={line} />,
    });
  }

  return (
    <Dialog
      title={formatOrderNo(t, order)}
      badge={<OrderStatusBadge order={order} />}
      width="medium"
      actions={<OrderActions order={order} />}
      onClose={onClose}
    >
      {order.collectionFailure && (
        <Notice tone="warning">{formatCollectionFailure(t, order.collectionFailure)}</Notice>
      )}
      <OverdueReportNotice order={order} />
      <DetailList>
        <Detail label={t('common.resident')}>
          <Contact
            userId={order.userId}
            name={order.resident?.displayName}
            phone={order.resident?.phone}
          />
        </Detail>
        <Detail label={t('common.address')}>{formatFullAddress(order.address)}</Detail>
        <Detail label={t('orders.putOutDate')}>{formatDate(order.putOutDate)}</Detail>
        <Detail label={t('overdueOrders.expectedDate')}>
          {formatDate(order.expectedCollectionDate)}
        </Detail>
        <Detail label={t('orders.putOutLocation')}>{order.putOutLocation}</Detail>
        <Detail label={t('common.total')}>
          <PaidAmount orderRef={order.id} amountKrw={order.totalKrw} />
        </Detail>
      </DetailList>
      <Card>
        <DataTable rows={order.items} columns={lineColumns} />
      </Card>
      <PhotoGallery title={t('common.photos')} photos={order.photos} />
      <Timeline
        history={describeHistory(order, (amendment) => describeAmendment(t, amendment, formatDate))}
        statusLabels={t('orders.statuses', { returnObjects: true })}
        formatReason={(reason) => formatOrderHistoryReason(t, reason)}
      />
    </Dialog>
  );
}

export function OpenOrderDialog(): ReactNode {
  return (
    <RecordDialogLoader recordName="order" fetchRecord={getOrder}>
      {(order, closeDialog) => <OrderDialog order={order} onClose={closeDialog} />}
    </RecordDialogLoader>
  );
}
