import type { PartnerDocument } from '@holgabun/contracts/partners/partners';
import { ApiError } from '../../platform/http/api-error.ts';
import { convertToJpeg } from '../../platform/media/images.ts';

// Larger than a photo, so that small print stays legible.
const DOCUMENT_LONG_EDGE_PX = 2400;
const PDF_HEADER = Buffer.from('%PDF-');
// PDF readers look for the end-of-file marker in the last 1,024 bytes.
const PDF_TRAILER_BYTES = 1024;

export interface DocumentContent {
  mediaType: PartnerDocument['mediaType'];
  bytes: Buffer;
}

function isCompletePdf(bytes: Buffer): boolean {
  const hasHeader = bytes.subarray(0, PDF_HEADER.length).equals(PDF_HEADER);
  return hasHeader && bytes.subarray(-PDF_TRAILER_BYTES).includes('%%EOF');
}

/** Decides by content, never by file name. An image becomes a JPEG without EXIF data. */
export async function readDocumentContent(bytes: Buffer): Promise<DocumentContent> {
  if (isCompletePdf(bytes)) {
    return { mediaType: 'application/pdf', bytes };
  }
  try {
    const image = await convertToJpeg(bytes, DOCUMENT_LONG_EDGE_PX);
    return { mediaType: 'image/jpeg', bytes: image.bytes };
  } catch (error) {
    if (error instanceof ApiError && error.code === 'PHOTO_UNREADABLE') {
      throw new ApiError(
        'DOCUMENT_UNREADABLE',
        'file must be a complete PDF, JPEG, PNG or WebP file',
      );
    }
    throw error;
  }
}
