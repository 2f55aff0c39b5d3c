import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { detectDelimiter, MAX_ROW_BYTES } from '../../../platform/spreadsheets/csv-reader.ts';
import { detectEncoding, SAMPLE_BYTES } from '../../../platform/spreadsheets/text-encoding.ts';

const OFFICIAL_DELIMITER = '|';

/** Streams the cells of each line to `consumeRows`, in constant memory. */
export async function readAddressFile(
  filePath: string,
  onProgress: (byteCount: number) => void,
  consumeRows: (rows: AsyncIterable<string[]>) => Promise<void>,
): Promise<void> {
  const sample = await buffer(createReadStream(filePath, { end: SAMPLE_BYTES - 1 }));
  const encoding = detectEncoding(sample);
  const sampleText = iconv.decode(sample, encoding);
  const delimiter = detectDelimiter(sampleText);
  await pipeline(
    createReadStream(filePath).on('data', (chunk) => onProgress(chunk.length)),
    iconv.decodeStream(encoding),
    parse({
      delimiter,
      // The official files quote nothing, and a building's name may start with a quotation mark.
      quote: delimiter !== OFFICIAL_DELIMITER || sampleText.startsWith('"'),
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      max_record_size: MAX_ROW_BYTES,
    }),
    consumeRows,
  );
}
