import { normalizeName } from '@holgabun/contracts/search/normalization';
import { romanize } from 'es-hangul';
import { LRUCache } from 'lru-cache';

/** Road signs spell a loanword as its source language does. The list is model-labelled. */
export const LOANWORD_SPELLINGS: Record<string, string> = {
  골든: 'Golden',
  그린: 'Green',
  글로벌: 'Global',
  뉴타운: 'Newtown',
  디지털: 'Digital',
  마린: 'Marine',
  메디컬: 'Medical',
  바이오: 'Bio',
  밸리: 'Valley',
  벤처: 'Venture',
  센텀: 'Centum',
  센트럴: 'Central',
  스마트: 'Smart',
  스포츠: 'Sports',
  시티: 'City',
  아시아드: 'Asiad',
  아카데미: 'Academy',
  아트센터: 'Art Center',
  에코: 'Eco',
  엑스코: 'Exco',
  엑스포: 'Expo',
  올림픽: 'Olympic',
  월드컵: 'World Cup',
  유니버시아드: 'Universiade',
  유엔: 'UN',
  캠퍼스: 'Campus',
  커낼: 'Canal',
  컨벤시아: 'Convensia',
  킨텍스: 'Kintex',
  타운: 'Town',
  타워: 'Tower',
  터미널: 'Terminal',
  테크노: 'Techno',
  파크: 'Park',
  하모니: 'Harmony',
};

const LOANWORD_PATTERN = new RegExp(Object.keys(LOANWORD_SPELLINGS).join('|'), 'g');
const NAME_PARTS_PATTERN = /^(.+?)(\d*)(대로|로|길|읍|면|동|리)(?:(?<=[로길])(\d+\D*)길)?$/;

// `romanize` applies every pronunciation rule, and most names share their stems and suffixes.
const romanizations = new LRUCache<string, string>({
  max: 10_000,
  memoMethod: (syllables) => romanize(syllables),
});

/** Returns a name without its numbers and suffix: 테헤란로7길 gives 테헤란. */
export function getNameStem(name: string): string {
  return NAME_PARTS_PATTERN.exec(name)?.[1] ?? name;
}

/** Spells a name as road signs do: 테헤란로7길 gives `Teheran-ro 7-gil`. */
export function romanizeName(name: string): string {
  const [, stem = name, ordinal, suffix, sideStreet] = NAME_PARTS_PATTERN.exec(name) ?? [];
  const parts = [
    stem
      .replace(LOANWORD_PATTERN, (word) => ` ${LOANWORD_SPELLINGS[word]} `)
      .replaceAll('  ', ' ')
      .trim(),
    ordinal && ` ${ordinal}`,
    suffix && `-${suffix}`,
    sideStreet && ` ${sideStreet}-길`,
  ];
  const text = parts.join('').replace(/[가-힣]+/g, (syllables) => romanizations.memo(syllables));
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns what `normalizeName` gives for the English spelling of a Korean name. */
export function getEnglishKey(name: string): string {
  return normalizeName(romanizeName(name));
}
