import type { CodeDelivery } from '@holgabun/contracts/identity/auth';
import {
  isOfPartnerAge,
  MIN_PARTNER_AGE,
  PARTNER_STATUS_TRANSITIONS,
} from '@holgabun/contracts/partners/partner-rules';
import type {
  Partner,
  PartnerAccount,
  PartnerApplication,
  PartnerCoverage,
} from '@holgabun/contracts/partners/partners';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { EncryptionService } from '../../platform/crypto/encryption.service.ts';
import { lockAccountChanges } from '../../platform/database/account-changes-lock.ts';
import { FieldRuleError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { OneTimeCodesService } from '../../identity/one-time-codes/one-time-codes.service.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../platform/status-history/status-history.service.ts';
import { assertTransition } from '../../platform/status-history/transitions.ts';
import { lockUnsuspendedUser } from '../../identity/users/active-user-lock.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { assertBusinessNoUnused } from './business-number-check.ts';
import { PartnerEntity } from './partner.entity.ts';
import { PartnerDocumentsService } from './partner-documents.service.ts';
import { toPartner } from './partner-responses.ts';
import { PartnerStatusService } from './partner-status.service.ts';
import { PartnersService } from './partners.service.ts';

/** What a user does to become a partner and to keep their own partner record. */
@Injectable()
export class PartnerApplicationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly documents: PartnerDocumentsService,
    private readonly encryption: EncryptionService,
    private readonly oneTimeCodes: OneTimeCodesService,
    private readonly partners: PartnersService,
    private readonly partnerStatus: PartnerStatusService,
    private readonly statusHistory: StatusHistoryService,
    private readonly users: UsersService,
  ) {}

  async getAccount(userId: string): Promise<PartnerAccount> {
    const partner = await this.partners.findPartner(this.dataSource.manager, userId);
    return { partner: partner && toPartner(partner) };
  }

  async sendIdentityCode(userId: string, ip: string): Promise<CodeDelivery> {
    const { phone, language } = await this.users.getUser(this.dataSource.manager, userId);
    return this.oneTimeCodes.sendCode({ phone, purpose: 'partner_identity' }, ip, language);
  }

  async submitApplication(
    userId: string,
    applicationId: string,
    application: PartnerApplication,
  ): Promise<Partner> {
    const { code, ...details } = application;
    const partner = await createIdempotentRecord(
      async () => {
        await this.assertSubmittable(userId, application);
        await this.verifyIdentity(userId, code);
        return this.dataSource.transaction((manager) =>
          this.saveApplication(manager, userId, applicationId, details),
        );
      },
      () => this.dataSource.manager.findOneBy(PartnerEntity, { userId, applicationId }),
    );
    return toPartner(partner);
  }

  async updateCoverage(userId: string, coverage: PartnerCoverage): Promise<Partner> {
    const { manager } = this.dataSource;
    const partner = await this.partners.getApprovedPartner(manager, userId);
    await manager.update(PartnerEntity, partner.id, coverage);
    return toPartner({ ...partner, ...coverage });
  }

  /** Runs before the SMS code is used up, so that a refused applicant needs no new one. */
  private async assertSubmittable(userId: string, application: PartnerApplication): Promise<void> {
    const { manager } = this.dataSource;
    const today = getSeoulDate(this.clock.now());
    if (application.birthDate >= today) {
      throw new FieldRuleError('birthDate', 'INVALID_DATE', 'birthDate must be in the past');
    }
    if (!isOfPartnerAge(application.birthDate, today)) {
      throw new FieldRuleError(
        'birthDate',
        'PARTNER_UNDERAGE',
        `birthDate must be at least ${MIN_PARTNER_AGE} years ago`,
      );
    }
    await assertBusinessNoUnused(manager, userId, application.businessNo);
    const partner = await this.partners.findPartner(manager, userId);
    if (partner) {
      assertTransition(PARTNER_STATUS_TRANSITIONS, partner.status, 'pending');
    }
    await this.documents.assertDocumentsAvailable(manager, userId, application);
  }

  private async verifyIdentity(userId: string, code: string): Promise<void> {
    const { phone } = await this.users.getUser(this.dataSource.manager, userId);
    await this.oneTimeCodes.verifyCode({ phone, purpose: 'partner_identity' }, code);
  }

  /** A rejected partner's new application replaces the earlier one and resets the operator's checks. */
  async saveApplication(
    manager: EntityManager,
    userId: string,
    applicationId: string,
    application: Omit<PartnerApplication, 'code'>,
  ): Promise<PartnerEntity> {
    const { birthDate, idPhotoId, recordConsentId, ...businessDetails } = application;
    const values = {
      ...businessDetails,
      applicationId,
      encryptedBirthDate: this.encryption.encrypt(birthDate),
      verification: { phone: true, idDoc: false, record: false },
      recordCheckDate: null,
      createdAt: this.clock.now(),
    };
    const actor: Actor = { type: 'partner', id: userId };
    await lockAccountChanges(manager);
    await lockUnsuspendedUser(manager, userId);
    const existingPartner = await this.partnerStatus.lockPartner(manager, { userId });
    if (existingPartner) {
      await this.partnerStatus.applyStatusChange(manager, existingPartner, {
        status: 'pending',
        actor,
      });
      await manager.update(PartnerEntity, existingPartner.id, values);
    } else {
      await manager.insert(PartnerEntity, {
        ...values,
        id: applicationId,
        userId,
        status: 'pending',
      });
      await this.statusHistory.recordChange(manager, [applicationId], { status: 'pending', actor });
    }
    const partner = await manager.findOneByOrFail(PartnerEntity, { userId });
    await this.documents.attachDocuments(manager, partner, { idPhotoId, recordConsentId });
    return partner;
  }
}
