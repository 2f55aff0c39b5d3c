import { hasPassedAllChecks, type PartnerStatus } from '@holgabun/contracts/partners/partner-rules';
import { Injectable } from '@nestjs/common';
import type { EntityManager, FindOptionsWhere } from 'typeorm';
import { ApiError } from '../../platform/http/api-error.ts';
import {
  type NewStatusChange,
  StatusHistoryService,
} from '../../platform/status-history/status-history.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { assertBusinessNoUnused } from './business-number-check.ts';
import { PartnerDocumentsService } from './partner-documents.service.ts';
import { PARTNER_LIFECYCLE, PartnerEntity } from './partner.entity.ts';
import { SuspensionRegistry } from './suspension-registry.service.ts';

@Injectable()
export class PartnerStatusService {
  constructor(
    private readonly documents: PartnerDocumentsService,
    private readonly statusHistory: StatusHistoryService,
    private readonly suspensions: SuspensionRegistry,
    private readonly users: UsersService,
  ) {}

  lockPartner(
    manager: EntityManager,
    where: FindOptionsWhere<PartnerEntity>,
  ): Promise<PartnerEntity | null> {
    return manager.findOne(PartnerEntity, { where, lock: { mode: 'for_no_key_update' } });
  }

  /** Changes the status of a locked partner, with its effects on documents, role and assignments. */
  async applyStatusChange(
    manager: EntityManager,
    partner: PartnerEntity,
    change: NewStatusChange<PartnerStatus>,
  ): Promise<void> {
    const { status, reason } = change;
    if (status === 'approved' && !hasPassedAllChecks(partner.verification)) {
      throw new ApiError(
        'PARTNER_CHECKS_INCOMPLETE',
        'verification.phone, idDoc and record must all be true',
      );
    }
    const wasPending = partner.status === 'pending';
    if (wasPending && status === 'approved') {
      await assertBusinessNoUnused(manager, partner.userId, partner.businessNo);
    }
    await this.statusHistory.changeStatus(manager, PARTNER_LIFECYCLE, [partner], {
      ...change,
      fields: { statusReason: reason ?? null },
    });
    if (wasPending) {
      await this.documents.scheduleDeletion(manager, partner.id);
    }
    if (status === 'approved') {
      await this.users.setRole(manager, partner.userId, 'partner');
    }
    if (status === 'suspended') {
      for (const releaseAssignments of this.suspensions.listHandlers()) {
        await releaseAssignments(manager, partner.id);
      }
    }
  }
}
