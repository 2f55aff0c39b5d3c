import type {
  Difference,
  DifferenceQuery,
  Reconciliation,
} from '@holgabun/contracts/billing/reconciliation';
import { idSchema } from '@holgabun/contracts/common/fields';
import type { Page } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { NIL as NIL_UUID } from 'uuid';
import { z } from 'zod';
import { Clock } from '../../platform/clock.ts';
import { decodeCursor, toPage } from '../../platform/database/pagination.ts';
import {
  listDifferenceRows,
  raiseWorkMemory,
  sumDifferences,
  sumMonth,
} from './reconciliation-queries.ts';

/** Compares the payments and refunds of a month with the district statements and the partners' ledger. */
@Injectable()
export class ReconciliationService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  getReconciliation(month: string): Promise<Reconciliation> {
    // One snapshot, so that the causes add up to the difference while payments arrive.
    return this.dataSource.transaction('REPEATABLE READ', async (manager) => {
      await raiseWorkMemory(manager);
      const sums = await sumMonth(manager, month);
      const differenceKrw =
        sums.chargedKrw - sums.refundedKrw - sums.districtOwedKrw - sums.partnerOwedKrw;
      const causes = await sumDifferences(manager, month, this.clock.now());
      return { ...sums, differenceKrw, causes };
    });
  }

  async listDifferences({ cursor, limit, ...filters }: DifferenceQuery): Promise<Page<Difference>> {
    const [cursorId] = cursor ? decodeCursor(cursor, z.tuple([idSchema])) : [NIL_UUID];
    const rows = await this.dataSource.transaction(async (manager) => {
      await raiseWorkMemory(manager);
      return listDifferenceRows(manager, filters, this.clock.now(), cursorId, limit + 1);
    });
    return toPage(rows, limit, (row) => [row.id]);
  }
}
