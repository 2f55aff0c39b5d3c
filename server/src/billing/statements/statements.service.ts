import type {
  DistrictTotal,
  Statement,
  StatementEntry,
  StatementEntryQuery,
} from '@holgabun/contracts/billing/statements';
import { idSchema } from '@holgabun/contracts/common/fields';
import type { Page } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import {
  cursorInstantSchema,
  decodeCursor,
  mapPage,
  toPage,
} from '../../platform/database/pagination.ts';
import type { DistrictScope } from '../../platform/http/district-scope.ts';
import { RemittanceEntity, toRemittance } from './remittance.entity.ts';
import { StatementEntriesService } from './statement-entries.service.ts';
import { StatementEntryEntity } from './statement-entry.entity.ts';
import { sumEntries } from './statement-queries.ts';

const EMPTY_TOTAL = {
  orderCount: 0,
  chargedKrw: 0,
  refundedKrw: 0,
  adjustedKrw: 0,
  owedKrw: 0,
  remittedKrw: 0,
};

const entryCursorSchema = z.tuple([cursorInstantSchema, idSchema]);

function toStatementEntry({
  month,
  districtCode,
  occurredAt,
  ...fields
}: StatementEntryEntity): StatementEntry {
  return { ...fields, occurredAt: occurredAt.toISOString() };
}

/** The sticker fees that Holgabun collected for each district, month by month. */
@Injectable()
export class StatementsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly entries: StatementEntriesService,
  ) {}

  async listTotals(scope: DistrictScope, month: string): Promise<DistrictTotal[]> {
    await this.entries.closeEndedMonth(month);
    return sumEntries(this.dataSource.manager, scope, month);
  }

  async getStatement(districtCode: string, month: string): Promise<Statement> {
    const { manager } = this.dataSource;
    const isClosed = await this.entries.closeEndedMonth(month);
    const [total = EMPTY_TOTAL] = await sumEntries(manager, [districtCode], month);
    const remittances = await manager.find(RemittanceEntity, {
      where: { districtCode, month },
      order: { createdAt: 'ASC' },
    });
    return { ...total, districtCode, month, isClosed, remittances: remittances.map(toRemittance) };
  }

  async listEntries(
    districtCode: string,
    { month, cursor, limit }: StatementEntryQuery,
  ): Promise<Page<StatementEntry>> {
    await this.entries.closeEndedMonth(month);
    const queryBuilder = this.dataSource
      .createQueryBuilder(StatementEntryEntity, 'entry')
      .where({ districtCode, month })
      .orderBy('entry.occurredAt')
      .addOrderBy('entry.id')
      .limit(limit + 1);
    if (cursor) {
      const [occurredAt, id] = decodeCursor(cursor, entryCursorSchema);
      queryBuilder.andWhere('(entry.occurredAt, entry.id) > (:occurredAt, :id)', {
        occurredAt,
        id,
      });
    }
    const page = toPage(await queryBuilder.getMany(), limit, (entry) => [
      entry.occurredAt,
      entry.id,
    ]);
    return mapPage(page, toStatementEntry);
  }
}
