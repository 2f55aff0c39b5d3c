import { operatorEntrySchema } from '@holgabun/contracts/catalog/dictionary';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { describe, expect, it } from 'vitest';
import { Dictionary } from '../../src/catalog/dictionary/dictionary.ts';
import { ITEM_GROUPS } from '../../src/catalog/dictionary/starter/items/index.ts';
import { METHODS } from '../../src/catalog/dictionary/starter/methods/index.ts';
import { STARTER_ENTRIES } from '../../src/catalog/dictionary/starter/starter-entries.ts';

const { entries, commonEntries, search } = new Dictionary(STARTER_ENTRIES);

describe('starter entries', () => {
  it('number more than 1,400', () => {
    expect(entries.length).toBeGreaterThan(1400);
  });

  it('have one entry for each line, so no name repeats', () => {
    const lines = ITEM_GROUPS.flatMap((group) => group.items.trim().split('\n'));

    expect(entries).toHaveLength(lines.length);
  });

  it('give no alias to two entries', () => {
    const names = entries.flatMap((entry) => [entry.name, ...entry.aliases]).map(normalizeName);

    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });

  it('pass the rules of the operator form', () => {
    expect(entries.filter((entry) => !operatorEntrySchema.safeParse(entry).success)).toEqual([]);
  });

  it('name only existing entries as parents', () => {
    const names = new Set(entries.map((entry) => entry.name));

    expect(entries.filter(({ parentName }) => parentName && !names.has(parentName))).toEqual([]);
  });

  it('use every method', () => {
    const usedKeys = new Set(ITEM_GROUPS.map((group) => group.method));

    expect(Object.keys(METHODS).filter((key) => !usedKeys.has(key))).toEqual([]);
  });

  it('are each the first result for their own name', () => {
    expect(entries.filter((entry) => search.findWholeMatches(entry.name)[0] !== entry)).toEqual([]);
  });

  it('include all twelve common entries', () => {
    expect(commonEntries).toHaveLength(12);
  });

  it('keep the ids that operator changes refer to', () => {
    expect(STARTER_ENTRIES.get('6c4a5a40-651a-5f4a-9291-e413074d7f9e').name).toBe('소파');
  });
});
