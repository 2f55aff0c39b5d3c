import { PARTNER_KINDS } from '@holgabun/contracts/partners/partner-rules';
import { z } from 'zod';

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
