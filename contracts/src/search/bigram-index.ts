const START_MARKER = '^';

function listBigrams(text: string): string[] {
  const bigrams: string[] = [];
  for (let index = 0; index < text.length - 1; index += 1) {
    bigrams.push(text.slice(index, index + 2));
  }
  return bigrams;
}

/** Narrows a substring search to the values whose key has the pattern's rarest pair of characters. */
export class BigramIndex<Value> {
  private readonly valuesByBigram = new Map<string, Value[]>();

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
