import { z } from 'zod';
import { calendarDateSchema, createIntegerSchema, districtCodeSchema } from '../common/fields.ts';
import type { Permission } from '../identity/permissions.ts';

/** Counting stops here; the dashboard shows `999+`. */
export const MAX_QUEUE_COUNT = 1000;
export const MAX_DUE_COLLECTION_COUNT = 500;
export const DEFAULT_STATISTICS_DAY_COUNT = 30;
export const MAX_STATISTICS_DAY_COUNT = 90;

export const QUEUE_NAMES = [
  'supportTickets',
  'dueCollections',
  'overdueOrders',
  'constructionReports',
  'donationPickups',
  'donationValuations',
  'partnerApplications',
  'overdueBookings',
  'priceClaims',
  'disputes',
  'contentReports',
  'stuckRefunds',
  'collectionDiscrepancies',
  'settlements',
  'missingPayouts',
  'overduePayouts',
  'missedSalePickups',
  'missedClothesPickups',
  'dictionarySuggestions',
  'deletionRequests',
] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

/** The permission that an operator needs to work on a queue, and so to see its count. */
export const QUEUE_PERMISSIONS: Record<QueueName, Permission> = {
  supportTickets: 'manage_tickets',
  dueCollections: 'record_collections',
  overdueOrders: 'manage_collections',
  constructionReports: 'manage_construction_reports',
  donationPickups: 'read_records',
  donationValuations: 'read_records',
  partnerApplications: 'manage_partners',
  overdueBookings: 'read_records',
  priceClaims: 'read_records',
  disputes: 'read_records',
  contentReports: 'moderate_content',
  stuckRefunds: 'manage_refunds',
  collectionDiscrepancies: 'manage_refunds',
  settlements: 'manage_settlements',
  missingPayouts: 'manage_payouts',
  overduePayouts: 'manage_payouts',
  missedSalePickups: 'read_records',
  missedClothesPickups: 'read_records',
  dictionarySuggestions: 'manage_dictionary',
  deletionRequests: 'manage_users',
};

export const queueCountsSchema = z.partialRecord(z.enum(QUEUE_NAMES), z.int());
export type QueueCounts = z.infer<typeof queueCountsSchema>;

/** The orders of one district and put-out date, up to today, that are not collected yet. */
export const dueCollectionSchema = z.object({
  districtCode: districtCodeSchema,
  putOutDate: calendarDateSchema,
  orderCount: z.int(),
});
export type DueCollection = z.infer<typeof dueCollectionSchema>;

export const statisticsQuerySchema = z.object({
  /** The length of the period, which ends today. */
  dayCount: createIntegerSchema({ min: 1, max: MAX_STATISTICS_DAY_COUNT }).default(
    DEFAULT_STATISTICS_DAY_COUNT,
  ),
  districtCode: districtCodeSchema.optional(),
});
export type StatisticsQuery = z.infer<typeof statisticsQuerySchema>;

const metricsSchema = z.object({
  /** Sticker orders and carry-outs that are paid and not cancelled, by the day of their creation. */
  orderCount: z.int(),
  /** What those orders paid, less refunds. */
  revenueKrw: z.int(),
  /** Free shares, sales, clothes pickups and donations, by the day of their collection. */
  reusedCount: z.int(),
});
export type Metrics = z.infer<typeof metricsSchema>;

export const METRIC_NAMES = metricsSchema.keyof().options;
export type MetricName = keyof Metrics;

export const statisticsSchema = z.object({
  /** Every day of the period, oldest first. */
  days: z.array(metricsSchema.extend({ date: calendarDateSchema })),
  districts: z.array(metricsSchema.extend({ districtCode: districtCodeSchema })),
});
export type Statistics = z.infer<typeof statisticsSchema>;
