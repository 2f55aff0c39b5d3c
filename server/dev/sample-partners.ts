import { randomUUID } from 'node:crypto';
import { idSchema } from '@holgabun/contracts/common/fields';
import { PARTNER_STATUSES } from '@holgabun/contracts/partners/partner-rules';
import { type Partner, partnerApplicationSchema } from '@holgabun/contracts/partners/partners';
import type { INestApplicationContext } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../src/platform/clock.ts';
import { lockAccountChanges } from '../src/platform/database/account-changes-lock.ts';
import { NotFoundError } from '../src/platform/http/api-error.ts';
import { toPartner } from '../src/partners/accounts/partner-responses.ts';
import { PartnerStatusService } from '../src/partners/accounts/partner-status.service.ts';
import { PartnerEntity } from '../src/partners/accounts/partner.entity.ts';
import { SuspensionRegistry } from '../src/partners/accounts/suspension-registry.service.ts';
import { UsersService } from '../src/identity/users/users.service.ts';
import { generateBusinessNo } from './business-numbers.ts';

export const samplePartnerSchema = partnerApplicationSchema
  .pick({ kinds: true, regions: true })
  .extend({
    userId: idSchema,
    status: z.enum(PARTNER_STATUSES),
    businessName: partnerApplicationSchema.shape.businessName.optional(),
  });

/** Creates or overwrites the user's partner record, without an application or a decision. */
export function saveSamplePartner(
  application: INestApplicationContext,
  { userId, kinds, regions, status, businessName }: z.infer<typeof samplePartnerSchema>,
): Promise<Partner> {
  const users = application.get(UsersService);
  const isChecked = status === 'approved' || status === 'suspended';
  return application.get(DataSource).transaction(async (manager) => {
    await lockAccountChanges(manager);
    const representativeName = (await users.findDisplayNames(manager, [userId])).get(userId);
    if (representativeName === undefined) {
      throw new NotFoundError('user', userId);
    }
    const existingPartner = await application
      .get(PartnerStatusService)
      .lockPartner(manager, { userId });
    const id = existingPartner?.id ?? randomUUID();
    await manager.save(PartnerEntity, {
      applicationId: id,
      // An operator's approval requires a number that no other partner has.
      businessNo: isChecked ? '1234567891' : generateBusinessNo(),
      businessPhone: '0200000000',
      businessEmail: 'partner@example.com',
      businessAddress: '서울특별시 강남구 테헤란로 1',
      representativeName,
      introduction: '',
      createdAt: application.get(Clock).now(),
      ...existingPartner,
      id,
      userId,
      businessName: businessName ?? existingPartner?.businessName ?? '튼튼운반',
      kinds,
      regions,
      status,
      verification: { phone: true, idDoc: isChecked, record: isChecked },
    });
    if (status === 'approved') {
      await users.setRole(manager, userId, 'partner');
    } else {
      for (const releaseAssignments of application.get(SuspensionRegistry).listHandlers()) {
        await releaseAssignments(manager, id);
      }
    }
    return toPartner(await manager.findOneByOrFail(PartnerEntity, { id }));
  });
}
