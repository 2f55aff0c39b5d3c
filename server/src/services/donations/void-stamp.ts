import { buffer } from 'node:stream/consumers';
import { createReceiptDocument } from '../receipt-document.ts';

const STAMP_COLOR = '#dc2626';
const STAMP_OPACITY = 0.45;
const STAMP_ANGLE_DEGREES = -30;

async function renderStampPage(voidedDate: string): Promise<Buffer> {
  const document = await createReceiptDocument('무효', '');
  const { width, height, margins } = document.page;
  document
    .rotate(STAMP_ANGLE_DEGREES, { origin: [width / 2, height / 2] })
    .fillColor(STAMP_COLOR, STAMP_OPACITY)
    .fontSize(96)
    .text('무효 VOID', margins.left, height / 3, { align: 'center' })
    .fontSize(28)
    .text(`${voidedDate} 발급 취소`, { align: 'center' });
  document.end();
  return buffer(document);
}

/** Returns a copy of the receipt `pdf` with a void stamp on every page. */
export async function addVoidStamp(pdf: Buffer, voidedDate: string): Promise<Uint8Array> {
  const { PDFDocument } = await import('pdf-lib');
  const document = await PDFDocument.load(pdf, { updateMetadata: false });
  const stampDocument = await PDFDocument.load(await renderStampPage(voidedDate));
  const stamp = await document.embedPage(stampDocument.getPage(0));
  for (const page of document.getPages()) {
    page.drawPage(stamp);
  }
  return document.save();
}
