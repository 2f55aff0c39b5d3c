import { ApiError } from '../http/api-error.ts';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface SheetRow {
  /** The number that a spreadsheet program shows beside the row. */
  rowNumber: number;
  cells: string[];
}

/** A CSV file, or one sheet of a workbook. */
export interface Sheet {
  name: string;
  /** Each call streams the rows again from the first. */
  readRows: () => AsyncIterable<SheetRow>;
}

export class UnreadableFileError extends ApiError {
  constructor(cause: unknown) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    super('IMPORT_FILE_UNREADABLE', `file must be CSV or xlsx: ${reason}`);
  }
}

export class FileLimitError extends ApiError {
  constructor(subject: string, limit: string) {
    super('PAYLOAD_TOO_LARGE', `${subject} must be at most ${limit}`, { params: { limit } });
  }
}
