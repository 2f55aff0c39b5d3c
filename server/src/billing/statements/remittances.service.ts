import type { CreateRemittanceRequest, Remittance } from '@holgabun/contracts/billing/statements';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { acquireAdvisoryLock, lockRecord } from '../../platform/database/locks.ts';
import { ApiError, FieldRuleError, InvalidStatusError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { RemittanceEntity, toRemittance } from './remittance.entity.ts';
import { StatementsService } from './statements.service.ts';

@Injectable()
export class RemittancesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly statements: StatementsService,
  ) {}

  async createRemittance(
    operatorId: string,
    id: string,
    request: CreateRemittanceRequest,
  ): Promise<Remittance> {
    const remittance = await createIdempotentRecord(
      () => this.insertRemittance(operatorId, id, request),
      () => this.dataSource.manager.findOneBy(RemittanceEntity, { id }),
    );
    return toRemittance(remittance);
  }

  voidRemittance(operatorId: string, id: string, voidReason: string): Promise<Remittance> {
    return this.dataSource.transaction(async (manager) => {
      const remittance = await lockRecord(manager, RemittanceEntity, { id }, 'remittance');
      if (remittance.voidReason !== null) {
        throw new InvalidStatusError(`remittance ${id} is already void`);
      }
      await manager.update(RemittanceEntity, id, { voidReason });
      await this.recordAction(manager, operatorId, 'cancel', remittance);
      return toRemittance({ ...remittance, voidReason });
    });
  }

  private async insertRemittance(
    operatorId: string,
    id: string,
    request: CreateRemittanceRequest,
  ): Promise<RemittanceEntity> {
    const { districtCode, month, date, note } = request;
    const { isClosed, owedKrw } = await this.statements.getStatement(districtCode, month);
    if (!isClosed) {
      throw new InvalidStatusError(`month ${month} has not ended`);
    }
    const createdAt = this.clock.now();
    if (date < `${month}-01` || date > getSeoulDate(createdAt)) {
      throw new FieldRuleError(
        'date',
        'INVALID_DATE',
        `date must be between ${month}-01 and today, received ${date}`,
      );
    }
    return this.dataSource.transaction(async (manager) => {
      await acquireAdvisoryLock(manager, `remittances:${districtCode}:${month}`);
      await this.assertOutstanding(manager, request, owedKrw);
      const amountKrw = Math.sign(owedKrw) * request.amountKrw;
      const remittance = {
        id,
        districtCode,
        month,
        amountKrw,
        date,
        note,
        voidReason: null,
        createdAt,
      };
      await manager.insert(RemittanceEntity, remittance);
      await this.recordAction(manager, operatorId, 'create', remittance);
      return remittance;
    });
  }

  private async assertOutstanding(
    manager: EntityManager,
    { districtCode, month, amountKrw, previousRemittedKrw }: CreateRemittanceRequest,
    owedKrw: number,
  ): Promise<void> {
    const remittedKrw =
      (await manager.sum(RemittanceEntity, 'amountKrw', {
        districtCode,
        month,
        voidReason: IsNull(),
      })) ?? 0;
    if (previousRemittedKrw !== remittedKrw) {
      throw new ApiError(
        'STALE_WRITE',
        `previousRemittedKrw must be ${remittedKrw}, received ${previousRemittedKrw}`,
      );
    }
    const outstandingKrw = Math.abs(owedKrw - remittedKrw);
    if (amountKrw > outstandingKrw) {
      const message = `amountKrw must be at most ${outstandingKrw}, received ${amountKrw}`;
      throw new FieldRuleError('amountKrw', 'TOO_LARGE', message, outstandingKrw);
    }
  }

  private recordAction(
    manager: EntityManager,
    operatorId: string,
    action: 'create' | 'cancel',
    { id, districtCode, month, amountKrw }: RemittanceEntity,
  ): Promise<void> {
    return this.auditLog.recordAction(manager, {
      operatorId,
      action,
      targetType: 'remittance',
      targetId: id,
      details: { districtCode, month, amountKrw },
    });
  }
}
