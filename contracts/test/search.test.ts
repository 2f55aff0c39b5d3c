import { convertHangulToQwerty, getChoseong } from 'es-hangul';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SearchIndex } from '../src/search/search-index.ts';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 200 };

const index = new SearchIndex(
  [
    { names: ['김치냉장고', 'Kimchi refrigerator'] },
    { names: ['냉장고', 'Refrigerator'], aliases: ['fridge'] },
    { names: ['소파 커버', 'Sofa cover'] },
    { names: ['소파', 'Sofa'], aliases: ['쇼파'], keywords: ['가구류', '3인용'] },
    { names: ['스캐너', 'Scanner'] },
    { names: ['벽걸이TV'] },
    { names: ['꽃병', 'Vase'] },
    { names: ['테헤란로 152'], keywords: ['서울특별시', '강남구'] },
    { names: ['테헤란로 15-2'], keywords: ['서울특별시', '강남구'] },
  ],
  (item) => item,
);

function findNames(query: string) {
  return index.findItems(query).map((item) => item.names[0]);
}

function createNameIndex(names: string[]) {
  return new SearchIndex(names, (name) => ({ names: [name] }));
}

describe('query forms', () => {
  it.each([
    ['the exact name', '냉장고', '냉장고'],
    ['another case', 'REFRIGERATOR', '냉장고'],
    ['extra spaces', ' 냉 장 고 ', '냉장고'],
    ['missing spaces', '소파커버', '소파 커버'],
    ['full-width letters', 'ｓｏｆａ', '소파'],
    ['decomposed Hangul', '냉장고'.normalize('NFD'), '냉장고'],
    ['a half-typed syllable', '냉자', '냉장고'],
    ['a consonant that belongs to the next syllable', '솦', '소파'],
    ['a trailing consonant', '냉장ㄱ', '냉장고'],
    ['initial consonants', 'ㄴㅈㄱ', '냉장고'],
    ['Korean in the English layout', 'sodwkdrh', '냉장고'],
    ['the English layout with the shift key', 'Rhcqud', '꽃병'],
    ['the English layout with an automatic capital', 'Thvk', '소파'],
    ['English in the Korean layout', '낾', '소파'],
    ['a wrong key', '냉장거', '냉장고'],
    ['a missing key', '내장고', '냉장고'],
    ['an extra key', 'soffa', '소파'],
    ['swapped keys', 'sfoa', '소파'],
    ['an alias', '쇼파', '소파'],
    ['a Latin word inside a Korean name', 'tv', '벽걸이TV'],
    ['a keyword before a name', '3인용 소파', '소파'],
    ['a typo in one of several words', '강남구 태헤란로 152', '테헤란로 152'],
    ['a hyphenated number', '테헤란로 15-2', '테헤란로 15-2'],
  ])('ranks the intended item first for %s', (_form, query, expected) => {
    expect(findNames(query)[0]).toBe(expected);
  });

  it.each(['', '   ', '%', '_', '\0', '.*', 'asdf', 'zzzzzz', '뷁뷁뷁', 'ㅏㅏㅏ', '소파 뷁뷁'])(
    'finds nothing for %j',
    (query) => {
      expect(findNames(query)).toEqual([]);
    },
  );

  it('lists compounds after the exact match', () => {
    expect(findNames('냉장고')).toEqual(['냉장고', '김치냉장고']);
  });

  it('does not match inside an English word', () => {
    expect(findNames('can')).toEqual([]);
  });

  it('does not correct a number', () => {
    expect(findNames('테헤란로 153')).toEqual([]);
  });

  it('returns at most limit items', () => {
    expect(index.findItems('냉장고', 1)).toHaveLength(1);
  });
});

describe('properties', () => {
  const syllable = fc
    .integer({ min: 0xac00, max: 0xd7a3 })
    .map((code) => String.fromCharCode(code));
  const koreanName = fc.string({ unit: syllable, minLength: 1, maxLength: 6 });
  const koreanNames = fc.array(koreanName, { maxLength: 20 });

  it('ranks an exact name above the names that contain it', () => {
    const property = fc.property(koreanName, koreanNames, (name, affixes) => {
      const compounds = affixes.flatMap((affix) => [affix + name, name + affix]);
      expect(createNameIndex([...compounds, name]).findItems(name)[0]).toBe(name);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['decomposed form', (name: string) => name.normalize('NFD')],
    ['initial consonants', (name: string) => getChoseong(name)],
    ['keys in the English layout', convertHangulToQwerty],
    ['first syllable', (name: string) => name.slice(0, 1)],
  ])('finds every name by its %s', (_form, createQuery) => {
    const property = fc.property(koreanName, koreanNames, (name, otherNames) => {
      expect(createNameIndex([...otherNames, name]).findItems(createQuery(name))).toContain(name);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['replaced', (pair: string) => `x${pair[1]}`],
    ['inserted', (pair: string) => `x${pair}`],
    ['deleted', (pair: string) => pair.slice(1)],
    ['swapped', (pair: string) => `${pair[1]}${pair[0]}`],
  ])('finds every long word with one %s letter', (_edit, editPair) => {
    const property = fc.property(fc.stringMatching(/^[a-w]{8,12}$/), fc.nat(), (word, seed) => {
      const offset = seed % (word.length - 1);
      const editedPair = editPair(word.slice(offset, offset + 2));
      const query = word.slice(0, offset) + editedPair + word.slice(offset + 2);
      expect(createNameIndex([word]).findItems(query)).toEqual([word]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['an adjacent key', 'sofs', 'sofa'],
    ['a repeated key', 'soofa', 'sofa'],
    ['an omitted key', 'chir', 'chair'],
    ['swapped keys', 'dsek', 'desk'],
    ['a similar sound', '침데', '침대'],
  ])('finds a short word with %s', (_edit, query, name) => {
    expect(createNameIndex([name]).findItems(query)).toEqual([name]);
  });

  it.each([
    ['hello', 'cello'],
    ['love', 'glove'],
    ['바보', '밥'],
  ])('does not correct the short word %s to %s', (query, name) => {
    expect(createNameIndex([name]).findItems(query)).toEqual([]);
  });

  it('reads a plural as its singular and not as a typo', () => {
    expect(createNameIndex(['Pants', 'Frying pan']).findItems('pans')).toEqual(['Frying pan']);
  });

  it('returns each item at most once for any text', () => {
    const property = fc.property(fc.string({ unit: 'binary', maxLength: 100 }), (query) => {
      const names = findNames(query);
      expect(names).toEqual([...new Set(names)]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
