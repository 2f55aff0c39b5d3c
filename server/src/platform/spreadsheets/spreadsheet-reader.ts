import { cleanCellText } from './cell-text.ts';
import { iterateWithoutBlocking } from './row-iteration.ts';
import { type Sheet, type SheetRow, TooManyRowsError, UnreadableFileError } from './sheet.ts';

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

/** The readers are imported on demand, because their libraries slow the server's start. */
async function openSheets(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new UnreadableFileError('it is an xls, hwp or password-protected file');
  }
  if (signature === ZIP_SIGNATURE) {
    const { openXlsxSheets } = await import('./xlsx-reader.ts');
    return openXlsxSheets(bytes);
  }
  const { openCsvSheet } = await import('./csv-reader.ts');
  return [openCsvSheet(bytes)];
}

/** Opens CSV or xlsx, by content and not by file name. Its sheets yield cleaned, non-blank rows. */
export async function openSpreadsheet(bytes: Buffer): Promise<Sheet[]> {
  const sheets = await openSheets(bytes);
  return sheets.map((sheet) => ({ name: sheet.name, readRows: () => readNonBlankRows(sheet) }));
}
