const START_MARKER = '^';

/** Packs each pair of UTF-16 code units into one integer, which a Map hashes faster than a string. */
function listBigrams(text: string): number[] {
  const bigrams: number[] = [];
  for (let index = 0; index < text.length - 1; index += 1) {
    bigrams.push((text.charCodeAt(index) << 16) | text.charCodeAt(index + 1));
  }
  return bigrams;
}

/** Narrows a substring search to the values whose key has the pattern's rarest pair of characters. */
export class BigramIndex<Value> {
  private readonly valuesByBigram = new Map<number, Value[]>();

  addValue(key: string, value: Value): void {
    for (const bigram of listBigrams(START_MARKER + key)) {
      const values = this.valuesByBigram.get(bigram);
      if (!values) {
        this.valuesByBigram.set(bigram, [value]);
      } else if (values.at(-1) !== value) {
        values.push(value);
      }
    }
  }

  /**
   * Returns a superset of the values whose key contains `pattern`. A pattern of one character
   * selects the keys that start with it.
   */
  findCandidates(pattern: string): readonly Value[] {
    const bigrams = listBigrams(pattern.length === 1 ? START_MARKER + pattern : pattern);
    const candidateLists = bigrams.map((bigram) => this.valuesByBigram.get(bigram) ?? []);
    return candidateLists.sort((left, right) => left.length - right.length)[0] ?? [];
  }
}
