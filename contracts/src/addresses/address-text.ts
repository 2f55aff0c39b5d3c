import { ABOLISHED_DISTRICTS } from './district-table.ts';
import {
  type District,
  DISTRICTS,
  findProvinceByName,
  listDistricts,
  listProvinceSpellings,
  PROVINCES,
} from './districts.ts';
import { normalizeText } from '../search/normalization.ts';

/** An address split after its province, district and ward. */
export interface RegionMatch {
  /** Every district that the text can mean. Names repeat, and no name at all means any district. */
  districts: District[];
  isDistrictNamed: boolean;
  wardName: string;
  remainder: string;
}

export interface BuildingNumber {
  isUnderground: boolean;
  mainNo: number;
  /** 0 for a number without a hyphen. */
  subNo: number;
}

export interface StreetAddress {
  /** The 읍면동 written before the road, or an empty string. */
  neighborhoodName: string;
  /** A road, or else whatever the text names: a neighbourhood or a building. */
  name: string;
  buildingNumber?: BuildingNumber;
}

const HANGUL_PATTERN = /[가-힣ㄱ-ㅣ]/;
const POSTAL_CODE_OR_COUNTRY_PATTERN =
  /^(?:(?:[([]?\d{5}[)\]]?|대한민국) )+|(?<=[a-z])(?: (?:\d{5}|(?:South |Republic of )?Korea))+$/gi;
const UNSPACED_REGION_PATTERN = new RegExp(
  `^(${PROVINCES.flatMap(listProvinceSpellings).join('|')})` +
    `(${DISTRICTS.map((district) => district.name).join('|')})` +
    `(${DISTRICTS.flatMap((district) => district.wardNames).join('|')})?`,
);
const ROAD_NAME_PATTERN = /.(?:로|길|거리|-ro|-daero|-gil)$/i;
const NEIGHBORHOOD_PREFIX_PATTERN = /^(\S+[읍면동가]) (.+)$/;
// A number that a syllable follows belongs to the name, as in 테헤란로7길 and 역삼1동.
const NUMBERED_NAME_PATTERN =
  /^(.*?[^\d\s-]) ??(지하)? ?(\d{1,5})(?:-(\d{0,4}))?(?:번지?)?(?:$|[ (])/;

/** Returns the words from the largest area to the smallest. English addresses run the other way. */
function splitAddress(text: string): string[] {
  const words = normalizeText(text)
    .replace(/[\s,]+/g, ' ')
    .trim()
    .replace(POSTAL_CODE_OR_COUNTRY_PATTERN, '')
    .replace(UNSPACED_REGION_PATTERN, '$1 $2 $3 ')
    .split(' ')
    .filter((word) => word !== '');
  return HANGUL_PATTERN.test(words.join('')) ? words : reorderEnglishWords(words);
}

/** `152 Teheran-ro Gangnam-gu Seoul` gives `Seoul Gangnam-gu Teheran-ro 152`. */
function reorderEnglishWords(words: string[]): string[] {
  if (findProvinceByName(words[0] ?? '')) {
    return words;
  }
  const regionIndex = words.findLastIndex((word) => !isRegionName(word)) + 1;
  const hasLeadingNumber = /^[\d-]+$/.test(words[0] ?? '');
  const roadIndex = words.findLastIndex(isRoadName);
  // Between the road and the district may stand a ward or an 읍, whose English names are not listed.
  const street = words.slice(0, hasLeadingNumber && roadIndex > 0 ? roadIndex + 1 : regionIndex);
  const numberCount = hasLeadingNumber ? 1 : 0;
  return [
    ...words.slice(regionIndex).reverse(),
    ...street.slice(numberCount),
    ...street.slice(0, numberCount),
  ];
}

function isRegionName(word: string): boolean {
  return (
    findProvinceByName(word) !== undefined ||
    DISTRICTS.some((district) => isDistrictName(district, word))
  );
}

/** People drop the final 시, 군 or 구, except where one syllable would remain. */
function isSpellingOf(name: string, word: string): boolean {
  return word === name || (word.length > 1 && word === name.slice(0, -1));
}

function isDistrictName({ code, name, englishName, wardNames }: District, word: string): boolean {
  const formerNames = ABOLISHED_DISTRICTS.filter(({ successorCodes }) =>
    successorCodes.includes(code),
  ).map((district) => district.name);
  const englishSpellings = [englishName, englishName.replace(/-\w+$/, '')];
  return (
    [name, ...wardNames, ...formerNames].some((spelling) => isSpellingOf(spelling, word)) ||
    englishSpellings.some((spelling) => spelling.toLowerCase() === word.toLowerCase())
  );
}

/** 남구 and 북구 are wards of 포항시 only when no other district can be meant. */
function findWardName([district, ...otherDistricts]: District[], word: string): string | undefined {
  return otherDistricts.length > 0
    ? undefined
    : district?.wardNames.find((name) => isSpellingOf(name, word));
}

function matchDistrict(candidates: District[], words: string[]): RegionMatch {
  const [firstWord = '', secondWord = ''] = words;
  const districts = candidates.filter((district) => isDistrictName(district, firstWord));
  // 종로 is short for 종로구, but before a number it is the road.
  const isRoad = isRoadName(firstWord) && /^\d/.test(secondWord);
  if (districts.length === 0 || isRoad) {
    // 세종 is a province of one district.
    return {
      districts: candidates,
      isDistrictNamed: candidates.length === 1,
      wardName: '',
      remainder: words.join(' '),
    };
  }
  const followingWardName = findWardName(districts, secondWord);
  return {
    districts,
    isDistrictNamed: true,
    wardName: followingWardName ?? findWardName(districts, firstWord) ?? '',
    remainder: words.slice(followingWardName ? 2 : 1).join(' '),
  };
}

export function parseRegion(text: string): RegionMatch {
  const words = splitAddress(text);
  const withoutProvince = matchDistrict(DISTRICTS, words);
  const province = findProvinceByName(words[0] ?? '');
  if (!province) {
    return withoutProvince;
  }
  const withinProvince = matchDistrict(listDistricts(province.code), words.slice(1));
  if (withinProvince.isDistrictNamed || !withoutProvince.isDistrictNamed) {
    return withinProvince;
  }
  // 광주 and 제주 each name both a province and a city.
  const districts = [...new Set([...withoutProvince.districts, ...withinProvince.districts])];
  return { ...withoutProvince, districts };
}

export function isRoadName(name: string): boolean {
  return ROAD_NAME_PATTERN.test(name);
}

function splitNeighborhood(text: string): StreetAddress {
  const [, neighborhoodName = '', name = ''] = NEIGHBORHOOD_PREFIX_PATTERN.exec(text) ?? [];
  return isRoadName(name) ? { neighborhoodName, name } : { neighborhoodName: '', name: text };
}

/** Reads the `remainder` of `parseRegion`. Whatever follows the building number is dropped. */
export function parseStreetAddress(text: string): StreetAddress {
  const [, name, undergroundPrefix, mainNo, subNo = ''] = NUMBERED_NAME_PATTERN.exec(text) ?? [];
  if (!name) {
    return splitNeighborhood(text);
  }
  return {
    ...splitNeighborhood(name),
    buildingNumber: {
      isUnderground: undergroundPrefix !== undefined,
      mainNo: Number(mainNo),
      subNo: Number(subNo),
    },
  };
}

export function formatBuildingNumber({ isUnderground, mainNo, subNo }: BuildingNumber): string {
  const digits = subNo === 0 ? String(mainNo) : `${mainNo}-${subNo}`;
  return isUnderground ? `지하 ${digits}` : digits;
}
