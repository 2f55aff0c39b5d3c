import { isRoadName, parseRegion } from './address-text.ts';
import { formatDistrictName, getDistrict } from './districts.ts';
import type { Neighborhood } from './geo.ts';
import { applyReplacements, type Replacement } from '../search/normalization.ts';

export interface BuildingNumber {
  isUnderground: boolean;
  mainNo: number;
  /** 0 for a number without a hyphen. */
  subNo: number;
}

/** The part of an address after its district. A text that was not typed is an empty string. */
export interface StreetAddress {
  /** The 읍면동, written first or in brackets. */
  neighborhoodName: string;
  /** The 리 of an 읍 or 면. */
  villageName: string;
  /** A road, the 산 of a mountain lot, or any other name, such as a building's. */
  name: string;
  /** A building number after a road, and a lot number after an area. */
  buildingNumber?: BuildingNumber;
  /** The building and unit that follow the number or `name`. */
  unitDetail: string;
}

/** Rewrites common spellings into the official notation, in order. */
const SPELLING_REPLACEMENTS: Replacement[] = [
  // 222 - 1, 222의1 and 222번지 1호 are lot 222-1.
  [/(\d) ?[-‐‑–−의] ?(?=\d)/g, '$1-'],
  [/(\d)번지 ?(\d{1,2})호/, '$1-$2'],
  // A number inside a name has no space around it: 테헤란로7길, 중동2로, 성수동2가, 역삼1동.
  [/([가-힣]) ?(\d+) ?(번?) ?([가-힣]?길|로|가|리)(?![가-힣])/g, '$1$2$3$4'],
  [/^([가-힣]{0,2}[^읍면동로길\s]) (\d동)/, '$1$2'],
  [/([동리가])산 ?(?=\d+(?:-\d+)?(?:번지)?(?: |$))/, '$1 산 '],
  [/^([가-힣]+[읍면])([가-힣]+\d*리)(?![가-힣])/, '$1 $2'],
  [/([a-z]) (\d-ga)\b/i, '$1$2'],
];

const MOUNTAIN_LOT_PREFIX = '산';
const BRACKETS_PATTERN = /\(([^()]*)(?:\)|$)/g;
const NEIGHBORHOOD_PATTERN =
  /^(?:[가-힣][가-힣\d.·]*(?:[읍면동]|\d가)|[a-z]+-(?:eup|myeon|dong)|[a-z-]+\d-ga)$/i;
// Blocks of a building also end in 동. Without a unit, 다동 is a neighbourhood of Seoul.
const BLOCK_PATTERN = /^(?:(?:[가나라비씨]|에이|상가|관리)동(?: |$)|[다마바]동 \d+호)/;
const VILLAGE_PATTERN = /^[가-힣]+\d*리$/;
const UNIT_START_PATTERN =
  / (?:(?:제?\d+|[a-z가나다라])동(?![가-힣])|(?:지하 ?|b)?\d+(?:-\d+)?[호층])/i;
// A number that a syllable follows belongs to the name, as in 테헤란로7길 and 역삼1동.
const NUMBERED_NAME_PATTERN =
  /^(.*?[^\d\s-]) ??(지하)? ?(\d{1,5})(?:-(\d{0,4}))?(?: ?번지?)?(?:$| (.*))/;

export function joinWords(...words: (string | undefined)[]): string {
  return words.filter(Boolean).join(' ');
}

function splitAtSpaces(text: string): string[] {
  return text.split(' ').filter(Boolean);
}

/** The official notation ends with a neighbourhood and a building: `(청계동, 시범아파트)`. */
function parseBrackets(text: string): Pick<StreetAddress, 'neighborhoodName' | 'name'> {
  const words = [...text.matchAll(BRACKETS_PATTERN)].flatMap(([, note = '']) =>
    splitAtSpaces(note),
  );
  const [firstWord = '', ...otherWords] = words;
  if (!NEIGHBORHOOD_PATTERN.test(firstWord) || BLOCK_PATTERN.test(words.join(' '))) {
    return { neighborhoodName: '', name: words.join(' ') };
  }
  // A number after the neighbourhood is the building's lot, which would read as a unit.
  const name = otherWords.join(' ').replace(/^[\d-]+(?:번지)?(?: |$)/, '');
  return { neighborhoodName: firstWord, name };
}

function splitAreaNames(text: string): Omit<StreetAddress, 'unitDetail'> {
  const words = splitAtSpaces(text);
  const takeWord = (pattern: RegExp): string => {
    const [word = ''] = words;
    return pattern.test(word) && !isRoadName(word) ? (words.shift() ?? '') : '';
  };
  const neighborhoodName = takeWord(NEIGHBORHOOD_PATTERN);
  const villageName = takeWord(VILLAGE_PATTERN);
  return { neighborhoodName, villageName, name: words.join(' ') };
}

/** Reads the `remainder` of `parseRegion`. */
export function parseStreetAddress(text: string): StreetAddress {
  const bracketed = parseBrackets(text);
  const unbracketedText = splitAtSpaces(text.replace(BRACKETS_PATTERN, ' ')).join(' ');
  const body = applyReplacements(unbracketedText, SPELLING_REPLACEMENTS);
  const unitIndex = UNIT_START_PATTERN.exec(body)?.index ?? body.length;
  const streetText = body.slice(0, unitIndex);
  const [, nameText = streetText, undergroundPrefix, mainNo, subNo = '', trailingText] =
    NUMBERED_NAME_PATTERN.exec(streetText) ?? [];
  const { neighborhoodName, villageName, name } = splitAreaNames(nameText);
  const isUnderground = undergroundPrefix !== undefined;
  return {
    neighborhoodName: neighborhoodName || bracketed.neighborhoodName,
    villageName,
    name,
    buildingNumber: mainNo
      ? { isUnderground, mainNo: Number(mainNo), subNo: Number(subNo) }
      : undefined,
    unitDetail: joinWords(bracketed.name, trailingText, body.slice(unitIndex).trim()),
  };
}

export function formatBuildingNumber({ isUnderground, mainNo, subNo }: BuildingNumber): string {
  const digits = subNo === 0 ? String(mainNo) : `${mainNo}-${subNo}`;
  return isUnderground ? `지하 ${digits}` : digits;
}

/** A road address names its 읍 or 면, but not its 동. */
export function formatAreaName(wardName: string, neighborhoodName: string): string {
  return joinWords(wardName, /[읍면]$/.test(neighborhoodName) ? neighborhoodName : '');
}

/** Returns the whole address of `street` in `neighborhood`, without the unit. */
export function formatStreetAddress(street: StreetAddress, neighborhood: Neighborhood): string {
  const { districtCode, wardName, name } = neighborhood;
  return joinWords(
    formatDistrictName(getDistrict(districtCode)),
    isRoadName(street.name)
      ? formatAreaName(wardName, name)
      : joinWords(wardName, name, street.villageName),
    street.name,
    street.buildingNumber && formatBuildingNumber(street.buildingNumber),
  );
}

/** True if the text names only areas, so that its number is a lot number. */
export function isLotAddress({ neighborhoodName, villageName, name }: StreetAddress): boolean {
  return Boolean(neighborhoodName || villageName) && (name === '' || name === MOUNTAIN_LOT_PREFIX);
}

/** True if `roadAddress` has the building number or the lot number that a visitor needs. */
export function isAddressComplete(roadAddress: string): boolean {
  const street = parseStreetAddress(parseRegion(roadAddress).remainder);
  return (
    Boolean(street.buildingNumber?.mainNo) && (isRoadName(street.name) || isLotAddress(street))
  );
}
