import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { operatorEntrySchema } from '@holgabun/contracts/catalog/dictionary';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { describe, expect, it, onTestFinished } from 'vitest';
import { Dictionary } from '../../src/catalog/dictionary/dictionary.ts';
import { readStarterContent } from '../../src/catalog/dictionary/starter/content-files.ts';
import {
  buildStarterEntries,
  CONTENT_DIRECTORY,
  STARTER_ENTRIES,
} from '../../src/catalog/dictionary/starter/starter-entries.ts';

const SOFA_ID = '6c4a5a40-651a-5f4a-9291-e413074d7f9e';
const NEW_ITEM = { id: '00000000-0000-4000-8000-000000000000', name: '베틀', englishName: 'Loom' };

const { entries, commonEntries, search } = await Dictionary.fromEntries(STARTER_ENTRIES);

describe('starter entries', () => {
  it('number more than 1,400', () => {
    expect(entries.length).toBeGreaterThan(1400);
  });

  it('give no alias to two entries', () => {
    const names = entries.flatMap((entry) => [entry.name, ...entry.aliases]).map(normalizeName);

    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });

  it('pass the rules of the operator form', () => {
    expect(entries.filter((entry) => !operatorEntrySchema.safeParse(entry).success)).toEqual([]);
  });

  it('use every method', () => {
    const { itemGroups, methods } = readStarterContent(CONTENT_DIRECTORY);
    const usedKeys = new Set(itemGroups.map((group) => group.method));

    expect(Object.keys(methods).filter((key) => !usedKeys.has(key))).toEqual([]);
  });

  it('are each the first result for their own name', () => {
    expect(entries.filter((entry) => search.findWholeMatches(entry.name)[0] !== entry)).toEqual([]);
  });

  it('include all twelve common entries', () => {
    expect(commonEntries).toHaveLength(12);
  });

  it('keep the ids that operator changes refer to', () => {
    expect(STARTER_ENTRIES.get(SOFA_ID).name).toBe('소파');
  });
});

describe('content files', () => {
  function loadWithGroup(group) {
    const directory = mkdtempSync(join(tmpdir(), 'dictionary-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    cpSync(CONTENT_DIRECTORY, directory, { recursive: true });
    const groups = [{ method: 'bed', items: [NEW_ITEM], ...group }];
    writeFileSync(join(directory, 'items/new.json'), JSON.stringify(groups));
    return buildStarterEntries(readStarterContent(directory));
  }

  it('give an item its stored id, whatever its name', () => {
    expect(loadWithGroup({})).toContainEqual(expect.objectContaining(NEW_ITEM));
  });

  it.each([
    ['a misspelled field', { items: [{ ...NEW_ITEM, alias: [] }] }, 'new.json is invalid'],
    ['a repeated id', { items: [{ ...NEW_ITEM, id: SOFA_ID }] }, 'item id must be unique'],
    ['a repeated name', { items: [{ ...NEW_ITEM, name: '소 파' }] }, 'item name must be unique'],
    ['an unknown parent', { items: [{ ...NEW_ITEM, parentName: '직기' }] }, 'parent 직기'],
    ['an unknown method', { method: 'weaving' }, 'method weaving'],
    ['an unknown condition', { conditions: ['tangled'] }, 'condition tangled'],
  ])('are rejected for %s', (_description, group, expectedMessage) => {
    expect(() => loadWithGroup(group)).toThrow(expectedMessage);
  });
});
