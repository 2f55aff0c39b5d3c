import { toComparableText } from './cell-text.ts';
import type { Sheet, SheetRow } from './sheet.ts';
import { countFilledCells } from './table-header.ts';

// An amendment prints the current and the revised table side by side. Only one of them is valid.
const REVISION_TITLE_PATTERN = /현행|종전|기존|개정|변경/;

/** Returns the index of each table's first column if `header` repeats one group of names. */
function findTableOffsets({ cells }: SheetRow): number[] | undefined {
  const names = cells.map(toComparableText);
  const firstName = names.find(Boolean);
  const offsets = names.flatMap((name, index) => (name === firstName ? index : []));
  const groups = offsets.map((offset, index) =>
    names
      .slice(offset, offsets[index + 1])
      .join('\t')
      .trimEnd(),
  );
  const [firstGroup = ''] = groups;
  // A column for notes can follow the last table.
  const isRepeated =
    firstGroup.includes('\t') && groups.every((group) => group.startsWith(firstGroup));
  return offsets.length > 1 && isRepeated ? offsets : undefined;
}

/** A header or a heading across the page ends a section. A section reads table by table. */
async function* readStackedRows(
  sheet: Sheet,
  header: SheetRow,
  offsets: number[],
): AsyncGenerator<SheetRow> {
  const [firstOffset = 0] = offsets;
  const pendingTables = offsets.slice(1).map((): SheetRow[] => []);
  const takePendingRows = (): SheetRow[] => pendingTables.flatMap((rows) => rows.splice(0));

  for await (const row of sheet.readRows()) {
    const { rowNumber, cells } = row;
    // An extra cell shifts the columns, so the row stays whole and is reported.
    if (rowNumber < header.rowNumber || cells.slice(header.cells.length).some(Boolean)) {
      yield row;
      continue;
    }
    const isHeader = cells[firstOffset] === header.cells[firstOffset];
    if (isHeader || (cells[firstOffset] && countFilledCells(row) === 1)) {
      yield* takePendingRows();
    }
    for (const [index, offset] of offsets.entries()) {
      const part = { rowNumber, cells: cells.slice(offset, offsets[index + 1]) };
      if (countFilledCells(part) === 0) {
        continue;
      }
      if (index === 0) {
        yield part;
      } else if (!isHeader) {
        pendingTables[index - 1]?.push(part);
      }
    }
  }
  yield* takePendingRows();
}

/** Returns a view of `sheet` with its tables one below another, or undefined if it holds only one. */
export function stackSideBySideTables(
  sheet: Sheet,
  header: SheetRow,
  titles: readonly string[],
): Sheet | undefined {
  const offsets = findTableOffsets(header);
  const revisionTitles = titles.filter((text) =>
    REVISION_TITLE_PATTERN.test(toComparableText(text)),
  );
  if (!offsets || revisionTitles.length > 1) {
    return undefined;
  }
  return { name: sheet.name, readRows: () => readStackedRows(sheet, header, offsets) };
}
