import { z } from 'zod';
import { knownDistrictCodeSchema } from '../addresses/districts.ts';
import { feeRowSchema } from './fees.ts';
import {
  columnNumberSchema,
  createRowListSchema,
  rowLocationSchema,
  tableLayoutSchema,
} from '../common/imports.ts';

const feeColumnMappingSchema = z
  .object({
    itemName: columnNumberSchema,
    sizeLabel: columnNumberSchema,
    feeKrw: columnNumberSchema,
    category: columnNumberSchema,
    provinceName: columnNumberSchema,
    districtName: columnNumberSchema,
    /** 유무료여부. It makes a row free whose fee is blank. */
    chargeType: columnNumberSchema,
  })
  .partial();

export const FEE_IMPORT_FIELDS = feeColumnMappingSchema.keyof().options;
export type FeeImportField = (typeof FEE_IMPORT_FIELDS)[number];
export const REQUIRED_FEE_IMPORT_FIELDS: readonly FeeImportField[] = ['itemName', 'feeKrw'];

/** Any mapped field replaces the recognition of headers. */
export const feeImportQuerySchema = feeColumnMappingSchema.extend({
  /** The district of a file that names none. In any other file it selects that district's rows. */
  districtCode: knownDistrictCodeSchema.optional(),
});
export type FeeImportQuery = z.infer<typeof feeImportQuerySchema>;

const FEE_SKIP_REASONS = [
  'heading_or_note',
  'missing_item_name',
  'missing_fee',
  'unreadable_fee',
  'invalid_text',
  'extra_cells',
  'unknown_district',
  'abolished_district',
  'other_district',
  'duplicate',
] as const;
export type FeeSkipReason = (typeof FEE_SKIP_REASONS)[number];

const skippedFeeRowSchema = rowLocationSchema.extend({
  reason: z.enum(FEE_SKIP_REASONS),
  /** The start of the row's text. */
  text: z.string(),
});
export type SkippedFeeRow = z.infer<typeof skippedFeeRowSchema>;

const importedFeeRowSchema = feeRowSchema
  .omit({ id: true, isSample: true })
  .extend(rowLocationSchema.shape);
export type ImportedFeeRow = z.infer<typeof importedFeeRowSchema>;

const changedFeeRowSchema = importedFeeRowSchema.extend({ previous: feeRowSchema });
export type ChangedFeeRow = z.infer<typeof changedFeeRowSchema>;

const feeImportReportSchema = z.object({
  /** Each table as it is after the import. */
  districts: z.array(
    z.object({
      districtCode: z.string(),
      districtName: z.string(),
      itemCount: z.int(),
      feeSumKrw: z.int(),
    }),
  ),
  added: createRowListSchema(importedFeeRowSchema),
  changed: createRowListSchema(changedFeeRowSchema),
  removed: createRowListSchema(feeRowSchema),
  /** Stored fees that stay, because the file lists their item without a readable fee. */
  kept: createRowListSchema(importedFeeRowSchema),
  skipped: createRowListSchema(skippedFeeRowSchema),
  /** One entry for each item and size that has more than one fee. Every fee is imported. */
  severalFees: createRowListSchema(
    importedFeeRowSchema.omit({ feeKrw: true }).extend({ feesKrw: z.array(z.int()) }),
  ),
  unchangedCount: z.int(),
  replacedSampleCount: z.int(),
});
export type FeeImportReport = z.infer<typeof feeImportReportSchema>;

export const feeImportResultSchema = z.object({
  layout: tableLayoutSchema,
  report: feeImportReportSchema,
});
export type FeeImportResult = z.infer<typeof feeImportResultSchema>;

/** `report` is null while `layout.unresolvedFields` is not empty. */
export const feeImportPreviewSchema = feeImportResultSchema.extend({
  report: feeImportReportSchema.nullable(),
});
export type FeeImportPreview = z.infer<typeof feeImportPreviewSchema>;
