import { buffer } from 'node:stream/consumers';
import { toReceiptText } from '@holgabun/contracts/donations/receipt-text';
import {
  BOLD_TEXT_OPTIONS,
  createReceiptDocument,
  drawPageHeaders,
  drawSection,
  drawTable,
} from '../receipt-document.ts';
import { buildReceiptSections, type ReceiptContent } from './receipt-form.ts';

const SIGNATURE_BLOCK_HEIGHT = 190;

async function drawTitle(document: PDFKit.PDFDocument, receiptNo: string): Promise<void> {
  document.fontSize(8).text('■ 소득세법 시행규칙 [별지 제45호의2서식]').moveDown(1.5);
  document
    .fontSize(22)
    .lineWidth(0.8)
    .text('기부금 영수증', { ...BOLD_TEXT_OPTIONS, align: 'center', characterSpacing: 6 });
  document.moveDown(0.4);
  await drawTable(document, {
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

export async function renderReceiptPdf(content: ReceiptContent): Promise<Buffer> {
  const document = await createReceiptDocument(
    `기부금 영수증 ${content.receiptNo}`,
    content.charity.name,
  );

  await drawTitle(document, content.receiptNo);
  for (const section of buildReceiptSections(content)) {
    await drawSection(document, section);
  }
  drawSignatures(document, content);
  drawPageHeaders(document, content.receiptNo);

  document.end();
  return buffer(document);
}
