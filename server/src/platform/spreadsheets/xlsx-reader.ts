import { MAX_IMPORT_COLUMN_COUNT } from '@holgabun/contracts/common/imports';
import type { CellValue, MergeRange } from 'hucre';
import { readXlsx, streamXlsxRows } from 'hucre/xlsx';
import { ApiError } from '../http/api-error.ts';
import { BYTES_PER_MEGABYTE } from '../http/uploaded-file.ts';
import { type Sheet, type SheetRow, UnreadableFileError } from './sheet.ts';
import { measureUnpackedSize } from './unpacked-size.ts';

// Merged ranges are stored after the rows, and reading them loads the whole sheet.
const MAX_BYTES_FOR_MERGED_RANGES = 20 * BYTES_PER_MEGABYTE;

function formatCell(value: CellValue | undefined): string {
  // A spreadsheet date has no time zone, and the library returns it as UTC.
  return value instanceof Date
    ? value.toISOString().slice(0, 16).replace('T', ' ')
    : String(value ?? '');
}

/** Returns a function that repeats the text of a merged cell in each row that the cell spans. */
function createMergedCellFiller(ranges: readonly MergeRange[]): (row: SheetRow) => SheetRow {
  const pendingRanges = ranges.toSorted((first, second) => second.startRow - first.startRow);
  const openRanges = new Map<number, { endRow: number; text: string }>();
  return ({ rowNumber, cells }) => {
    const rowIndex = rowNumber - 1;
    const firstStartedIndex = pendingRanges.findLastIndex((range) => range.startRow > rowIndex) + 1;
    for (const { startRow, startCol, endRow } of pendingRanges.splice(firstStartedIndex)) {
      if (startRow === rowIndex) {
        openRanges.set(startCol, { endRow, text: cells[startCol] ?? '' });
      }
    }
    const filledCells = cells.map((text, columnIndex) => {
      const range = openRanges.get(columnIndex);
      return range && range.endRow >= rowIndex ? range.text : text;
    });
    return { rowNumber, cells: filledCells };
  };
}

async function* readSheetRows(
  bytes: Buffer,
  sheetName: string,
  mergedRanges: readonly MergeRange[],
): AsyncGenerator<SheetRow> {
  const fillMergedCells = createMergedCellFiller(mergedRanges);
  try {
    for await (const { index, values } of streamXlsxRows(bytes, { sheet: sheetName })) {
      const cells = new Array<string>(MAX_IMPORT_COLUMN_COUNT).fill('');
      values.slice(0, MAX_IMPORT_COLUMN_COUNT).forEach((value, columnIndex) => {
        cells[columnIndex] = formatCell(value);
      });
      yield fillMergedCells({ rowNumber: index + 1, cells });
    }
  } catch (error) {
    throw new UnreadableFileError(error);
  }
}

async function listVisibleSheets(bytes: Buffer): Promise<Sheet[]> {
  const canLoadSheets = (await measureUnpackedSize(bytes)) <= MAX_BYTES_FOR_MERGED_RANGES;
  const sheetNames: string[] = [];
  const { sheets } = await readXlsx(bytes, {
    maxRows: 1,
    sheets: ({ name, hidden, veryHidden }) => {
      if (hidden || veryHidden) {
        return false;
      }
      sheetNames.push(name);
      return canLoadSheets;
    },
  });
  return sheetNames.map((name) => {
    const mergedRanges = sheets.find((sheet) => sheet.name === name)?.merges ?? [];
    return { name, readRows: () => readSheetRows(bytes, name, mergedRanges) };
  });
}

export async function openXlsxSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    return await listVisibleSheets(bytes);
  } catch (error) {
    throw error instanceof ApiError ? error : new UnreadableFileError(error);
  }
}
