import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import type {
  CreateDonationRequest,
  Donation,
  DonationDetail,
  DonationYearTotal,
  ReceiptLink,
  ReceiptName,
  ReceiptRequest,
} from '@holgabun/contracts/donations/donations';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { getPickupDateRange } from '@holgabun/contracts/common/pickup-dates';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AddressesService } from '../../catalog/addresses/addresses.service.ts';
import { lockUnsuspendedUser } from '../../identity/users/active-user-lock.ts';
import { Clock } from '../../platform/clock.ts';
import { EncryptionService } from '../../platform/crypto/encryption.service.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { ApiError, InvalidStatusError, NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { QuotasService } from '../../platform/quotas/quotas.service.ts';
import { assertPickupDate } from '../pickup-dates.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { listYearTotals } from './donation-queries.ts';
import { DonationStatusService } from './donation-status.service.ts';
import { DonationEntity } from './donation.entity.ts';
import { toDonationFields, toDonationHistory } from './donation-responses.ts';
import { ReceiptsService } from './receipts.service.ts';

export interface NewDonation extends CreateDonationRequest {
  id: string;
  userId: string;
  address: AddressSnapshot;
}

@Injectable()
export class DonationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly addresses: AddressesService,
    private readonly donationStatus: DonationStatusService,
    private readonly encryption: EncryptionService,
    private readonly quotas: QuotasService,
    private readonly receipts: ReceiptsService,
    private readonly statusHistory: StatusHistoryService,
    private readonly users: UsersService,
  ) {}

  async createDonation(
    userId: string,
    id: string,
    request: CreateDonationRequest,
  ): Promise<DonationDetail> {
    const donation = await createIdempotentRecord(
      () =>
        this.dataSource.transaction(async (manager) => {
          await lockUnsuspendedUser(manager, userId);
          const address = await this.addresses.getAddressSnapshot(
            manager,
            userId,
            request.addressId,
          );
          return this.insertDonation(manager, {
            ...request,
            id,
            userId,
            address,
          });
        }),
      () => this.dataSource.manager.findOneBy(DonationEntity, { id, userId }),
    );
    return this.buildDetail(donation);
  }

  async getDonation(userId: string, id: string): Promise<DonationDetail> {
    const donation = await this.getOwnDonation(userId, id);
    return this.buildDetail(donation);
  }

  async listDonations(userId: string, query: PageQuery): Promise<Page<Donation>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(DonationEntity, 'donation')
      .where({ userId });
    const page = await findNewestFirstPage(queryBuilder, query);
    return mapPage(page, (donation) => this.toDonation(donation));
  }

  async listYearTotals(userId: string): Promise<Page<DonationYearTotal>> {
    const items = await listYearTotals(this.dataSource.manager, userId);
    return { items, nextCursor: null };
  }

  async getReceiptLink(userId: string, id: string): Promise<ReceiptLink> {
    const { receiptUrl } = await this.getDonation(userId, id);
    if (!receiptUrl) {
      throw new NotFoundError('receipt of donation', id);
    }
    return { receiptUrl };
  }

  async getReceiptName(userId: string, id: string): Promise<ReceiptName> {
    const { encryptedDonorName } = await this.getOwnDonation(userId, id);
    const { displayName } = await this.users.getUser(this.dataSource.manager, userId);
    return { donorName: this.encryption.decryptText(encryptedDonorName) ?? displayName };
  }

  async requestReceipt(
    userId: string,
    id: string,
    { donorName }: ReceiptRequest,
  ): Promise<DonationDetail> {
    await this.dataSource.transaction(async (manager) => {
      const { status } = await this.donationStatus.lockDonation(manager, { id, userId });
      if (status !== 'booked' && status !== 'collected') {
        throw new InvalidStatusError(`a receipt cannot be requested for a ${status} donation`);
      }
      await this.assertTaxId(manager, userId);
      await manager.update(DonationEntity, id, {
        isReceiptRequested: true,
        encryptedDonorName: this.encryption.encrypt(donorName),
      });
    });
    return this.getDonation(userId, id);
  }

  async cancelDonation(userId: string, id: string): Promise<DonationDetail> {
    await this.dataSource.transaction(async (manager) => {
      const donation = await this.donationStatus.lockDonation(manager, { id, userId });
      await this.donationStatus.cancelDonation(manager, donation, { type: 'resident', id: userId });
    });
    return this.getDonation(userId, id);
  }

  async rescheduleDonation(
    userId: string,
    id: string,
    pickupDate: string,
  ): Promise<DonationDetail> {
    await this.dataSource.transaction(async (manager) => {
      const donation = await this.donationStatus.lockDonation(manager, { id, userId });
      await this.donationStatus.rescheduleDonation(manager, donation, pickupDate, {
        type: 'resident',
        id: userId,
      });
    });
    return this.getDonation(userId, id);
  }

  /** The caller has called `lockUnsuspendedUser`. It sends no SMS. */
  async insertDonation(
    manager: EntityManager,
    { donorName, ...request }: NewDonation,
  ): Promise<DonationEntity> {
    const { id, userId } = request;
    const now = this.clock.now();
    await this.quotas.consumeQuota(manager, userId, 'donation', () =>
      manager.countBy(DonationEntity, { userId, status: 'booked' }),
    );
    assertPickupDate('pickupDate', request.pickupDate, getPickupDateRange(now));
    if (request.isReceiptRequested) {
      await this.assertTaxId(manager, userId);
    }
    const donation: DonationEntity = {
      ...request,
      encryptedDonorName:
        request.isReceiptRequested && donorName ? this.encryption.encrypt(donorName) : null,
      status: 'booked',
      collectedDate: null,
      items: [],
      amountKrw: null,
      receiptNo: null,
      createdAt: now,
    };
    await manager.insert(DonationEntity, donation);
    await this.statusHistory.recordChange(manager, [id], {
      status: 'booked',
      actor: { type: 'resident', id: userId },
    });
    return donation;
  }

  private async getOwnDonation(userId: string, id: string): Promise<DonationEntity> {
    const donation = await this.dataSource.manager.findOneBy(DonationEntity, { id, userId });
    if (!donation) {
      throw new NotFoundError('donation', id);
    }
    return donation;
  }

  private async assertTaxId(manager: EntityManager, userId: string): Promise<void> {
    const { taxId } = await this.users.getUser(manager, userId);
    if (!taxId) {
      throw new ApiError('TAX_ID_REQUIRED', 'a receipt needs the taxId of the user');
    }
  }

  private async buildDetail(donation: DonationEntity): Promise<DonationDetail> {
    const history = toDonationHistory(
      await this.statusHistory.listChanges(this.dataSource.manager, donation.id),
    );
    return { ...this.toDonation(donation), history };
  }

  private toDonation(donation: DonationEntity): Donation {
    const receiptUrl = donation.receiptNo && this.receipts.signReceiptUrl(donation.id);
    return { ...toDonationFields(donation), receiptUrl };
  }
}
