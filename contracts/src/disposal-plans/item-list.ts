export const MAX_ITEM_LIST_LENGTH = 500;

export interface ListedItem {
  name: string;
  qty: number;
}

// The comma of 1,000 separates nothing.
const SEPARATOR_PATTERN = /,(?!\d{3})|[\n\r;、·]|\s(?:그리고|및)\s/;
const BULLET_PATTERN = /^(?:[-*•]|\d+[.)](?!\d))\s*/;

const KOREAN_NUMERALS = ['한', '두', '세', '네', '다섯', '여섯', '일곱', '여덟', '아홉', '열'];
const COUNT = '([1-9]\\d{0,2})';
// A larger number without a counter is a size, as in TV 55 or 60×120.
const SMALL_COUNT = '([1-9]|1\\d|20)';
const COUNTER = '(?:개|대|점|채|장|상자|박스|봉투|봉지|자루|세트|box(?:es)?|bags?|pcs|ea)';

/** Each captures the name, then the count. The first match wins. */
const TRAILING_COUNT_PATTERNS = [
  `^(.+)(?: x|[×*]) ?${SMALL_COUNT}$`,
  `^(.*[가-힣]) ?[x×*] ?${COUNT}$`,
  `^(.*[^\\d.]) ?${COUNT} ?${COUNTER}$`,
  `^(.+?) ?(${KOREAN_NUMERALS.join('|')}) ?(?:개|상자|박스|봉투)$`,
  `^(.+) (${KOREAN_NUMERALS.join('|')}) ?${COUNTER}$`,
  `^(.*[가-힣]|.+ )${SMALL_COUNT}$`,
].map((source) => new RegExp(source, 'i'));

/** Captures the count, then the name. The space keeps `3인용 소파` and `2층 침대` whole. */
const LEADING_COUNT_PATTERN = new RegExp(
  `^${SMALL_COUNT}(?: ?${COUNTER}(?: of)?| ?[x×])? (?!인용|층|단 |칸|구 |자 |인치|seat|door|drawer |tier|inch|kg)(.+)$`,
  'i',
);

function parseCount(text: string): number {
  return KOREAN_NUMERALS.indexOf(text) + 1 || Number(text);
}

function parseItem(text: string): ListedItem {
  for (const pattern of TRAILING_COUNT_PATTERNS) {
    const [, name, count] = pattern.exec(text) ?? [];
    if (name && count) {
      return { name: name.trim(), qty: parseCount(count) };
    }
  }
  const [, count, name] = LEADING_COUNT_PATTERN.exec(text) ?? [];
  return name && count ? { name, qty: Number(count) } : { name: text, qty: 1 };
}

/** Reads a typed list such as `침대, 장롱 2, 책 3상자`. A name without a count has `qty` 1. */
export function parseItemList(text: string): ListedItem[] {
  return text
    .normalize('NFKC')
    .split(SEPARATOR_PATTERN)
    .map((part) => part.replace(/\s+/g, ' ').trim().replace(BULLET_PATTERN, ''))
    .filter((part) => part !== '')
    .map(parseItem);
}

/** The inverse of `parseItemList`. */
export function formatItemList(items: readonly ListedItem[]): string {
  return items.map(formatListedItem).join(', ');
}

export function formatListedItem({ name, qty }: ListedItem): string {
  return qty > 1 ? `${name} × ${qty}` : name;
}
