import { Injectable } from '@nestjs/common';
import { Any, type EntityManager } from 'typeorm';
import { EncryptionService } from '../../platform/crypto/encryption.service.ts';
import type {
  OpenRecordSummary,
  PersonalDataProvider,
} from '../../platform/personal-data-provider.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { DonationReceiptEntity } from './donation-receipt.entity.ts';
import { toDonationFields } from './donation-responses.ts';
import { DONATION_LIFECYCLE, DonationEntity } from './donation.entity.ts';

@Injectable()
export class DonationsPersonalDataService implements PersonalDataProvider {
  constructor(
    private readonly encryption: EncryptionService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async summarizeOpenRecords(manager: EntityManager, userId: string): Promise<OpenRecordSummary[]> {
    const count = await manager.countBy(DonationEntity, { userId, status: 'booked' });
    const pendingReceiptCount = await manager.countBy(DonationEntity, {
      userId,
      status: 'collected',
      isReceiptRequested: true,
    });
    return [
      { recordType: 'donation', count, refundKrw: 0 },
      { recordType: 'donation_receipt', count: pendingReceiptCount, refundKrw: 0 },
    ];
  }

  async closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    const donations = await manager.find(DonationEntity, {
      where: { userId, status: 'booked' },
      lock: { mode: 'pessimistic_write' },
    });
    await this.statusHistory.changeStatus(manager, DONATION_LIFECYCLE, donations, {
      status: 'cancelled',
      actor: SYSTEM_ACTOR,
    });
    // Nobody could open these receipts, so the donations leave the valuation queue.
    await manager.update(
      DonationEntity,
      { userId, status: 'collected' },
      { isReceiptRequested: false },
    );
  }

  /** Issued receipts stay for their retention period. */
  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    // Voiding a receipt also locks the donation before the receipt.
    const donations = await manager.find(DonationEntity, {
      where: { userId },
      lock: { mode: 'pessimistic_write' },
    });
    const ids = donations.map((donation) => donation.id);
    await this.statusHistory.deleteChanges(manager, ids);
    await manager.update(
      DonationReceiptEntity,
      { donationId: Any(ids) },
      { donationId: null, voidReason: null },
    );
    await manager.delete(DonationEntity, { userId });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const donations = await manager.findBy(DonationEntity, { userId });
    return {
      donations: donations.map((donation) => ({
        ...toDonationFields(donation),
        donorName: this.encryption.decryptText(donation.encryptedDonorName),
      })),
    };
  }
}
