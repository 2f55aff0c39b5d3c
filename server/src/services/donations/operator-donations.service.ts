import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type {
  CollectDonationRequest,
  OperatorDonationDetail,
  OperatorRescheduleDonationRequest,
} from '@holgabun/contracts/donations/donations';
import type { AuditAction } from '@holgabun/contracts/identity/audit-log';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { Clock } from '../../platform/clock.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../platform/status-history/transitions.ts';
import { assertPickupDate } from '../pickup-dates.ts';
import { DonationStatusService } from './donation-status.service.ts';
import { DONATION_LIFECYCLE } from './donation.entity.ts';
import { OperatorDonationQueriesService } from './operator-donation-queries.service.ts';

@Injectable()
export class OperatorDonationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly donationStatus: DonationStatusService,
    private readonly queries: OperatorDonationQueriesService,
    private readonly statusHistory: StatusHistoryService,
    private readonly users: UsersService,
  ) {}

  collectDonation(
    operatorId: string,
    id: string,
    request: CollectDonationRequest,
  ): Promise<OperatorDonationDetail> {
    return this.dataSource.transaction(async (manager) => {
      const donation = await this.donationStatus.lockDonation(manager, { id });
      // The transition from `receipted` belongs to the voiding of its receipt.
      assertStatus(donation.status, 'booked');
      const today = getSeoulDate(this.clock.now());
      const { collectedDate = today } = request;
      const bookingDate = getSeoulDate(donation.createdAt);
      assertPickupDate('collectedDate', collectedDate, { minDate: bookingDate, maxDate: today });
      await this.statusHistory.changeStatus(manager, DONATION_LIFECYCLE, [donation], {
        status: 'collected',
        actor: { type: 'operator', id: operatorId },
        fields: { collectedDate },
      });
      await this.donationStatus.notifyDonor(manager, donation, 'donation_collected');
      await this.recordAction(manager, operatorId, 'collect', id);
      return this.queries.getDonation(manager, id);
    });
  }

  reopenDonation(operatorId: string, id: string, reason: string): Promise<OperatorDonationDetail> {
    return this.dataSource.transaction(async (manager) => {
      // A deleted account has no open record. The user is locked before the donation.
      const { userId } = await this.queries.getDonation(manager, id);
      await this.users.lockUser(manager, userId);
      const donation = await this.donationStatus.lockDonation(manager, { id });
      await this.statusHistory.changeStatus(manager, DONATION_LIFECYCLE, [donation], {
        status: 'booked',
        actor: { type: 'operator', id: operatorId },
        reason,
        fields: { collectedDate: null, items: [] },
      });
      await this.donationStatus.notifyDonor(manager, donation, 'donation_reopened');
      await this.recordAction(manager, operatorId, 'reopen', id);
      return this.queries.getDonation(manager, id);
    });
  }

  rescheduleDonation(
    operatorId: string,
    id: string,
    { pickupDate, reason }: OperatorRescheduleDonationRequest,
  ): Promise<OperatorDonationDetail> {
    return this.dataSource.transaction(async (manager) => {
      const donation = await this.donationStatus.lockDonation(manager, { id });
      await this.donationStatus.rescheduleDonation(
        manager,
        donation,
        pickupDate,
        { type: 'operator', id: operatorId },
        reason,
      );
      await this.recordAction(manager, operatorId, 'reschedule', id);
      return this.queries.getDonation(manager, id);
    });
  }

  cancelDonation(operatorId: string, id: string, reason: string): Promise<OperatorDonationDetail> {
    return this.dataSource.transaction(async (manager) => {
      const donation = await this.donationStatus.lockDonation(manager, { id });
      await this.donationStatus.cancelDonation(
        manager,
        donation,
        { type: 'operator', id: operatorId },
        reason,
      );
      await this.recordAction(manager, operatorId, 'cancel', id);
      return this.queries.getDonation(manager, id);
    });
  }

  private recordAction(
    manager: EntityManager,
    operatorId: string,
    action: AuditAction,
    targetId: string,
  ): Promise<void> {
    return this.auditLog.recordAction(manager, {
      operatorId,
      action,
      targetType: 'donation',
      targetId,
    });
  }
}
