import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { runCommand } from '../../src/commands/run-command.ts';
import { Dictionary } from '../../src/catalog/dictionary/dictionary.ts';
import type { FeeLabel } from '../../src/catalog/dictionary/fee-matching/fee-labels.ts';
import { STARTER_ENTRIES } from '../../src/catalog/dictionary/starter/starter-entries.ts';
import { readFeeFile } from '../../src/catalog/fees/import/fee-file.ts';
import { FEE_TABLE_DEFINITION } from '../../src/catalog/fees/import/fee-table-definition.ts';
import { openTable } from '../../src/platform/spreadsheets/table-reader.ts';

const COMMON_ITEM_COUNT = 50;
const SAMPLE_SIZE = 100;

async function readFeeTables(filePath: string): Promise<Map<string, FeeLabel[]>> {
  const table = await openTable(await readFile(filePath), FEE_TABLE_DEFINITION, {});
  const { rows } = await readFeeFile(table, undefined);
  const rowsByDistrict = new Map<string, FeeLabel[]>();
  for (const row of rows) {
    rowsByDistrict.set(row.districtCode, [...(rowsByDistrict.get(row.districtCode) ?? []), row]);
  }
  return rowsByDistrict;
}

/** Returns the item names that the most tables list, with the number of those tables. */
function listCommonNames(tables: FeeLabel[][]): [name: string, tableCount: number][] {
  const tableCounts = new Map<string, number>();
  for (const rows of tables) {
    for (const name of new Set(rows.map((row) => normalizeName(row.itemName)))) {
      tableCounts.set(name, (tableCounts.get(name) ?? 0) + 1);
    }
  }
  return [...tableCounts].sort((left, right) => right[1] - left[1]).slice(0, COMMON_ITEM_COUNT);
}

function selectSample(lines: string[], seed: string): string[] {
  return lines
    .map((line) => ({
      line,
      hash: createHash('sha256')
        .update(seed + line)
        .digest('hex'),
    }))
    .sort((left, right) => left.hash.localeCompare(right.hash))
    .slice(0, SAMPLE_SIZE)
    .map(({ line }) => line);
}

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'sample-seed': { type: 'string' } },
  });
  const [filePath] = positionals;
  if (!filePath) {
    throw new Error('Usage: tsx server/dev/quality/fee-matches.ts FILE [--sample-seed TEXT]');
  }
  const tables = await readFeeTables(filePath);
  const { search, feeMatcher } = await Dictionary.fromEntries(STARTER_ENTRIES);
  const commonNames = listCommonNames([...tables.values()]);

  const matchLines = commonNames.flatMap(([name]) => {
    const [entry] = search.findWholeMatches(name);
    return [...tables].flatMap(([districtCode, rows]) => {
      const matches = entry ? feeMatcher.findRows(entry, rows) : [];
      const labels = matches.map((row) => `${row.itemName} / ${row.sizeLabel}`);
      return labels.length > 0 ? [`${name}\t${districtCode}\t${labels.join('; ')}`] : [];
    });
  });

  if (values['sample-seed']) {
    console.log(selectSample(matchLines, values['sample-seed']).sort().join('\n'));
  }
  const pairCount = commonNames.length * tables.size;
  const exactCount = commonNames.reduce((sum, [, tableCount]) => sum + tableCount, 0);
  console.log(`${matchLines.length} of ${pairCount} item and district pairs show a fee`);
  console.log(`${exactCount} would with exact names alone`);
});
