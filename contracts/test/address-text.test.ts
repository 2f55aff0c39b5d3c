import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  formatBuildingNumber,
  parseRegion,
  parseStreetAddress,
} from '../src/addresses/address-text.ts';
import { DISTRICTS, formatDistrictName } from '../src/addresses/districts.ts';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

it.each([
  ['서울특별시 강남구 테헤란로 152', ['11680'], '테헤란로 152'],
  ['(06236) 서울시  강남 테헤란로 １５２', ['11680'], '테헤란로 152'],
  ['서울특별시강남구테헤란로152', ['11680'], '테헤란로152'],
  ['분당구 불정로 6', ['41130'], '불정로 6'],
  ['고성군 중앙로 1', ['48820', '51820'], '중앙로 1'],
  ['인천 서구 서곶로 307', ['28275', '28290'], '서곶로 307'],
  ['세종 한누리대로 2130', ['36110'], '한누리대로 2130'],
  ['22 Teheran-ro 7-gil, Gangnam-gu, Seoul 06130, Korea', ['11680'], 'Teheran-ro 7-gil 22'],
  ['6 Buljeong-ro, Bundang-gu, Seongnam-si', ['41130'], 'Buljeong-ro 6'],
])('reads the district of %s', (text, expectedCodes, expectedRemainder) => {
  expect(parseRegion(text)).toMatchObject({
    districts: expectedCodes.map((code) => ({ code })),
    remainder: expectedRemainder,
  });
});

it.each(['세종대로 110', '강남대로 396', '종로 1', '강남구청', '서울 테헤란로 152', ''])(
  'finds no district in "%s"',
  (text) => {
    expect(parseRegion(text).isDistrictNamed).toBe(false);
  },
);

it('reads back the formatted name of every district', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...DISTRICTS),
      fc.constantFrom('ko', 'en'),
      (district, language) => {
        expect(parseRegion(formatDistrictName(district, language)).districts).toEqual([district]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['테헤란로152', '테헤란로', 152],
  ['테헤란로 152 (역삼동)', '테헤란로', 152],
  ['테헤란로 152 101동 1203호', '테헤란로', 152],
  ['애월읍 애월로 1', '애월로', 1],
  ['역삼동 737번지', '역삼동', 737],
  ['테헤란로7길', '테헤란로7길', undefined],
  ['구로1동', '구로1동', undefined],
])('splits %s into %s and %s', (text, expectedName, expectedMainNo) => {
  const { name, buildingNumber } = parseStreetAddress(text);

  expect([name, buildingNumber?.mainNo]).toEqual([expectedName, expectedMainNo]);
});

it('reads back any building number, with or without a space before it', () => {
  const roadNames = fc.constantFrom('종로', '달빛1로', '3·15대로', '판교역로146번길', '1순환로');
  const buildingNumbers = fc.record({
    isUnderground: fc.boolean(),
    mainNo: fc.integer({ min: 1, max: 99_999 }),
    subNo: fc.nat(999),
  });
  fc.assert(
    fc.property(
      roadNames,
      fc.constantFrom('', ' '),
      buildingNumbers,
      (name, separator, buildingNumber) => {
        const text = name + separator + formatBuildingNumber(buildingNumber);
        expect(parseStreetAddress(text)).toEqual({ neighborhoodName: '', name, buildingNumber });
      },
    ),
    PROPERTY_OPTIONS,
  );
});
