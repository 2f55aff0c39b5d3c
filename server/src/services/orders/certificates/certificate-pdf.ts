import { buffer } from 'node:stream/consumers';
import { formatDistrictName, getDistrict } from '@holgabun/contracts/addresses/districts';
import { toReceiptText } from '@holgabun/contracts/donations/receipt-text';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import sharp from 'sharp';
import { renderSVG } from 'uqr';
import { yieldToEventLoop } from '../../../platform/event-loop.ts';
import { BOLD_TEXT_OPTIONS, createReceiptDocument } from '../../receipt-document.ts';
import { type CertificateLabel, listCertificateLabels } from './certificate-labels.ts';
import { formatPutOutDate } from './certificate-text.ts';
import type { Certificate } from './certificates.service.ts';

// Lengths are in points. Three labels fill an A4 page inside its margins.
const LABELS_PER_PAGE = 3;
const PAGE_MARGIN = 48;
const LABEL_WIDTH = 499;
const LABEL_HEIGHT = 238;
const LABEL_GAP = 14;
const PADDING = 18;
const QR_SIZE = 112;
const FIELD_NAME_WIDTH = 78;
const FIELD_HEIGHT = 22;
const CONTENT_LEFT = PAGE_MARGIN + PADDING;
const CONTENT_WIDTH = LABEL_WIDTH - 2 * PADDING;
const MUTED_COLOR = '#4b5563';

const INSTRUCTION =
  '점선을 따라 잘라 물건마다 잘 보이게 붙여 주세요. Cut out and tape one label to each piece.';

interface LabelContent {
  certificate: Certificate;
  label: CertificateLabel;
  /** Such as `2 / 5`. */
  positionText: string;
  qrImage: string;
}

/** PDFKit embeds an image once when it is given as a data URL, however many labels show it. */
async function renderQrImage(url: string): Promise<string> {
  const svg = renderSVG(url, { ecc: 'Q', border: 2, pixelSize: 12 });
  const png = await sharp(Buffer.from(svg)).removeAlpha().png().toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

function drawFields(
  document: PDFKit.PDFDocument,
  top: number,
  { certificate, label }: LabelContent,
): void {
  const fields = [
    { name: '배출일 Date', text: formatPutOutDate(certificate.putOutDate, 'ko'), rowCount: 1 },
    { name: '수수료 Fee', text: `${label.feeKrw.toLocaleString('ko-KR')}원`, rowCount: 1 },
    { name: '품목 Item', text: `${label.itemName} ${label.sizeText}`, rowCount: 3 },
  ];
  for (const [index, { name, text, rowCount }] of fields.entries()) {
    const y = top + index * FIELD_HEIGHT;
    document
      .fontSize(10)
      .fillColor(MUTED_COLOR)
      .text(name, CONTENT_LEFT, y + 3);
    // NFKC replaces unit symbols such as ㎝, which the font lacks, with Latin letters.
    document.fontSize(14).fillColor('black');
    document.text(toReceiptText(text.normalize('NFKC')), CONTENT_LEFT + FIELD_NAME_WIDTH, y, {
      width: CONTENT_WIDTH - FIELD_NAME_WIDTH - QR_SIZE - PADDING,
      height: rowCount * FIELD_HEIGHT,
      ellipsis: true,
    });
  }
}

function drawLabel(document: PDFKit.PDFDocument, top: number, content: LabelContent): void {
  const { certificate, positionText, qrImage } = content;
  const districtName = formatDistrictName(getDistrict(certificate.districtCode));
  document.lineWidth(0.6).dash(4, { space: 3 });
  document.rect(PAGE_MARGIN, top, LABEL_WIDTH, LABEL_HEIGHT).stroke().undash();

  document.fontSize(13).fillColor('black');
  document.text(`${districtName} 대형폐기물 배출 신고필증`, CONTENT_LEFT, top + PADDING);
  document.text(positionText, CONTENT_LEFT, top + PADDING, {
    width: CONTENT_WIDTH,
    align: 'right',
  });
  document.fontSize(48).lineWidth(1.6);
  document.text(formatReservationNo(certificate.reservationNo), CONTENT_LEFT, top + 38, {
    ...BOLD_TEXT_OPTIONS,
    lineBreak: false,
  });

  drawFields(document, top + 106, content);
  document.image(qrImage, CONTENT_LEFT + CONTENT_WIDTH - QR_SIZE, top + 102, { width: QR_SIZE });
  document.fontSize(8).fillColor(MUTED_COLOR);
  document.text(INSTRUCTION, CONTENT_LEFT, top + LABEL_HEIGHT - PADDING - 2);
}

/** Renders a label for each uncollected piece. Its QR code opens `pageUrl`. */
export async function renderCertificatePdf(
  certificate: Certificate,
  pageUrl: string,
  author: string,
): Promise<Buffer> {
  const labels = listCertificateLabels(certificate.items.filter((item) => !item.isCollected));
  const qrImage = await renderQrImage(pageUrl);
  const document = await createReceiptDocument(`신고필증 ${certificate.reservationNo}`, author);
  for (const [index, label] of labels.entries()) {
    const indexOnPage = index % LABELS_PER_PAGE;
    if (index > 0 && indexOnPage === 0) {
      document.addPage();
    }
    const top = PAGE_MARGIN + indexOnPage * (LABEL_HEIGHT + LABEL_GAP);
    const positionText = `${index + 1} / ${labels.length}`;
    drawLabel(document, top, { certificate, label, positionText, qrImage });
    await yieldToEventLoop();
  }
  document.end();
  return buffer(document);
}
