import { hash } from 'node:crypto';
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

const COMMON_ITEM_COUNT = 20;
const SAMPLE_SIZE = 200;

function printShare<Item>(title: string, items: Item[], isCounted: (item: Item) => unknown): void {
  const count = items.filter(isCounted).length;
  console.log(
    `${title}: ${count} of ${items.length}, ${((100 * count) / items.length).toFixed(1)}%`,
  );
}

/** Prints distinct labels with their bounds in interval notation, for a reader to compare. */
function printSample(rangesByLabel: Map<string, SizeRange[]>, seed: string): void {
  const getOrder = (label: string): string => hash('sha1', seed + label);
  const shuffledEntries = [...rangesByLabel].sort(([first], [second]) =>
    getOrder(first).localeCompare(getOrder(second)),
  );
  for (const [label, ranges] of shuffledEntries.slice(0, SAMPLE_SIZE)) {
    const intervals = ranges.map(
      ({ unit, min, max, isMinInclusive, isMaxInclusive }) =>
        `${unit} ${isMinInclusive ? '[' : '('}${min ?? ''},${max ?? ''}${isMaxInclusive ? ']' : ')'}`,
    );
    console.log(`${label}\t${intervals.join(' ')}`);
  }
}

// Measures the size parser on a fee file that names its districts.
runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { sample: { type: 'string' } },
  });
  const [filePath] = positionals;
  if (!filePath) {
    throw new Error('Usage: npx tsx server/dev/quality/size-labels.ts FILE [--sample SEED]');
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
  if (values.sample) {
    const parsedRows = rows.filter((row) => row.sizeRanges.length > 0);
    printSample(new Map(parsedRows.map((row) => [row.sizeLabel, row.sizeRanges])), values.sample);
  }
});
