import { Readable } from 'node:stream';
import { MAX_IMPORT_COLUMN_COUNT } from '@holgabun/contracts/common/imports';
import { chunk } from 'chunk-data';
import { parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { type Sheet, type SheetRow, UnreadableFileError } from './sheet.ts';
import { detectEncoding, SAMPLE_BYTES } from './text-encoding.ts';

const CHUNK_BYTES = 64 * 1024;
export const MAX_ROW_BYTES = 64 * 1024;
// The comma is last and loses a tie, because amounts such as 7,000 put one on every line.
const DELIMITERS = ['\t', ';', '|', ','];

/** Chooses the delimiter that occurs on the most lines, so that a title above the header has no effect. */
export function detectDelimiter(sampleText: string): string {
  const lines = sampleText.split(/[\r\n]+/);
  const countLines = (delimiter: string): number =>
    lines.filter((line) => line.includes(delimiter)).length;
  return DELIMITERS.reduce((best, delimiter) =>
    countLines(delimiter) > countLines(best) ? delimiter : best,
  );
}

export function openCsvSheet(bytes: Buffer): Sheet {
  const sample = bytes.subarray(0, SAMPLE_BYTES);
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
    // The parser handles one chunk synchronously, so a whole upload would block the event loop.
    const byteStream = Readable.from(chunk(bytes, CHUNK_BYTES), { objectMode: false });
    const records: AsyncIterable<string[]> = byteStream
      .pipe(iconv.decodeStream(encoding))
      .pipe(parser);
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
