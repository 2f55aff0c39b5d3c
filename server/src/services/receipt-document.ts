import { createRequire } from 'node:module';
import { toReceiptText } from '@holgabun/contracts/donations/receipt-text';
import PDFDocument from 'pdfkit';

const PAGE_MARGIN = 48;
const BODY_FONT_SIZE = 9;
const RULE_COLOR = '#6b7280';
const LABEL_BACKGROUND_COLOR = '#f1f2f4';

const FONT_PATH = createRequire(import.meta.url).resolve(
  'pretendard/dist/public/static/alternative/Pretendard-Regular.ttf',
);

// Parsing a font is most of the rendering time, so headings stroke the regular weight.
export const BOLD_TEXT_OPTIONS = { fill: true, stroke: true };

export interface ReceiptCell {
  text: string;
  isLabel?: boolean;
  align?: 'center' | 'right';
  colSpan?: number;
}

export interface ReceiptTable {
  /** In points. `*` takes the remaining width. */
  columnWidths: (number | string)[];
  rows: ReceiptCell[][];
  /** The leading rows that repeat on each page. */
  headerRowCount?: number;
}

export interface ReceiptSection extends ReceiptTable {
  title: string;
}

export function buildField(label: string, text: string, colSpan = 1): ReceiptCell[] {
  return [
    { text: label, isLabel: true },
    { text, colSpan },
  ];
}

export function createReceiptDocument(title: string, author: string): PDFKit.PDFDocument {
  return new PDFDocument({
    size: 'A4',
    margin: PAGE_MARGIN,
    font: FONT_PATH,
    lang: 'ko',
    bufferPages: true,
    info: { Title: title, Author: author },
  });
}

function toCellOptions({ text, isLabel, align, colSpan }: ReceiptCell): PDFKit.Mixins.CellOptions {
  return {
    text: toReceiptText(text),
    colSpan: colSpan ?? 1,
    align: { x: align ?? (isLabel ? 'center' : 'left'), y: 'center' },
    backgroundColor: isLabel ? LABEL_BACKGROUND_COLOR : 'white',
  };
}

export function drawTable(document: PDFKit.PDFDocument, table: ReceiptTable): void {
  const options = {
    columnStyles: table.columnWidths,
    defaultStyle: { border: 0.5, borderColor: RULE_COLOR, padding: 6 },
    headerRows: table.headerRowCount,
    data: table.rows.map((row) => row.map(toCellOptions)),
  };
  document.fontSize(BODY_FONT_SIZE).table(options);
}

export function drawSection(document: PDFKit.PDFDocument, section: ReceiptSection): void {
  document
    .fontSize(11)
    .lineWidth(0.3)
    .moveDown(1)
    .text(section.title, BOLD_TEXT_OPTIONS)
    .moveDown(0.4);
  drawTable(document, section);
}

/** Every page names the receipt, so that a continuation page can be matched to the first. */
export function drawPageHeaders(document: PDFKit.PDFDocument, receiptNo: string): void {
  const { count: pageCount } = document.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const text = `${receiptNo}  (${pageIndex + 1}/${pageCount}쪽)`;
    document.switchToPage(pageIndex);
    document.fontSize(8).text(text, PAGE_MARGIN, PAGE_MARGIN / 2, { align: 'right' });
  }
}
