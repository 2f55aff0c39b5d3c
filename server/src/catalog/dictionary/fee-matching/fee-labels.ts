import { splitWords } from '@holgabun/contracts/search/normalization';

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
const SIDE_NOTE_WORDS = '(?:별도|제외|포함|이외|아님|없음|없는|있는)';
const SIDE_NOTE_PATTERN = new RegExp(
  [
    `\\([^()]*${SIDE_NOTE_WORDS}[^()]*\\)`,
    `[가-힣]+ ?(?:\\d개 ?)?${SIDE_NOTE_WORDS}`,
    '[가-힣]+ ?외(?![가-힣])',
    '서랍장? ?\\d개',
    '\\d ?[장통대](?![가-힣])',
  ].join('|'),
  'g',
);
// Parentheses inside a word, as in `TV(텔레비전)받침대`, only respell a part of it.
const INFIX_PATTERN = /(?<=\S)\([가-힣A-Z]+\)(?=[가-힣])/g;
// Many tables write `2인용매트리스` without a space.
const COUNTER_PATTERN = /\d ?(?:인용|단)/g;

function splitPhrases(text: string): Phrase[] {
  return text
    .split(SEPARATOR_PATTERN)
    .map(splitWords)
    .filter((words) => words.length > 0);
}

export function parseLabel(label: string): ParsedLabel {
  const text = label
    .replace(SIDE_NOTE_PATTERN, '')
    .replace(INFIX_PATTERN, '')
    .replace(COUNTER_PATTERN, '$& ');
  return {
    phrases: splitPhrases(text.replace(PARENTHESES_PATTERN, '')),
    remarks: (text.match(PARENTHESES_PATTERN) ?? []).flatMap(splitPhrases),
  };
}
