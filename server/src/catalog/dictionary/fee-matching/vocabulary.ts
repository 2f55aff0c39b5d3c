import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';

// The words that fee tables use around the names of items. All are in normalized form.

const ACCESSORY_PATTERN = /(?:받침[대틀]?|커버|케이스|탱크|물통|유류통|(?<!사)다리)$/;
const GENERIC_AFFIX_PATTERN =
  /^(?:가구류|가전제품|실[내외]잡화|가정용|업소용|일반|소형|대형|각종|폐)|(?:가정용|업소용|모든규격|세트|셋트|류|등|만)$/g;
const SIZE_WORD_PATTERN =
  /^(?:[\d.-]+|[ck]?[mgl]|[대중소단]|.{1,4}[형용식당]|이상|이하|미만|초과|일반|싱글|더블|등)$/;
const CATCH_ALL_PATTERN = /^(?:기타|그밖|그외|이외|상기)|폐기물|쓰레기$/;
const CATEGORY_PATTERN =
  /(?:[용제]품|가전|가구|잡화|침구|악기|(?:운동|헬스|체육|의료)기[구기]?|^매트)류?$/;

/** Names of entries that, beside another item, describe its material, part or unit. */
const ATTRIBUTE_WORDS = new Set(
  `목재 나무 원목 합판 유리 강화유리 플라스틱 합성수지 고무 비닐 가죽 대리석 도자기 사기 아크릴 스티로폼
   알루미늄 스테인리스 종이 시멘트 타일 박스 상자 자루 포대 마대자루 스탠드 드럼 배터리 전구 연탄
   석유 등유 기름 mdf pvc 앵글 파이프 철망 옹기 스프링 바퀴 물통 모래 식기 가구 매트 철재 철제 석고
   pp pe frp 도기 석재 메모리폼 자석 건축자재 스텐드 음료 음료수 담배 봉투 유리섬유 악기 용기
   커버 덮개 꽂이 발판 평상 목기 제기 장구 세척기 그릴 대나무`.split(/\s+/),
);

/** Names of entries that a district charges apart from the item that they belong to. */
const PART_NAME_PATTERN =
  /(?:매트리스|토퍼|헤드|프레임|실외기|상판|받침대|문짝|서랍|필터|모니터|키보드|스피커)$/;
/** Names of entries that, before another item, say where it is used. */
const HOST_NAME_PATTERN =
  /^(?:싱크대|컴퓨터|휴대폰|피아노|침대|소파|식탁|책상|창문|의자|화장대|사다리)$/;
const STORAGE_NAME_PATTERN = /(?:장|선반)$/;
const PART_HEADING_PATTERN = /(?:서랍|틀|헤드|프레임|봉|갓)류?$/;

/** Headings that mean another item in a fee table than in the dictionary. */
const ABBREVIATIONS = new Map([
  ['dvd', 'dvd플레이어'],
  ['석유', '석유난로'],
  ['보드', '스노보드'],
]);

export function expandAbbreviation(heading: string): string {
  return ABBREVIATIONS.get(heading) ?? heading;
}

/** 폐소화기 gives 소화기, and 가방류 gives 가방. */
export function removeGenericAffixes(name: string): string {
  return name.replace(GENERIC_AFFIX_PATTERN, '');
}

/** Returns 받침대 for 수족관받침대, and an empty string for a word that names no accessory. */
export function getAccessorySuffix(word: string): string {
  return ACCESSORY_PATTERN.exec(removeGenericAffixes(word))?.[0] ?? '';
}

export function isAttributeWord(word: string): boolean {
  return ATTRIBUTE_WORDS.has(word);
}

/** A number, a unit, or a form such as 스탠드형. */
export function isSizeWord(word: string): boolean {
  return SIZE_WORD_PATTERN.test(word);
}

/** A heading such as `그 밖의 가전제품`. */
export function isCatchAll(heading: string): boolean {
  return CATCH_ALL_PATTERN.test(heading);
}

/** A heading such as 운동기구, whose rows name the items. */
export function isCategory(heading: string): boolean {
  return CATEGORY_PATTERN.test(heading) || isCatchAll(heading);
}

/** A heading such as 받침대 or 서랍, whose rows name what it belongs to. */
export function isPartHeading(heading: string): boolean {
  return getAccessorySuffix(heading) !== '' || PART_HEADING_PATTERN.test(heading);
}

/** The 전자레인지 of `전자레인지 선반` is what stands on the shelf. */
export function isStoredIn(entry: OperatorEntry, storage: OperatorEntry): boolean {
  const isAppliance = entry.wasteType === 'electronic' || entry.name === '가스레인지';
  return isAppliance && STORAGE_NAME_PATTERN.test(storage.name);
}

/** Returns whether `entry`, written before `nextEntry`, only describes it, as in 싱크대 문짝. */
export function isQualifierOf(entry: OperatorEntry, nextEntry: OperatorEntry): boolean {
  return (
    HOST_NAME_PATTERN.test(entry.name) || isPartName(nextEntry.name) || isStoredIn(entry, nextEntry)
  );
}

export function isPartName(entryName: string): boolean {
  return PART_NAME_PATTERN.test(entryName);
}
