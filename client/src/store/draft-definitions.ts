import {
  CONSTRUCTION_WASTE_TYPES,
  TRANSPORT_METHODS,
} from '@holgabun/contracts/construction/construction-rules';
import { DONATION_KINDS } from '@holgabun/contracts/donations/donation-rules';
import { calendarDateSchema } from '@holgabun/contracts/common/fields';
import { PARTNER_KINDS } from '@holgabun/contracts/partners/partner-rules';
import { SALE_CATEGORIES, SALE_CONDITIONS } from '@holgabun/contracts/sales/sale-rules';
import { updateUserRequestSchema } from '@holgabun/contracts/identity/users';
import { z } from 'zod';
import { draftPhotosSchema } from './draft-photos';

// These shapes are stored on phones. Change one only together with an entry in its `migrations`.

const orderLineSchema = z.object({
  feeItemId: z.string(),
  qty: z.number(),
  photos: draftPhotosSchema,
  /** What the resident saw when adding the line, to explain a later change of the fee table. */
  label: z.string(),
  addedFeeKrw: z.number().nullable(),
});

export const ORDER_DRAFT = {
  name: 'order',
  schema: z.object({
    addressId: z.string(),
    items: z.array(orderLineSchema),
    putOutDate: z.string(),
    putOutLocation: z.string(),
    /** Photos from another service's record. The first line that is added takes them. */
    unassignedPhotos: draftPhotosSchema,
  }),
};

export const SHARE_POST_DRAFT = {
  name: 'share_post',
  schema: z.object({
    photos: draftPhotosSchema,
    title: z.string(),
    description: z.string(),
    addressId: z.string(),
    endDate: calendarDateSchema,
    endTime: z.iso.time(),
  }),
};

export const CARRY_OUT_DRAFT = {
  name: 'carry_out',
  schema: z.object({
    items: z.string(),
    photos: draftPhotosSchema,
    addressId: z.string(),
    isBasement: z.boolean(),
    floor: z.string(),
    hasLift: z.boolean(),
    date: z.string(),
  }),
};

export const QUOTE_DRAFT = {
  name: 'quote',
  schema: z.object({ priceKrw: z.string(), note: z.string() }),
};

export const ASSIGNMENT_COMPLETION_DRAFT = {
  name: 'job_completion',
  schema: z.object({ photos: draftPhotosSchema }),
};

export const DISPUTE_DRAFT = {
  name: 'dispute',
  schema: z.object({ reason: z.string(), photos: draftPhotosSchema }),
};

export const PRICE_CLAIM_DRAFT = {
  name: 'price_claim',
  schema: z.object({
    lowerPriceKrw: z.string(),
    reason: z.string(),
    photos: draftPhotosSchema,
  }),
};

export const SALE_LISTING_DRAFT = {
  name: 'sale_listing',
  schema: z.object({
    category: z.enum(SALE_CATEGORIES).optional(),
    brand: z.string(),
    ageYears: z.string(),
    condition: z.enum(SALE_CONDITIONS).optional(),
    description: z.string(),
    photos: draftPhotosSchema,
    addressId: z.string(),
  }),
};

export const CLOTHES_PICKUP_DRAFT = {
  name: 'clothes_pickup',
  schema: z.object({
    bags: z.number(),
    estKg: z.string(),
    addressId: z.string(),
    pickupDate: z.string(),
  }),
};

export const WEIGHING_DRAFT = {
  name: 'weighing',
  schema: z.object({ actualKg: z.string(), photos: draftPhotosSchema }),
};

export const DONATION_DRAFT = {
  name: 'donation',
  schema: z.object({
    kind: z.enum(DONATION_KINDS),
    boxes: z.number(),
    addressId: z.string(),
    pickupDate: z.string(),
  }),
};

export const CONSTRUCTION_REPORT_DRAFT = {
  name: 'construction_report',
  schema: z.object({
    addressId: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    wasteTypes: z.array(z.enum(CONSTRUCTION_WASTE_TYPES)),
    weightKg: z.string(),
    transportMethod: z.enum(TRANSPORT_METHODS),
    vehicleNo: z.string(),
  }),
};

export const PARTNER_APPLICATION_DRAFT = {
  name: 'partner_application',
  schema: z.object({
    businessName: z.string(),
    businessNo: z.string(),
    businessAddress: z.string(),
    introduction: z.string(),
    kinds: z.array(z.enum(PARTNER_KINDS)),
    regions: z.array(z.string()),
    idPhotoId: z.string(),
    recordConsentId: z.string(),
  }),
};

export const PARTNER_COVERAGE_DRAFT = {
  name: 'partner_coverage',
  schema: z.object({ regions: z.array(z.string()), introduction: z.string() }),
};

export const PROFILE_DRAFT = {
  name: 'profile',
  schema: z.object({ displayName: z.string(), role: updateUserRequestSchema.shape.role }),
};
