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
import { decodeCursor, toPage } from '../../platform/database/pagination.ts';
import { listDifferenceRows, sumDifferences, sumMonth } from './reconciliation-queries.ts';

/** Compares the payments and refunds of a month with the district statements and the partners' ledger. */
@Injectable()
export class ReconciliationService {
  constructor(private readonly dataSource: DataSource) {}

  getReconciliation(month: string): Promise<Reconciliation> {
    // One snapshot, so that the causes add up to the difference while payments arrive.
    return this.dataSource.transaction('REPEATABLE READ', async (manager) => {
      const sums = await sumMonth(manager, month);
      const differenceKrw =
        sums.chargedKrw - sums.refundedKrw - sums.districtOwedKrw - sums.partnerOwedKrw;
      return { ...sums, differenceKrw, causes: await sumDifferences(manager, month) };
    });
  }

  async listDifferences({ cursor, limit, ...filters }: DifferenceQuery): Promise<Page<Difference>> {
    const [cursorId] = cursor ? decodeCursor(cursor, z.tuple([idSchema])) : [NIL_UUID];
    const rows = await listDifferenceRows(this.dataSource.manager, filters, cursorId, limit + 1);
    return toPage(rows, limit, (row) => [row.id]);
  }
}
