import { getDistrict } from '@holgabun/contracts/addresses/districts';
import {
  getInitials,
  getKeystrokes,
  switchKeyboardLayout,
} from '@holgabun/contracts/search/normalization';
import type { SearchFields } from '@holgabun/contracts/search/search-index';
import type { Place } from './place.ts';
import { romanizeName } from './romanization.ts';

// Users enter their administrative 동 (역삼1동, 성수2가제3동); the table has the legal one.
const ADMINISTRATIVE_NAME_PATTERN = /([가-힣]+?)(\d가)?제?\d[\d.·]*동/;

export function toLegalNeighborhoodName(text: string): string {
  return text.replace(ADMINISTRATIVE_NAME_PATTERN, '$1동$2');
}

export function listSpellings({ name, englishName }: Place): string[] {
  return [name, englishName ?? romanizeName(name)];
}

export function getSearchFields(place: Place): Required<SearchFields> {
  const keywords = [getDistrict(place.districtCode).name, ...place.areaName.split(' ')];
  const names = place.kind === 'building' ? [place.buildingName ?? ''] : listSpellings(place);
  const aliases = names.map((name) => name.replace(/(?:특별|광역)시청$/, '시청'));
  return { names, aliases, keywords };
}

/** Returns the keystrokes of `text` in both keyboard layouts. */
function listTypedKeys(text: string): string[] {
  return [getKeystrokes(text), ...switchKeyboardLayout(text)].filter(Boolean);
}

function listNameKeys(names: readonly string[]): string[] {
  return [...new Set(names)].flatMap((name) => [getKeystrokes(name), getInitials(name)]);
}

/** Keeps the places whose whole name is `text`: in Korean, in English or as initial consonants. */
export function filterByWholeName(places: Place[], text: string): Place[] {
  const typedKeys = listTypedKeys(text);
  return places.filter((place) =>
    listNameKeys(listSpellings(place)).some((key) => typedKeys.includes(key)),
  );
}

export function markAsSimilar(place: Place): Place {
  return { ...place, kind: 'similar' };
}

/** True if the index found `place` only by correcting a word of `text`. */
export function isCorrectedMatch(place: Place, text: string): boolean {
  const { names, aliases, keywords } = getSearchFields(place);
  const nameKeys = listNameKeys([...names, ...aliases, ...keywords]).join(' ');
  return text
    .split(' ')
    .map(listTypedKeys)
    .some((typedKeys) => typedKeys.length > 0 && !typedKeys.some((key) => nameKeys.includes(key)));
}
