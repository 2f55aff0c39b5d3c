import { z } from 'zod';
import { maskedBankAccountSchema } from './bank-account.ts';
import { describeIssue } from '../common/errors.ts';
import { createTextSchema, idSchema, instantSchema } from '../common/fields.ts';
import { taxIdSchema } from './tax-id.ts';

export const MAX_DISPLAY_NAME_LENGTH = 20;

/** The effective date of the terms and the privacy policy. It is stored with each consent. */
export const TERMS_VERSION = '2027-01-07';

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
  taxId: z.string().nullable(),
  bankAccount: maskedBankAccountSchema.nullable(),
  /** Null unless the account is suspended. */
  suspensionReason: z.string().nullable().default(null),
  deletionRequestedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const onboardingRequestSchema = z.object({
  displayName: displayNameSchema,
  role: selectableRoleSchema,
  /** Covers the terms, the privacy policy and the statement of being 14 or over. */
  hasAcceptedTerms: z.boolean().refine(Boolean, describeIssue('REQUIRED', 'must be true')),
});
export type OnboardingRequest = z.infer<typeof onboardingRequestSchema>;

export const updateUserRequestSchema = z.object({
  displayName: displayNameSchema.optional(),
  role: selectableRoleSchema.optional(),
  taxId: taxIdSchema.nullable().optional(),
  language: languageSchema.optional(),
});
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;
