import { z } from 'zod';
import { calendarDateSchema } from '../common/fields.ts';
import {
  columnNumberSchema,
  createRowListSchema,
  rowLocationSchema,
  tableLayoutSchema,
} from '../common/imports.ts';
import { collectionFailureSchema } from './orders.ts';

/** The column mapping. Any mapped field replaces the recognition of headers. */
export const collectionImportQuerySchema = z
  .object({
    reservationNo: columnNumberSchema,
    result: columnNumberSchema,
    date: columnNumberSchema,
    reason: columnNumberSchema,
    note: columnNumberSchema,
  })
  .partial();
export type CollectionImportQuery = z.infer<typeof collectionImportQuerySchema>;

export const COLLECTION_IMPORT_FIELDS = collectionImportQuerySchema.keyof().options;
export type CollectionImportField = (typeof COLLECTION_IMPORT_FIELDS)[number];
export const REQUIRED_COLLECTION_IMPORT_FIELDS: readonly CollectionImportField[] = [
  'reservationNo',
];

const COLLECTION_SKIP_REASONS = [
  'invalid_reservation_no',
  'missing_result',
  'unreadable_result',
  'unreadable_date',
  'future_date',
  'before_put_out_date',
  'invalid_text',
  'extra_cells',
  'duplicate',
  'unknown_order',
  'cancelled',
  'not_scheduled',
  'already_collected',
  'already_recorded',
  'undated_repeat_failure',
] as const;
export type CollectionSkipReason = (typeof COLLECTION_SKIP_REASONS)[number];

const skippedCollectionRowSchema = rowLocationSchema.extend({
  reason: z.enum(COLLECTION_SKIP_REASONS),
  /** The start of the row's text. */
  text: z.string(),
});
export type SkippedCollectionRow = z.infer<typeof skippedCollectionRowSchema>;

const collectionRowSchema = rowLocationSchema.extend({
  reservationNo: z.string(),
  date: calendarDateSchema.nullable(),
  /** `HH:mm` in Seoul. */
  time: z.string().nullable(),
  /** Null when the items were collected. */
  failure: collectionFailureSchema.nullable(),
});
export type CollectionRow = z.infer<typeof collectionRowSchema>;

const collectionImportReportSchema = z.object({
  collected: createRowListSchema(collectionRowSchema),
  failed: createRowListSchema(collectionRowSchema),
  /** Collected after the order was cancelled. Each becomes a discrepancy. */
  refunded: createRowListSchema(collectionRowSchema),
  skipped: createRowListSchema(skippedCollectionRowSchema),
});
export type CollectionImportReport = z.infer<typeof collectionImportReportSchema>;

export const collectionImportResultSchema = z.object({
  layout: tableLayoutSchema,
  report: collectionImportReportSchema,
});
export type CollectionImportResult = z.infer<typeof collectionImportResultSchema>;

/** `report` is null while `layout.unresolvedFields` is not empty. */
export const collectionImportPreviewSchema = collectionImportResultSchema.extend({
  report: collectionImportReportSchema.nullable(),
});
export type CollectionImportPreview = z.infer<typeof collectionImportPreviewSchema>;
