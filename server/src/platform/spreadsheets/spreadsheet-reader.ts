import { cleanCellText } from './cell-text.ts';
import { openCsvSheet } from './csv-reader.ts';
import { iterateWithoutBlocking } from './row-iteration.ts';
import { type Sheet, type SheetRow, TooManyRowsError, UnreadableFileError } from './sheet.ts';
import { openXlsxSheets } from './xlsx-reader.ts';

const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
// Excel's own limit. It saves formatted empty rows, so a small table can end with this many.
const MAX_ROW_NUMBER = 1_048_576;

async function* readNonBlankRows(sheet: Sheet): AsyncGenerator<SheetRow> {
  for await (const row of iterateWithoutBlocking(sheet.readRows())) {
    if (row.rowNumber > MAX_ROW_NUMBER) {
      throw new TooManyRowsError('a sheet with its blank rows', MAX_ROW_NUMBER);
    }
    const cells = row.cells.map((text) => text && cleanCellText(text));
    if (cells.some(Boolean)) {
      yield { rowNumber: row.rowNumber, cells };
    }
  }
}

/** Opens CSV or xlsx, by content and not by file name. Its sheets yield cleaned, non-blank rows. */
export async function openSpreadsheet(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new UnreadableFileError('it is an xls, hwp or password-protected file');
  }
  const sheets =
    signature === ZIP_SIGNATURE ? await openXlsxSheets(bytes) : [await openCsvSheet(bytes)];
  return sheets.map((sheet) => ({ name: sheet.name, readRows: () => readNonBlankRows(sheet) }));
}
