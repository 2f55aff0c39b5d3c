import { ApiError } from '../http/api-error.ts';
import { getErrorMessage } from '../logging/error-message.ts';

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
    super('IMPORT_FILE_UNREADABLE', `file must be CSV or xlsx: ${getErrorMessage(cause)}`);
  }
}

export class TooManyRowsError extends ApiError {
  constructor(subject: string, limit: number) {
    const message = `${subject} must have at most ${limit.toLocaleString('en')} rows`;
    super('IMPORT_TOO_MANY_ROWS', message, { params: { limit } });
  }
}
