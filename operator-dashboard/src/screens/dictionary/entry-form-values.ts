import {
  type EntryFields,
  entryFieldsSchema,
  WASTE_TYPES,
} from '@holgabun/contracts/catalog/dictionary';
import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { ChoiceOption } from '../../utils/choices';

function splitLines(text: string): string[] {
  return text.split('\n').filter((line) => line.trim() !== '');
}

function splitAliases(text: string): string[] {
  return splitLines(text.replaceAll(',', '\n'));
}

const { shape } = entryFieldsSchema;
const nullableTextSchema = z.string().transform((text) => text.trim() || null);

/** The entry's rules, behind inputs that hold each list as one text. */
export const entryFormSchema = entryFieldsSchema.extend({
  aliases: z.string().transform(splitAliases).pipe(shape.aliases),
  steps: z.string().transform(splitLines).pipe(shape.steps),
  englishSteps: z.string().transform(splitLines).pipe(shape.englishSteps),
  parentName: nullableTextSchema.pipe(shape.parentName),
  saleCategory: nullableTextSchema.pipe(shape.saleCategory),
  constructionWasteType: nullableTextSchema.pipe(shape.constructionWasteType.unwrap()),
});
export type EntryFormValues = z.input<typeof entryFormSchema>;
export type EntryFormControl = Control<EntryFormValues, unknown, EntryFields>;

export const EMPTY_ENTRY: EntryFields = {
  name: '',
  englishName: '',
  aliases: [],
  wasteType: 'bulky',
  method: '',
  englishMethod: '',
  steps: [],
  englishSteps: [],
  conditions: [],
  parentName: null,
  saleCategory: null,
  services: [],
};

export function toEntryFormValues(entry: EntryFields): EntryFormValues {
  return {
    ...entry,
    aliases: entry.aliases.join(', '),
    steps: entry.steps.join('\n'),
    englishSteps: entry.englishSteps.join('\n'),
    parentName: entry.parentName ?? '',
    saleCategory: entry.saleCategory ?? '',
    constructionWasteType: entry.constructionWasteType ?? '',
  };
}

export function listWasteTypeOptions(t: TFunction): ChoiceOption[] {
  return WASTE_TYPES.map((value) => ({ value, label: t(`dictionary.wasteTypes.${value}`) }));
}
