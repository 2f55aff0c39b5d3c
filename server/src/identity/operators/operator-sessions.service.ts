import { addDuration, HOUR_MS } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, LessThanOrEqual } from 'typeorm';
import { AuditLogService } from '../audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { generateToken, hashToken } from '../../platform/crypto/tokens.ts';
import { OperatorSessionEntity } from './operator-session.entity.ts';
import { OperatorEntity } from './operator.entity.ts';

const SESSION_LIFETIME_MS = 12 * HOUR_MS;

@Injectable()
export class OperatorSessionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
  ) {}

  /** Returns the value for the cookie. */
  async createSession(operatorId: string): Promise<string> {
    const token = generateToken();
    const now = this.clock.now();
    await this.dataSource.transaction(async (manager) => {
      await manager.delete(OperatorSessionEntity, { operatorId, expiresAt: LessThanOrEqual(now) });
      await manager.insert(OperatorSessionEntity, {
        tokenHash: hashToken(token),
        operatorId,
        expiresAt: addDuration(now, SESSION_LIFETIME_MS),
      });
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'sign_in',
        targetType: 'operator',
        targetId: operatorId,
      });
    });
    return token;
  }

  /** Reads the account on every call, so that a change of its role applies to open sessions. */
  findOperator(token: string): Promise<OperatorEntity | null> {
    return this.dataSource
      .createQueryBuilder(OperatorEntity, 'operator')
      .innerJoin(OperatorSessionEntity, 'session', 'session.operatorId = operator.id')
      .where({ isEnabled: true })
      .andWhere('session.tokenHash = :tokenHash', { tokenHash: hashToken(token) })
      .andWhere('session.expiresAt > :now', { now: this.clock.now() })
      .getOne();
  }

  async deleteSession(token: string): Promise<void> {
    await this.dataSource.manager.delete(OperatorSessionEntity, { tokenHash: hashToken(token) });
  }

  async deleteOperatorSessions(manager: EntityManager, operatorId: string): Promise<void> {
    await manager.delete(OperatorSessionEntity, { operatorId });
  }
}
