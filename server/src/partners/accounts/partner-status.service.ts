import {
  hasPassedAllChecks,
  PARTNER_STATUS_TRANSITIONS,
  type PartnerStatus,
} from '@holgabun/contracts/partners/partner-rules';
import { Injectable } from '@nestjs/common';
import type { EntityManager, FindOptionsWhere } from 'typeorm';
import { ApiError } from '../../platform/http/api-error.ts';
import {
  type NewStatusChange,
  StatusHistoryService,
} from '../../platform/status-history/status-history.service.ts';
import { assertTransition } from '../../platform/status-history/transitions.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { PartnerDocumentsService } from './partner-documents.service.ts';
import { PartnerEntity } from './partner.entity.ts';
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

  /** The caller holds the lock from `lockPartner`. */
  async changeStatus(
    manager: EntityManager,
    partner: PartnerEntity,
    change: NewStatusChange<PartnerStatus>,
  ): Promise<void> {
    const { status, reason } = change;
    assertTransition(PARTNER_STATUS_TRANSITIONS, partner.status, status);
    if (status === 'approved' && !hasPassedAllChecks(partner.verification)) {
      throw new ApiError(
        'PARTNER_CHECKS_INCOMPLETE',
        'verification.phone, idDoc and record must all be true',
      );
    }
    await manager.update(PartnerEntity, partner.id, { status, statusReason: reason ?? null });
    await this.statusHistory.recordChange(manager, [partner.id], change);
    if (partner.status === 'pending') {
      await this.documents.scheduleDeletion(manager, partner.id);
    }
    if (status === 'approved') {
      await this.users.setRole(manager, partner.userId, 'partner');
    }
    if (status === 'suspended') {
      await this.suspensions.runHandlers(manager, partner.id);
    }
  }
}
