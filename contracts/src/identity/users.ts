import { z } from 'zod';
import { maskedBankAccountSchema } from './bank-account.ts';
import { describeIssue } from '../common/errors.ts';
import { createTextSchema, idSchema, instantSchema } from '../common/fields.ts';
import { taxIdSchema } from './tax-id.ts';

export const MAX_DISPLAY_NAME_LENGTH = 20;

/** The effective date of the terms and the privacy policy. It is stored with each consent. */
export const TERMS_VERSION = '2027-01-08';

const USER_ROLES = ['resident', 'picker', 'partner'] as const;
export type UserRole = (typeof USER_ROLES)[number];

const displayNameSchema = createTextSchema({ min: 1, max: MAX_DISPLAY_NAME_LENGTH });
const selectableRoleSchema = z.enum(['resident', 'picker']);
const languageSchema = z.enum(['ko', 'en']);

/** `taxId` and `bankAccount` are masked. The defaults let a phone read an older stored session. */
export const userSchema = z.object({
  id: idSchema,
  /** Empty once a new holder of the number has started their own account. */
  phone: z.string(),
  role: z.enum(USER_ROLES),
  displayName: z.string(),
  /** The language of text messages. */
  language: languageSchema.default('ko'),
  isOnboarded: z.boolean(),
  /** `TERMS_VERSION`, until a user who accepted an earlier version acknowledges it. */
  pendingTermsVersion: z.string().nullable().default(null),
  taxId: z.string().nullable(),
  bankAccount: maskedBankAccountSchema.nullable(),
  /** Null unless the account is suspended. */
  suspensionReason: z.string().nullable().default(null),
  deletionRequestedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const CONSENT_NAMES = [
  'isAtLeast14',
  'hasAcceptedTerms',
  'hasAcceptedDataUse',
  'hasAcceptedDisclosure',
] as const;
export type ConsentName = (typeof CONSENT_NAMES)[number];

const consentSchema = z.boolean().refine(Boolean, describeIssue('REQUIRED', 'must be true'));

export const onboardingFormSchema = z.object({
  displayName: displayNameSchema,
  role: selectableRoleSchema,
  isAtLeast14: consentSchema,
  hasAcceptedTerms: consentSchema,
  hasAcceptedDataUse: consentSchema,
  hasAcceptedDisclosure: consentSchema,
});
export type OnboardingForm = z.infer<typeof onboardingFormSchema>;

/** A client that asks for one combined consent sends only `hasAcceptedTerms`. */
export const onboardingRequestSchema = onboardingFormSchema.partial({
  isAtLeast14: true,
  hasAcceptedDataUse: true,
  hasAcceptedDisclosure: true,
});
export type OnboardingRequest = z.infer<typeof onboardingRequestSchema>;

/** `termsVersion` is the version that the app showed, so that an outdated app acknowledges nothing. */
export const termsAcknowledgementSchema = z.object({ termsVersion: z.literal(TERMS_VERSION) });
export type TermsAcknowledgement = z.infer<typeof termsAcknowledgementSchema>;

export const updateUserRequestSchema = z.object({
  displayName: displayNameSchema.optional(),
  role: selectableRoleSchema.optional(),
  taxId: taxIdSchema.nullable().optional(),
  language: languageSchema.optional(),
});
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;
