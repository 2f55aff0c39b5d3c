import type { AuditAction } from '@holgabun/contracts/identity/audit-log';
import { removeSeparators } from '@holgabun/contracts/common/fields';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import {
  getCheckFields,
  type OperatorPartnerDetail,
  type OperatorPartnerQuery,
  type RecordChecksRequest,
} from '@holgabun/contracts/partners/operator-partners';
import type { Page } from '@holgabun/contracts/common/pagination';
import {
  hasPassedAllChecks,
  MAX_RECORD_CHECK_AGE_DAYS,
  type PartnerStatus,
} from '@holgabun/contracts/partners/partner-rules';
import type { Partner } from '@holgabun/contracts/partners/partners';
import { addCalendarDays, getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull, Not } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { EncryptionService } from '../../platform/crypto/encryption.service.ts';
import { lockAccountChanges } from '../../platform/database/account-changes-lock.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { assertExpectedFields } from '../../platform/database/stale-write.ts';
import {
  FieldRuleError,
  InvalidStatusError,
  NotFoundError,
} from '../../platform/http/api-error.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../platform/status-history/transitions.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { PartnerDocumentsService } from './partner-documents.service.ts';
import { toPartner } from './partner-responses.ts';
import { PartnerStatusService } from './partner-status.service.ts';
import { PartnerEntity } from './partner.entity.ts';

type DecisionAction = Extract<AuditAction, 'approve' | 'reject' | 'suspend' | 'reinstate'>;

interface DecisionRule {
  from: PartnerStatus;
  to: PartnerStatus;
  notificationType: NotificationType;
}

const DECISION_RULES: Record<DecisionAction, DecisionRule> = {
  approve: { from: 'pending', to: 'approved', notificationType: 'partner_approved' },
  reject: { from: 'pending', to: 'rejected', notificationType: 'partner_rejected' },
  suspend: { from: 'approved', to: 'suspended', notificationType: 'partner_suspended' },
  reinstate: { from: 'suspended', to: 'approved', notificationType: 'partner_reinstated' },
};

function assertRecordCheckDate(recordCheckDate: string, today: string): void {
  const earliestDate = addCalendarDays(today, -MAX_RECORD_CHECK_AGE_DAYS);
  if (recordCheckDate < earliestDate || recordCheckDate > today) {
    const message = `recordCheckDate must be between ${earliestDate} and ${today}`;
    throw new FieldRuleError('recordCheckDate', 'INVALID_DATE', message);
  }
}

// The first condition uses an index of the name's characters. Trigrams would not serve a two-syllable word.
const NAME_MATCH_SQL = `(
  string_to_array(lower(partner.businessName), NULL) @> string_to_array(lower(:q), NULL)
  AND strpos(lower(partner.businessName), lower(:q)) > 0)`;

@Injectable()
export class OperatorPartnersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly documents: PartnerDocumentsService,
    private readonly encryption: EncryptionService,
    private readonly notifications: NotificationsService,
    private readonly partnerStatus: PartnerStatusService,
    private readonly realtime: RealtimeService,
    private readonly statusHistory: StatusHistoryService,
    private readonly users: UsersService,
  ) {}

  async listPartners({ cursor, limit, q, status }: OperatorPartnerQuery): Promise<Page<Partner>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(PartnerEntity, 'partner')
      .where({ isClosed: false });
    if (status === 'pending') {
      queryBuilder.andWhere([{ status }, { pendingChange: Not(IsNull()) }]);
    } else if (status) {
      queryBuilder.andWhere({ status });
    }
    if (q) {
      queryBuilder.andWhere(`(${NAME_MATCH_SQL} OR partner.businessNo = :businessNo)`, {
        q,
        businessNo: removeSeparators(q),
      });
    }
    return mapPage(await findNewestFirstPage(queryBuilder, { cursor, limit }), toPartner);
  }

  async getPartner(id: string): Promise<OperatorPartnerDetail> {
    const { manager } = this.dataSource;
    const partner = await manager.findOneBy(PartnerEntity, { id, isClosed: false });
    if (!partner) {
      throw new NotFoundError('partner', id);
    }
    const { phone } = await this.users.getUser(manager, partner.userId);
    return {
      ...toPartner(partner),
      phone,
      birthDate: this.encryption.decryptText(partner.encryptedBirthDate),
      documents: await this.documents.listDocuments(manager, id),
      history: await this.statusHistory.listChanges(manager, id),
    };
  }

  async recordChecks(
    operatorId: string,
    id: string,
    { expectedFields, ...changes }: RecordChecksRequest,
  ): Promise<OperatorPartnerDetail> {
    const today = getSeoulDate(this.clock.now());
    const { recordCheckDate = today, ...results } = changes;
    assertRecordCheckDate(recordCheckDate, today);
    await this.dataSource.transaction(async (manager) => {
      const partner = await this.lockPartner(manager, id);
      assertExpectedFields(getCheckFields(partner), changes, expectedFields);
      const verification = { ...partner.verification, ...results };
      if (partner.status === 'approved' && !hasPassedAllChecks(verification)) {
        throw new InvalidStatusError(`partner ${id} must be suspended before a check is revoked`);
      }
      await manager.update(PartnerEntity, id, {
        verification,
        recordCheckDate: results.record === undefined ? partner.recordCheckDate : recordCheckDate,
      });
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'verify',
        targetType: 'partner',
        targetId: id,
        details: results,
      });
      this.realtime.publishChange(manager, [partner.userId], {
        recordType: 'partner',
        recordId: id,
      });
    });
    return this.getPartner(id);
  }

  async applyDecision(
    operatorId: string,
    id: string,
    { action, reason }: { action: DecisionAction; reason?: string },
  ): Promise<OperatorPartnerDetail> {
    const { from, to, notificationType } = DECISION_RULES[action];
    await this.dataSource.transaction(async (manager) => {
      await lockAccountChanges(manager);
      const partner = await this.lockPartner(manager, id);
      assertStatus(partner.status, from);
      await this.partnerStatus.applyStatusChange(manager, partner, {
        status: to,
        actor: { type: 'operator', id: operatorId },
        reason,
      });
      await this.auditLog.recordAction(manager, {
        operatorId,
        action,
        targetType: 'partner',
        targetId: id,
      });
      await this.notifications.notifyUsers(manager, [
        { userId: partner.userId, type: notificationType, recordType: 'partner', recordId: id },
      ]);
    });
    return this.getPartner(id);
  }

  private async lockPartner(manager: EntityManager, id: string): Promise<PartnerEntity> {
    const partner = await this.partnerStatus.lockPartner(manager, { id, isClosed: false });
    if (!partner) {
      throw new NotFoundError('partner', id);
    }
    return partner;
  }
}
