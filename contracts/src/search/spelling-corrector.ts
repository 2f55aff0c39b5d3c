import { BigramIndex } from './bigram-index.ts';
import { isLikelyTypo } from './likely-typos.ts';

// Nearly every shorter string is one edit away from some word, so a correction would be a guess.
const MIN_CORRECTED_LENGTH = 4;
// Below this length one arbitrary edit often gives another real word: hello and cello, 바보 and 밥.
const MIN_FREELY_CORRECTED_LENGTH = 7;

/** An edit is one inserted, deleted or replaced character, or two adjacent characters swapped. */
function isWithinOneEdit(left: string, right: string): boolean {
  if (Math.abs(left.length - right.length) > 1) {
    return false;
  }
  let index = 0;
  while (index < left.length && left[index] === right[index]) {
    index += 1;
  }
  const isSwap = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    left.slice(index + 1) === right.slice(index + 1) ||
    left.slice(index + 1) === right.slice(index) ||
    left.slice(index) === right.slice(index + 1) ||
    (isSwap && left.slice(index + 2) === right.slice(index + 2))
  );
}

// Another number is another building or another size, not a misspelling.
function hasSameDigits(left: string, right: string): boolean {
  return left.replace(/[^\d.-]/g, '') === right.replace(/[^\d.-]/g, '');
}

export class SpellingCorrector {
  private readonly wordIndex = new BigramIndex<string>();
  private readonly words = new Set<string>();

  addWord(word: string): void {
    if (!this.words.has(word)) {
      this.words.add(word);
      this.wordIndex.addValue(word, word);
    }
  }

  /** Returns the known words that are one edit away from `typedWord`. */
  findCorrections(typedWord: string): string[] {
    if (typedWord.length < MIN_CORRECTED_LENGTH) {
      return [];
    }
    // One edit leaves the text before or the text after the middle character unchanged.
    const middleIndex = Math.floor((typedWord.length - 1) / 2);
    const halves = [typedWord.slice(0, middleIndex), typedWord.slice(middleIndex + 1)];
    const corrections = halves.flatMap((half) =>
      this.wordIndex
        .findCandidates(half)
        .filter((word) => isWithinOneEdit(typedWord, word) && hasSameDigits(typedWord, word)),
    );
    return [...new Set(corrections)].filter(
      (word) => typedWord.length >= MIN_FREELY_CORRECTED_LENGTH || isLikelyTypo(typedWord, word),
    );
  }
}
