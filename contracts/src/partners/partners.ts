import { z } from 'zod';
import { addressSnapshotSchema } from '../addresses/address-snapshot.ts';
import { oneTimeCodeSchema } from '../identity/auth.ts';
import { businessEmailSchema, businessPhoneSchema, mailOrderNoSchema } from './business-contact.ts';
import { businessNoSchema } from './business-number.ts';
import { DISTRICTS, PROVINCES } from '../addresses/districts.ts';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  removeDuplicates,
} from '../common/fields.ts';
import {
  MAX_BUSINESS_NAME_LENGTH,
  MAX_INTRODUCTION_LENGTH,
  MAX_REGION_COUNT,
  PARTNER_DOCUMENT_TYPES,
  PARTNER_KINDS,
  PARTNER_STATUSES,
} from './partner-rules.ts';

const regionSchema = z.enum([...PROVINCES, ...DISTRICTS].map((region) => region.code));

/** Reads `19800131`, `1980.01.31` and `1980-01-31`. */
const birthDateSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .overwrite((text) => text.replace(/^(\d{4})\D?(\d{2})\D?(\d{2})$/, '$1-$2-$3'))
  .pipe(calendarDateSchema);

/** What an approved partner can change without a new review. */
export const partnerCoverageSchema = z.object({
  regions: z.array(regionSchema).overwrite(removeDuplicates).min(1).max(MAX_REGION_COUNT),
  introduction: createTextSchema({ min: 0, max: MAX_INTRODUCTION_LENGTH }).default(''),
});
export type PartnerCoverage = z.infer<typeof partnerCoverageSchema>;

/** What an operator reviews, in an application and in an approved partner's change. */
export const businessDetailsSchema = z.object({
  kinds: z.array(z.enum(PARTNER_KINDS)).overwrite(removeDuplicates).min(1),
  businessName: createTextSchema({ min: 1, max: MAX_BUSINESS_NAME_LENGTH }),
  businessNo: businessNoSchema,
  businessAddress: createTextSchema({ min: 1, max: 100 }),
  businessPhone: businessPhoneSchema,
  businessEmail: businessEmailSchema,
  mailOrderNo: mailOrderNoSchema.default(''),
});
export type BusinessDetails = z.infer<typeof businessDetailsSchema>;

export const partnerApplicationSchema = partnerCoverageSchema.extend({
  ...businessDetailsSchema.partial({ businessPhone: true, businessEmail: true }).shape,
  idPhotoId: idSchema,
  recordConsentId: idSchema,
  representativeName: createTextSchema({ min: 1, max: 40 }),
  birthDate: birthDateSchema,
  /** The SMS code from `POST /partner/identity-code`. */
  code: oneTimeCodeSchema,
});
export type PartnerApplication = z.infer<typeof partnerApplicationSchema>;

export const partnerDocumentTypeSchema = z.enum(PARTNER_DOCUMENT_TYPES);

export const partnerDocumentSchema = z.object({
  id: idSchema,
  type: partnerDocumentTypeSchema,
  mediaType: z.enum(['image/jpeg', 'application/pdf']),
  createdAt: instantSchema,
});
export type PartnerDocument = z.infer<typeof partnerDocumentSchema>;

export const partnerSummarySchema = z.object({
  id: idSchema,
  /** Empty once the partner has deleted their account. */
  businessName: z.string(),
  rating: z.number(),
  reviewCount: z.int(),
  /** True while the partner is approved, which requires all three checks. */
  isVerified: z.boolean(),
});
export type PartnerSummary = z.infer<typeof partnerSummarySchema>;

export const partnerVerificationSchema = z.object({
  phone: z.boolean(),
  idDoc: z.boolean(),
  record: z.boolean(),
});

/** The business details that a customer sees before paying. */
export const partnerProfileSchema = partnerSummarySchema.extend({
  businessNo: z.string(),
  businessAddress: z.string(),
  /** Empty until the partner provides it, like `businessEmail`. */
  businessPhone: z.string(),
  businessEmail: z.string(),
  mailOrderNo: z.string(),
  representativeName: z.string(),
  introduction: z.string(),
  regions: z.array(z.string()),
  kinds: z.array(z.enum(PARTNER_KINDS)),
  verification: partnerVerificationSchema,
});
export type PartnerProfile = z.infer<typeof partnerProfileSchema>;

const partnerChangeSchema = partnerProfileSchema
  .pick({
    kinds: true,
    businessName: true,
    businessNo: true,
    businessAddress: true,
    businessPhone: true,
    businessEmail: true,
    mailOrderNo: true,
  })
  .extend({ id: idSchema, createdAt: instantSchema });
export type PartnerChange = z.infer<typeof partnerChangeSchema>;

/** The record that the partner and operators see. */
export const partnerSchema = partnerProfileSchema.extend({
  userId: idSchema,
  status: z.enum(PARTNER_STATUSES),
  /** Why the partner is rejected or suspended. */
  statusReason: z.string().nullable(),
  recordCheckDate: calendarDateSchema.nullable(),
  /** The current details stay in force until an operator approves these. */
  pendingChange: partnerChangeSchema.nullable(),
  changeRejectionReason: z.string().nullable(),
  /** When the latest application was submitted. */
  createdAt: instantSchema,
});
export type Partner = z.infer<typeof partnerSchema>;

export const partnerAccountSchema = z.object({ partner: partnerSchema.nullable() });
export type PartnerAccount = z.infer<typeof partnerAccountSchema>;

export const partnerContactSchema = partnerSummarySchema.extend({ phone: z.string().nullable() });
export type PartnerContact = z.infer<typeof partnerContactSchema>;

/** `displayName` and `phone` are null once the customer has deleted their account. */
export const customerContactSchema = z.object({
  displayName: z.string().nullable(),
  phone: z.string().nullable(),
  address: addressSnapshotSchema,
});
export type CustomerContact = z.infer<typeof customerContactSchema>;
