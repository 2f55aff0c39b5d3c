import { StreamableFile } from '@nestjs/common';
import { stringify } from 'csv-stringify/sync';

export const CSV_MEDIA_TYPE = 'text/csv';

export type CsvCell = string | number | null;

export interface CsvColumn<Row> {
  header: string;
  getValue: (row: Row) => CsvCell;
}

/**
 * Builds the response of an export route. The byte order mark makes Korean Excel read UTF-8, and
 * text that Excel would run as a formula gets a leading apostrophe. `fileName` must be ASCII.
 */
export function createCsvFile<Row>(
  fileName: string,
  columns: readonly CsvColumn<Row>[],
  rows: readonly Row[],
): StreamableFile {
  const headers = columns.map((column) => column.header);
  const records = rows.map((row) => columns.map((column) => column.getValue(row)));
  const text = stringify([headers, ...records], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    // Excel ends a row at a lone CR or LF, and some locales split cells at a semicolon or tab.
    quoted_match: /[\r\n;\t]/,
  });
  return new StreamableFile(Buffer.from(text), {
    type: `${CSV_MEDIA_TYPE}; charset=utf-8`,
    disposition: `attachment; filename="${encodeURIComponent(fileName)}"`,
  });
}
