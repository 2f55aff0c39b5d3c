import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import type { EntryNames } from './entry-names.ts';
import type { Phrase } from './fee-labels.ts';
import {
  expandAbbreviation,
  isAttributeWord,
  isCatchAll,
  isQualifierOf,
  isSizeWord,
} from './vocabulary.ts';

/** One of the items that a row's name lists outside parentheses. */
export interface Heading {
  text: string;
  entry?: OperatorEntry;
  /** The words after a leading name, which are read as a remark: 침대틀 in `침대 침대틀`. */
  remainder?: Phrase;
  /** The dictionary knows only the last noun: 침대 in 병원침대. */
  isVariant?: boolean;
}

const INFANT_PREFIX = '유아용';
const HOLDER_PATTERN = /(?<=.)(?:받침대|케이스|보관함)$/;
const INFIX_ALTERNATIVE_PATTERN = /^([가-힣]*)\(([가-힣]+)\) ?([가-힣]+)$/;

function readWholeName(names: EntryNames, words: Phrase): Heading | undefined {
  const text = words.join('');
  const entry = names.findEntry(expandAbbreviation(text));
  return entry && { text, entry };
}

/** Reads `에어컨 스탠드형` as 스탠드형 에어컨, or else as 에어컨. */
function readNameBeforeSize(names: EntryNames, phrase: Phrase): Heading | undefined {
  const nameLength =
    phrase.findLastIndex((word) => !isSizeWord(word) && !isAttributeWord(word)) + 1;
  const nameWords = phrase.slice(0, nameLength);
  return (
    readWholeName(names, [...phrase.slice(nameLength), ...nameWords]) ??
    readWholeName(names, nameWords)
  );
}

/** Reads two names in a row, such as `침대 매트리스` or 어항수족관. */
function readLeadingName(names: EntryNames, phrase: Phrase): Heading | undefined {
  const spacedText = phrase.join(' ');
  for (let length = spacedText.length - 1; length > 1; length -= 1) {
    const text = spacedText.slice(0, length).replaceAll(' ', '');
    const entry = names.findItem(text);
    const remainder = spacedText.slice(length).trim().split(' ');
    const isWordEnd = spacedText[length] === ' ';
    if (
      entry &&
      (isWordEnd ? names.findMainNoun(remainder, [text]) : names.findItem(remainder.join('')))
    ) {
      return { text, entry, remainder };
    }
  }
  return undefined;
}

/** Splits `장식장책장신발장` into names, longest first. Returns undefined if any part is no name. */
function splitIntoNames(names: EntryNames, text: string): string[] | undefined {
  const parts: string[] = [];
  let remainder = text;
  while (remainder !== '') {
    const part = Array.from(remainder, (_syllable, index) =>
      remainder.slice(0, index + 1),
    ).findLast((prefix) => names.findItem(prefix));
    if (!part) {
      return undefined;
    }
    parts.push(part);
    remainder = remainder.slice(part.length);
  }
  return parts;
}

/** `가스레인지 전기밥솥` lists two items without a separator. `전자레인지 선반` is one item. */
function splitUnseparatedList(names: EntryNames, phrase: Phrase): Phrase[] {
  const parts = splitIntoNames(names, phrase.join('')) ?? [];
  const entries = parts.flatMap((part) => names.findItem(part) ?? []);
  const lastEntry = entries.pop();
  const isList =
    lastEntry && entries.length > 0 && !entries.some((entry) => isQualifierOf(entry, lastEntry));
  return isList ? parts.map((part) => [part]) : [phrase];
}

function readLastNoun(names: EntryNames, phrase: Phrase): Heading {
  const text = phrase.join('');
  const entry = isCatchAll(text) ? undefined : names.findLongestSuffix(phrase);
  return { text, entry, isVariant: true };
}

/** `TV, 오디오 받침대` lists two stands, and no television. */
function distributeSharedNoun(names: EntryNames, phrases: Phrase[]): Phrase[] {
  const sharedNoun = HOLDER_PATTERN.exec(phrases.at(-1)?.join('') ?? '')?.[0];
  if (!sharedNoun) {
    return phrases;
  }
  return phrases.map((phrase) => {
    const text = phrase.join('');
    const isComplete = text.endsWith(sharedNoun) || names.findEntry(text)?.wasteType === 'bulky';
    return isComplete ? phrase : [...phrase, sharedNoun];
  });
}

/** In `가스, 전자레인지`, 가스 names no item until it takes the ending of the last name. */
function completeShortenedNames(names: EntryNames, phrases: Phrase[]): Phrase[] {
  const lastName = phrases.at(-1)?.join('') ?? '';
  const endings = Array.from(lastName.slice(2), (_syllable, index) => lastName.slice(index + 1));
  return phrases.map((phrase) => {
    const text = phrase.join('');
    const candidates = names.findItem(text) ? [] : endings;
    const ending = candidates.find((candidate) => names.findItem(text + candidate));
    return ending ? [text + ending] : phrase;
  });
}

/** In `유아용 그네, 변기`, the 변기 is also for infants. */
function distributeInfantPrefix(names: EntryNames, phrases: Phrase[]): Phrase[] {
  if (!phrases[0]?.[0]?.startsWith(INFANT_PREFIX)) {
    return phrases;
  }
  return phrases.map((phrase) =>
    names.findEntry(INFANT_PREFIX + phrase.join('')) ? [INFANT_PREFIX, ...phrase] : phrase,
  );
}

/** `전자(가스)렌지` gives `전자렌지, 가스렌지`, and `(김치)냉장고` gives `냉장고, 김치냉장고`. */
export function expandAlternative(names: EntryNames, itemName: string): string {
  const [, prefix = '', infix = '', suffix = ''] = INFIX_ALTERNATIVE_PATTERN.exec(itemName) ?? [];
  if (!names.findEntry(prefix + suffix)) {
    return itemName;
  }
  // The infix replaces as little as possible: 식기세척(건조)기 lists 식기건조기, and not 건조기.
  const alternative = Array.from(
    { length: prefix.length + 1 },
    (_value, length) => prefix.slice(0, length) + infix + suffix,
  ).findLast((name) => names.findEntry(name));
  return alternative ? `${prefix}${suffix}, ${alternative}` : itemName;
}

export function readHeadings(names: EntryNames, phrases: Phrase[]): Heading[] {
  // A separator can stand inside one name, as in 냉·난방기.
  const singleHeading = readWholeName(names, phrases.flat());
  if (singleHeading && phrases.slice(0, -1).some((phrase) => !names.findItem(phrase.join('')))) {
    return [singleHeading];
  }
  const listedPhrases = phrases.flatMap((phrase) => splitUnseparatedList(names, phrase));
  const completePhrases = completeShortenedNames(
    names,
    distributeInfantPrefix(names, listedPhrases),
  );
  return distributeSharedNoun(names, completePhrases).map(
    (phrase) =>
      readWholeName(names, phrase) ??
      readNameBeforeSize(names, phrase) ??
      readLeadingName(names, phrase) ??
      readLastNoun(names, phrase),
  );
}
