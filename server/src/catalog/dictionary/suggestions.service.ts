import {
  type CreateSuggestionRequest,
  MAX_DAILY_SUGGESTION_COUNT,
  type Suggestion,
  type SuggestionQuery,
} from '@holgabun/contracts/catalog/dictionary-suggestions';
import type { Page } from '@holgabun/contracts/common/pagination';
import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, MoreThan } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { acquireAdvisoryLock, lockRecord } from '../../platform/database/locks.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { ApiError, NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { toSuggestion } from './dictionary-responses.ts';
import {
  DictionarySuggestionEntity,
  SUGGESTION_LIFECYCLE,
} from './dictionary-suggestion.entity.ts';
import { EntryEditorService } from './entry-editor.service.ts';

type Decision = Pick<Suggestion, 'status' | 'entryId'>;

@Injectable()
export class SuggestionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly entryEditor: EntryEditorService,
    private readonly notifications: NotificationsService,
    private readonly auditLog: AuditLogService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async createSuggestion(
    userId: string,
    id: string,
    request: CreateSuggestionRequest,
  ): Promise<Suggestion> {
    const { manager } = this.dataSource;
    const suggestion = await createIdempotentRecord(
      () => this.insertSuggestion(userId, id, request),
      () => manager.findOneBy(DictionarySuggestionEntity, { id, userId }),
    );
    return toSuggestion(suggestion);
  }

  async listSuggestions({ status, ...query }: SuggestionQuery): Promise<Page<Suggestion>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(DictionarySuggestionEntity, 'suggestion')
      .where(status ? { status } : {});
    return mapPage(await findNewestFirstPage(queryBuilder, query), toSuggestion);
  }

  async getSuggestion(id: string): Promise<Suggestion> {
    const suggestion = await this.dataSource.manager.findOneBy(DictionarySuggestionEntity, { id });
    if (!suggestion) {
      throw new NotFoundError('dictionary suggestion', id);
    }
    return toSuggestion(suggestion);
  }

  acceptSuggestion(operatorId: string, id: string, entryId: string): Promise<Suggestion> {
    return this.dataSource.transaction(async (manager) => {
      const entry = await this.entryEditor.getEntry(manager, entryId);
      const decision: Decision = { status: 'accepted', entryId };
      const suggestion = await this.recordDecision(manager, operatorId, id, decision);
      await this.notifications.notifyUsers(manager, [
        {
          userId: suggestion.userId,
          type: 'dictionary_suggestion_accepted',
          recordType: 'dictionary_entry',
          recordId: entryId,
          params: { itemName: entry.name },
        },
      ]);
      return toSuggestion(suggestion);
    });
  }

  dismissSuggestion(operatorId: string, id: string): Promise<Suggestion> {
    return this.dataSource.transaction(async (manager) => {
      const decision: Decision = { status: 'dismissed', entryId: null };
      return toSuggestion(await this.recordDecision(manager, operatorId, id, decision));
    });
  }

  private insertSuggestion(
    userId: string,
    id: string,
    request: CreateSuggestionRequest,
  ): Promise<DictionarySuggestionEntity> {
    return this.dataSource.transaction(async (manager) => {
      // The lock keeps concurrent requests of one user from passing the limit together.
      await acquireAdvisoryLock(manager, `dictionary_suggestions ${userId}`);
      const createdAt = this.clock.now();
      const recentCount = await manager.countBy(DictionarySuggestionEntity, {
        userId,
        createdAt: MoreThan(addDuration(createdAt, -DAY_MS)),
      });
      if (recentCount >= MAX_DAILY_SUGGESTION_COUNT) {
        throw new ApiError(
          'SUGGESTION_LIMIT_REACHED',
          `a user may send at most ${MAX_DAILY_SUGGESTION_COUNT} suggestions in 24 hours`,
          { params: { limit: MAX_DAILY_SUGGESTION_COUNT } },
        );
      }
      const suggestion: DictionarySuggestionEntity = {
        ...request,
        id,
        userId,
        status: 'pending',
        entryId: null,
        createdAt,
      };
      await manager.insert(DictionarySuggestionEntity, suggestion);
      return suggestion;
    });
  }

  private async recordDecision(
    manager: EntityManager,
    operatorId: string,
    id: string,
    { status, entryId }: Decision,
  ): Promise<DictionarySuggestionEntity> {
    const suggestion = await lockRecord(
      manager,
      DictionarySuggestionEntity,
      { id },
      'dictionary suggestion',
    );
    await this.statusHistory.changeStatus(manager, SUGGESTION_LIFECYCLE, [suggestion], {
      status,
      actor: { type: 'operator', id: operatorId },
      fields: { entryId },
    });
    await this.auditLog.recordAction(manager, {
      operatorId,
      action: status === 'accepted' ? 'approve' : 'dismiss',
      targetType: 'dictionary_suggestion',
      targetId: id,
    });
    return suggestion;
  }
}
