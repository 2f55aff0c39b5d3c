import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { AuditAction, AuditDetails } from '@holgabun/contracts/identity/audit-log';
import { calculateValuationTotal } from '@holgabun/contracts/donations/donation-rules';
import type {
  IssuedReceipt,
  IssueReceiptRequest,
  OperatorDonationDetail,
  ReceiptPreview,
} from '@holgabun/contracts/donations/donations';
import { maskTaxId, taxIdSchema } from '@holgabun/contracts/identity/tax-id';
import { toReceiptText } from '@holgabun/contracts/donations/receipt-text';
import { Injectable, type StreamableFile } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { EncryptionService } from '../../platform/crypto/encryption.service.ts';
import { ApiError, FieldRuleError, InvalidStatusError } from '../../platform/http/api-error.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { SettingsService } from '../../catalog/settings/settings.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import type { DonationReceiptEntity } from './donation-receipt.entity.ts';
import { toIssuedReceipt } from './donation-responses.ts';
import { DonationStatusService } from './donation-status.service.ts';
import { DONATION_LIFECYCLE, DonationEntity } from './donation.entity.ts';
import { OperatorDonationQueriesService } from './operator-donation-queries.service.ts';
import type { ReceiptContent } from './receipt-form.ts';
import { ReceiptsService } from './receipts.service.ts';

