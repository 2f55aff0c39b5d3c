import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import {
  getRowSizeFields,
  type SizeRange,
} from '@holgabun/contracts/catalog/fee-sizes/size-fields';
import { listSizeVariants } from '@holgabun/contracts/catalog/fee-sizes/size-selection';
import { readFeeFile } from '../../src/catalog/fees/import/fee-file.ts';
import { FEE_TABLE_DEFINITION } from '../../src/catalog/fees/import/fee-table-definition.ts';
import { runCommand } from '../../src/commands/run-command.ts';
import { groupRows } from '../../src/platform/spreadsheets/row-iteration.ts';
import { openTable } from '../../src/platform/spreadsheets/table-reader.ts';
import { printSample } from './fee-tables.ts';

const COMMON_ITEM_COUNT = 20;

function printShare<Item>(title: string, items: Item[], isCounted: (item: Item) => unknown): void {
  const count = items.filter(isCounted).length;
  console.log(
    `${title}: ${count} of ${items.length}, ${((100 * count) / items.length).toFixed(1)}%`,
  );
}

/** Uses interval notation. */
function formatRange({ unit, min, max, isMinInclusive, isMaxInclusive }: SizeRange): string {
  return `${unit} ${isMinInclusive ? '[' : '('}${min ?? ''},${max ?? ''}${isMaxInclusive ? ']' : ')'}`;
}

// Measures the size parser on a fee file that names its districts.
runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'sample-seed': { type: 'string' } },
  });
  const [filePath] = positionals;
  if (!filePath) {
    throw new Error('Usage: npx tsx server/dev/quality/size-labels.ts FILE [--sample-seed TEXT]');
  }
  const table = await openTable(await readFile(filePath), FEE_TABLE_DEFINITION, {});
  const file = await readFeeFile(table, undefined);
  const rows = file.rows.map((row) => ({ ...row, ...getRowSizeFields(row) }));
  const rowsByName = [...(await groupRows(rows, (row) => row.itemName)).values()];
  const commonRows = rowsByName
    .sort((first, second) => second.length - first.length)
    .slice(0, COMMON_ITEM_COUNT)
    .flat();
  const items = await groupRows(rows, (row) => `${row.districtCode} ${row.itemName}`);
  const boundedRows = rows.filter((row) => /\d.*(이상|이하|미만|초과)/.test(row.sizeLabel));

  printShare(
    'Numeric bounds parsed',
    boundedRows,
    (row) => row.sizeRanges.length > 0 || row.sizeRate,
  );
  printShare(
    'Sizes in English',
    rows.filter((row) => row.sizeLabel),
    (row) => row.englishSizeLabel,
  );
  printShare(
    'Sizes of the most common items in English',
    commonRows.filter((row) => row.sizeLabel),
    (row) => row.englishSizeLabel,
  );
  printShare(
    'Items with several numeric sizes that get a question',
    [...items.values()].filter(
      (itemRows) => itemRows.filter((row) => row.sizeRanges.length > 0).length > 1,
    ),
    (itemRows) => listSizeVariants(itemRows).some((variant) => variant.axes.length > 0),
  );
  if (values['sample-seed']) {
    const lines = rows
      .filter((row) => row.sizeRanges.length > 0)
      .map((row) => `${row.sizeLabel}\t${row.sizeRanges.map(formatRange).join(' ')}`);
    printSample([...new Set(lines)], values['sample-seed']);
  }
});
