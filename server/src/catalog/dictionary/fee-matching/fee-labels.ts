import { normalizeName, splitWords } from '@holgabun/contracts/search/normalization';

export interface FeeLabel {
  itemName: string;
  sizeLabel: string;
}

/** The words between two separators. */
export type Phrase = string[];

export interface ParsedLabel {
  /** Outside parentheses: 에어컨 and 온풍기 for `에어컨, 온풍기(대형)`. */
  phrases: Phrase[];
  /** Inside parentheses. */
  remarks: Phrase[];
}

const PARENTHESES_PATTERN = /[([][^)\]]*[)\]]*/g;
const SEPARATOR_PATTERN = /[,+/·ㆍ・()[\]*]|(?<=[가-힣])\.|및|또는/;
// `의자 별도` and `서랍장 2개` name an item that the row is not about, and `1장` is a unit.
const SIDE_NOTE_WORDS =
  '(?:별도|제외|제거|[미불]?포함|미?부착|이외|아님|없음|있음|없는|있는|달린 ?것|불가|준용|전용)';
const SIDE_NOTE_PATTERN = new RegExp(
  [
    `\\([^()]*${SIDE_NOTE_WORDS}[^()]*\\)`,
    '(?:[가-힣]+장, ?)+[가-힣]+ ?포함',
    `[가-힣A-Z]+ ?(?:\\d(?:개|인용) ?)?${SIDE_NOTE_WORDS}`,
    '[가-힣]+(?<!기내용)(?: 형태)? ?외(?![가-힣])',
    '[가-힣]+ 크기 ?기준|전면 ?개방',
    '서랍장? ?(?:\\d개|[편양]수)|[한양]쪽 ?서랍',
    // In `책상(유리별도)상판100cm`, the top is only where to measure.
    '(?<=\\))상판(?=\\d)',
    // `서랍형 평상형` lists forms of the heading.
    '(?:[가-힣]{2,}형[ ,]*){2,}',
    '휠 ?\\d+',
    '\\d ?(?:[장통대]|리어카)(?![가-힣])',
  ].join('|'),
  'g',
);
const EXCLUSION_NOTE_PATTERN = /[(*][^()]*(?:별도|제외|[미불]포함|불가)[^()]*/g;
const EXCLUDED_NAME_PATTERN = /\(([^()]+)제외\)/;
// Parentheses inside a word, as in `TV(텔레비전)받침대`, only respell a part of it.
const INFIX_PATTERN = /(?<=\S)\([가-힣A-Z]+\)(?=[가-힣])/g;
// Many tables write `2인용매트리스` without a space.
const COUNTER_PATTERN = /\d ?(?:인용|단)/g;
// `2인용,퀸 매트리스` lists two sizes of one item.
const BED_SIZE_SEPARATOR_PATTERN = /(?<=인용)[,+](?= ?[퀸킹])/g;
// `돌(흙침대)` and `돌·옥·황토 보료` list the materials of one item, and no stones.
const MINERAL_WORDS = '(?:돌|옥|흙|황토)';
const MINERAL_LIST_PATTERN = new RegExp(
  `^(?:${MINERAL_WORDS} ?[,+/·ㆍ(] ?)+(?=${MINERAL_WORDS} ?[가-힣]{2})`,
);

function splitPhrases(text: string): Phrase[] {
  return text
    .split(SEPARATOR_PATTERN)
    .map(splitWords)
    .filter((words) => words.length > 0);
}

/** Returns each normalized phrase and the whole name. `식탁(의자 별도)` gives `식탁`. */
export function toNameText(itemName: string): string {
  const text = itemName.replace(EXCLUSION_NOTE_PATTERN, '');
  // `가스(오븐)레인지` also spells 가스오븐레인지.
  const spellings = [...new Set([...text.split(SEPARATOR_PATTERN), text])];
  return spellings.map(normalizeName).filter(Boolean).join(' ');
}

/** `비데(전기비데 제외)` gives 전기비데. */
export function getExcludedName(itemName: string): string {
  return normalizeName(EXCLUDED_NAME_PATTERN.exec(itemName)?.[1] ?? '');
}

export function parseLabel(label: string): ParsedLabel {
  const text = label
    .replace(SIDE_NOTE_PATTERN, ' ')
    .replace(INFIX_PATTERN, '')
    .replace(MINERAL_LIST_PATTERN, '')
    .replace(BED_SIZE_SEPARATOR_PATTERN, ' ')
    .replace(COUNTER_PATTERN, '$& ');
  return {
    phrases: splitPhrases(text.replace(PARENTHESES_PATTERN, '')),
    remarks: (text.match(PARENTHESES_PATTERN) ?? []).flatMap(splitPhrases),
  };
}

/** Under the name 휠체어, only the remark of the size `휠체어(전동)` narrows the item. */
export function removeRepeatedName(size: ParsedLabel, name: ParsedLabel): ParsedLabel {
  const isRepeated = size.phrases.flat().join('') === name.phrases.flat().join('');
  return isRepeated && name.remarks.length === 0 ? { ...size, phrases: [] } : size;
}
