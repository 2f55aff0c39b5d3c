import { splitWords } from '@holgabun/contracts/search/normalization';

// What the resident asks about the item.
const INTENT_PATTERN = new RegExp(
  [
    '(?:[은는을를] )?(?:버리|버릴|버려|버림|내놓|분리 ?(?:배출|수거)|어떻게|어디|얼마).*',
    '(?:무료|무상|방문|(?:대형|생활) ?(?=폐기물))? ?(?:폐기물?|폐가전|처리|처분|배출|수거|신고|신청|재활용|철거|운반)+(?:방법|법|비용?|업체|하\\S*|되\\S*)?(?![가-힣])',
    '(?:무료|무상|수수료|가격|비용|요금)로?(?![가-힣])',
    ' (?:방법|업체|예약|문의|가능\\S*|되나요|나눔|기부|판매|팔기|(?:일반|음식물) ?쓰레기(?:인\\S*)?)(?![가-힣]).*',
    '^(?:how|where|can i)\\b.*?\\b(?:dispose of|dispose|throw away|throw out|throw|get rid of|recycle|discard|is|for)\\b',
    '^(?:dispose of|throw away|throw out|get rid of|recycle) ',
    '\\b(?:free|pick ?up|collection|disposal|removal|recycling|fees?|prices?|costs?)\\b(?: for| of)?',
  ].join('|'),
  'g',
);
// A remark in parentheses, a size, a count, or a word such as 세트.
const QUALIFIER_PATTERN = new RegExp(
  [
    '\\([^)]*\\)?',
    '\\d[\\d.x×*]*[ -]?(?:인용?|인치|리터|평형?|[단개대장채짝쪽칸자]|kg|[cm]?m|l|seater|inch)(?!\\p{L})',
    ' (?:\\d[\\d.x×*]*|[한두세네] ?[개대장채짝쪽]|[대중소]형|큰 ?[거것]|\\S+[난은는된] ?[거것]|좀) *$',
    ' (?:\\S+ ?(?:사이즈|size)|large|small|big) *$',
    '(?:류|세트|덩어리|부스러기|뭉치|과육|(?<=..)하나) *$',
    '(?<=[가-힣]{2})류 *(?=\\()',
  ].join('|'),
  'gu',
);
// Jamo emoticons, or one repeated key. As initial consonants they would match by coincidence.
const EMOTICON_PATTERN = /^(?:[ㅋㅎ]{2,}|[ㅠㅜ]+|([ㄱ-ㅣ])\1{2,}|ㅇㅇ|ㄴㄴ|ㄷㄷ)$/;
const STICKER_PATTERN = /(?<=.)(?:스티커|딱지|\bstickers?)\s*값?\s*$/;
const PARTICLE_PATTERN = /(?<=[가-힣]{2})(?:[은는이가을를도만]요?|요)[?.]*$/;

export function isEmoticon(query: string): boolean {
  return EMOTICON_PATTERN.test(splitWords(query).join(''));
}

/** `냉장고 무료수거` gives `냉장고`. */
export function removeIntentWords(query: string): string {
  return query.replace(INTENT_PATTERN, ' ').trim();
}

/** `책상 스티커` gives `책상`. */
export function removeStickerWord(query: string): string {
  return query.replace(STICKER_PATTERN, '').trim();
}

/** `냉장고는요?` gives `냉장고`. */
export function removeParticle(query: string): string {
  return query.replace(PARTICLE_PATTERN, '');
}

/** `소파 3인용` gives `소파`. */
export function removeQualifiers(query: string): string {
  return query.replace(QUALIFIER_PATTERN, ' ').trim();
}
