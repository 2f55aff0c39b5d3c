import {
  MAX_IMPORT_ROW_COUNT,
  type RowLocation,
  type TableLayout,
} from '@holgabun/contracts/common/imports';
import { ApiError } from '../http/api-error.ts';
import { type Sheet, type SheetRow, TooManyRowsError } from './sheet.ts';
import { stackSideBySideTables } from './side-by-side-tables.ts';
import { openSpreadsheet } from './spreadsheet-reader.ts';
import {
  applyMapping,
  type ColumnMapping,
  countFilledCells,
  findHeader,
  type TableDefinition,
  type TableHeader,
} from './table-header.ts';

const HEADER_SEARCH_ROW_COUNT = 30;
const SAMPLE_ROW_COUNT = 5;
const MAX_QUOTED_TEXT_LENGTH = 120;
const TOTAL_LABEL_PATTERN = /^([합소총] ?계|계|(sub|grand )?total)$/i;

export interface TableRecord<Field extends string> {
  location: RowLocation;
  /** The name of the row's sheet, and the texts above its header. */
  sheetTitles: string[];
  headers: string[];
  /** Empty for a blank cell and for a field without a column. */
  getText: (field: Field) => string;
  /** The start of the row's text, for a report. */
  getExcerpt: () => string;
  /** The row is longer than the header, as when an unquoted comma splits a cell. */
  hasExtraCells: boolean;
  /** The row starts with a word such as 합계, and sums the rows above it. */
  isTotal: boolean;
}

export interface Table<Field extends string> {
  layout: TableLayout;
  /** Throws `IMPORT_COLUMNS_UNKNOWN` while `layout.unresolvedFields` is not empty. */
  readRecords: () => AsyncGenerator<TableRecord<Field>>;
}

interface SheetTable<Field extends string> {
  sheet: Sheet;
  header: TableHeader<Field>;
  firstRows: SheetRow[];
}

function truncateText(text: string): string {
  return text.slice(0, MAX_QUOTED_TEXT_LENGTH);
}

function hasSameCells(first: SheetRow, second: SheetRow): boolean {
  return first.cells.every((text, index) => text === (second.cells[index] ?? ''));
}

function listTitles(firstRows: SheetRow[], header: SheetRow): string[] {
  const titleRows = firstRows.filter((row) => row.rowNumber < header.rowNumber);
  return titleRows.flatMap((row) => row.cells.filter(Boolean));
}

async function findSheetTable<Field extends string>(
  sheet: Sheet,
  definition: TableDefinition<Field>,
): Promise<SheetTable<Field> | undefined> {
  const firstRows: SheetRow[] = [];
  for await (const row of sheet.readRows()) {
    firstRows.push(row);
    if (firstRows.length === HEADER_SEARCH_ROW_COUNT) {
      break;
    }
  }
  const header = findHeader(firstRows, definition);
  if (!header) {
    return undefined;
  }
  const stackedSheet = stackSideBySideTables(sheet, header, listTitles(firstRows, header));
  return stackedSheet ? findSheetTable(stackedSheet, definition) : { sheet, header, firstRows };
}

function isResolved({ header }: SheetTable<string>): boolean {
  return header.unresolvedFields.length === 0;
}

/** The table that the layout describes and that a mapping refers to. */
function chooseMainTable<Field extends string>(tables: SheetTable<Field>[]): SheetTable<Field> {
  const [widestTable] = tables.toSorted(
    (first, second) => countFilledCells(second.header) - countFilledCells(first.header),
  );
  if (!widestTable) {
    throw new ApiError('IMPORT_HAS_NO_ROWS', 'file is empty');
  }
  return tables.find(isResolved) ?? widestTable;
}

