import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { AuditAction } from '@holgabun/contracts/identity/audit-log';
import { calculateValuationTotal } from '@holgabun/contracts/donations/donation-rules';
import type {
  CollectDonationRequest,
  IssueReceiptRequest,
  OperatorDonationDetail,
} from '@holgabun/contracts/donations/donations';
import type { MessageParams } from '@holgabun/contracts/common/errors';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import { toReceiptText } from '@holgabun/contracts/donations/receipt-text';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { Injectable, type StreamableFile } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { ApiError, FieldRuleError, InvalidStatusError } from '../../platform/http/api-error.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { assertPickupDate } from '../pickup-dates.ts';
import { SettingsService } from '../../catalog/settings/settings.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { DONATION_LIFECYCLE, DonationEntity } from './donation.entity.ts';
import { OperatorDonationQueriesService } from './operator-donation-queries.service.ts';
import type { ReceiptContent } from './receipt-form.ts';
import { ReceiptsService } from './receipts.service.ts';

@Injectable()
export class OperatorDonationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly notifications: NotificationsService,
    private readonly queries: OperatorDonationQueriesService,
    private readonly receipts: ReceiptsService,
    private readonly settings: SettingsService,
    private readonly users: UsersService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  collectDonation(
    operatorId: string,
    id: string,
    request: CollectDonationRequest,
  ): Promise<OperatorDonationDetail> {
    return this.dataSource.transaction(async (manager) => {
      const donation = await lockRecord(manager, DonationEntity, { id }, 'donation');
      const today = getSeoulDate(this.clock.now());
      const { collectedDate = today } = request;
      const bookingDate = getSeoulDate(donation.createdAt);
      assertPickupDate('collectedDate', collectedDate, { minDate: bookingDate, maxDate: today });
      await this.statusHistory.changeStatus(manager, DONATION_LIFECYCLE, [donation], {
        status: 'collected',
        actor: { type: 'operator', id: operatorId },
        fields: { collectedDate },
      });
      await this.notifyDonor(manager, donation, 'donation_collected');
      await this.recordAction(manager, operatorId, 'collect', id);
      return this.queries.getDonation(manager, id);
    });
  }

  cancelDonation(operatorId: string, id: string, reason: string): Promise<OperatorDonationDetail> {
    return this.dataSource.transaction(async (manager) => {
      const donation = await lockRecord(manager, DonationEntity, { id }, 'donation');
      await this.statusHistory.changeStatus(manager, DONATION_LIFECYCLE, [donation], {
        status: 'cancelled',
        actor: { type: 'operator', id: operatorId },
        reason,
      });
      await this.notifyDonor(manager, donation, 'donation_cancelled');
      await this.recordAction(manager, operatorId, 'cancel', id);
      return this.queries.getDonation(manager, id);
    });
  }

  issueReceipt(
    operatorId: string,
    id: string,
    { items, donorName }: IssueReceiptRequest,
  ): Promise<OperatorDonationDetail> {
    return this.dataSource.transaction(async (manager) => {
      const donation = await lockRecord(manager, DonationEntity, { id }, 'donation');
      const { status, collectedDate } = donation;
      if (status !== 'collected' || !collectedDate) {
        throw new InvalidStatusError(`a receipt cannot be issued for a ${status} donation`);
      }
      const donor = await this.getDonor(manager, id, donorName);
      const { charity } = await this.settings.getSettings(manager);
      if (!charity) {
        throw new ApiError('CHARITY_DETAILS_REQUIRED', 'settings.charity must be entered first');
      }
      const receiptNo = await this.receipts.createReceipt(manager, {
        donor,
        charity,
        collectedDate,
        items,
      });
      const amountKrw = calculateValuationTotal(items);
      await this.statusHistory.changeStatus(manager, DONATION_LIFECYCLE, [donation], {
        status: 'receipted',
        actor: { type: 'operator', id: operatorId },
        fields: { items, amountKrw, receiptNo },
      });
      await this.notifyDonor(manager, donation, 'donation_receipted', { amountKrw });
      await this.recordAction(manager, operatorId, 'issue_receipt', id);
      return this.queries.getDonation(manager, id);
    });
  }

  viewReceipt(operatorId: string, id: string): Promise<StreamableFile> {
    return this.dataSource.transaction(async (manager) => {
      await this.recordAction(manager, operatorId, 'view', id);
      return this.receipts.readReceipt(manager, id);
    });
  }

  private async getDonor(
    manager: EntityManager,
    id: string,
    correctedName?: string,
  ): Promise<ReceiptContent['donor']> {
    const donation = await this.queries.getDonation(manager, id);
    if (!donation.isReceiptRequested) {
      throw new ApiError('RECEIPT_NOT_REQUESTED', `isReceiptRequested of donation ${id} is false`);
    }
    const taxId = await this.users.findUnmaskedTaxId(manager, donation.userId);
    if (!taxId) {
      throw new ApiError('TAX_ID_REQUIRED', `the donor of donation ${id} has no taxId`);
    }
    const name = toReceiptText(correctedName ?? donation.donorName ?? '');
    if (!name) {
      throw new FieldRuleError('donorName', 'REQUIRED', 'the donor has no printable name');
    }
    return {
      name,
      taxId,
      address: formatFullAddress(donation.address),
    };
  }

  private notifyDonor(
    manager: EntityManager,
    { id, userId }: DonationEntity,
    type: NotificationType,
    params?: MessageParams,
  ): Promise<void> {
    return this.notifications.notifyUsers(manager, [
      { userId, type, recordType: 'donation', recordId: id, params },
    ]);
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
