import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { WASTE_TYPES, type WasteType } from '@holgabun/contracts/catalog/dictionary';
import { parse } from 'csv-parse/sync';
import { runCommand } from '../../src/commands/run-command.ts';
import { Dictionary } from '../../src/catalog/dictionary/dictionary.ts';
import { STARTER_ENTRIES } from '../../src/catalog/dictionary/starter/starter-entries.ts';

const RESULT_COUNT = 3;

/** The ministry files appliances under recyclables, and ceramics under general waste. */
const WASTE_TYPES_BY_CLASS: Record<string, readonly WasteType[]> = {
  재활용폐기물: ['recyclable', 'electronic'],
  일반폐기물: ['general', 'non_combustible'],
  대형폐기물: ['bulky'],
  음식물류폐기물: ['food'],
  '생활계 유해폐기물': ['hazardous'],
  '공사장 생활폐기물': ['construction'],
  기타: WASTE_TYPES,
};

interface MinistryItem {
  item_name: string;
  waste_types: string;
}

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { misses: { type: 'boolean' } },
  });
  const [filePath] = positionals;
  if (!filePath) {
    throw new Error('Usage: tsx server/dev/quality/waste-types.ts FILE [--misses]');
  }
  const items = parse<MinistryItem>(await readFile(filePath), { columns: true, bom: true });
  const { search } = await Dictionary.fromEntries(STARTER_ENTRIES);

  let agreementCount = 0;
  let partialMatchCount = 0;
  for (const item of items) {
    const expectedTypes = item.waste_types.split('|').flatMap((name) => WASTE_TYPES_BY_CLASS[name]);
    const { entries, isPartialMatch } = search.findEntries(item.item_name);
    const results = entries.slice(0, RESULT_COUNT);
    if (results.some((entry) => expectedTypes.includes(entry.wasteType))) {
      agreementCount += 1;
      partialMatchCount += Number(isPartialMatch);
    } else if (values.misses) {
      const received = results.map((entry) => `${entry.name} (${entry.wasteType})`).join(', ');
      console.log([item.item_name, item.waste_types, received].join('\t'));
    }
  }
  const percentage = ((100 * agreementCount) / items.length).toFixed(1);
  console.log(`${agreementCount} of ${items.length} items agree (${percentage}%)`);
  console.log(`${partialMatchCount} of these are partial matches`);
});
