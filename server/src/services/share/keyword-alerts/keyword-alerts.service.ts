import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { normalizeName, splitWords } from '@holgabun/contracts/search/normalization';
import {
  type CreateKeywordAlertRequest,
  type KeywordAlert,
  MAX_KEYWORD_ALERT_COUNT,
} from '@holgabun/contracts/share/keyword-alerts';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AddressesService } from '../../../catalog/addresses/addresses.service.ts';
import { lockActiveUser } from '../../../identity/users/active-user-lock.ts';
import { Clock } from '../../../platform/clock.ts';
import { acquireAdvisoryLock } from '../../../platform/database/locks.ts';
import { findNewestFirstPage, mapPage } from '../../../platform/database/pagination.ts';
import { ApiError, FieldRuleError, NotFoundError } from '../../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../../platform/http/idempotency.ts';
import { getCellId } from '../grid.ts';
import { KeywordAlertEntity } from './keyword-alert.entity.ts';

function toKeywordAlert({
  id,
  keyword,
  neighborhood,
  radiusKm,
  createdAt,
}: KeywordAlertEntity): KeywordAlert {
  return { id, keyword, neighborhood, radiusKm, createdAt: createdAt.toISOString() };
}

@Injectable()
export class KeywordAlertsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly addresses: AddressesService,
    private readonly clock: Clock,
  ) {}

  async listAlerts(userId: string, query: PageQuery): Promise<Page<KeywordAlert>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(KeywordAlertEntity, 'alert')
      .where({ userId });
    return mapPage(await findNewestFirstPage(queryBuilder, query), toKeywordAlert);
  }

  async createAlert(
    userId: string,
    id: string,
    request: CreateKeywordAlertRequest,
  ): Promise<KeywordAlert> {
    const alert = await createIdempotentRecord(
      () =>
        this.dataSource.transaction((manager) => this.insertAlert(manager, userId, id, request)),
      () => this.dataSource.manager.findOneBy(KeywordAlertEntity, { id }),
    );
    return toKeywordAlert(alert);
  }

  async deleteAlert(userId: string, id: string): Promise<void> {
    const { affected } = await this.dataSource.manager.delete(KeywordAlertEntity, { id, userId });
    if (!affected) {
      throw new NotFoundError('keyword alert', id);
    }
  }

  private async insertAlert(
    manager: EntityManager,
    userId: string,
    id: string,
    { keyword, addressId, radiusKm }: CreateKeywordAlertRequest,
  ): Promise<KeywordAlertEntity> {
    await lockActiveUser(manager, userId);
    await acquireAdvisoryLock(manager, `keyword_alerts:${userId}`);
    const address = await this.addresses.getAddress(manager, userId, addressId);
    const [firstWord = ''] = splitWords(keyword);
    const alert = {
      id,
      userId,
      keyword,
      normalizedKeyword: normalizeName(keyword),
      firstWord,
      neighborhood: address.neighborhood,
      cellId: getCellId(address),
      radiusKm,
      createdAt: this.clock.now(),
    };
    await this.assertInsertable(manager, alert);
    await manager.insert(KeywordAlertEntity, alert);
    return alert;
  }

  private async assertInsertable(
    manager: EntityManager,
    { userId, normalizedKeyword, cellId }: KeywordAlertEntity,
  ): Promise<void> {
    if (await manager.existsBy(KeywordAlertEntity, { userId, normalizedKeyword, cellId })) {
      throw new FieldRuleError(
        'keyword',
        'KEYWORD_ALREADY_SAVED',
        'keyword already has an alert at addressId',
      );
    }
    const limit = MAX_KEYWORD_ALERT_COUNT;
    if ((await manager.countBy(KeywordAlertEntity, { userId })) >= limit) {
      throw new ApiError(
        'KEYWORD_LIMIT_REACHED',
        `an account can have at most ${limit} keyword alerts`,
        { params: { limit } },
      );
    }
  }
}
