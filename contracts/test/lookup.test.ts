import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listLookupCandidates } from '../src/collections/lookup.ts';
import { getDistrictPrefix } from '../src/orders/reservation-number.ts';

const DISTRICT_CODES = ['11680'];
const PREFIX = getDistrictPrefix('11680');

it.each([
  ['a whole number', PREFIX],
  ['eight digits', ''],
])('recovers any one wrong character of %s', (_description, typedPrefix) => {
  const property = fc.property(
    fc.stringMatching(/^\d{8}$/),
    fc.nat({ max: typedPrefix.length + 7 }),
    fc.constantFrom(...'0189OIB?'),
    (serial, index, character) => {
      const text = [...typedPrefix, ...serial].with(index, character).join('');

      const { exactNos, similarNos } = listLookupCandidates(text, DISTRICT_CODES);

      expect([...exactNos, ...similarNos]).toContain(PREFIX + serial);
    },
  );

  fc.assert(property, { seed: 1 });
});

it.each(['1234567', '123455678', '1234 5687', '１２３４-５６７９'])(
  'takes %s as similar to 12345678',
  (text) => {
    expect(listLookupCandidates(text, DISTRICT_CODES).similarNos).toContain(`${PREFIX}12345678`);
  },
);

it('does not take two wrong digits as similar', () => {
  expect(listLookupCandidates('92345679', DISTRICT_CODES).similarNos).not.toContain(
    `${PREFIX}12345678`,
  );
});
