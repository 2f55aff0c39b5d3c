import { Readable } from 'node:stream';
import { MAX_IMPORT_COLUMN_COUNT } from '@holgabun/contracts/common/imports';
import { parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { type Sheet, type SheetRow, UnreadableFileError } from './sheet.ts';

const CHUNK_BYTES = 64 * 1024;
export const MAX_ROW_BYTES = 64 * 1024;
const ENCODINGS = ['utf-8', 'cp949', 'utf-16', 'utf-16-le'];
// The comma is last and loses a tie, because amounts such as 7,000 put one on every line.
const DELIMITERS = ['\t', ';', '|', ','];

export function detectEncoding(sample: Buffer): string {
  const { encoding } = chardet.detect(sample, {
    includeEncodings: ENCODINGS,
    noMatchEncoding: 'cp949',
  });
  if (!encoding) {
    throw new UnreadableFileError('it is not text in CP949, UTF-8 or UTF-16');
  }
  return encoding;
}

/** Chooses the delimiter that occurs on the most lines, so that a title above the header has no effect. */
export function detectDelimiter(sampleText: string): string {
  const lines = sampleText.split(/[\r\n]+/);
  const countLines = (delimiter: string): number =>
    lines.filter((line) => line.includes(delimiter)).length;
  return DELIMITERS.reduce((best, delimiter) =>
    countLines(delimiter) > countLines(best) ? delimiter : best,
  );
}

function* decodeChunks(bytes: Buffer, encoding: string): Generator<string> {
  const decoder = iconv.getDecoder(encoding);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield decoder.write(bytes.subarray(offset, offset + CHUNK_BYTES));
  }
  yield decoder.end() ?? '';
}

export function openCsvSheet(bytes: Buffer): Sheet {
  const sample = bytes.subarray(0, CHUNK_BYTES);
  const encoding = detectEncoding(sample);
  const delimiter = detectDelimiter(iconv.decode(sample, encoding));

  async function* readRows(): AsyncGenerator<SheetRow> {
    const parser = parse({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      ignore_last_delimiters: MAX_IMPORT_COLUMN_COUNT + 1,
      max_record_size: MAX_ROW_BYTES,
    });
    const records: AsyncIterable<string[]> = Readable.from(decodeChunks(bytes, encoding)).pipe(
      parser,
    );
    let rowNumber = 0;
    try {
      for await (const cells of records) {
        rowNumber += 1;
        yield { rowNumber, cells: cells.slice(0, MAX_IMPORT_COLUMN_COUNT) };
      }
    } catch (error) {
      throw new UnreadableFileError(error);
    }
  }

  return { name: '', readRows };
}
