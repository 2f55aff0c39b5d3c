import { z } from 'zod';
import { addressSnapshotSchema } from '../addresses/address-snapshot.ts';
import {
  CONSTRUCTION_REPORT_STATUSES,
  CONSTRUCTION_WASTE_TYPES,
  isValidVehicleNo,
  TRANSPORT_METHODS,
} from './construction-rules.ts';
import { describeIssue } from '../common/errors.ts';
import {
  calendarDateSchema,
  createIntegerSchema,
  idSchema,
  instantSchema,
  photoIdsSchema,
  removeDuplicates,
  removeSeparators,
} from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';
import { photoSchema } from '../common/photos.ts';
import { statusChangeSchema } from '../common/status-history.ts';

export const workPeriodSchema = z
  .object({ startDate: calendarDateSchema, endDate: calendarDateSchema })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    ...describeIssue('END_DATE_BEFORE_START', 'must not be before startDate'),
    path: ['endDate'],
  });

export const reportFieldsSchema = workPeriodSchema
  .safeExtend({
    addressId: idSchema,
    wasteTypes: z.array(z.enum(CONSTRUCTION_WASTE_TYPES)).min(1).overwrite(removeDuplicates),
    // The 5-ton limit is a business rule with its own code: see `isReportableWeight`.
    weightKg: createIntegerSchema({ min: 1, max: Number.MAX_SAFE_INTEGER }),
    transportMethod: z.enum(TRANSPORT_METHODS),
    vehicleNo: z.string().overwrite(removeSeparators).nullish(),
  })
  .refine(
    ({ transportMethod, vehicleNo }) =>
      transportMethod !== 'hauler' || isValidVehicleNo(vehicleNo ?? ''),
    {
      ...describeIssue('INVALID_VEHICLE_NO', 'must be a plate such as 80바1234 for a hauler'),
      path: ['vehicleNo'],
    },
  );

export const createConstructionReportRequestSchema = reportFieldsSchema.safeExtend({
  /** When the waste leaves the site: tomorrow or later. */
  putOutDate: calendarDateSchema.optional(),
  photoIds: photoIdsSchema.optional(),
});
export type CreateConstructionReportRequest = z.infer<typeof createConstructionReportRequestSchema>;

export const constructionReportSchema = z.object({
  id: idSchema,
  userId: idSchema,
  reportNo: z.string(),
  siteAddress: z.string(),
  address: addressSnapshotSchema,
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  wasteTypes: z.array(z.enum(CONSTRUCTION_WASTE_TYPES)),
  weightKg: z.int(),
  transportMethod: z.enum(TRANSPORT_METHODS),
  vehicleNo: z.string().nullable(),
  putOutDate: calendarDateSchema.nullable(),
  photoIds: z.array(idSchema),
  status: z.enum(CONSTRUCTION_REPORT_STATUSES),
  rejectionReason: z.string().nullable(),
  createdAt: instantSchema,
});
export type ConstructionReport = z.infer<typeof constructionReportSchema>;

export const constructionReportDetailSchema = constructionReportSchema.extend({
  history: z.array(statusChangeSchema),
  photos: z.array(photoSchema),
});
export type ConstructionReportDetail = z.infer<typeof constructionReportDetailSchema>;

export const operatorConstructionReportQuerySchema = pageQuerySchema.extend({
  status: z.enum(CONSTRUCTION_REPORT_STATUSES).optional(),
});
export type OperatorConstructionReportQuery = z.infer<typeof operatorConstructionReportQuerySchema>;

/** The reporter's name and phone are null once the account is deleted. */
export const operatorConstructionReportSchema = constructionReportSchema.extend({
  displayName: z.string().nullable(),
  phone: z.string().nullable(),
  photos: z.array(photoSchema),
});
export type OperatorConstructionReport = z.infer<typeof operatorConstructionReportSchema>;

export const operatorConstructionReportDetailSchema = operatorConstructionReportSchema.extend({
  history: z.array(statusChangeSchema),
});
export type OperatorConstructionReportDetail = z.infer<
  typeof operatorConstructionReportDetailSchema
>;
