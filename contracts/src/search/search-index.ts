import { BigramIndex } from './bigram-index.ts';
import { getKeystrokes, switchKeyboardLayout, toSingular } from './normalization.ts';
import { SpellingCorrector } from './spelling-corrector.ts';
import {
  createTerm,
  MATCH_RANKS,
  rankInitialsMatch,
  rankKeystrokeMatch,
  type Term,
} from './terms.ts';

export interface SearchFields {
  names: readonly string[];
  /** Other names of the same item. */
  aliases?: readonly string[];
  /** Text that narrows a query, such as a size or a category. It ranks below every name. */
  keywords?: readonly string[];
}

interface IndexedTerm extends Term {
  occurrences: { itemIndex: number; fieldPenalty: number }[];
}

/** The penalty of each matching item by its index. The lowest penalty is the first result. */
type Matches = Map<number, number>;

// Each penalty outweighs the sum of the smaller ones. The smallest is the length of the term.
const ALIAS_PENALTY = 1e3;
const SINGULAR_PENALTY = 2e3;
const RANK_PENALTY = 1e4;
const KEYWORD_PENALTY = 1e5;
const SEPARATE_WORDS_PENALTY = 1e6;
const CORRECTION_PENALTY = 1e7;

// Each word costs one search, so a longer query is matched only as a whole.
const MAX_SEPARATE_WORD_COUNT = 8;
// A shorter word inside a name, such as the AAA of AAA건전지, is too vague to correct a query to.
const MIN_VOCABULARY_WORD_LENGTH = 4;
const INITIALS_PATTERN = /^\d*[ㄱ-ㅎ][ㄱ-ㅎ\d]*$/;

function addMatch(matches: Matches, itemIndex: number, penalty: number): void {
  matches.set(itemIndex, Math.min(penalty, matches.get(itemIndex) ?? Infinity));
}

function addTermMatch(matches: Matches, term: IndexedTerm, penalty: number): void {
  for (const { itemIndex, fieldPenalty } of term.occurrences) {
    addMatch(matches, itemIndex, penalty + fieldPenalty + term.initials.length);
  }
}

/**
 * An in-memory index. Beyond case and spacing, a query may be decomposed (NFD), end in a
 * half-typed syllable, consist of initial consonants, be an English plural, use the wrong keyboard
 * layout or have one typo.
 */
export class SearchIndex<Item> {
  private readonly items: Item[] = [];
  private readonly termsByText = new Map<string, IndexedTerm>();
  private readonly keystrokeIndex = new BigramIndex<IndexedTerm>();
  private readonly initialsIndex = new BigramIndex<IndexedTerm>();
  private readonly spellingCorrector = new SpellingCorrector();
  private readonly getFields: (item: Item) => SearchFields;

  constructor(items: readonly Item[], getFields: (item: Item) => SearchFields) {
    this.getFields = getFields;
    items.forEach((item) => this.addItem(item));
  }

  addItem(item: Item): void {
    const itemIndex = this.items.length;
    const { names, aliases = [], keywords = [] } = this.getFields(item);
    this.items.push(item);
    names.forEach((name) => this.addTerm(name, itemIndex, 0));
    aliases.forEach((alias) => this.addTerm(alias, itemIndex, ALIAS_PENALTY));
    keywords.forEach((keyword) => this.addTerm(keyword, itemIndex, KEYWORD_PENALTY));
  }

  /** Returns the matching items, best first. Equally good matches keep their order in `items`. */
  findItems(query: string, limit = Infinity): Item[] {
    const matches = this.matchPhrase(query);
    const words = [...new Set(query.split(/\s+/))].filter((word) => getKeystrokes(word) !== '');
    if (words.length > 1 && words.length <= MAX_SEPARATE_WORD_COUNT) {
      for (const [itemIndex, penalty] of this.matchEveryWord(words)) {
        addMatch(matches, itemIndex, SEPARATE_WORDS_PENALTY + penalty / words.length);
      }
    }
    return this.listRankedItems(matches, limit);
  }

  /** Like `findItems`, but the query must match as one phrase and without a typo. */
  findLiteralItems(query: string): Item[] {
    return this.listRankedItems(this.matchLiteralPhrase(query), Infinity);
  }

