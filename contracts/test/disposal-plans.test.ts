import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatItemList, parseItemList } from '../src/disposal-plans/item-list.ts';
import { isEWasteVisitPossible } from '../src/disposal-plans/plan-rules.ts';
import { ROOMS } from '../src/disposal-plans/rooms.ts';

const SEED = 21;
const SIZED_NAMES = [
  '3인용 소파',
  '소파 3인용',
  '2층 침대',
  '서랍장 5단',
  'TV 55',
  '장롱 10자',
  'PS5',
];
const GRID_NAMES = ROOMS.flatMap(({ entries }) =>
  entries.flatMap(({ name, englishName }) => [name, englishName ?? name]),
);

const itemArbitrary = fc.record({
  name: fc.constantFrom(...GRID_NAMES, ...SIZED_NAMES),
  qty: fc.integer({ min: 1, max: 20 }),
});

it('reads the names and counts of a list', () => {
  expect(parseItemList('침대, 장롱 2, 냉장고, 책 3상자')).toEqual([
    { name: '침대', qty: 1 },
    { name: '장롱', qty: 2 },
    { name: '냉장고', qty: 1 },
    { name: '책', qty: 3 },
  ]);
});

it.each([
  ['의자4', '의자', 4],
  ['의자x4', '의자', 4],
  ['의자 두 개', '의자', 2],
  ['냉장고 두 대', '냉장고', 2],
  ['책장 ２개', '책장', 2],
  ['의자 30개', '의자', 30],
  ['1. 소파', '소파', 1],
  ['1.5인용 소파', '1.5인용 소파', 1],
  ['3 boxes of books', 'books', 3],
  ['2 chairs', 'chairs', 2],
  ['3 seater sofa', '3 seater sofa', 1],
  ['물탱크 1,000L', '물탱크 1,000L', 1],
  ['진열장', '진열장', 1],
  ['xbox 360', 'xbox 360', 1],
])('reads %s as %s with qty %i', (text, name, qty) => {
  expect(parseItemList(text)).toEqual([{ name, qty }]);
});

it('recovers every item, whatever the separator, the count notation and the Unicode form', () => {
  const notationArbitrary = fc.constantFrom(' #', ' #개', ' # 개', ' x#', ' × #', '*#', ' #상자');
  const property = fc.property(
    fc.array(fc.tuple(itemArbitrary, notationArbitrary), { maxLength: 12 }),
    fc.constantFrom(',', ', ', '\n', ' ,\r\n', '，', '; ', ' 그리고 '),
    fc.constantFrom('NFC', 'NFD'),
    (pairs, separator, form) => {
      const parts = pairs.map(
        ([{ name, qty }, notation]) => name + notation.replace('#', `${qty}`),
      );

      expect(parseItemList(parts.join(separator).normalize(form))).toEqual(
        pairs.map(([item]) => item),
      );
    },
  );

  fc.assert(property, { seed: SEED, numRuns: 500 });
});

it('reads back a formatted list', () => {
  const property = fc.property(fc.array(itemArbitrary), (items) => {
    expect(parseItemList(formatItemList(items))).toEqual(items);
  });

  fc.assert(property, { seed: SEED });
});

it('gives each item of any text a name and a positive count', () => {
  const unit = fc.constantFrom(...'0129 ,.x×*-\n책개두상자a', ' of ', 'boxes');
  const property = fc.property(fc.string({ unit, maxLength: 30 }), (text) => {
    const invalidItems = parseItemList(text).filter(
      ({ name, qty }) => name.trim() === '' || !Number.isInteger(qty) || qty < 1,
    );

    expect(invalidItems).toEqual([]);
  });

  fc.assert(property, { seed: SEED, numRuns: 2000 });
});

it.each([
  ['four small appliances', [[4, 5]], false],
  [
    'five small appliances',
    [
      [3, 5],
      [2, 5],
    ],
    true,
  ],
  [
    'a small appliance beside a large one',
    [
      [1, 5],
      [1, 1],
    ],
    true,
  ],
  [
    'a small appliance beside furniture',
    [
      [1, 5],
      [4, null],
    ],
    false,
  ],
] as const)('decides the e-waste visit for %s', (_description, pairs, expected) => {
  const items = pairs.map(([qty, eWasteMinItemCount]) => ({ qty, eWasteMinItemCount }));

  expect(isEWasteVisitPossible(items)).toBe(expected);
});
