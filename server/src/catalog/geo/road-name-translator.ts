import { normalizeName } from '@holgabun/contracts/search/normalization';
import { groupByKeys } from '../group-by-keys.ts';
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
  private readonly stemsByEnglishKey: Map<string, string[]>;

  constructor(knownNames: string[]) {
    const stems = new Set([...knownNames.map(getNameStem), ...Object.keys(LOANWORD_SPELLINGS)]);
    this.stemsByEnglishKey = groupByKeys(stems, (stem) => [getEnglishKey(stem)]);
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
