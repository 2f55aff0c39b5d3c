import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { v5 as createNameBasedUuid } from 'uuid';
import { CONDITIONS } from './conditions.ts';
import { ITEM_GROUPS } from './items/index.ts';
import type { ItemGroup } from './items/item-group.ts';
import type { DisposalMethod } from './methods/disposal-method.ts';
import { METHODS } from './methods/index.ts';

const STARTER_ID_NAMESPACE = '5d1c7a0e-3b52-4c8f-9a46-7e0f2b6d9c13';

/** The same on every replica and in every release, so an operator's change can refer to it. */
export function getStarterEntryId(name: string): string {
  return createNameBasedUuid(normalizeName(name), STARTER_ID_NAMESPACE);
}

function parseItemLine(line: string, group: ItemGroup): OperatorEntry {
  const [name, englishName, aliases, parentName] = line.split('|').map((cell) => cell.trim());
  if (!name || !englishName) {
    throw new Error(`an item line needs a Korean and an English name, received "${line}"`);
  }
  const method: DisposalMethod = METHODS[group.method];
  const conditionKeys = [...(group.conditions ?? []), ...(method.conditions ?? [])];
  return {
    id: getStarterEntryId(name),
    source: 'starter',
    name,
    englishName,
    aliases: aliases ? aliases.split(', ') : [],
    wasteType: method.wasteType,
    method: method.summary[0],
    englishMethod: method.summary[1],
    steps: method.steps.map(([korean]) => korean),
    englishSteps: method.steps.map(([, english]) => english),
    conditions: conditionKeys.map((key) => CONDITIONS[key]),
    parentName: parentName ?? null,
    saleCategory: group.saleCategory ?? null,
    services: method.services ?? [],
  };
}

/** The model-labelled entries that ship with the server, by id. */
export const STARTER_ENTRIES: ReadonlyMap<string, OperatorEntry> = new Map(
  ITEM_GROUPS.flatMap((group) => {
    const lines = group.items.trim().split('\n');
    return lines.map((line) => parseItemLine(line, group));
  }).map((entry) => [entry.id, entry]),
);

/** Shown before the resident types, and ranked first among equally good matches. */
export const COMMON_ENTRY_IDS = [
  '소파',
  '침대',
  '매트리스',
  '책상',
  '의자',
  '장롱',
  '냉장고',
  '세탁기',
  '텔레비전',
  '이불',
  '헌 옷',
  '책',
].map(getStarterEntryId);
