import { describeIssue } from '@holgabun/contracts/common/errors';
import {
  businessDetailsSchema,
  type Partner,
  partnerApplicationSchema,
} from '@holgabun/contracts/partners/partners';
import { z } from 'zod';
import type { ZodForm } from '../../../hooks/use-zod-form';

const IDENTITY_FIELDS = { representativeName: true, birthDate: true, code: true } as const;
const documentIdSchema = z.string().refine(Boolean, describeIssue('REQUIRED', 'must not be empty'));

/** The identity check is a separate form, so that its values never reach the stored draft. */
export const identitySchema = partnerApplicationSchema.pick(IDENTITY_FIELDS);
export type IdentityForm = ZodForm<z.input<typeof identitySchema>, z.output<typeof identitySchema>>;

export const businessSchema = partnerApplicationSchema.omit(IDENTITY_FIELDS).extend({
  ...businessDetailsSchema.shape,
  idPhotoId: documentIdSchema,
  recordConsentId: documentIdSchema,
});
type BusinessValues = z.input<typeof businessSchema>;
export type BusinessForm = ZodForm<BusinessValues, z.output<typeof businessSchema>>;

export const BUSINESS_STEP_FIELDS = [
  [
    'businessName',
    'businessNo',
    'businessAddress',
    'businessPhone',
    'businessEmail',
    'mailOrderNo',
    'introduction',
  ],
  ['kinds', 'regions'],
  ['idPhotoId', 'recordConsentId'],
  [],
] as const;

/** A rejected partner starts from their earlier application. */
export function getBusinessDefaults(partner: Partner | null): BusinessValues {
  return {
    businessName: partner?.businessName ?? '',
    businessNo: partner?.businessNo ?? '',
    businessAddress: partner?.businessAddress ?? '',
    businessPhone: partner?.businessPhone ?? '',
    businessEmail: partner?.businessEmail ?? '',
    mailOrderNo: partner?.mailOrderNo ?? '',
    introduction: partner?.introduction ?? '',
    kinds: partner?.kinds ?? [],
    regions: partner?.regions ?? [],
    idPhotoId: '',
    recordConsentId: '',
  };
}
