import { entryFieldsSchema } from '@holgabun/contracts/catalog/dictionary';
import { idSchema } from '@holgabun/contracts/common/fields';
import { z } from 'zod';

const fields = entryFieldsSchema.shape;
const bilingualTextSchema = z.strictObject({ ko: fields.method, en: fields.method });
const conditionKeysSchema = z.array(z.string()).default([]);

/** Cases that change an item's answer, by key. */
export const conditionFileSchema = z.record(
  z.string(),
  z.strictObject({ wasteType: fields.wasteType, text: bilingualTextSchema }),
);

/** The answers that several items share, by key. */
export const methodFileSchema = z.record(
  z.string(),
  z.strictObject({
    wasteType: fields.wasteType,
    summary: bilingualTextSchema,
    steps: z.array(bilingualTextSchema),
    conditions: conditionKeysSchema,
    services: fields.services.default([]),
  }),
);

const itemSchema = z.strictObject({
  /** Operators' edits refer to it, so it never changes. */
  id: idSchema,
  name: fields.name,
  englishName: fields.name,
  aliases: fields.aliases.default([]),
  parentName: fields.parentName.default(null),
  constructionWasteType: fields.constructionWasteType,
  /** The position among the entries that show before the resident types. */
  commonRank: z.int().positive().optional(),
});

export const itemFileSchema = z.array(
  z.strictObject({
    method: z.string(),
    /** In addition to those of the method. */
    conditions: conditionKeysSchema,
    saleCategory: fields.saleCategory.default(null),
    items: z.array(itemSchema),
  }),
);

export interface StarterContent {
  conditions: z.infer<typeof conditionFileSchema>;
  methods: z.infer<typeof methodFileSchema>;
  itemGroups: z.infer<typeof itemFileSchema>;
}
