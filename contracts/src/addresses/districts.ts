import { describeIssue } from '../common/errors.ts';
import { districtCodeSchema } from '../common/fields.ts';
import {
  ABOLISHED_DISTRICTS,
  DISTRICT_ROWS,
  WARD_NAMES_BY_DISTRICT_CODE,
} from './district-table.ts';

export interface Province {
  code: string;
  name: string;
  shortName: string;
  englishName: string;
  /** Former and informal spellings that people and files still use. */
  aliases: string[];
}

/** A municipality that sets disposal fees. */
export interface District {
  code: string;
  name: string;
  englishName: string;
  province: Province;
  wardNames: string[];
  isCapital: boolean;
}

const CAPITAL_PROVINCE_CODE = '11';
const SEJONG_PROVINCE_CODE = '36';

type ProvinceRow = [
  code: string,
  name: string,
  shortName: string,
  englishName: string,
  ...aliases: string[],
];

const PROVINCE_ROWS: ProvinceRow[] = [
  ['11', '서울특별시', '서울', 'Seoul', '서울시'],
  [
    '12',
    '전남광주통합특별시',
    '전남광주',
    'Jeonnam-Gwangju',
    '전라남도',
    '전남',
    '광주광역시',
    '광주특별시',
    '광주시',
    '광주',
    'Gwangju',
    'Jeollanam-do',
  ],
  ['26', '부산광역시', '부산', 'Busan', '부산시'],
  ['27', '대구광역시', '대구', 'Daegu', '대구시'],
  ['28', '인천광역시', '인천', 'Incheon', '인천시'],
  ['30', '대전광역시', '대전', 'Daejeon', '대전시'],
  ['31', '울산광역시', '울산', 'Ulsan', '울산시'],
  ['36', '세종특별자치시', '세종', 'Sejong', '세종시'],
  ['41', '경기도', '경기', 'Gyeonggi-do', 'Gyeonggi'],
  ['43', '충청북도', '충북', 'Chungcheongbuk-do'],
  ['44', '충청남도', '충남', 'Chungcheongnam-do'],
  ['47', '경상북도', '경북', 'Gyeongsangbuk-do'],
  ['48', '경상남도', '경남', 'Gyeongsangnam-do'],
  ['50', '제주특별자치도', '제주', 'Jeju-do', '제주도', 'Jeju'],
  ['51', '강원특별자치도', '강원', 'Gangwon-do', '강원도', 'Gangwon'],
  ['52', '전북특별자치도', '전북', 'Jeonbuk-do', '전라북도', 'Jeollabuk-do'],
];

export const PROVINCES: Province[] = PROVINCE_ROWS.map(
  ([code, name, shortName, englishName, ...aliases]) => ({
    code,
    name,
    shortName,
    englishName,
    aliases,
  }),
);

export const DISTRICTS: District[] = PROVINCES.flatMap((province) =>
  DISTRICT_ROWS.filter(([code]) => code.startsWith(province.code)).map(
    ([code, name, englishName]) => ({
      code,
      name,
      englishName,
      province,
      wardNames: WARD_NAMES_BY_DISTRICT_CODE[code] ?? [],
      isCapital: province.code === CAPITAL_PROVINCE_CODE,
    }),
  ),
);

function normalizeRegionName(name: string): string {
  return name.normalize('NFC').replace(/\s/g, '').toLowerCase();
}

export function listProvinceSpellings(province: Province): string[] {
  return [province.name, province.shortName, province.englishName, ...province.aliases];
}

const DISTRICTS_BY_CODE = new Map(DISTRICTS.map((district) => [district.code, district]));

const PROVINCES_BY_SPELLING = new Map(
  PROVINCES.flatMap((province) =>
    listProvinceSpellings(province).map((name) => [normalizeRegionName(name), province] as const),
  ),
);

export function findDistrict(code: string): District | undefined {
  return DISTRICTS_BY_CODE.get(code);
}

/** The code of a municipality that sets fees. The code of a ward inside a city is not one. */
export const knownDistrictCodeSchema = districtCodeSchema.refine(
  (code) => findDistrict(code) !== undefined,
  describeIssue('INVALID_VALUE', 'must be the code of a municipality, such as 11680'),
);

/** For a code that the server derived or validated. */
export function getDistrict(code: string): District {
  const district = findDistrict(code);
  if (!district) {
    throw new Error(`code must be the code of a district, received ${code}`);
  }
  return district;
}

export function listDistricts(provinceCode: string): District[] {
  return DISTRICTS.filter((district) => district.province.code === provinceCode);
}

export function findProvinceByName(provinceName: string): Province | undefined {
  return PROVINCES_BY_SPELLING.get(normalizeRegionName(provinceName));
}

function listDistrictSpellings({ name, wardNames }: District): string[] {
  return [name, ...wardNames, ...wardNames.map((wardName) => name + wardName)];
}

/** A key is the province's code followed by a spelling. */
const DISTRICTS_BY_SPELLING = new Map(
  DISTRICTS.flatMap((district) =>
    listDistrictSpellings(district).map(
      (name) => [district.province.code + name, district] as const,
    ),
  ),
);

/**
 * A ward (`성남시 분당구`, `분당구`) gives its city. 세종 has one district, so its `districtName` is
 * ignored. An abolished district gives undefined: see `findSuccessorDistricts`.
 */
export function findDistrictByName(
  provinceName: string,
  districtName: string,
): District | undefined {
  const province = findProvinceByName(provinceName);
  if (!province) {
    return undefined;
  }
  return province.code === SEJONG_PROVINCE_CODE
    ? listDistricts(province.code)[0]
    : DISTRICTS_BY_SPELLING.get(province.code + normalizeRegionName(districtName));
}

/** Returns the districts that replaced an abolished one, and an empty array for any other name. */
export function findSuccessorDistricts(provinceName: string, districtName: string): District[] {
  const province = findProvinceByName(provinceName);
  const abolishedDistrict = ABOLISHED_DISTRICTS.find(
    ({ provinceCode, name }) =>
      provinceCode === province?.code && name === normalizeRegionName(districtName),
  );
  return abolishedDistrict?.successorCodes.map(getDistrict) ?? [];
}

/** `서울특별시 강남구` or `Gangnam-gu, Seoul`. 세종 is its own province, and is named once. */
export function formatDistrictName(district: District, language: 'ko' | 'en' = 'ko'): string {
  const { name, englishName, province } = district;
  if (province.code === SEJONG_PROVINCE_CODE) {
    return language === 'ko' ? province.name : province.englishName;
  }
  return language === 'ko' ? `${province.name} ${name}` : `${englishName}, ${province.englishName}`;
}
