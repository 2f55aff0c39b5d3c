import { Readable } from 'node:stream';
import type { ExportFormat } from '@holgabun/contracts/common/exports';
import { StreamableFile } from '@nestjs/common';
import { stringify } from 'csv-stringify';
import { iterateWithoutBlocking } from './row-iteration.ts';

export const EXPORT_MEDIA_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const MAX_SHEET_NAME_LENGTH = 31;
const DEFAULT_COLUMN_WIDTH = 18;

export type ExportCell = string | number | null;

export interface ExportColumn<Row> {
  header: string;
  getValue: (row: Row) => ExportCell;
  /** In characters. Only xlsx stores it. */
  width?: number;
}

interface TableExport<Row> {
  /** The file name without its extension, in ASCII. */
  name: string;
  format: ExportFormat;
  columns: readonly ExportColumn<Row>[];
  /** Read only as fast as the client downloads, so a generator of pages keeps memory flat. */
  rows: Iterable<Row> | AsyncIterable<Row>;
}

async function* readRecords<Row>({
  columns,
  rows,
}: TableExport<Row>): AsyncGenerator<ExportCell[]> {
  for await (const row of iterateWithoutBlocking(rows)) {
    yield columns.map((column) => column.getValue(row));
  }
}

/**
 * The byte order mark makes Korean Excel read UTF-8, and text that Excel would run as a formula
 * gets a leading apostrophe.
 */
function writeCsv<Row>(table: TableExport<Row>): Readable {
  return Readable.from(readRecords(table)).compose(
    stringify({
      bom: true,
      header: true,
      columns: table.columns.map((column) => column.header),
      escape_formulas: true,
      record_delimiter: 'windows',
      // Excel ends a row at a lone CR or LF, and some locales split cells at a semicolon or tab.
      quoted_match: /[\r\n;\t]/,
    }),
  );
}

/** Text is written as string cells, which a spreadsheet program neither evaluates nor converts. */
async function* generateXlsxChunks<Row>(table: TableExport<Row>): AsyncGenerator<Uint8Array> {
  const { writeXlsxStream } = await import('hucre/xlsx');
  yield* writeXlsxStream(readRecords(table), {
    name: table.name.slice(0, MAX_SHEET_NAME_LENGTH),
    columns: table.columns.map(({ header, width = DEFAULT_COLUMN_WIDTH }) => ({ header, width })),
    freezePane: { rows: 1 },
  });
}

function writeXlsx<Row>(table: TableExport<Row>): Readable {
  return Readable.from(generateXlsxChunks(table), { objectMode: false });
}

const rowsByFile = new WeakMap<StreamableFile, unknown[]>();

/** Returns the rows of an export for the access log. Rows from a generator are not available. */
export function listExportedRows(file: StreamableFile): unknown[] {
  return rowsByFile.get(file) ?? [];
}

/** Builds the response of an export route. An error of `rows` aborts the download. */
export function createTableExport<Row>(table: TableExport<Row>): StreamableFile {
  const { name, format } = table;
  const isCsv = format === 'csv';
  const file = new StreamableFile(isCsv ? writeCsv(table) : writeXlsx(table), {
    type: `${EXPORT_MEDIA_TYPES[format]}${isCsv ? '; charset=utf-8' : ''}`,
    disposition: `attachment; filename="${encodeURIComponent(name)}.${format}"`,
  });
  rowsByFile.set(file, Array.isArray(table.rows) ? table.rows : []);
  return file;
}
