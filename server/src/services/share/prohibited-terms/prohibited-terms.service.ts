import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import type { ProhibitedTerm } from '@holgabun/contracts/share/prohibited-terms';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { lockRecord } from '../../../platform/database/locks.ts';
import { findNewestFirstPage, mapPage } from '../../../platform/database/pagination.ts';
import { isUniqueViolation } from '../../../platform/database/sql.ts';
import { ApiError, FieldRuleError } from '../../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../../platform/http/idempotency.ts';
import { ProhibitedTermEntity } from './prohibited-term.entity.ts';
import { containsTerm } from './term-matching.ts';

function toProhibitedTerm({ id, term, createdAt }: ProhibitedTermEntity): ProhibitedTerm {
  return { id, term, createdAt: createdAt.toISOString() };
}

/** The operators' list of terms that a post may not contain. */
@Injectable()
export class ProhibitedTermsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly auditLog: AuditLogService,
    private readonly clock: Clock,
  ) {}

  /** Throws an error that names the first prohibited term in any of `texts`. */
  async assertTextsAllowed(manager: EntityManager, texts: string[]): Promise<void> {
    const candidates = await manager
      .createQueryBuilder(ProhibitedTermEntity, 'term')
      .where('strpos(:text, term.normalizedTerm) > 0', { text: texts.map(normalizeName).join(' ') })
      .getMany();
    const match = candidates.find(({ normalizedTerm }) =>
      texts.some((text) => containsTerm(text, normalizedTerm)),
    );
    if (match) {
      const { term } = match;
      throw new ApiError('PROHIBITED_TERM', `title and description must not contain "${term}"`, {
        params: { term },
      });
    }
  }

  async listTerms(query: PageQuery): Promise<Page<ProhibitedTerm>> {
    const queryBuilder = this.dataSource.createQueryBuilder(ProhibitedTermEntity, 'term');
    return mapPage(await findNewestFirstPage(queryBuilder, query), toProhibitedTerm);
  }

  async createTerm(operatorId: string, id: string, term: string): Promise<ProhibitedTerm> {
    const prohibitedTerm = await createIdempotentRecord(
      () =>
        this.dataSource.transaction((manager) => this.insertTerm(manager, operatorId, id, term)),
      () => this.dataSource.manager.findOneBy(ProhibitedTermEntity, { id }),
    );
    return toProhibitedTerm(prohibitedTerm);
  }

  deleteTerm(operatorId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const { term } = await lockRecord(manager, ProhibitedTermEntity, { id }, 'prohibited term');
      await manager.delete(ProhibitedTermEntity, id);
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'delete',
        targetType: 'prohibited_term',
        targetId: id,
        details: { term },
      });
    });
  }

  private async insertTerm(
    manager: EntityManager,
    operatorId: string,
    id: string,
    term: string,
  ): Promise<ProhibitedTermEntity> {
    const prohibitedTerm = {
      id,
      term,
      normalizedTerm: normalizeName(term),
      createdAt: this.clock.now(),
    };
    try {
      await manager.insert(ProhibitedTermEntity, prohibitedTerm);
    } catch (error) {
      throw isUniqueViolation(error)
        ? new FieldRuleError('term', 'ALREADY_EXISTS', `term "${term}" is already prohibited`)
        : error;
    }
    await this.auditLog.recordAction(manager, {
      operatorId,
      action: 'create',
      targetType: 'prohibited_term',
      targetId: id,
      details: { term },
    });
    return prohibitedTerm;
  }
}
