import type { CollectionFailureReason } from '@holgabun/contracts/orders/orders';
import { toComparableText } from '../../../platform/spreadsheets/cell-text.ts';

const COLLECTED_PATTERN =
  /^((정상)?(수거|처리|회수)(완료|됨|함)?|완료|정상|성공|예|[oy1○✓]|yes|true|ok|collected|completed?|done|success)$/;
const FAILED_PATTERN =
  /^(미수거|미회수|(수거|처리)?(불가|실패|못함|안됨|거부)|failed|notcollected|uncollected)|^(아니[오요]|[xn0×]|no|false|fail)$/;

const FAILURE_REASON_PATTERNS: [CollectionFailureReason, RegExp][] = [
  ['wrong_size', /규격|크기|사이즈|size/],
  [
    'not_found',
    /미배출|배출(안|되지않|하지않)|(물건|물품|품목|폐기물|배출물|현장)[이에]?(없|미확인)|못찾|찾지못|찾을수없|미발견|notfound/,
  ],
  ['not_accepted', /불가(품목|물품)|대상(이?아[님닌]|외|제외)|비대상|제외품목|notaccepted/],
];

function normalizeResultText(text: string): string {
  return toComparableText(text).replace(/[_-]/g, '');
}

export function findFailureReason(text: string): CollectionFailureReason | undefined {
  const normalizedText = normalizeResultText(text);
  return FAILURE_REASON_PATTERNS.find(([, pattern]) => pattern.test(normalizedText))?.[0];
}

/** Returns null for any other text, such as 수거예정 or 일부 수거. */
export function parseCollectionResult(text: string): 'collected' | 'failed' | null {
  const normalizedText = normalizeResultText(text);
  if (COLLECTED_PATTERN.test(normalizedText)) {
    return 'collected';
  }
  const isOnlyReason = !normalizedText.includes('완료') && findFailureReason(text) !== undefined;
  return FAILED_PATTERN.test(normalizedText) || isOnlyReason ? 'failed' : null;
}
