// The rows of the QWERTY and the two-set Korean layouts.
const KEYBOARD_LAYOUTS = [
  ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'],
  ['ㅂㅈㄷㄱㅅㅛㅕㅑㅐㅔ', 'ㅁㄴㅇㄹㅎㅗㅓㅏㅣ', 'ㅋㅌㅊㅍㅠㅜㅡ'],
];
const SIMILAR_SOUNDS = [
  'ㄱㄲㅋ',
  'ㄷㄸㅌ',
  'ㅂㅃㅍ',
  'ㅅㅆ',
  'ㅈㅉㅊ',
  'ㄴㄹ',
  'ㅐㅔㅒㅖ',
  'ㅗㅜ',
  'aeiouy',
  'ck',
  'csz',
];

const KEY_POSITIONS = new Map(
  KEYBOARD_LAYOUTS.flatMap((rows) =>
    rows.flatMap((keys, row) => Array.from(keys, (key, column) => [key, { row, column }] as const)),
  ),
);

/** A key counts as adjacent to itself. */
function areAdjacentKeys(leftKey: string, rightKey: string): boolean {
  const left = KEY_POSITIONS.get(leftKey);
  const right = KEY_POSITIONS.get(rightKey);
  if (!left || !right) {
    return false;
  }
  const rowDistance = left.row - right.row;
  // Each row starts half a key to the right of the row above it.
  const columnDistance = left.column - right.column + rowDistance / 2;
  return Math.abs(rowDistance) <= 1 && Math.abs(columnDistance) <= 1;
}

/**
 * For words that are one edit apart, returns whether the edit is one that typing produces: a swap,
 * an omission after the first key, or a key that is adjacent or sounds alike.
 */
export function isLikelyTypo(typedWord: string, word: string): boolean {
  const index = Array.from(typedWord).findIndex((key, keyIndex) => key !== word[keyIndex]);
  if (typedWord.length < word.length) {
    return index !== 0;
  }
  const typedKey = typedWord.charAt(index);
  const nextTypedKey = typedWord.charAt(index + 1);
  if (typedWord.length > word.length) {
    return [typedWord.charAt(index - 1), nextTypedKey].some((key) =>
      areAdjacentKeys(typedKey, key),
    );
  }
  const expectedKey = word.charAt(index);
  const isSwap = nextTypedKey !== word.charAt(index + 1);
  return (
    isSwap ||
    areAdjacentKeys(typedKey, expectedKey) ||
    SIMILAR_SOUNDS.some((keys) => keys.includes(typedKey) && keys.includes(expectedKey))
  );
}
