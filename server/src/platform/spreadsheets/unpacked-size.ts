import { finished } from 'node:stream/promises';
import { type Entry, fromBufferPromise, type ZipFile } from 'yauzl';
import { ApiError, PayloadTooLargeError } from '../http/api-error.ts';
import { BYTES_PER_MEGABYTE } from '../http/uploaded-file.ts';

// 300,000 rows of the national standard's 11 columns unpack to about 220 MB.
const MAX_UNPACKED_MEGABYTES = 300;
// Sheets are streamed. Every other part, such as the string table, is loaded whole.
const MAX_LOADED_PART_MEGABYTES = 20;
// Real workbooks unpack to at most about 30 times their size.
const MAX_COMPRESSION_RATIO = 100;
const MAX_PART_COUNT = 1000;
const SHEET_PART_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;

function assertSize(subject: string, byteCount: number, maxMegabytes: number): void {
  if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new PayloadTooLargeError(subject, `${maxMegabytes} MB`);
  }
}

function getMaxUnpackedMegabytes(packedByteCount: number): number {
  const ratioLimit = Math.ceil((packedByteCount * MAX_COMPRESSION_RATIO) / BYTES_PER_MEGABYTE);
  return Math.min(MAX_UNPACKED_MEGABYTES, Math.max(MAX_LOADED_PART_MEGABYTES, ratioLimit));
}

/** The stream fails at the first byte past the size that the archive declares. */
async function verifyDeclaredSize(archive: ZipFile, part: Entry): Promise<void> {
  const stream = await archive.openReadStreamPromise(part);
  await finished(stream.resume());
}

/** Returns the unpacked size of an xlsx file in bytes, and throws if it is past a limit. */
export async function measureUnpackedSize(bytes: Buffer): Promise<number> {
  const archive = await fromBufferPromise(bytes, { validateEntrySizes: true });
  if (archive.entryCount > MAX_PART_COUNT) {
    throw new ApiError(
      'IMPORT_TOO_MANY_PARTS',
      `the workbook must have at most ${MAX_PART_COUNT} parts`,
      { params: { limit: MAX_PART_COUNT } },
    );
  }
  let byteCount = 0;
  for await (const part of archive.eachEntry()) {
    byteCount += part.uncompressedSize;
    assertSize('the unpacked workbook', byteCount, getMaxUnpackedMegabytes(bytes.length));
    if (!SHEET_PART_PATTERN.test(part.fileName)) {
      assertSize('a part of the workbook', part.uncompressedSize, MAX_LOADED_PART_MEGABYTES);
    }
    await verifyDeclaredSize(archive, part);
  }
  return byteCount;
}
