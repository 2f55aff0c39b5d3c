import { fileURLToPath } from 'node:url';
import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import { readStarterContent } from './content-files.ts';
import type { StarterContent } from './content-schemas.ts';

export const CONTENT_DIRECTORY = fileURLToPath(
  new URL('../../../../assets/dictionary/', import.meta.url),
);

function resolveKey<Value>(fieldName: string, values: Record<string, Value>, key: string): Value {
  const value = values[key];
  if (value === undefined) {
    throw new Error(`dictionary ${fieldName} ${key} is not defined`);
  }
  return value;
}

/** Throws when an item refers to a method, condition or parent that `content` does not define. */
export function buildStarterEntries(content: StarterContent): OperatorEntry[] {
  const itemsByName = Object.fromEntries(
    content.itemGroups.flatMap((group) => group.items).map((item) => [item.name, item]),
  );
  return content.itemGroups.flatMap((group) => {
    const method = resolveKey('method', content.methods, group.method);
    const conditions = [...group.conditions, ...method.conditions].map((key) => {
      const { wasteType, text } = resolveKey('condition', content.conditions, key);
      return { wasteType, text: text.ko, englishText: text.en };
    });
    return group.items.map(({ parentName, commonRank, ...itemFields }) => ({
      source: 'starter',
      revision: 0,
      ...itemFields,
      wasteType: method.wasteType,
      method: method.summary.ko,
      englishMethod: method.summary.en,
      steps: method.steps.map((step) => step.ko),
      englishSteps: method.steps.map((step) => step.en),
      conditions,
      parentName: parentName && resolveKey('parent', itemsByName, parentName).name,
      saleCategory: group.saleCategory,
      services: method.services,
    }));
  });
}

const STARTER_CONTENT = readStarterContent(CONTENT_DIRECTORY);

/** The model-labelled entries that ship with the server, by id. */
export const STARTER_ENTRIES: ReadonlyMap<string, OperatorEntry> = new Map(
  buildStarterEntries(STARTER_CONTENT).map((entry) => [entry.id, entry]),
);

/** Shown before the resident types, and ranked first among equally good matches. */
export const COMMON_ENTRY_IDS = STARTER_CONTENT.itemGroups
  .flatMap((group) => group.items)
  .flatMap(({ id, commonRank }) => (commonRank ? { id, commonRank } : []))
  .sort((left, right) => left.commonRank - right.commonRank)
  .map(({ id }) => id);
