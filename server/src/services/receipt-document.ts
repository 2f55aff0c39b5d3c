import { createRequire } from 'node:module';
import { toReceiptText } from '@holgabun/contracts/donations/receipt-text';
import type { Font } from 'fontkit';
import { yieldToEventLoop } from '../platform/event-loop.ts';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- @types/pdfkit lacks this overload
  namespace PDFKit.Mixins {
    interface PDFFont {
      font(font: Font): this;
    }
  }
}

const PAGE_MARGIN = 48;
const BODY_FONT_SIZE = 9;
const RULE_COLOR = '#6b7280';
const LABEL_BACKGROUND_COLOR = '#f1f2f4';

const FONT_PATH = createRequire(import.meta.url).resolve(
  'pretendard/dist/public/static/alternative/Pretendard-Regular.ttf',
);

// A second font would double the size of a file, so headings stroke the regular weight.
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

let cachedFont: Promise<Font> | undefined;

async function openFont(): Promise<Font> {
  const { open } = await import('fontkit');
  const font = await open(FONT_PATH);
  if ('fonts' in font) {
    throw new Error(`${FONT_PATH} must be one font, received a collection`);
  }
  return font;
}

/** The PDF libraries load on first use, because most requests do not need their memory. */
export async function createReceiptDocument(
  title: string,
  author: string,
): Promise<PDFKit.PDFDocument> {
  const { default: PDFDocument } = await import('pdfkit');
  cachedFont ??= openFont();
  return new PDFDocument({
    size: 'A4',
    margin: PAGE_MARGIN,
    lang: 'ko',
    bufferPages: true,
    info: { Title: title, Author: author },
  }).font(await cachedFont);
}

function toCellOptions({ text, isLabel, align, colSpan }: ReceiptCell): PDFKit.Mixins.CellOptions {
  return {
    text: toReceiptText(text),
    colSpan: colSpan ?? 1,
    align: { x: align ?? (isLabel ? 'center' : 'left'), y: 'center' },
    backgroundColor: isLabel ? LABEL_BACKGROUND_COLOR : 'white',
  };
}

export async function drawTable(document: PDFKit.PDFDocument, table: ReceiptTable): Promise<void> {
  const options = {
    columnStyles: table.columnWidths,
    defaultStyle: { border: 0.5, borderColor: RULE_COLOR, padding: 6 },
    headerRows: table.headerRowCount,
  };
  const pdfTable = document.fontSize(BODY_FONT_SIZE).table(options);
  for (const row of table.rows) {
    pdfTable.row(row.map(toCellOptions));
    await yieldToEventLoop();
  }
  pdfTable.end();
}

export async function drawSection(
  document: PDFKit.PDFDocument,
  section: ReceiptSection,
): Promise<void> {
  document
    .fontSize(11)
    .lineWidth(0.3)
    .moveDown(1)
    .text(section.title, BOLD_TEXT_OPTIONS)
    .moveDown(0.4);
  await drawTable(document, section);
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
