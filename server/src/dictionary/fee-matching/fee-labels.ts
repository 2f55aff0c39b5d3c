import { normalizeName } from '@holgabun/contracts/search/normalization';

export interface FeeLabel {
  itemName: string;
  sizeLabel: string;
}

export interface ParsedFeeLabel {
  /** The items that the row is filed under: 에어컨 and 온풍기 for `에어컨, 온풍기(대형)`. */
  headings: string[];
  /** The phrases in the item name's parentheses. */
  remarks: string[];
  /** The phrases of the size, which in many tables name the actual item. */
  sizes: string[];
}

const PARENTHESES_PATTERN = /[([][^)\]]*[)\]]*/g;
const SEPARATOR_PATTERN = /[,+/·ㆍ・()[\]*]|(?<=[가-힣])\.|및|또는/;
// 의자 별도 and 매트리스 포함 name an item that the row is not about.
const SIDE_NOTE_WORDS = '(?:별도|제외|포함|이외|아님|없음|없는|있는)';
const SIDE_NOTE_PATTERN = new RegExp(
  `\\([^()]*${SIDE_NOTE_WORDS}[^()]*\\)|[가-힣]+ ?(?:\\d개 ?)?미?${SIDE_NOTE_WORDS}`,
  'g',
);
const GENERIC_AFFIX_PATTERN = /^(?:가구류|가전제품|가정용|일반|폐)|(?:가정용|세트|셋트|류|등)$/g;

function splitPhrases(text: string): string[] {
  return text
    .split(SEPARATOR_PATTERN)
    .map(normalizeName)
    .filter((phrase) => phrase !== '');
}

/** 폐소화기 gives 소화기, and 가방류 gives 가방. */
export function removeGenericAffixes(name: string): string {
  return name.replace(GENERIC_AFFIX_PATTERN, '');
}

export function parseFeeLabel({ itemName, sizeLabel }: FeeLabel): ParsedFeeLabel {
  const name = itemName.replace(SIDE_NOTE_PATTERN, '');
  return {
    headings: splitPhrases(name.replace(PARENTHESES_PATTERN, '')),
    remarks: (name.match(PARENTHESES_PATTERN) ?? []).flatMap(splitPhrases),
    sizes: splitPhrases(sizeLabel.replace(SIDE_NOTE_PATTERN, '')),
  };
}
