import { SIZE_GLOSSARY, STANDALONE_WORDS } from './size-glossary.ts';
import { type Measure, type Quantity, splitSizeLabel } from './size-segments.ts';

const MAX_TERM_LENGTH = Math.max(...[...SIZE_GLOSSARY.keys()].map((term) => term.length));
const PUNCTUATION_PATTERN = /([(),.·/+~:*-])/;
// As in 접이형, 학생용 and 목재류, which English expresses by the noun alone.
const NOUN_SUFFIX_PATTERN = /^[형용류식]/;

function formatAmount({ amount, unitTerm }: Quantity): string {
  const unitName = amount === 1 ? unitTerm.english : (unitTerm.englishPlural ?? unitTerm.english);
  return `${amount} ${unitName}`;
}

function formatBounds(side: Quantity, upperSide: Quantity | undefined): string {
  const { amount, comparator, unitTerm } = side;
  if (upperSide) {
    const lowerPrefix = comparator?.isInclusive === false ? 'over ' : '';
    const upperPrefix = upperSide.comparator?.isInclusive === false ? 'under ' : '';
    const lowerText = unitTerm === upperSide.unitTerm ? amount : formatAmount(side);
    return `${lowerPrefix}${lowerText} to ${upperPrefix}${formatAmount(upperSide)}`;
  }
  if (comparator) {
    return comparator.english.replace('#', formatAmount(side));
  }
  const isAdjective = unitTerm.unit === 'person' || unitTerm.dimension === 'tiers';
  return isAdjective ? `${amount}-${unitTerm.english}` : formatAmount(side);
}

function formatRate(side: Quantity): string {
  const isSingleCount = side.amount === 1 && side.unitTerm.englishPlural;
  const amountText = isSingleCount ? side.unitTerm.english : formatAmount(side);
  const isExcess = side.comparator?.isInclusive === false && side.comparator.end === 'min';
  const text = isExcess
    ? `extra ${amountText}`
    : (side.comparator?.english ?? '#').replace('#', amountText);
  return side.dimensionTerm ? `${text} of ${side.dimensionTerm.english}` : text;
}

function formatMeasure({ sides, upperSides, isRate }: Measure): string {
  const sideTexts = sides.map((side, index) =>
    isRate && upperSides.length === 0
      ? formatRate(side)
      : `${side.dimensionTerm?.english ?? ''} ${formatBounds(side, upperSides[index])}`.trim(),
  );
  return `${isRate ? 'per ' : ''}${sideTexts.join(' × ')}`;
}

/** Splits `text` into glossary terms, longest first. Returns null if any part is unknown. */
function translateCompound(text: string): string[] | null {
  // Filled from the end: the translation of the text from each offset on.
  const wordsByOffset = new Map<number, string[]>([[text.length, []]]);
  for (let start = text.length - 1; start >= 0; start -= 1) {
    const wordsAfterSuffix = wordsByOffset.get(start + 1);
    if (start > 0 && wordsAfterSuffix && NOUN_SUFFIX_PATTERN.test(text.slice(start))) {
      wordsByOffset.set(start, wordsAfterSuffix);
    }
    for (let end = start + 1; end <= Math.min(text.length, start + MAX_TERM_LENGTH); end += 1) {
      const english = SIZE_GLOSSARY.get(text.slice(start, end));
      const remainingWords = wordsByOffset.get(end);
      if (english && remainingWords) {
        wordsByOffset.set(start, [english, ...remainingWords]);
      }
    }
  }
  return wordsByOffset.get(0) ?? null;
}

function translateText(text: string): (string | null)[] {
  return text
    .split(PUNCTUATION_PATTERN)
    .filter(Boolean)
    .map((part) =>
      PUNCTUATION_PATTERN.test(part)
        ? part.replace(/[.·]/, ',')
        : (STANDALONE_WORDS.get(part) ?? translateCompound(part)?.join(' ') ?? null),
    );
}

/** Returns null for an empty label and for one with any unknown word, never a partial translation. */
export function translateSizeLabel(sizeLabel: string): string | null {
  const words = splitSizeLabel(sizeLabel).flatMap((segment, index, segments) => {
    if (typeof segment === 'string') {
      return translateText(segment);
    }
    const followsMeasure = typeof segments[index - 1] === 'object';
    return followsMeasure ? [',', formatMeasure(segment)] : [formatMeasure(segment)];
  });
  if (words.length === 0 || words.includes(null)) {
    return null;
  }
  const text = words
    .join(' ')
    .replace(/ (?=[),:])/g, '')
    .replace(/\( /g, '(');
  return text.charAt(0).toUpperCase() + text.slice(1);
}
