import { z } from 'zod';
import { describeIssue } from '../common/errors.ts';
import { createTextSchema, idSchema, searchQuerySchema } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { CONSTRUCTION_WASTE_TYPES } from '../construction/construction-rules.ts';
import { SALE_CATEGORIES } from '../sales/sale-rules.ts';

const MAX_ENTRY_NAME_LENGTH = 60;
const MAX_ENTRY_TEXT_LENGTH = 300;
const MAX_ALIAS_COUNT = 40;
const MAX_STEP_COUNT = 10;
export const MAX_CONDITION_COUNT = 10;

export const WASTE_TYPES = [
  'bulky',
  'general',
  'recyclable',
  'electronic',
  'food',
  'hazardous',
  'non_combustible',
  'construction',
] as const;
export type WasteType = (typeof WASTE_TYPES)[number];

/** The services that take an item. Selling follows `saleCategory`, and the sticker the waste types. */
export const ENTRY_SERVICES = [
  'share',
  'carry_out',
  'clothes_sale',
  'clothes_donation',
  'book_donation',
  'large_e_waste',
  'small_e_waste',
] as const;
export type EntryService = (typeof ENTRY_SERVICES)[number];

// Search ignores punctuation, so a name without a letter or a digit could never be found.
const nameSchema = createTextSchema({ min: 1, max: MAX_ENTRY_NAME_LENGTH }).refine(
  (name) => /[\p{L}\d]/u.test(name),
  describeIssue('INVALID_VALUE', 'must contain a letter or a digit'),
);
const requiredTextSchema = createTextSchema({ min: 1, max: MAX_ENTRY_TEXT_LENGTH });
const optionalTextSchema = createTextSchema({ min: 0, max: MAX_ENTRY_TEXT_LENGTH });

/** What an operator edits. Where an English text is empty, English readers get the Korean one. */
export const entryFieldsSchema = z.object({
  name: nameSchema,
  englishName: createTextSchema({ min: 0, max: MAX_ENTRY_NAME_LENGTH }),
  /** Other names of the same item. They serve both search and fee matching. */
  aliases: z.array(nameSchema).max(MAX_ALIAS_COUNT),
  wasteType: z.enum(WASTE_TYPES),
  method: requiredTextSchema,
  englishMethod: optionalTextSchema,
  steps: z.array(requiredTextSchema).max(MAX_STEP_COUNT),
  englishSteps: z.array(requiredTextSchema).max(MAX_STEP_COUNT),
  /** Cases in which size, material or soiling changes the answer. */
  conditions: z
    .array(
      z.object({
        wasteType: z.enum(WASTE_TYPES),
        text: requiredTextSchema,
        englishText: optionalTextSchema,
      }),
    )
    .max(MAX_CONDITION_COUNT),
  /** The entry that this is a kind of, such as 의자 for 식탁 의자. Its fees apply where a district lists no others. */
  parentName: nameSchema.nullable(),
  saleCategory: z.enum(SALE_CATEGORIES).nullable(),
  /** What the construction waste report selects for the item. */
  constructionWasteType: z.enum(CONSTRUCTION_WASTE_TYPES).nullish(),
  services: z.array(z.enum(ENTRY_SERVICES)).max(ENTRY_SERVICES.length),
});
export type EntryFields = z.infer<typeof entryFieldsSchema>;

export const updateEntryRequestSchema = entryFieldsSchema.partial().extend({
  /** The `revision` that the operator read. If the entry has another, the result is STALE_WRITE. */
  expectedRevision: z.int().nonnegative().optional(),
});
export type UpdateEntryRequest = z.infer<typeof updateEntryRequestSchema>;

export const deleteEntryQuerySchema = z.object({
  expectedRevision: z.coerce.number().int().nonnegative().optional(),
});
export type DeleteEntryQuery = z.infer<typeof deleteEntryQuerySchema>;

export const createEntryRequestSchema = entryFieldsSchema.partial().required({
  name: true,
  wasteType: true,
  method: true,
});
export type CreateEntryRequest = z.infer<typeof createEntryRequestSchema>;

export const operatorEntrySchema = entryFieldsSchema.extend({
  id: idSchema,
  /** An upgrade may change a `starter` entry. It never changes one that an operator saved. */
  source: z.enum(['starter', 'operator']),
  /** Increases with each change. A starter entry has 0. */
  revision: z.int(),
});
export type OperatorEntry = z.infer<typeof operatorEntrySchema>;

export function canBeBulky(entry: EntryFields): boolean {
  return [entry, ...entry.conditions].some(({ wasteType }) => wasteType === 'bulky');
}

export const dictionaryQuerySchema = pageQuerySchema.extend({ q: searchQuerySchema.default('') });
export type DictionaryQuery = z.infer<typeof dictionaryQuerySchema>;

export const operatorEntryQuerySchema = dictionaryQuerySchema.extend({
  wasteType: z.enum(WASTE_TYPES).optional(),
});
export type OperatorEntryQuery = z.infer<typeof operatorEntryQuerySchema>;

/** An entry in the language of the request. */
export const dictionaryEntrySchema = z.object({
  id: idSchema,
  name: z.string(),
  /** What district offices and partners call the item, in either language. */
  koreanName: z.string(),
  aliases: z.array(z.string()),
  wasteType: z.enum(WASTE_TYPES),
  method: z.string(),
});
export type DictionaryEntry = z.infer<typeof dictionaryEntrySchema>;

/** When the query names a state or a material, `wasteType` and `method` are those of the matching condition. */
export const dictionarySearchResultSchema = dictionaryEntrySchema.extend({
  /** No entry matches the whole query, and this one matches its main noun or a corrected spelling. */
  isPartialMatch: z.boolean(),
});
export type DictionarySearchResult = z.infer<typeof dictionarySearchResultSchema>;

export const dictionaryEntryDetailSchema = dictionaryEntrySchema.extend({
  steps: z.array(z.string()),
  conditions: z.array(z.object({ wasteType: z.enum(WASTE_TYPES), text: z.string() })),
});
export type DictionaryEntryDetail = z.infer<typeof dictionaryEntryDetailSchema>;
