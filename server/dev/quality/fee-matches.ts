import { parseArgs } from 'node:util';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { Dictionary } from '../../src/catalog/dictionary/dictionary.ts';
import type { PricedFeeLabel } from '../../src/catalog/dictionary/fee-matching/fee-matcher.ts';
import { STARTER_ENTRIES } from '../../src/catalog/dictionary/starter/starter-entries.ts';
import { runCommand } from '../../src/commands/run-command.ts';
import { printSample, readFeeTables } from './fee-tables.ts';

const COMMON_ITEM_COUNT = 50;

/** Returns the item names that the most tables list. */
function listCommonNames(tables: PricedFeeLabel[][]): string[] {
  const tableCounts = new Map<string, number>();
  for (const rows of tables) {
    for (const name of new Set(rows.map((row) => normalizeName(row.itemName)))) {
      tableCounts.set(name, (tableCounts.get(name) ?? 0) + 1);
    }
  }
  return [...tableCounts]
    .sort((left, right) => right[1] - left[1])
    .slice(0, COMMON_ITEM_COUNT)
    .map(([name]) => name);
}

/** Independent of the matcher: the whole item name, and each name that it lists. */
function listFilingNames({ itemName }: PricedFeeLabel): string[] {
  const heading = itemName.replace(/\(.*/s, '');
  return [itemName, heading, ...heading.split(/[,/+·]/)].map(normalizeName);
}

/** Prints each item and district pair with a row under the item's name that is in neither list. */
function printCoverage(
  { entries, feeMatcher }: Dictionary,
  tables: Map<string, PricedFeeLabel[]>,
): void {
  const entriesByName = new Map(
    entries.flatMap((entry) =>
      [entry.name, ...entry.aliases].map((name) => [normalizeName(name), entry] as const),
    ),
  );
  let pairCount = 0;
  let coveredCount = 0;
  for (const [districtCode, rows] of tables) {
    const filings = rows.flatMap((row) =>
      listFilingNames(row)
        .flatMap((name) => entriesByName.get(name) ?? [])
        .map((entry) => ({ entry, row })),
    );
    for (const entry of new Set(filings.map((filing) => filing.entry))) {
      const { feeItems, relatedFeeItems } = feeMatcher.matchRows(entry, rows);
      const shownRows = new Set([...feeItems, ...relatedFeeItems]);
      const missing = filings.find(
        (filing) => filing.entry === entry && !shownRows.has(filing.row),
      );
      pairCount += 1;
      if (missing) {
        console.log(`Missing\t${entry.name}\t${districtCode}\t${missing.row.itemName}`);
      } else {
        coveredCount += 1;
      }
    }
  }
  console.log(`${coveredCount} of ${pairCount} item and district pairs show every row`);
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
  const dictionary = await Dictionary.fromEntries(STARTER_ENTRIES);
  const commonNames = listCommonNames([...tables.values()]);

  const matchLines = commonNames.flatMap((name) => {
    const [entry] = dictionary.search.findWholeMatches(name);
    return [...tables].flatMap(([districtCode, rows]) => {
      const feeItems = entry ? dictionary.feeMatcher.matchRows(entry, rows).feeItems : [];
      const labels = feeItems.map((row) => `${row.itemName} / ${row.sizeLabel}`);
      return labels.length > 0 ? [`${name}\t${districtCode}\t${labels.join('; ')}`] : [];
    });
  });

  if (values['sample-seed']) {
    printSample(matchLines, values['sample-seed']);
  }
  printCoverage(dictionary, tables);
  console.log(
    `${matchLines.length} of ${commonNames.length * tables.size} pairs of common items have a fee`,
  );
});
