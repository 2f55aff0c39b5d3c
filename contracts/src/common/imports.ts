import { z } from 'zod';
import { createIntegerSchema } from './fields.ts';

export const MAX_IMPORT_UPLOAD_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 300_000;
export const MAX_IMPORT_COLUMN_COUNT = 52;
/** A report counts every row, and lists at most this many of each kind. */
export const MAX_LISTED_ROW_COUNT = 2000;

/** The position of a column in a mapping. The first column is 1. */
export const columnNumberSchema = createIntegerSchema({ min: 1, max: MAX_IMPORT_COLUMN_COUNT });

/** How a file was understood, with what the mapping step shows. */
export const tableLayoutSchema = z.object({
  headers: z.array(z.string()),
  sampleRows: z.array(z.array(z.string())),
  /** The column number of each field that was recognized or mapped. */
  columns: z.record(z.string(), z.int()),
  /** The fields that the operator must map, or leave out on purpose, before the file is read. */
  unresolvedFields: z.array(z.string()),
  /** The visible sheets of a workbook that hold no such table. */
  ignoredSheetNames: z.array(z.string()),
});
export type TableLayout = z.infer<typeof tableLayoutSchema>;

export const rowLocationSchema = z.object({
  /** Null unless several sheets were read. */
  sheetName: z.string().nullable(),
  /** The number that a spreadsheet program shows beside the row. */
  rowNumber: z.int(),
});
export type RowLocation = z.infer<typeof rowLocationSchema>;

export interface RowList<Row> {
  count: number;
  /** The first `MAX_LISTED_ROW_COUNT` of them. */
  rows: Row[];
}

export function createRowListSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<RowList<Row>> {
  return z.object({ count: z.int(), rows: z.array(rowSchema) });
}

export function toRowList<Row>(rows: readonly Row[]): RowList<Row> {
  return { count: rows.length, rows: rows.slice(0, MAX_LISTED_ROW_COUNT) };
}

export function compareRowLocations(first: RowLocation, second: RowLocation): number {
  if (first.sheetName === second.sheetName) {
    return first.rowNumber - second.rowNumber;
  }
  return (first.sheetName ?? '').localeCompare(second.sheetName ?? '');
}