  private listRankedItems(matches: Matches, limit: number): Item[] {
    return Array.from(matches, ([itemIndex, penalty]) => ({ itemIndex, penalty }))
      .sort((left, right) => left.penalty - right.penalty || left.itemIndex - right.itemIndex)
      .slice(0, limit)
      .map(({ itemIndex }) => this.items[itemIndex])
      .filter((item) => item !== undefined);
  }

  private addTerm(text: string, itemIndex: number, fieldPenalty: number): void {
    const occurrence = { itemIndex, fieldPenalty };
    const knownTerm = this.termsByText.get(text);
    if (knownTerm) {
      knownTerm.occurrences.push(occurrence);
      return;
    }
    // With a spread, V8 gives each term its own hidden class, which slows every search.
    const { keystrokes, initials, words } = createTerm(text);
    const term = { keystrokes, initials, words, occurrences: [occurrence] };
    this.termsByText.set(text, term);
    this.keystrokeIndex.addValue(keystrokes, term);
    this.initialsIndex.addValue(initials, term);
    this.spellingCorrector.addWord(keystrokes);
    words
      .filter((word) => word.length >= MIN_VOCABULARY_WORD_LENGTH)
      .forEach((word) => this.spellingCorrector.addWord(word));
  }

  /** Returns the items that match every word in any order, with the sum of the words' penalties. */
  private matchEveryWord([firstWord = '', ...otherWords]: string[]): Matches {
    const matches = this.matchPhrase(firstWord);
    for (const word of otherWords) {
      if (matches.size === 0) {
        break;
      }
      const wordMatches = this.matchPhrase(word);
      for (const [itemIndex, penalty] of matches) {
        const wordPenalty = wordMatches.get(itemIndex);
        if (wordPenalty === undefined) {
          matches.delete(itemIndex);
        } else {
          matches.set(itemIndex, penalty + wordPenalty);
        }
      }
    }
    return matches;
  }

  private matchPhrase(phrase: string): Matches {
    const matches = this.matchLiteralPhrase(phrase);
    if (matches.size === 0) {
      for (const pattern of this.spellingCorrector.findCorrections(getKeystrokes(phrase))) {
        this.addKeystrokeMatches(matches, pattern, { penalty: CORRECTION_PENALTY });
      }
    }
    return matches;
  }

  private matchLiteralPhrase(phrase: string): Matches {
    const matches: Matches = new Map();
    const keystrokes = getKeystrokes(phrase);
    if (INITIALS_PATTERN.test(keystrokes)) {
      this.addInitialsMatches(matches, keystrokes);
    } else {
      this.addKeystrokeMatches(matches, keystrokes, { penalty: 0 });
    }
    this.addSingularMatches(matches, phrase);

    // Text that matches as typed is read in the other layout only where that spells a whole term.
    const maxRank = matches.size > 0 ? MATCH_RANKS.exact : Infinity;
    for (const pattern of switchKeyboardLayout(phrase)) {
      this.addKeystrokeMatches(matches, pattern, { penalty: CORRECTION_PENALTY, maxRank });
    }
    return matches;
  }

  /** A plural is a complete word, so `pans` matches `Frying pan` and not `Pants`. */
  private addSingularMatches(matches: Matches, phrase: string): void {
    const singular = toSingular(phrase);
    if (singular !== phrase) {
      const options = { penalty: SINGULAR_PENALTY, maxRank: MATCH_RANKS.suffix };
      this.addKeystrokeMatches(matches, getKeystrokes(singular), options);
    }
  }

  private addInitialsMatches(matches: Matches, initials: string): void {
    for (const term of this.initialsIndex.findCandidates(initials)) {
      const rank = rankInitialsMatch(term, initials);
      if (rank !== undefined) {
        addTermMatch(matches, term, rank * RANK_PENALTY);
      }
    }
  }

  private addKeystrokeMatches(
    matches: Matches,
    pattern: string,
    { penalty, maxRank = Infinity }: { penalty: number; maxRank?: number },
  ): void {
    for (const term of this.keystrokeIndex.findCandidates(pattern)) {
      const rank = rankKeystrokeMatch(term, pattern);
      if (rank !== undefined && rank <= maxRank) {
        addTermMatch(matches, term, penalty + rank * RANK_PENALTY);
      }
    }
  }
}
