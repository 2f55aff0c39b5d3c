import { buffer } from 'node:stream/consumers';
import type { Transaction } from '@holgabun/contracts/billing/payments';
import { countLineItems, formatMeasurement } from '@holgabun/contracts/catalog/fee-lines';
import type { Company } from '@holgabun/contracts/common/company';
import { getSeoulDate, getSeoulTime } from '@holgabun/contracts/common/seoul-time';
import { calculateOrderTotal } from '@holgabun/contracts/orders/order-rules';
import type { OrderDetail, OrderLine } from '@holgabun/contracts/orders/orders';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import {
  BOLD_TEXT_OPTIONS,
  buildField,
  createReceiptDocument,
  drawPageHeaders,
  drawSection,
  type ReceiptCell,
  type ReceiptSection,
} from '../../receipt-document.ts';

const FIELD_COLUMN_WIDTHS = [92, '*', 92, 140];

export interface OrderReceiptContent {
  company: Company;
  order: OrderDetail;
  reservationNo: string;
  issuedAt: Date;
}

function formatInstant(instant: Date): string {
  return `${getSeoulDate(instant)} ${getSeoulTime(instant)}`;
}

function buildAmountCell(amountKrw: number): ReceiptCell {
  return { text: `${amountKrw.toLocaleString('ko-KR')}원`, align: 'right' };
}

function buildHeaderRow(labels: string[]): ReceiptCell[] {
  return labels.map((text) => ({ text, isLabel: true }));
}

function buildOrderSection({
  order,
  reservationNo,
  issuedAt,
}: OrderReceiptContent): ReceiptSection {
  return {
    title: '신청 정보 Order',
    columnWidths: FIELD_COLUMN_WIDTHS,
    rows: [
      [
        ...buildField('예약번호 No.', formatReservationNo(reservationNo)),
        ...buildField('발급 Issued', formatInstant(issuedAt)),
      ],
      [
        ...buildField('지자체 District', order.address.districtName),
        ...buildField('배출일 Put-out', order.putOutDate),
      ],
    ],
  };
}

function buildLineRow(line: OrderLine, isOrderCancelled: boolean): ReceiptCell[] {
  const measurement = line.measurement ? ` (${formatMeasurement(line.measurement, 'ko')})` : '';
  return [
    { text: [line.itemName, line.englishName].filter(Boolean).join(' ') },
    // NFKC replaces unit symbols such as ㎝, which a receipt cannot print, with Latin letters.
    { text: (line.sizeLabel + measurement).normalize('NFKC') },
    { text: String(countLineItems(line)), align: 'right' },
    buildAmountCell(calculateOrderTotal([line])),
    { text: isOrderCancelled && !line.collectedAt ? '취소 Cancelled' : '', align: 'center' },
  ];
}

function buildLinesSection({ items, status }: OrderDetail): ReceiptSection {
  const isCancelled = status === 'cancelled' || status === 'refunded';
  return {
    title: '배출 품목 Items',
    columnWidths: ['*', '*', 52, 76, 76],
    headerRowCount: 1,
    rows: [
      buildHeaderRow(['품목 Item', '규격 Size', '수량 Qty', '수수료 Fee', '비고 Note']),
      ...items.map((line) => buildLineRow(line, isCancelled)),
    ],
  };
}

function getSignedAmount({ type, amountKrw }: Transaction): number {
  return type === 'charge' ? amountKrw : -amountKrw;
}

function buildTransactionsSection(transactions: Transaction[]): ReceiptSection {
  const netKrw = transactions.reduce(
    (sumKrw, transaction) => sumKrw + getSignedAmount(transaction),
    0,
  );
  return {
    title: '결제 및 환불 Charges and refunds',
    columnWidths: ['*', '*', 152],
    headerRowCount: 1,
    rows: [
      buildHeaderRow(['일시 Date', '구분 Type', '금액 Amount']),
      ...transactions.map((transaction) => [
        { text: formatInstant(new Date(transaction.occurredAt)) },
        { text: transaction.type === 'charge' ? '결제 Charge' : '환불 Refund' },
        buildAmountCell(getSignedAmount(transaction)),
      ]),
      [{ text: '최종 결제 금액 Net paid', isLabel: true, colSpan: 2 }, buildAmountCell(netKrw)],
    ],
  };
}

function buildCompanySection(company: Company): ReceiptSection {
  return {
    title: '발급자 Issuer',
    columnWidths: FIELD_COLUMN_WIDTHS,
    rows: [
      [...buildField('상호', company.name), ...buildField('대표자', company.representative)],
      [
        ...buildField('사업자등록번호', company.businessNo),
        ...buildField('통신판매업 신고', company.mailOrderNo),
      ],
      buildField('주소', company.address, 3),
      [...buildField('전화', company.phone), ...buildField('이메일', company.email)],
    ],
  };
}

export async function renderOrderReceiptPdf(content: OrderReceiptContent): Promise<Buffer> {
  const { company, order, reservationNo } = content;
  const document = await createReceiptDocument(`결제 영수증 ${reservationNo}`, company.name);
  document
    .fontSize(22)
    .lineWidth(0.8)
    .text('결제 영수증', { ...BOLD_TEXT_OPTIONS, align: 'center' });
  document.fontSize(10).text('대형폐기물 배출 수수료 Bulky waste fee receipt', { align: 'center' });

  await drawSection(document, buildOrderSection(content));
  await drawSection(document, buildLinesSection(order));
  await drawSection(document, buildTransactionsSection(order.transactions));
  await drawSection(document, buildCompanySection(company));
  drawPageHeaders(document, reservationNo);

  document.end();
  return buffer(document);
}