function toLayout({ header, firstRows }: SheetTable<string>, ignoredSheets: Sheet[]): TableLayout {
  const sampleRows = firstRows
    .filter((row) => row.rowNumber > header.rowNumber)
    .slice(0, SAMPLE_ROW_COUNT);
  const rows = [header, ...sampleRows];
  const columnCount = Math.max(...rows.map((row) => row.cells.findLastIndex(Boolean) + 1));
  const toTexts = ({ cells }: SheetRow): string[] =>
    Array.from({ length: columnCount }, (_, index) => truncateText(cells[index] ?? ''));
  const columns = Object.entries(header.columns).flatMap(([field, columnNumber]) =>
    columnNumber ? [[field, columnNumber] as const] : [],
  );
  return {
    headers: toTexts(header),
    sampleRows: sampleRows.map(toTexts),
    columns: Object.fromEntries(columns),
    unresolvedFields: header.unresolvedFields,
    ignoredSheetNames: ignoredSheets.map((sheet) => sheet.name),
  };
}

function assertResolved({ headers, unresolvedFields }: TableLayout): void {
  if (unresolvedFields.length > 0) {
    const columns = headers.map((text, index) => `${index + 1} "${text}"`).join(', ');
    throw new ApiError(
      'IMPORT_COLUMNS_UNKNOWN',
      `no single column was recognized for ${unresolvedFields.join(', ')}; the columns are ${columns}`,
      { params: { columns } },
    );
  }
}

async function* readRecords<Field extends string>(
  layout: TableLayout,
  tables: SheetTable<Field>[],
  definition: TableDefinition<Field>,
): AsyncGenerator<TableRecord<Field>> {
  assertResolved(layout);
  let recordCount = 0;
  for (const { sheet, header, firstRows } of tables) {
    const sheetTitles = [sheet.name, ...listTitles(firstRows, header)];
    const sheetName = tables.length > 1 ? sheet.name : null;
    const hasHeaderRow = !definition.isDataRow(header.cells);
    for await (const row of sheet.readRows()) {
      // A table that was laid out for print repeats its header on each page.
      if (row.rowNumber < header.rowNumber || (hasHeaderRow && hasSameCells(header, row))) {
        continue;
      }
      recordCount += 1;
      if (recordCount > MAX_IMPORT_ROW_COUNT) {
        throw new TooManyRowsError('file', MAX_IMPORT_ROW_COUNT);
      }
      const getText = (field: Field): string => {
        const columnNumber = header.columns[field];
        return columnNumber ? (row.cells[columnNumber - 1] ?? '') : '';
      };
      yield {
        location: { sheetName, rowNumber: row.rowNumber },
        sheetTitles,
        headers: header.cells,
        getText,
        getExcerpt: () => truncateText(row.cells.filter(Boolean).join(' | ')),
        hasExtraCells: row.cells.slice(header.cells.length).some(Boolean),
        isTotal: TOTAL_LABEL_PATTERN.test(row.cells.find(Boolean) ?? ''),
      };
    }
  }
}

/**
 * Finds the table that `definition` describes in a CSV or xlsx file. Every visible sheet that holds
 * one is read. A `mapping` with any field replaces the recognition of headers.
 */
export async function openTable<Field extends string>(
  bytes: Buffer,
  definition: TableDefinition<Field>,
  mapping: ColumnMapping<Field>,
): Promise<Table<Field>> {
  const tables: SheetTable<Field>[] = [];
  for (const sheet of await openSpreadsheet(bytes)) {
    const table = await findSheetTable(sheet, definition);
    if (table) {
      tables.push(table);
    }
  }
  const mainTable = chooseMainTable(tables);
  if (definition.fields.some((field) => mapping[field])) {
    for (const table of tables.filter(({ header }) => hasSameCells(header, mainTable.header))) {
      table.header = applyMapping(table.header, mapping, definition);
    }
  }
  const ignoredTables = tables.filter((table) => table !== mainTable && !isResolved(table));
  const ignoredSheets = ignoredTables.map((table) => table.sheet);
  const layout = toLayout(mainTable, ignoredSheets);
  return {
    layout,
    readRecords: () => readRecords(layout, tables.filter(isResolved), definition),
  };
}
