import { ABOLISHED_DISTRICTS } from './district-table.ts';
import {
  type District,
  DISTRICTS,
  findProvinceByName,
  listDistricts,
  listProvinceSpellings,
  PROVINCES,
} from './districts.ts';
import { applyReplacements, normalizeText, type Replacement } from '../search/normalization.ts';

/** An address split after its province, district and ward. */
export interface RegionMatch {
  /** Every district that the text can mean. Names repeat, and no name at all means any district. */
  districts: District[];
  isDistrictNamed: boolean;
  wardName: string;
  remainder: string;
}

const HANGUL_PATTERN = /[가-힣ㄱ-ㅣ]/;
const POSTAL_CODE_OR_COUNTRY_PATTERN =
  /^(?:(?:[([]?\d{5}[)\]]?|대한민국) )+|(?<=[a-z])(?: (?:\d{5}|(?:South |Republic of )?Korea))+$|(?<=[\d호층)]) \(?\d{5}\)?$/gi;
const PROVINCE_NAMES = PROVINCES.flatMap(listProvinceSpellings).join('|');
const DISTRICT_NAMES = DISTRICTS.map((district) => district.name).join('|');
const WARD_NAMES = DISTRICTS.flatMap((district) => district.wardNames).join('|');
// A whole road or area name. After 동구, the 릉로 of the road 동구릉로 is not one.
const STREET_LOOKAHEAD = '(?!.?(?:대?로|길))(?=[가-힣]\\S*[읍면동리가로길])';

/** Puts one space after each name of a region, and none inside it. */
const REGION_REPLACEMENTS: Replacement[] = [
  [/^(부산\S*) 진구/, '$1 부산진구'],
  [/(일산|마산) (동구|서구|합포구|회원구)/, '$1$2'],
  [new RegExp(`^(${PROVINCE_NAMES})(${DISTRICT_NAMES})(?!청(?: |$))`), '$1 $2 '],
  [new RegExp(`^(세종(?:특별자치)?시)${STREET_LOOKAHEAD}`), '$1 '],
  [new RegExp(`^(\\S+ )?(${DISTRICT_NAMES}) *(${WARD_NAMES})(?!청)`), '$1$2 $3 '],
  [
    new RegExp(`^((?:${PROVINCE_NAMES}) )?(${DISTRICT_NAMES}|${WARD_NAMES})${STREET_LOOKAHEAD}`),
    '$1$2 ',
  ],
  // Former names.
  [/^(?:경북|경상북도) 군위/, '대구 군위'],
  [/^(인천\S*) 남구(?= |$)/, '$1 미추홀구'],
];
const ROAD_NAME_PATTERN = /.(?:로|길|거리|-ro|-daero|-gil)$/i;
const ENGLISH_NEIGHBORHOOD_PATTERN = /^[a-z]+-(?:eup|myeon|dong)$/i;

/** Returns the words from the largest area to the smallest. English addresses run the other way. */
function splitAddress(text: string): string[] {
  const plainText = normalizeText(text)
    .replace(/[\s,]+/g, ' ')
    .trim()
    .replace(POSTAL_CODE_OR_COUNTRY_PATTERN, '');
  const words = applyReplacements(plainText, REGION_REPLACEMENTS).split(' ').filter(Boolean);
  return HANGUL_PATTERN.test(plainText) ? words : reorderEnglishWords(words);
}

/** `Apt 3 152 Teheran-ro Gangnam-gu Seoul` gives `Seoul Gangnam-gu Teheran-ro 152 Apt 3`. */
function reorderEnglishWords(words: string[]): string[] {
  if (findProvinceByName(words[0] ?? '')) {
    return words;
  }
  const regionIndex = words.findLastIndex((word) => !isRegionName(word)) + 1;
  const regionWords = words.slice(regionIndex).reverse();
  const numberIndex = words.findLastIndex((word) => /^\d[\d-]*$/.test(word));
  const roadIndex = words.findLastIndex(isRoadName);
  const nameEndIndex = roadIndex === -1 ? regionIndex : roadIndex + 1;
  if (numberIndex === -1 || numberIndex + 1 >= nameEndIndex) {
    return [...regionWords, ...words.slice(0, regionIndex)];
  }
  // A ward may also stand between the road and the district. Its English name is not listed.
  const neighborhoodNotes = words
    .slice(nameEndIndex, regionIndex)
    .filter((word) => ENGLISH_NEIGHBORHOOD_PATTERN.test(word))
    .map((word) => `(${word})`);
  return [
    ...regionWords,
    ...words.slice(numberIndex + 1, nameEndIndex),
    ...words.slice(numberIndex, numberIndex + 1),
    ...neighborhoodNotes,
    ...words.slice(0, numberIndex),
  ];
}

function isRegionName(word: string): boolean {
  return findProvinceByName(word) !== undefined || filterByName(DISTRICTS, word).length > 0;
}

/** People drop the final 시, 군 or 구, except where one syllable would remain. */
function listKoreanSpellings(name: string): string[] {
  return name.length > 2 ? [name, name.slice(0, -1)] : [name];
}

/** The lower-case words by which an address can name the district. */
function listTypedNames({ code, name, englishName, wardNames }: District): string[] {
  const formerDistricts = ABOLISHED_DISTRICTS.filter(({ successorCodes }) =>
    successorCodes.includes(code),
  );
  const koreanNames = [name, ...wardNames, ...formerDistricts.map((district) => district.name)];
  const englishNames = [
    englishName,
    englishName.replace(/-\w+$/, ''),
    ...formerDistricts.map((district) => district.englishName),
  ];
  return [
    ...koreanNames.flatMap(listKoreanSpellings),
    ...englishNames.map((spelling) => spelling.toLowerCase()),
  ];
}

const TYPED_NAMES_BY_DISTRICT = new Map(
  DISTRICTS.map((district) => [district, listTypedNames(district)]),
);

function filterByName(districts: District[], word: string): District[] {
  const name = word.toLowerCase();
  return districts.filter((district) => TYPED_NAMES_BY_DISTRICT.get(district)?.includes(name));
}

/** 남구 and 북구 are wards of 포항시 only when no other district can be meant. */
function findWardName([district, ...otherDistricts]: District[], word: string): string | undefined {
  return otherDistricts.length > 0
    ? undefined
    : district?.wardNames.find((name) => listKoreanSpellings(name).includes(word));
}

function matchDistrict(candidates: District[], words: string[]): RegionMatch {
  const [firstWord = '', secondWord = ''] = words;
  const districts = filterByName(candidates, firstWord);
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

/** Returns the former name, such as 인천 중구, if `districts` are the successors of a split district. */
export function findSplitDistrictName(districts: District[]): string | undefined {
  const codes = districts.map((district) => district.code).join();
  const splitDistrict = ABOLISHED_DISTRICTS.find(
    ({ successorCodes }) => successorCodes.length > 1 && successorCodes.join() === codes,
  );
  return splitDistrict && `${districts[0]?.province.shortName} ${splitDistrict.name}`;
}
