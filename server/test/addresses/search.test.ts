import {
  DISTRICTS,
  formatDistrictName,
  getDistrict,
} from '@holgabun/contracts/addresses/districts';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { NEIGHBORHOODS } from '../../src/catalog/geo/boundaries.ts';
import { loadBundledPlaces } from '../../src/catalog/geo/bundled-places.ts';
import { locateAddress } from '../../src/catalog/geo/locate-address.ts';
import { toSearchResult } from '../../src/catalog/geo/place.ts';
import { createResident } from '../support/accounts.ts';
import { searchAddresses } from '../support/addresses.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
let resident;

beforeEach(async () => {
  resident = await createResident(testContext);
});

it.each([
  '테헤란로 152',
  '서울 강남구 테헤란로152',
  '테헤란로 152'.normalize('NFD'),
  'ㅌㅎㄹㄹ 152',
  '테해란로 152',
  'xpgpfksfh 152',
  '152 Teheran-ro',
  '강남 파이낸스센터',
])('finds 테헤란로 152 first for "%s"', async (query) => {
  const [result] = await searchAddresses(resident, query);

  expect(result).toMatchObject({
    roadAddress: '서울특별시 강남구 테헤란로 152',
    districtCode: '11680',
    isCapital: true,
  });
});

it.each([
  ['역삼동', '서울특별시 강남구 역삼동'],
  ['역삼1동', '서울특별시 강남구 역삼동'],
  ['성수2가제3동', '서울특별시 성동구 성수동2가'],
  ['미근동', '서울특별시 서대문구 미근동'],
  ['ㅌㅎㄹㄹ', '서울특별시 강남구 테헤란로'],
  ['종로 1', '서울특별시 종로구 종로 1'],
  ['서울시청', '서울특별시 중구 세종대로 110'],
  ['판교역로 235', '경기도 성남시 분당구 판교역로 235'],
  ['전라남도 목포시 양을로 203', '전남광주통합특별시 목포시 양을로 203'],
  ['인천 중구 신포로27번길 80', '인천광역시 제물포구 신포로27번길 80'],
])('finds "%s" as %s', async (query, expectedAddress) => {
  const [result] = await searchAddresses(resident, query);

  expect(result.roadAddress).toBe(expectedAddress);
});

it.each([
  ['마포구 성미산로 55', '서울특별시 마포구 성미산로 55'],
  ['테헤란로 7길 22', '서울특별시 강남구 테헤란로7길 22'],
  ['제주 애월읍 애월해안로 272', '제주특별자치도 제주시 애월읍 애월해안로 272'],
])('offers the unlisted "%s" as typed, at an approximate point', async (query, roadAddress) => {
  expect(await searchAddresses(resident, query)).toMatchObject([
    { kind: 'typed', roadAddress, isApproximate: true },
  ]);
});

it.each([
  ['남양주시 화도읍 마석우리 222-1', '경기도 남양주시 화도읍 마석우리 222-1'],
  ['성남시분당구 미금로 215', '경기도 성남시 분당구 미금로 215'],
  ['부산 진구 동평로 100', '부산광역시 부산진구 동평로 100'],
  ['경주시 황성동 현대빌라', '경상북도 경주시 황성동 현대빌라'],
  ['448 Expo-ro, Yuseong-gu, Daejeon', '대전광역시 유성구 엑스포로 448'],
  ['9 Expo-ro 123beon-gil, Yuseong-gu', '대전광역시 유성구 엑스포로123번길 9'],
  ['인천 중구 하늘달빛로 94 (중산동)', '인천광역시 영종구 하늘달빛로 94'],
])('keeps every part of "%s"', async (query, expectedAddress) => {
  const [result] = await searchAddresses(resident, query);

  expect(result.roadAddress).toBe(expectedAddress);
});

