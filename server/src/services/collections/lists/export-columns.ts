import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import { countLineItems, formatMeasurement } from '@holgabun/contracts/catalog/fee-lines';
import type { Order, OrderLine } from '@holgabun/contracts/orders/orders';
import type { ExportColumn } from '../../../platform/spreadsheets/table-export.ts';

function formatLine(line: OrderLine): string {
  const parts = [
    line.itemName,
    line.sizeLabel,
    line.measurement && `(${formatMeasurement(line.measurement, 'ko')})`,
    `×${countLineItems(line)}`,
    line.collectedAt && '[수거완료]',
    line.collectionFailure && '[미수거]',
  ];
  return parts.filter(Boolean).join(' ');
}

/**
 * The last three columns are for the crew, under headers that the importer recognizes. They are
 * always empty, so that importing an old export cannot repeat a result that was corrected since.
 */
export const COLLECTION_EXPORT_COLUMNS: ExportColumn<Order>[] = [
  { header: '예약번호', getValue: (order) => order.reservationNo },
  { header: '배출일', getValue: (order) => order.putOutDate, width: 12 },
  { header: '읍면동', getValue: (order) => order.address.neighborhood, width: 12 },
  { header: '주소', getValue: (order) => formatFullAddress(order.address), width: 52 },
  { header: '배출장소', getValue: (order) => order.putOutLocation },
  { header: '품목', getValue: (order) => order.items.map(formatLine).join(', '), width: 52 },
  { header: '수수료', getValue: (order) => order.totalKrw, width: 10 },
  { header: '수거결과(수거완료/미수거)', getValue: () => null, width: 26 },
  { header: '수거일시', getValue: () => null },
  { header: '미수거 사유', getValue: () => null, width: 26 },
];
