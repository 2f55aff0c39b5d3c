import type {
  DictionaryEntry,
  DictionaryEntryDetail,
  EntryFields,
  OperatorEntry,
} from '@holgabun/contracts/catalog/dictionary';
import type { Suggestion } from '@holgabun/contracts/catalog/dictionary-suggestions';
import type { DictionarySuggestionEntity } from './dictionary-suggestion.entity.ts';
import type { Language } from '../../platform/http/request-language.ts';

function selectText<Text extends string | string[]>(
  language: Language,
  korean: Text,
  english: Text,
): Text {
  return language === 'en' && english.length > 0 ? english : korean;
}

export function toOperatorEntry(row: {
  id: string;
  revision: number;
  fields: EntryFields;
}): OperatorEntry {
  // With the spread first, V8 gives each entry its own hidden class, which slows every loop over them.
  return { id: row.id, ...row.fields, source: 'operator', revision: row.revision };
}

export function toDictionaryEntry(entry: OperatorEntry, language: Language): DictionaryEntry {
  return {
    id: entry.id,
    name: selectText(language, entry.name, entry.englishName),
    koreanName: entry.name,
    aliases: entry.aliases,
    wasteType: entry.wasteType,
    method: selectText(language, entry.method, entry.englishMethod),
  };
}

export function toEntryDetail(entry: OperatorEntry, language: Language): DictionaryEntryDetail {
  return {
    ...toDictionaryEntry(entry, language),
    steps: selectText(language, entry.steps, entry.englishSteps),
    conditions: entry.conditions.map(({ wasteType, text, englishText }) => ({
      wasteType,
      text: selectText(language, text, englishText),
    })),
  };
}

export function toSuggestion({
  userId,
  createdAt,
  ...fields
}: DictionarySuggestionEntity): Suggestion {
  return { ...fields, createdAt: createdAt.toISOString() };
}
