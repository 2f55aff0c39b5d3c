import type { DictionaryEntryDetail } from '@holgabun/contracts/catalog/dictionary';

/**
 * When `method`, the text that a search result showed, is that of a condition, it becomes the main
 * answer and the entry's own joins the conditions. The steps describe only the entry's own answer.
 */
export function applyCondition(
  entry: DictionaryEntryDetail,
  method: unknown,
): DictionaryEntryDetail {
  const condition = entry.conditions.find(({ text }) => text === method);
  if (!condition) {
    return entry;
  }
  return {
    ...entry,
    wasteType: condition.wasteType,
    method: condition.text,
    steps: [],
    conditions: [
      { wasteType: entry.wasteType, text: entry.method },
      ...entry.conditions.filter((other) => other !== condition),
    ],
  };
}
