import { parseArgs } from 'node:util';
import { Dictionary } from '../../src/catalog/dictionary/dictionary.ts';
import { STARTER_ENTRIES } from '../../src/catalog/dictionary/starter/starter-entries.ts';
import { runCommand } from '../../src/commands/run-command.ts';
import { groupRows } from '../../src/platform/spreadsheets/row-iteration.ts';
import { printSample, readFeeTables } from './fee-tables.ts';

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'sample-seed': { type: 'string' } },
  });
  const [filePath] = positionals;
  if (!filePath) {
    throw new Error('Usage: tsx server/dev/quality/fee-headings.ts FILE [--sample-seed TEXT]');
  }
  const { feeMatcher } = await Dictionary.fromEntries(STARTER_ENTRIES);
  const rows = [...(await readFeeTables(filePath))].flatMap(([districtCode, tableRows]) =>
    tableRows.map((row) => ({ ...row, ...feeMatcher.describeRow(row), districtCode })),
  );
  const translatedRows = rows.filter((row) => row.englishName !== null);

  if (values['sample-seed']) {
    const groups = await groupRows(translatedRows, (row) =>
      [row.englishName, row.itemName, row.districtCode].join('\t'),
    );
    const lines = Array.from(
      groups,
      ([heading, group]) => `${heading}\t${group.map((row) => row.sizeLabel).join('; ')}`,
    );
    printSample(lines, values['sample-seed']);
  }
  console.log(`${translatedRows.length} of ${rows.length} rows have an English name`);
});
