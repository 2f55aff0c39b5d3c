import { PARTNER_KINDS } from '@holgabun/contracts/partners/partner-rules';
import { z } from 'zod';

export const PARTNER_APPLICATION_DRAFT = {
  name: 'partner_application',
  schema: z.object({
    businessName: z.string(),
    businessNo: z.string(),
    businessAddress: z.string(),
    businessPhone: z.string(),
    businessEmail: z.string(),
    mailOrderNo: z.string(),
    introduction: z.string(),
    kinds: z.array(z.enum(PARTNER_KINDS)),
    regions: z.array(z.string()),
    idPhotoId: z.string(),
    recordConsentId: z.string(),
  }),
  migrations: [
    (values: object) => ({ ...values, businessPhone: '', businessEmail: '', mailOrderNo: '' }),
  ],
};

export const PARTNER_CHANGE_DRAFT = {
  name: 'partner_change',
  schema: PARTNER_APPLICATION_DRAFT.schema.omit({
    introduction: true,
    regions: true,
    idPhotoId: true,
    recordConsentId: true,
  }),
};

export const PARTNER_COVERAGE_DRAFT = {
  name: 'partner_coverage',
  schema: z.object({ regions: z.array(z.string()), introduction: z.string() }),
};
