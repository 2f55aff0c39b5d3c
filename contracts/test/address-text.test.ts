import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseRegion } from '../src/addresses/address-text.ts';
import {
  formatBuildingNumber,
  isAddressComplete,
  parseStreetAddress,
} from '../src/addresses/street-address.ts';
import { DISTRICTS, formatDistrictName } from '../src/addresses/districts.ts';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

it.each([
  ['서울특별시 강남구 테헤란로 152', ['11680'], '테헤란로 152'],
  ['(06236) 서울시  강남 테헤란로 １５２', ['11680'], '테헤란로 152'],
  ['서울특별시강남구테헤란로152', ['11680'], '테헤란로152'],
  ['성남시분당구 미금로 215', ['41130'], '미금로 215'],
  ['경기 고양시 일산 동구 숲속마을로 1', ['41280'], '숲속마을로 1'],
  ['부산 진구 동평로 100', ['26230'], '동평로 100'],
  ['강남구청담동 1', ['11680'], '청담동 1'],
  ['구리시 동구릉로 1', ['41310'], '동구릉로 1'],
  ['경북 군위군 군청로 200', ['27720'], '군청로 200'],
  ['Apt 302, 1 Aewol-ro, Aewol-eup, Jeju-si', ['50110'], 'Aewol-ro 1 (Aewol-eup) Apt 302'],
  ['307 Seogot-ro, Seo-gu, Incheon', ['28275', '28290'], 'Seogot-ro 307'],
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

it.each([
  '세종대로 110',
  '강남대로 396',
  '종로 1',
  '강남구청',
  '동구릉로 1',
  '서울 테헤란로 152',
  '',
])('finds no district in "%s"', (text) => {
  expect(parseRegion(text).isDistrictNamed).toBe(false);
});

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
  ['판교역로 146번 길 20', '판교역로146번길', 20],
  ['테헤란로7길', '테헤란로7길', undefined],
])('splits %s into %s and %s', (text, expectedName, expectedMainNo) => {
  const { name, buildingNumber } = parseStreetAddress(text);

  expect([name, buildingNumber?.mainNo]).toEqual([expectedName, expectedMainNo]);
});

it('drops a postal code after the building number', () => {
  expect(parseRegion('서울 강남구 테헤란로 152 06236').remainder).toBe('테헤란로 152');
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
        expect(parseStreetAddress(text)).toMatchObject({ name, buildingNumber, unitDetail: '' });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['시범길 122 (청계동) 101동 1203호', { neighborhoodName: '청계동', unitDetail: '101동 1203호' }],
  [
    '시범길 122 101동 1203호(청계동 한빛아파트)',
    { neighborhoodName: '청계동', unitDetail: '한빛아파트 101동 1203호' },
  ],
  ['봉천로 400 (가동 201호)', { neighborhoodName: '', unitDetail: '가동 201호' }],
  ['다동길 16 (다동)', { neighborhoodName: '다동', unitDetail: '' }],
  ['시범길 122 지하 1층', { buildingNumber: { isUnderground: false }, unitDetail: '지하 1층' }],
  [
    '화도읍마석우리222의1',
    {
      neighborhoodName: '화도읍',
      villageName: '마석우리',
      buildingNumber: { mainNo: 222, subNo: 1 },
    },
  ],
  ['화도읍 마석우리산12', { villageName: '마석우리', name: '산' }],
  [
    '황성동 현대빌라 가동 302',
    { name: '현대빌라', buildingNumber: undefined, unitDetail: '가동 302' },
  ],
  ['구로1동', { neighborhoodName: '구로1동', buildingNumber: undefined }],
])('reads every part of %s', (text, expectedParts) => {
  expect(parseStreetAddress(text)).toMatchObject(expectedParts);
});

it.each([
  ['서울 강남구 테헤란로 152', true],
  ['서울 중구 을지로 지하 12', true],
  ['서울 중구 을지로3가 5-1', true],
  ['남양주시 화도읍 마석우리 산 12', true],
  ['55 Seongmisan-ro, Mapo-gu', true],
  ['남양주시 화도읍', false],
  ['서울 강남구 역삼1동', false],
  ['서울 종로구 종로 1가', false],
  ['서울 강남구 테헤란로 7길', false],
  ['서울 강남구 테헤란로 0', false],
  ['서울 강남구 역삼동 101동 1203호', false],
  ['경주시 황성동 현대빌라 302', false],
])('decides that %s is complete: %s', (roadAddress, isComplete) => {
  expect(isAddressComplete(roadAddress)).toBe(isComplete);
});
