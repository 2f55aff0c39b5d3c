import { toComparableText } from './cell-text.ts';
import type { SheetRow } from './sheet.ts';

const MAX_HEADER_LENGTH = 40;

/** The column number of each field. The first column is 1. */
export type ColumnMapping<Field extends string> = Partial<Record<Field, number>>;

export interface TableDefinition<Field extends string> {
  fields: readonly Field[];
  requiredFields: readonly Field[];
  /** Optional fields that change the meaning of a row. While one has no column, no unknown column is ignored. */
  significantFields: readonly Field[];
  /** In order of priority. A pattern sees the header in lower case, without notes, spaces or punctuation. */
  headerPatterns: readonly (readonly [Field, RegExp])[];
  /** Headers that are known not to hold any field. */
  ignoredHeaderPattern: RegExp;
  /** Tells the first row of a file without a header from a header. */
  isDataRow: (cells: readonly string[]) => boolean;
}

export interface TableHeader<Field extends string> extends SheetRow {
  columns: ColumnMapping<Field>;
  unresolvedFields: Field[];
}

function normalizeHeader(text: string): string {
  return toComparableText(text.slice(0, MAX_HEADER_LENGTH)).replace(
    /\(.*?\)|\[.*?\]|[^\p{L}\p{N}]/gu,
    '',
  );
}

function recognizeHeader<Field extends string>(
  row: SheetRow,
  definition: TableDefinition<Field>,
): TableHeader<Field> {
  let unknownColumns = row.cells
    .map((text, index) => ({ name: normalizeHeader(text), columnNumber: index + 1 }))
    .filter(({ name }) => name && !definition.ignoredHeaderPattern.test(name));
  const columns: ColumnMapping<Field> = {};
  // Two columns for one field, such as the current and the revised fee, are the operator's choice.
  const ambiguousFields = new Set<Field>();
  for (const [field, pattern] of definition.headerPatterns) {
    const [match, secondMatch] = unknownColumns.filter(({ name }) => pattern.test(name));
    if (!match || columns[field] || ambiguousFields.has(field)) {
      continue;
    }
    if (secondMatch) {
      ambiguousFields.add(field);
    } else {
      columns[field] = match.columnNumber;
      unknownColumns = unknownColumns.filter((column) => column !== match);
    }
  }
  const neededFields = new Set([
    ...definition.requiredFields,
    ...(unknownColumns.length > 0 ? definition.significantFields : []),
    ...ambiguousFields,
  ]);
  return {
    ...row,
    columns,
    unresolvedFields: [...neededFields].filter((field) => !columns[field]),
  };
}

export function countFilledCells(row: SheetRow): number {
  return row.cells.filter(Boolean).length;
}

/** A merged header leaves a blank above its second column. Either column may be the field. */
function spansTwoColumns<Field extends string>(
  header: TableHeader<Field>,
  field: Field,
  rows: readonly SheetRow[],
): boolean {
  const nextIndex = header.columns[field];
  if (!nextIndex || header.cells[nextIndex] || nextIndex > header.cells.findLastIndex(Boolean)) {
    return false;
  }
  return rows.some((row) => row.rowNumber > header.rowNumber && row.cells[nextIndex]);
}

/** Returns the first row that names every required field, or else the first of the widest rows. */
export function findHeader<Field extends string>(
  rows: readonly SheetRow[],
  definition: TableDefinition<Field>,
): TableHeader<Field> | undefined {
  const candidates = rows.map((row) => recognizeHeader(row, definition));
  const maxCellCount = Math.max(...rows.map(countFilledCells));
  const header =
    candidates.find(({ columns }) => definition.requiredFields.every((field) => columns[field])) ??
    candidates.find((candidate) => countFilledCells(candidate) === maxCellCount);
  if (!header) {
    return undefined;
  }
  const spanningFields = definition.fields.filter((field) => spansTwoColumns(header, field, rows));
  return { ...header, unresolvedFields: [...header.unresolvedFields, ...spanningFields] };
}

export function applyMapping<Field extends string>(
  header: TableHeader<Field>,
  mapping: ColumnMapping<Field>,
  definition: TableDefinition<Field>,
): TableHeader<Field> {
  const unresolvedFields = definition.requiredFields.filter((field) => !mapping[field]);
  return { ...header, columns: mapping, unresolvedFields };
}
