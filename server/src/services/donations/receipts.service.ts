import { addDuration, getSeoulDate, MINUTE_MS } from '@holgabun/contracts/common/seoul-time';
import { Injectable, type OnModuleInit, StreamableFile } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { EncryptionService } from '../../platform/crypto/encryption.service.ts';
import { type SignedUrlQuery, UrlSigner } from '../../platform/crypto/url-signer.service.ts';
import { queryRow, queryRows } from '../../platform/database/sql.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { DonationReceiptEntity } from './donation-receipt.entity.ts';
import type { ReceiptCounterEntity } from './receipt-counter.entity.ts';
import type { ReceiptContent } from './receipt-form.ts';
import { renderReceiptPdf } from './receipt-pdf.ts';

const LINK_LIFETIME_MS = 5 * MINUTE_MS;
const RETENTION_INTERVAL = '5 years';
const SERIAL_DIGIT_COUNT = 6;

function getReceiptPath(donationId: string): string {
  return `/donations/${donationId}/receipt`;
}

/** Numbers, stores and serves receipts. A receipt holds a tax ID, so only its ciphertext is stored. */
@Injectable()
export class ReceiptsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly encryption: EncryptionService,
    private readonly jobs: JobsService,
    private readonly urlSigner: UrlSigner,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'delete_expired_receipts',
      frequency: 'hourly',
      run: () => this.deleteExpiredReceipts(),
    });
  }

  /** Returns the serial number of the new receipt. */
  async createReceipt(
    manager: EntityManager,
    content: Omit<ReceiptContent, 'receiptNo' | 'issuedDate'>,
  ): Promise<string> {
    const issuedAt = this.clock.now();
    const issuedDate = getSeoulDate(issuedAt);
    const receiptNo = await this.allocateReceiptNo(manager, issuedDate);
    const pdf = await renderReceiptPdf({ ...content, receiptNo, issuedDate });
    await manager.insert(DonationReceiptEntity, {
      receiptNo,
      encryptedPdf: this.encryption.encrypt(pdf),
      issuedAt,
    });
    return receiptNo;
  }

  signReceiptUrl(donationId: string): string {
    const expiresAt = addDuration(this.clock.now(), LINK_LIFETIME_MS);
    return this.urlSigner.signPath(getReceiptPath(donationId), expiresAt);
  }

  readSignedReceipt(donationId: string, query: SignedUrlQuery): Promise<StreamableFile> {
    this.urlSigner.verifyPath(getReceiptPath(donationId), query);
    return this.readReceipt(this.dataSource.manager, donationId);
  }

  async readReceipt(manager: EntityManager, donationId: string): Promise<StreamableFile> {
    const [receipt] = await queryRows<DonationReceiptEntity>(
      manager,
      `SELECT receipt.* FROM donation_receipts receipt JOIN donations USING ("receiptNo")
       WHERE donations.id = $1`,
      [donationId],
    );
    if (!receipt) {
      throw new NotFoundError('receipt of donation', donationId);
    }
    return new StreamableFile(this.encryption.decrypt(receipt.encryptedPdf), {
      type: 'application/pdf',
      disposition: `inline; filename="donation-receipt-${receipt.receiptNo}.pdf"`,
    });
  }

  private async allocateReceiptNo(manager: EntityManager, issuedDate: string): Promise<string> {
    const { year, issuedCount } = await queryRow<ReceiptCounterEntity>(
      manager,
      `INSERT INTO receipt_counters (year, "issuedCount") VALUES (extract(year FROM $1::date), 1)
       ON CONFLICT (year) DO UPDATE SET "issuedCount" = receipt_counters."issuedCount" + 1
       RETURNING *`,
      [issuedDate],
    );
    return `${year}-${String(issuedCount).padStart(SERIAL_DIGIT_COUNT, '0')}`;
  }

  private async deleteExpiredReceipts(): Promise<void> {
    await queryRows(
      this.dataSource.manager,
      'DELETE FROM donation_receipts WHERE "issuedAt" <= $1::timestamptz - $2::interval',
      [this.clock.now(), RETENTION_INTERVAL],
    );
  }
}
