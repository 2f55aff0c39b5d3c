import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import { countLineItems } from '@holgabun/contracts/catalog/fee-lines';
import type { Stop } from '@holgabun/contracts/collections/stops';
import { isOrderOverdue, type OrderLine } from '@holgabun/contracts/orders/orders';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import { MapPinIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerDate } from '../../api/server-time';
import { Badge } from '../../components/badge';
import { PhotoGallery } from '../../components/photo-gallery';
import { useFormatters } from '../../hooks/use-formatters';
import { formatCollectionFailure, formatLineSize } from '../orders/order-text';
import { OverdueReportNotice } from '../orders/overdue-report-notice';
import { StopActions } from './results/stop-actions';

function StopLine({ line }: { line: OrderLine }): ReactNode {
  const { t } = useTranslation();
  const { collectedAt, collectionFailure, sizeCorrection } = line;
  return (
    <li className="py-2">
      <p className="flex justify-between gap-3">
        <span className="min-w-0">
          <strong>{line.itemName}</strong> {formatLineSize(line)}
        </span>
        <strong>×{countLineItems(line)}</strong>
      </p>
      {collectedAt && <p className="text-sm text-success">{t('orders.statuses.collected')}</p>}
      {collectionFailure && (
        <p className="text-sm text-error">{formatCollectionFailure(t, collectionFailure)}</p>
      )}
      {sizeCorrection && (
        <p className="text-sm text-error">
          {t('orders.sizeCorrection', {
            item: `${sizeCorrection.itemName} ${formatLineSize(sizeCorrection)}`,
          })}
        </p>
      )}
    </li>
  );
}

export function StopCard({ stop, header }: { stop: Stop; header?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const reservationNo = formatReservationNo(stop.reservationNo);
  return (
    <article aria-label={reservationNo} className="overflow-hidden rounded-card border bg-surface">
      {header}
      <div className="space-y-3 p-gutter">
        <div>
          <div className="flex flex-wrap items-center justify-between gap-x-2">
            <p className="text-xl font-bold tabular-nums">{reservationNo}</p>
            {isOrderOverdue(stop, getServerDate()) && (
              <Badge tone="error">{t('orders.statuses.overdue')}</Badge>
            )}
          </div>
          <p className="text-sm text-muted">
            {t('orders.putOutDate')} {formatDate(stop.putOutDate)}
          </p>
        </div>
        <div>
          <p>{formatFullAddress(stop.address)}</p>
          <p className="flex gap-1 font-semibold text-primary">
            <MapPinIcon className="mt-1 size-4 shrink-0" />
            <span className="min-w-0">{stop.putOutLocation}</span>
          </p>
        </div>
        <OverdueReportNotice order={stop} />
        <ul className="divide-y border-y">
          {stop.items.map((line) => (
            <StopLine key={line.id} line={line} />
          ))}
        </ul>
        <PhotoGallery title={t('common.photos')} photos={stop.photos} />
        <StopActions stop={stop} />
      </div>
    </article>
  );
}
