import { formatBusinessNo } from '@holgabun/contracts/partners/business-number';
import { calculateValuationTotal } from '@holgabun/contracts/donations/donation-rules';
import type { ValuationLine } from '@holgabun/contracts/donations/donations';
import type { Charity } from '@holgabun/contracts/common/settings';
import { buildField, type ReceiptCell, type ReceiptSection } from '../receipt-document.ts';

/** The code of a general gift to a charity that is not a religious body. */
const DONATION_CODE = '40';
const PARTY_COLUMN_WIDTHS = [80, '*', 96, 116];
const ITEM_COLUMN_LABELS = ['코드', '구분', '연월일', '품명', '수량', '단가', '금액'];

export interface ReceiptContent {
  receiptNo: string;
  donor: { name: string; taxId: string; address: string };
  charity: Charity;
  collectedDate: string;
  issuedDate: string;
  items: ValuationLine[];
}

function buildNumberCell(value: number): ReceiptCell {
  return { text: value.toLocaleString('ko-KR'), align: 'right' };
}

function buildItemRows({ items, collectedDate }: ReceiptContent): ReceiptCell[][] {
  const itemRows = items.map((item): ReceiptCell[] => [
    { text: DONATION_CODE, align: 'center' },
    { text: '현물', align: 'center' },
    { text: collectedDate, align: 'center' },
    { text: item.itemName },
    buildNumberCell(item.qty),
    buildNumberCell(item.unitPriceKrw),
    buildNumberCell(calculateValuationTotal([item])),
  ]);
  return [
    ITEM_COLUMN_LABELS.map((text) => ({ text, isLabel: true })),
    ...itemRows,
    [
      { text: '합계 (원)', isLabel: true, colSpan: 6 },
      buildNumberCell(calculateValuationTotal(items)),
    ],
  ];
}

/** The four sections of the statutory 기부금 영수증 (소득세법 시행규칙 별지 제45호의2). */
export function buildReceiptSections(content: ReceiptContent): ReceiptSection[] {
  const { donor, charity } = content;
  const taxId = donor.taxId.replace(/^(\d{6})/, '$1-');
  const registrationNo = formatBusinessNo(charity.registrationNo);
  return [
    {
      title: '① 기부자',
      columnWidths: PARTY_COLUMN_WIDTHS,
      rows: [
        [...buildField('성명(법인명)', donor.name), ...buildField('주민등록번호', taxId)],
        buildField('주소(소재지)', donor.address, 3),
      ],
    },
    {
      title: '② 기부금 단체',
      columnWidths: PARTY_COLUMN_WIDTHS,
      rows: [
        [...buildField('단체명', charity.name), ...buildField('사업자(고유)번호', registrationNo)],
        buildField('소재지', charity.address, 3),
        buildField('공제 근거법령', charity.legalBasis, 3),
      ],
    },
    {
      // The section stays empty, because the gift goes directly to the charity.
      title: '③ 기부금 모집처(언론기관 등)',
      columnWidths: PARTY_COLUMN_WIDTHS,
      rows: [
        [...buildField('단체명', ''), ...buildField('사업자등록번호', '')],
        buildField('소재지', '', 3),
      ],
    },
    {
      title: '④ 기부내용',
      columnWidths: [36, 44, 70, '*', 42, 66, 80],
      rows: buildItemRows(content),
      headerRowCount: 1,
    },
  ];
}
