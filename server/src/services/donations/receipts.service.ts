import { randomUUID } from 'node:crypto';
import type { Page } from '@holgabun/contracts/common/pagination';
import {
  addDuration,
  DAY_MS,
  getSeoulDate,
  MINUTE_MS,
  toSeoulInstant,
} from '@holgabun/contracts/common/seoul-time';
import { calculateValuationTotal } from '@holgabun/contracts/donations/donation-rules';
import {
  type IssuedReceipt,
  type IssuedReceiptQuery,
  issuedReceiptSchema,
} from '@holgabun/contracts/donations/donations';
import { Injectable, type OnModuleInit, StreamableFile } from '@nestjs/common';
import {
  And,
  DataSource,
  type EntityManager,
  IsNull,
  LessThan,
  LessThanOrEqual,
  MoreThanOrEqual,
} from 'typeorm';
import { z } from 'zod';
import { Clock } from '../../platform/clock.ts';
import { EncryptionService } from '../../platform/crypto/encryption.service.ts';
import { type SignedUrlQuery, UrlSigner } from '../../platform/crypto/url-signer.service.ts';
import { decodeCursor, mapPage, toPage } from '../../platform/database/pagination.ts';
import { InvalidStatusError, NotFoundError } from '../../platform/http/api-error.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { incrementReceiptCounter } from './donation-queries.ts';
import { DonationReceiptEntity } from './donation-receipt.entity.ts';
import { toIssuedReceipt } from './donation-responses.ts';
import type { ReceiptContent } from './receipt-form.ts';
import { renderReceiptPdf } from './receipt-pdf.ts';
import { addVoidStamp } from './void-stamp.ts';

const LINK_LIFETIME_MS = 5 * MINUTE_MS;
const RETENTION_YEAR_COUNT = 5;
const SERIAL_DIGIT_COUNT = 6;

const receiptCursorSchema = z.tuple([z.string().regex(/^\d+-\d+$/)]);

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
    donationId: string,
    content: Omit<ReceiptContent, 'receiptNo' | 'issuedDate'>,
  ): Promise<string> {
    const issuedAt = this.clock.now();
    const issuedDate = getSeoulDate(issuedAt);
    const receiptNo = await this.allocateReceiptNo(manager, issuedDate);
    const pdf = await renderReceiptPdf({ ...content, receiptNo, issuedDate });
    await manager.insert(DonationReceiptEntity, {
      id: randomUUID(),
      donationId,
      amountKrw: calculateValuationTotal(content.items),
      receiptNo,
      encryptedPdf: this.encryption.encrypt(pdf),
      issuedAt,
    });
    return receiptNo;
  }

  /** A voided receipt keeps its serial number and stays in the register. */
  async voidReceipt(manager: EntityManager, receiptNo: string, voidReason: string): Promise<void> {
    const { affected } = await manager.update(
      DonationReceiptEntity,
      { receiptNo, voidedAt: IsNull() },
      { voidedAt: this.clock.now(), voidReason },
    );
    if (!affected) {
      throw new InvalidStatusError(`receipt ${receiptNo} is already void`);
    }
  }

  /** Highest serial number first. */
  async listReceipts({
    receiptNo,
    issuedDate,
    cursor,
    limit,
  }: IssuedReceiptQuery): Promise<Page<IssuedReceipt>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(DonationReceiptEntity, 'receipt')
      .select(issuedReceiptSchema.keyof().options.map((field) => `receipt.${field}`))
      .orderBy('receipt.receiptNo', 'DESC')
      .limit(limit + 1);
    if (receiptNo) {
      queryBuilder.andWhere({ receiptNo });
    }
    if (issuedDate) {
      const startAt = toSeoulInstant(issuedDate);
      queryBuilder.andWhere({
        issuedAt: And(MoreThanOrEqual(startAt), LessThan(addDuration(startAt, DAY_MS))),
      });
    }
    if (cursor) {
      const [lastReceiptNo] = decodeCursor(cursor, receiptCursorSchema);
      queryBuilder.andWhere({ receiptNo: LessThan(lastReceiptNo) });
    }
    const page = toPage(await queryBuilder.getMany(), limit, (receipt) => [receipt.receiptNo]);
    return mapPage(page, toIssuedReceipt);
  }

  signReceiptUrl(donationId: string): string {
    const expiresAt = addDuration(this.clock.now(), LINK_LIFETIME_MS);
    return this.urlSigner.signPath(getReceiptPath(donationId), expiresAt);
  }

  async readSignedReceipt(donationId: string, query: SignedUrlQuery): Promise<StreamableFile> {
    this.urlSigner.verifyPath(getReceiptPath(donationId), query);
    return this.decryptReceipt(await this.getValidReceipt(this.dataSource.manager, donationId));
  }

  async getReceipt(manager: EntityManager, id: string): Promise<DonationReceiptEntity> {
    const receipt = await manager.findOneBy(DonationReceiptEntity, { id });
    if (!receipt) {
      throw new NotFoundError('donation receipt', id);
    }
    return receipt;
  }

  async getValidReceipt(
    manager: EntityManager,
    donationId: string,
  ): Promise<DonationReceiptEntity> {
    const receipt = await manager.findOneBy(DonationReceiptEntity, {
      donationId,
      voidedAt: IsNull(),
    });
    if (!receipt) {
      throw new NotFoundError('receipt of donation', donationId);
    }
    return receipt;
  }

  /** The stored file never changes, so a voided receipt is stamped on each read. */
  async decryptReceipt({
    receiptNo,
    encryptedPdf,
    voidedAt,
  }: DonationReceiptEntity): Promise<StreamableFile> {
    const issuedPdf = this.encryption.decrypt(encryptedPdf);
    const pdf = voidedAt ? await addVoidStamp(issuedPdf, getSeoulDate(voidedAt)) : issuedPdf;
    return new StreamableFile(pdf, {
      type: 'application/pdf',
      disposition: `inline; filename="donation-receipt-${receiptNo}${voidedAt ? '-void' : ''}.pdf"`,
    });
  }

  private async allocateReceiptNo(manager: EntityManager, issuedDate: string): Promise<string> {
    const { year, issuedCount } = await incrementReceiptCounter(
      manager,
      Number(issuedDate.slice(0, 4)),
    );
    return `${year}-${String(issuedCount).padStart(SERIAL_DIGIT_COUNT, '0')}`;
  }

  private async deleteExpiredReceipts(): Promise<void> {
    const cutoff = new Date(this.clock.now());
    cutoff.setUTCFullYear(cutoff.getUTCFullYear() - RETENTION_YEAR_COUNT);
    await this.dataSource.manager.delete(DonationReceiptEntity, {
      issuedAt: LessThanOrEqual(cutoff),
    });
  }
}
