import {
  DONATION_STATUS_TRANSITIONS,
  type DonationStatus,
} from '@holgabun/contracts/donations/donation-rules';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { lockRecord } from '../../platform/database/locks.ts';
import {
  type NewStatusChange,
  StatusHistoryService,
} from '../../platform/status-history/status-history.service.ts';
import { assertTransition } from '../../platform/status-history/transitions.ts';
import { DonationEntity } from './donation.entity.ts';

@Injectable()
export class DonationStatusService {
  constructor(private readonly statusHistory: StatusHistoryService) {}

  lockDonation(
    manager: EntityManager,
    where: { id: string; userId?: string },
  ): Promise<DonationEntity> {
    return lockRecord(manager, DonationEntity, where, 'donation');
  }

  /** Writes the status, `fields` and the timeline row of a locked donation. */
  async changeStatus(
    manager: EntityManager,
    donation: DonationEntity,
    change: NewStatusChange<DonationStatus>,
    fields: Partial<DonationEntity> = {},
  ): Promise<void> {
    assertTransition(DONATION_STATUS_TRANSITIONS, donation.status, change.status);
    await manager.update(DonationEntity, donation.id, { ...fields, status: change.status });
    await this.statusHistory.recordChange(manager, [donation.id], change);
  }
}
