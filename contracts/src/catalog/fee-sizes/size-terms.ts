export const SIZE_UNITS = ['cm', 'm2', 'liter', 'kg', 'inch', 'person', 'count'] as const;
export type SizeUnit = (typeof SIZE_UNITS)[number];

export const SIZE_DIMENSIONS = [
  'width',
  'height',
  'depth',
  'length',
  'longest_side',
  'short_side',
  /** Two sides share one bound, and the label does not say whether either or both must meet it. */
  'several_sides',
  'diameter',
  'diagonal',
  'thickness',
  'tiers',
  'burners',
  'sections',
] as const;
export type SizeDimension = (typeof SIZE_DIMENSIONS)[number];

export interface UnitTerm {
  /** Null for a unit that a size range cannot express. */
  unit: SizeUnit | null;
  /** Converts an amount to `unit`. */
  factor: number;
  english: string;
  englishPlural?: string;
  dimension?: SizeDimension;
}

function defineCount(english: string, dimension?: SizeDimension): UnitTerm {
  return { unit: 'count', factor: 1, english, englishPlural: `${english}s`, dimension };
}

/** Expands keys that list their spellings with spaces between them. */
export function indexSpellings<Value>(table: Record<string, Value>): Map<string, Value> {
  return new Map(
    Object.entries(table).flatMap(([spellings, value]) =>
      spellings.split(' ').map((spelling) => [spelling, value] as const),
    ),
  );
}

export const UNIT_TERMS = indexSpellings<UnitTerm>({
  'mm 밀리미터': { unit: 'cm', factor: 0.1, english: 'mm' },
  'cm 센티미터 센치미터 센티 센치': { unit: 'cm', factor: 1, english: 'cm' },
  'm 미터': { unit: 'cm', factor: 100, english: 'm' },
  // Fee tables round the traditional units: 3자 is 90 cm, and 20평 is 66 m².
  자: { unit: 'cm', factor: 30, english: 'ja' },
  '평 평형': { unit: 'm2', factor: 3.3, english: 'pyeong' },
  '제곱미터 평방미터': { unit: 'm2', factor: 1, english: 'm²' },
  'l 리터': { unit: 'liter', factor: 1, english: 'L' },
  kl: { unit: 'liter', factor: 1000, english: 'kL' },
  '세제곱미터 루베': { unit: 'liter', factor: 1000, english: 'm³' },
  드럼: { unit: 'liter', factor: 200, english: 'drum', englishPlural: 'drums' },
  'kg 킬로그램 킬로': { unit: 'kg', factor: 1, english: 'kg' },
  '톤 ton': { unit: 'kg', factor: 1000, english: 't' },
  '인치 inch "': { unit: 'inch', factor: 1, english: 'inch', englishPlural: 'inches' },
  '인 인승 인조 명': { unit: 'person', factor: 1, english: 'person', englishPlural: 'people' },
  단: defineCount('tier', 'tiers'),
  구: defineCount('burner', 'burners'),
  '쪽 짝 칸 폭': defineCount('section', 'sections'),
  '개 장 채 대 벌 피스': defineCount('piece'),
  '세트 셋트 set': defineCount('set'),
  묶음: defineCount('bundle'),
  '마대 포대 자루 봉지': defineCount('bag'),
  '켤레 쌍': defineCount('pair'),
  롤: defineCount('roll'),
  'kcal/h kcal': { unit: null, factor: 1, english: 'kcal/h' },
  'cal/h': { unit: null, factor: 1, english: 'cal/h' },
  cc: { unit: null, factor: 1, english: 'cc' },
  w: { unit: null, factor: 1, english: 'W' },
});

export interface DimensionTerm {
  /** Null for a word that adds nothing to the unit. */
  dimension: SizeDimension | null;
  english: string;
}

export const DIMENSION_TERMS = indexSpellings<DimensionTerm>({
  '폭 너비 가로 가로폭 가로길이': { dimension: 'width', english: 'width' },
  높이: { dimension: 'height', english: 'height' },
  '세로 세로길이 깊이': { dimension: 'depth', english: 'depth' },
  길이: { dimension: 'length', english: 'length' },
  '가장긴면 가장긴변 가장긴쪽 긴면 긴변 긴쪽 긴면길이 긴쪽길이 길이가긴쪽 장축': {
    dimension: 'longest_side',
    english: 'longest side',
  },
  '최장 최장면 최장면길이 최장측면길이': { dimension: 'longest_side', english: 'longest side' },
  '지름 직경 외경': { dimension: 'diameter', english: 'diameter' },
  내경: { dimension: 'diameter', english: 'inner diameter' },
  '대각선 대각선길이': { dimension: 'diagonal', english: 'diagonal' },
  두께: { dimension: 'thickness', english: 'thickness' },
  '용량 용적 세탁용량': { dimension: null, english: 'capacity' },
  '무게 중량': { dimension: null, english: 'weight' },
  면적: { dimension: null, english: 'area' },
  '크기 넓이': { dimension: null, english: 'size' },
});

export interface Comparator {
  end: 'min' | 'max';
  isInclusive: boolean;
  /** `#` stands for the amount. */
  english: string;
}

export const COMPARATORS = indexSpellings<Comparator>({
  이상: { end: 'min', isInclusive: true, english: '# or more' },
  초과: { end: 'min', isInclusive: false, english: 'over #' },
  '이하 이내 까지': { end: 'max', isInclusive: true, english: 'up to #' },
  미만: { end: 'max', isInclusive: false, english: 'under #' },
});

function createAlternation(terms: Map<string, unknown>): string {
  return [...terms.keys()].sort((first, second) => second.length - first.length).join('|');
}

// Regular expression sources that match any spelling of a table, longest first.
export const UNIT = `(?:${createAlternation(UNIT_TERMS)})(?![a-wyz])`;
export const DIMENSION = `(?:${createAlternation(DIMENSION_TERMS)})`;
export const COMPARATOR = `(?:${createAlternation(COMPARATORS)})`;
