import { normalizeName } from '@holgabun/contracts/search/normalization';
import { getEnglishKey, getNameStem, LOANWORD_SPELLINGS } from './romanization.ts';

const ENGLISH_ROAD_PATTERN = /^(\D+?)( ?\d*(?:beon)?-(?:daero|ro|gil)(?: ?\d+[a-z]*-gil)?)$/i;
const KOREAN_SUFFIXES: Record<string, string> = {
  daero: '대로',
  ro: '로',
  gil: '길',
  beon: '번',
  an: '안',
  ga: '가',
  na: '나',
  da: '다',
};
const SUFFIX_PATTERN = new RegExp(Object.keys(KOREAN_SUFFIXES).join('|'), 'g');

/** Most roads are named after a neighbourhood or another road, so known names translate unlisted ones. */
export class RoadNameTranslator {
  private readonly stemsByEnglishKey = new Map<string, string[]>();

  constructor(knownNames: string[]) {
    for (const stem of new Set([
      ...knownNames.map(getNameStem),
      ...Object.keys(LOANWORD_SPELLINGS),
    ])) {
      const englishKey = getEnglishKey(stem);
      this.stemsByEnglishKey.set(englishKey, [
        ...(this.stemsByEnglishKey.get(englishKey) ?? []),
        stem,
      ]);
    }
  }

  /** `Expo-ro 123beon-gil` gives 엑스포로123번길. Returns `name` unless exactly one known name fits. */
  translateName(name: string): string {
    const [, englishStem = '', englishSuffix = ''] = ENGLISH_ROAD_PATTERN.exec(name) ?? [];
    const [stem, otherStem] = this.stemsByEnglishKey.get(normalizeName(englishStem)) ?? [];
    const suffix = normalizeName(englishSuffix).replace(
      SUFFIX_PATTERN,
      (word) => KOREAN_SUFFIXES[word] ?? word,
    );
    return stem && !otherStem ? stem + suffix : name;
  }
}
