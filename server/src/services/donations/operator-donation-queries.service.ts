import type {
  OperatorDonation,
  OperatorDonationDetail,
  OperatorDonationQuery,
} from '@holgabun/contracts/donations/donations';
import type { Page } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { EncryptionService } from '../../platform/crypto/encryption.service.ts';
import {
  decodeNewestFirstCursor,
  mapPage,
  toNewestFirstPage,
} from '../../platform/database/pagination.ts';
import { queryRows } from '../../platform/database/sql.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { toDonationFields, toDonationHistory } from './donation-responses.ts';
import { AWAITING_VALUATION_SQL } from './donation-sources.ts';
import type { DonationEntity } from './donation.entity.ts';

interface DonationRow extends DonationEntity {
  displayName: string | null;
  donorPhone: string | null;
  hasTaxId: boolean;
}

const SELECT_DONATIONS_SQL = `
  SELECT donation.*, donor."displayName", donor.phone AS "donorPhone",
    donor."encryptedTaxId" IS NOT NULL AS "hasTaxId"
  FROM donations donation
  LEFT JOIN users donor ON donor.id = donation."userId" AND donor."deletionRequestedAt" IS NULL`;

@Injectable()
export class OperatorDonationQueriesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly encryption: EncryptionService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async listDonations({
    status,
    userId,
    cursor,
    limit,
  }: OperatorDonationQuery): Promise<Page<OperatorDonation>> {
    const rows = await queryRows<DonationRow>(
      this.dataSource.manager,
      `${SELECT_DONATIONS_SQL}
       WHERE ($1::text IS NULL OR CASE $1
           WHEN 'awaiting_valuation' THEN ${AWAITING_VALUATION_SQL} ELSE status = $1 END)
         AND ($5::uuid IS NULL OR donation."userId" = $5)
         AND (donation."createdAt", donation.id) < ($2, $3)
       ORDER BY donation."createdAt" DESC, donation.id DESC LIMIT $4`,
      [status, ...decodeNewestFirstCursor(cursor), limit + 1, userId],
    );
    return mapPage(toNewestFirstPage(rows, limit), (row) => this.toOperatorDonation(row));
  }

  async getDonation(manager: EntityManager, id: string): Promise<OperatorDonationDetail> {
    const [row] = await queryRows<DonationRow>(
      manager,
      `${SELECT_DONATIONS_SQL} WHERE donation.id = $1`,
      [id],
    );
    if (!row) {
      throw new NotFoundError('donation', id);
    }
    const history = toDonationHistory(await this.statusHistory.listChanges(manager, id));
    return { ...this.toOperatorDonation(row), history };
  }

  private toOperatorDonation({
    displayName,
    donorPhone,
    hasTaxId,
    ...donation
  }: DonationRow): OperatorDonation {
    const { encryptedDonorName } = donation;
    const isDonorDeleted = displayName === null;
    const legalName = this.encryption.decryptText(encryptedDonorName);
    const donorName = isDonorDeleted ? null : (legalName ?? displayName);
    return { ...toDonationFields(donation), donorName, donorPhone, hasTaxId };
  }
}
