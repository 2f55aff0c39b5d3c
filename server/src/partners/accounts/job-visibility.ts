import { coversDistrict } from '@holgabun/contracts/partners/partner-rules';
import { NotFoundError } from '../../platform/http/api-error.ts';
import type { PartnerEntity } from './partner.entity.ts';

interface JobRecord {
  id: string;
  userId: string;
  districtCode: string;
}

/** A job outside the partner's regions, or one that they posted themselves, does not exist for them. */
export function assertJobVisible(partner: PartnerEntity, job: JobRecord): void {
  if (job.userId === partner.userId || !coversDistrict(partner.regions, job.districtCode)) {
    throw new NotFoundError('job', job.id);
  }
}
