import { z } from 'zod';
import {
  columnNumberSchema,
  createRowListSchema,
  rowLocationSchema,
  tableLayoutSchema,
} from '../common/imports.ts';
import { districtProfileSchema } from './profiles.ts';

/** The column of each field. Any mapped field replaces the recognition of headers. */
export const districtImportQuerySchema = z
  .object({
    provinceName: columnNumberSchema,
    districtName: columnNumberSchema,
    departmentName: columnNumberSchema,
    departmentPhone: columnNumberSchema,
    /** 미수거일, which becomes the notice. */
    noCollectionDays: columnNumberSchema,
    zoneName: columnNumberSchema,
    referenceDate: columnNumberSchema,
  })
  .partial();
export type DistrictImportQuery = z.infer<typeof districtImportQuerySchema>;

export const DISTRICT_IMPORT_FIELDS = districtImportQuerySchema.keyof().options;
export type DistrictImportField = (typeof DISTRICT_IMPORT_FIELDS)[number];
export const REQUIRED_DISTRICT_IMPORT_FIELDS: readonly DistrictImportField[] = [
  'districtName',
  'departmentName',
  'departmentPhone',
];

const skippedDistrictRowSchema = rowLocationSchema.extend({
  reason: z.enum([
    'unknown_district',
    'other_district',
    'invalid_phone',
    'invalid_text',
    'unreadable_date',
    'extra_cells',
  ]),
  /** The start of the row's text. */
  text: z.string(),
});
export type SkippedDistrictRow = z.infer<typeof skippedDistrictRowSchema>;

const importedDistrictSchema = districtProfileSchema.pick({
  districtCode: true,
  departmentName: true,
  departmentPhone: true,
  notice: true,
  localOffices: true,
});
export type ImportedDistrict = z.infer<typeof importedDistrictSchema>;

const districtImportReportSchema = z.object({
  /** Each changed district as it is after the import. */
  changed: createRowListSchema(importedDistrictSchema),
  /** The file's values for each district in which an operator's different values stay. */
  overridden: createRowListSchema(importedDistrictSchema),
  skipped: createRowListSchema(skippedDistrictRowSchema),
  unchangedCount: z.int(),
});
export type DistrictImportReport = z.infer<typeof districtImportReportSchema>;

export const districtImportResultSchema = z.object({
  layout: tableLayoutSchema,
  /** Null in a preview while `layout.unresolvedFields` is not empty. */
  report: districtImportReportSchema.nullable(),
});
export type DistrictImportResult = z.infer<typeof districtImportResultSchema>;
