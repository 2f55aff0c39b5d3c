import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { toReceiptText } from '@holgabun/contracts/donations/receipt-text';
import PDFDocument from 'pdfkit';
import {
  buildReceiptSections,
  type ReceiptCell,
  type ReceiptContent,
  type ReceiptTable,
} from './receipt-form.ts';

const PAGE_MARGIN = 48;
const BODY_FONT_SIZE = 9;
const SIGNATURE_BLOCK_HEIGHT = 190;
const RULE_COLOR = '#6b7280';
const LABEL_BACKGROUND_COLOR = '#f1f2f4';

const FONT_PATH = createRequire(import.meta.url).resolve(
  'pretendard/dist/public/static/alternative/Pretendard-Regular.ttf',
);

// Parsing a font is most of the rendering time, so headings stroke the regular weight.
const BOLD_TEXT_OPTIONS = { fill: true, stroke: true };

function toCellOptions({ text, isLabel, align, colSpan }: ReceiptCell): PDFKit.Mixins.CellOptions {
  return {
    text: toReceiptText(text),
    colSpan: colSpan ?? 1,
    align: { x: align ?? (isLabel ? 'center' : 'left'), y: 'center' },
    backgroundColor: isLabel ? LABEL_BACKGROUND_COLOR : 'white',
  };
}

function drawTable(document: PDFKit.PDFDocument, table: ReceiptTable): void {
  const options = {
    columnStyles: table.columnWidths,
    defaultStyle: { border: 0.5, borderColor: RULE_COLOR, padding: 6 },
    headerRows: table.headerRowCount,
    data: table.rows.map((row) => row.map(toCellOptions)),
  };
  document.fontSize(BODY_FONT_SIZE).table(options);
}

function drawTitle(document: PDFKit.PDFDocument, receiptNo: string): void {
  document.fontSize(8).text('■ 소득세법 시행규칙 [별지 제45호의2서식]').moveDown(1.5);
  document
    .fontSize(22)
    .lineWidth(0.8)
    .text('기부금 영수증', { ...BOLD_TEXT_OPTIONS, align: 'center', characterSpacing: 6 });
  document.moveDown(0.4);
  drawTable(document, {
    columnWidths: [80, 110],
    rows: [[{ text: '일련번호', isLabel: true }, { text: receiptNo }]],
  });
}

function drawSignatures(document: PDFKit.PDFDocument, content: ReceiptContent): void {
  if (document.y + SIGNATURE_BLOCK_HEIGHT > document.page.maxY()) {
    document.addPage();
  }
  const [year, month, day] = content.issuedDate.split('-').map(Number);
  const statements = [
    {
      text: '「소득세법」 제34조, 「조세특례제한법」 제76조ㆍ제88조의4 및 「법인세법」 제24조에 따른 기부금을 위와 같이 기부하였음을 증명하여 주시기 바랍니다.',
      signer: `신청인    ${toReceiptText(content.donor.name)}`,
    },
    {
      text: '위와 같이 기부금을 기부받았음을 증명합니다.',
      signer: `기부금 수령인    ${content.charity.name}`,
    },
  ];
  for (const { text, signer } of statements) {
    document.fontSize(10).moveDown(1.6).text(text, { lineGap: 3 });
    document.text(`${year}년 ${month}월 ${day}일`, { align: 'right', lineGap: 5 });
    document.text(`${signer}    (서명 또는 인)`, { align: 'right' });
  }
}

/** Every page names the receipt, so that a continuation page can be matched to the first. */
function drawPageHeaders(document: PDFKit.PDFDocument, receiptNo: string): void {
  const { count: pageCount } = document.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const text = `${receiptNo}  (${pageIndex + 1}/${pageCount}쪽)`;
    document.switchToPage(pageIndex);
    document.fontSize(8).text(text, PAGE_MARGIN, PAGE_MARGIN / 2, { align: 'right' });
  }
}

export function renderReceiptPdf(content: ReceiptContent): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margin: PAGE_MARGIN,
    font: FONT_PATH,
    lang: 'ko',
    bufferPages: true,
    info: { Title: `기부금 영수증 ${content.receiptNo}`, Author: content.charity.name },
  });

  drawTitle(document, content.receiptNo);
  for (const section of buildReceiptSections(content)) {
    document
      .fontSize(11)
      .lineWidth(0.3)
      .moveDown(1)
      .text(section.title, BOLD_TEXT_OPTIONS)
      .moveDown(0.4);
    drawTable(document, section);
  }
  drawSignatures(document, content);
  drawPageHeaders(document, content.receiptNo);

  document.end();
  return buffer(document);
}