@Injectable()
export class OperatorReceiptsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly auditLog: AuditLogService,
    private readonly donationStatus: DonationStatusService,
    private readonly encryption: EncryptionService,
    private readonly queries: OperatorDonationQueriesService,
    private readonly receipts: ReceiptsService,
    private readonly settings: SettingsService,
    private readonly users: UsersService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async previewReceipt(id: string): Promise<ReceiptPreview> {
    const { donor, charity, collectedDate } = await this.prepareReceipt(
      this.dataSource.manager,
      id,
    );
    return {
      donorName: donor.name,
      maskedTaxId: maskTaxId(donor.taxId),
      donorAddress: donor.address,
      charity,
      collectedDate,
    };
  }

  issueReceipt(
    operatorId: string,
    id: string,
    { items, donorName }: IssueReceiptRequest,
  ): Promise<OperatorDonationDetail> {
    return this.dataSource.transaction(async (manager) => {
      const donation = await this.donationStatus.lockDonation(manager, { id });
      const content = await this.prepareReceipt(manager, id);
      const name = donorName ?? content.donor.name;
      if (!name) {
        throw new FieldRuleError('donorName', 'REQUIRED', 'the donor has no printable name');
      }
      const receiptNo = await this.receipts.createReceipt(manager, id, {
        ...content,
        donor: { ...content.donor, name },
        items,
      });
      const amountKrw = calculateValuationTotal(items);
      await this.statusHistory.changeStatus(manager, DONATION_LIFECYCLE, [donation], {
        status: 'receipted',
        actor: { type: 'operator', id: operatorId },
        fields: { items, amountKrw, receiptNo, encryptedDonorName: this.encryption.encrypt(name) },
      });
      await this.donationStatus.notifyDonor(manager, donation, 'donation_receipted', { amountKrw });
      await this.recordAction(manager, operatorId, 'issue_receipt', id, { receiptNo, amountKrw });
      return this.queries.getDonation(manager, id);
    });
  }

  voidValidReceipt(
    operatorId: string,
    donationId: string,
    reason: string,
  ): Promise<OperatorDonationDetail> {
    return this.dataSource.transaction(async (manager) => {
      const { receiptNo } = await this.donationStatus.lockDonation(manager, { id: donationId });
      if (!receiptNo) {
        throw new InvalidStatusError(`donation ${donationId} has no valid receipt`);
      }
      await this.voidReceipt(manager, operatorId, receiptNo, reason);
      return this.queries.getDonation(manager, donationId);
    });
  }

  /** Also voids a receipt whose donor's account is purged. */
  voidIssuedReceipt(operatorId: string, id: string, reason: string): Promise<IssuedReceipt> {
    return this.dataSource.transaction(async (manager) => {
      const { receiptNo } = await this.receipts.getReceipt(manager, id);
      await this.voidReceipt(manager, operatorId, receiptNo, reason);
      return toIssuedReceipt(await this.receipts.getReceipt(manager, id));
    });
  }

  async viewValidReceipt(operatorId: string, donationId: string): Promise<StreamableFile> {
    const receipt = await this.receipts.getValidReceipt(this.dataSource.manager, donationId);
    return this.viewReceipt(operatorId, receipt);
  }

  /** Also opens a voided receipt, and one whose donor's account is purged. */
  async viewIssuedReceipt(operatorId: string, id: string): Promise<StreamableFile> {
    const receipt = await this.receipts.getReceipt(this.dataSource.manager, id);
    return this.viewReceipt(operatorId, receipt);
  }

  private async voidReceipt(
    manager: EntityManager,
    operatorId: string,
    receiptNo: string,
    reason: string,
  ): Promise<void> {
    const donation = await manager.findOne(DonationEntity, {
      where: { receiptNo },
      lock: { mode: 'for_no_key_update' },
    });
    await this.receipts.voidReceipt(manager, receiptNo, reason);
    await this.recordAction(manager, operatorId, 'void_receipt', donation?.id, { receiptNo });
    if (!donation) {
      return;
    }
    // The donation returns to valuation, unless its donor has requested deletion.
    const activeDonors = await this.users.findContacts(manager, [donation.userId]);
    await this.statusHistory.changeStatus(manager, DONATION_LIFECYCLE, [donation], {
      status: 'collected',
      actor: { type: 'operator', id: operatorId },
      reason,
      fields: { amountKrw: null, receiptNo: null, isReceiptRequested: activeDonors.size > 0 },
    });
    await this.donationStatus.notifyDonor(manager, donation, 'donation_receipt_voided', {
      receiptNo,
    });
  }

  private async viewReceipt(
    operatorId: string,
    receipt: DonationReceiptEntity,
  ): Promise<StreamableFile> {
    const { donationId, receiptNo } = receipt;
    await this.recordAction(this.dataSource.manager, operatorId, 'view', donationId ?? undefined, {
      receiptNo,
    });
    return this.receipts.decryptReceipt(receipt);
  }

  /** Throws unless a receipt can be issued. `donor.name` is empty if none of it is printable. */
  private async prepareReceipt(
    manager: EntityManager,
    id: string,
  ): Promise<Pick<ReceiptContent, 'donor' | 'charity' | 'collectedDate'>> {
    const donation = await this.queries.getDonation(manager, id);
    const { status, collectedDate } = donation;
    if (status !== 'collected' || !collectedDate) {
      throw new InvalidStatusError(`a receipt cannot be issued for a ${status} donation`);
    }
    if (!donation.isReceiptRequested) {
      throw new ApiError('RECEIPT_NOT_REQUESTED', `isReceiptRequested of donation ${id} is false`);
    }
    const { data: taxId } = taxIdSchema.safeParse(
      await this.users.findUnmaskedTaxId(manager, donation.userId),
    );
    if (!taxId) {
      throw new ApiError('TAX_ID_REQUIRED', `the donor of donation ${id} has no valid taxId`);
    }
    const { charity } = await this.settings.getSettings(manager);
    if (!charity) {
      throw new ApiError('CHARITY_DETAILS_REQUIRED', 'settings.charity must be entered first');
    }
    const name = toReceiptText(donation.donorName ?? '');
    return {
      donor: { name, taxId, address: formatFullAddress(donation.address) },
      charity,
      collectedDate,
    };
  }

  private recordAction(
    manager: EntityManager,
    operatorId: string,
    action: AuditAction,
    targetId: string | undefined,
    details?: AuditDetails,
  ): Promise<void> {
    return this.auditLog.recordAction(manager, {
      operatorId,
      action,
      targetType: 'donation',
      targetId,
      details,
    });
  }
}