it.each(['청호로 426', '청호로', '탄중앙로 5', '역삼둥 737'])(
  'marks each result of "%s" as a similar name',
  async (query) => {
    const results = await searchAddresses(resident, query);

    expect(new Set(results.map((result) => result.kind))).toEqual(new Set(['similar']));
  },
);

it('offers the district that has the neighbourhood, if the typed district lacks it', async () => {
  const results = await searchAddresses(resident, '서울 강남구 서초동 1300');

  expect(results).toContainEqual(
    expect.objectContaining({ kind: 'similar', roadAddress: '서울특별시 서초구 서초동 1300' }),
  );
});

it('uses the neighbourhood in brackets and the unit after it', async () => {
  const [result] = await searchAddresses(
    resident,
    '화성시 동탄대로시범길 122 (청계동) 101동 1203호',
  );

  expect({ ...result, ...locateAddress(result) }).toMatchObject({
    neighborhood: '청계동',
    unitDetail: '101동 1203호',
    needsNeighborhood: false,
  });
});

it('reports that an address may be in either successor of a split district', async () => {
  expect(await searchAddresses(resident, '인천 중구 하늘달빛로 94')).toMatchObject([
    { districtCode: '28125', splitDistrictName: '인천 중구' },
    { districtCode: '28155', splitDistrictName: '인천 중구' },
  ]);
});

it('prefers a typed neighbourhood to the one at the point', () => {
  const address = { roadAddress: '서울 강남구 대치동 316', lat: 37.5, lng: 127.0365 };

  expect(locateAddress(address).neighborhood).toBe('대치동');
});

it.each([
  ['a lot', (name) => `${name} 222-1, 3동 501호`],
  ['an unlisted road', (name) => `새봄로12번길 5, 3동 501호 (${name})`],
  ['a building name', (name) => `${name} 새봄빌라 3동 501호`],
])('locates %s in any neighbourhood', async (_description, formatStreet) => {
  for (const { districtCode, wardName, name } of fc.sample(fc.constantFrom(...NEIGHBORHOODS), {
    seed: 1,
    numRuns: 25,
  })) {
    const query = `${formatDistrictName(getDistrict(districtCode))}${wardName} ${formatStreet(name)}`;

    const [result] = await searchAddresses(resident, query);

    expect({ ...result, ...locateAddress(result) }).toMatchObject({
      districtCode,
      neighborhood: name,
      unitDetail: '3동 501호',
    });
  }
});

it('offers a typed address in each district of a repeated name', async () => {
  const results = await searchAddresses(resident, '강서구 새봄로 5');

  expect(results.map((result) => result.districtCode)).toEqual(['11500', '26440']);
});

it('spells an address in English as road signs do', async () => {
  const [result] = await searchAddresses(resident, '테헤란로7길 22');

  expect(result.englishAddress).toBe('22 Teheran-ro 7-gil, Gangnam-gu, Seoul');
});

it.each(['%', '_', '   ', '% 987', 'zzqqxx'])('finds nothing for "%s"', async (query) => {
  expect(await searchAddresses(resident, query)).toEqual([]);
});

it.each([
  ['a NUL character', '역삼\u0000'],
  ['101 characters', '가'.repeat(101)],
])('rejects a query with %s', async (_description, q) => {
  expect((await resident.apiClient.get('/geo/search', { q })).status).toBe(400);
});

it.each(['neighborhood', 'road'])('bundles a %s for every district', (kind) => {
  const places = loadBundledPlaces().filter((place) => place.kind === kind);
  const coveredCodes = new Set(places.map((place) => place.districtCode));

  expect(DISTRICTS.filter(({ code }) => !coveredCodes.has(code))).toEqual([]);
});

it('derives the same district when any bundled place is saved as an address', () => {
  const results = loadBundledPlaces().map(toSearchResult);

  const mismatches = results.filter(
    (result) => locateAddress(result).districtCode !== result.districtCode,
  );

  expect(mismatches).toEqual([]);
});
