import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  DISTRICTS,
  findDistrictByName,
  findSuccessorDistricts,
  formatDistrictName,
  getDistrict,
  listProvinceSpellings,
} from '../src/addresses/districts.ts';

it('lists 230 districts with distinct codes', () => {
  expect(new Set(DISTRICTS.map((district) => district.code)).size).toBe(230);
});

it('marks the 25 districts of Seoul as the capital', () => {
  expect(DISTRICTS.filter((district) => district.isCapital)).toHaveLength(25);
});

it.each([
  ['서울특별시', '강남구', '11680'],
  ['부산', '중구', '26110'],
  ['세종특별자치시', '없음', '36110'],
  ['세종특별자치시', '', '36110'],
  ['전라남도', '신안군', '12870'],
  ['광주광역시', '광산구', '12330'],
  ['전남광주통합특별시', '담양군', '12710'],
  ['경기도', '광주시', '41610'],
  ['강원도', '고성군', '51820'],
  ['경기도', '성남시 분당구', '41130'],
  ['경기도', '분당구', '41130'],
  ['인천광역시', '중구', undefined],
  ['서울특별시', '해운대구', undefined],
  ['', '강남구', undefined],
])('resolves "%s" "%s" to %s', (provinceName, districtName, expectedCode) => {
  expect(findDistrictByName(provinceName, districtName)?.code).toBe(expectedCode);
});

it('finds every district under each spelling of its province, in either Unicode form', () => {
  fc.assert(
    fc.property(fc.constantFrom(...DISTRICTS), fc.constantFrom('NFC', 'NFD'), (district, form) =>
      listProvinceSpellings(district.province).every(
        (spelling) =>
          findDistrictByName(spelling.normalize(form), district.name.normalize(form)) === district,
      ),
    ),
    { seed: 1, numRuns: 500 },
  );
});

it.each([
  ['중구', ['제물포구', '영종구']],
  ['동구', ['제물포구']],
  ['서구', ['서해구', '검단구']],
  ['부평구', []],
])('lists the successors of 인천 %s', (districtName, expectedNames) => {
  const successors = findSuccessorDistricts('인천광역시', districtName);

  expect(successors.map((district) => district.name)).toEqual(expectedNames);
});

it.each([
  ['11680', 'ko', '서울특별시 강남구'],
  ['11680', 'en', 'Gangnam-gu, Seoul'],
  ['36110', 'ko', '세종특별자치시'],
])('formats district %s in %s as %s', (code, language, expectedName) => {
  expect(formatDistrictName(getDistrict(code), language)).toBe(expectedName);
});
