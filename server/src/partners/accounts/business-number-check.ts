import { type EntityManager, In, Not } from 'typeorm';
import { FieldRuleError } from '../../platform/http/api-error.ts';
import { PartnerEntity } from './partner.entity.ts';

/**
 * Throws if an approved or suspended partner other than `userId` has `businessNo`. An application
 * reserves no number, so each approval repeats this check under `lockAccountChanges`.
 */
export async function assertBusinessNoUnused(
  manager: EntityManager,
  userId: string,
  businessNo: string,
): Promise<void> {
  const isUsed = await manager.existsBy(PartnerEntity, {
    businessNo,
    userId: Not(userId),
    status: In(['approved', 'suspended']),
    isClosed: false,
  });
  if (isUsed) {
    throw new FieldRuleError(
      'businessNo',
      'BUSINESS_NO_IN_USE',
      'businessNo belongs to another partner',
    );
  }
}
