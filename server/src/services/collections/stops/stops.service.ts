import { getCertificateValidity } from '@holgabun/contracts/collections/certificates';
import { listLookupCandidates } from '@holgabun/contracts/collections/lookup';
import type {
  Stop,
  StopLookupQuery,
  StopLookupResult,
} from '@holgabun/contracts/collections/stops';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { NotFoundError } from '../../../platform/http/api-error.ts';
import {
  assertDistrictInScope,
  type DistrictScope,
} from '../../../platform/http/district-scope.ts';
import { PhotosService, selectPhotos } from '../../../platform/media/photos.service.ts';
import { groupRows } from '../../../platform/spreadsheets/row-iteration.ts';
import { getCurrentOrderStatus } from '../../orders/order-deadlines.ts';
import { listOrderPhotoIds } from '../../orders/order-lines.ts';
import { toOrderLine } from '../../orders/order-responses.ts';
import type { ScopedOperator } from '../../orders/order-scope.ts';
import {
  findOpenRowsByLastDigits,
  findRecentRowsByNumber,
  findRowsById,
  findRowsByNumber,
  listDueStopRows,
  listLineRows,
  type StopRow,
} from './stop-queries.ts';

const ADDRESS_COLLATOR = new Intl.Collator('ko', { numeric: true });

function getPriority({ overdueReport }: StopRow): number {
  return overdueReport?.answer === 'still_here' ? 1 : 0;
}

function compareStops(first: StopRow, second: StopRow): number {
  return (
    getPriority(second) - getPriority(first) ||
    ADDRESS_COLLATOR.compare(first.address.neighborhood, second.address.neighborhood) ||
    ADDRESS_COLLATOR.compare(first.address.roadAddress, second.address.roadAddress)
  );
}

@Injectable()
export class StopsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly photos: PhotosService,
  ) {}

  /** Lists today's and overdue stops: missed collections first, then by neighbourhood and road. */
  async listStops({ operatorId, scope }: ScopedOperator, districtCode: string): Promise<Stop[]> {
    assertDistrictInScope(scope, districtCode);
    const { manager } = this.dataSource;
    const today = getSeoulDate(this.clock.now());
    const rows = await listDueStopRows(manager, districtCode, today);
    await this.auditLog.recordAction(manager, {
      operatorId,
      action: 'view',
      targetType: 'collection_list',
      details: { districtCode, putOutDate: today },
    });
    return this.buildStops(manager, rows.sort(compareStops));
  }

  /** Searches all districts of a district role, and `districtCode` for any other role. */
  async lookUpStops(
    scope: DistrictScope,
    { districtCode, q }: StopLookupQuery,
  ): Promise<StopLookupResult> {
    assertDistrictInScope(scope, districtCode);
    const { manager } = this.dataSource;
    const districtCodes = scope ?? [districtCode];
    const { lastDigits, exactNos, similarNos } = listLookupCandidates(q, districtCodes);
    if (lastDigits) {
      const rows = await findOpenRowsByLastDigits(manager, districtCodes, lastDigits);
      return { matchType: 'last_digits', stops: await this.buildStops(manager, rows) };
    }
    const exactRows = await findRowsByNumber(manager, districtCodes, exactNos);
    if (exactRows.length > 0) {
      return { matchType: 'exact', stops: await this.buildStops(manager, exactRows) };
    }
    const today = getSeoulDate(this.clock.now());
    const similarRows = await findRecentRowsByNumber(manager, districtCodes, similarNos, today);
    return { matchType: 'similar', stops: await this.buildStops(manager, similarRows) };
  }

  /** The caller has checked the operator's scope. */
  async getStop(manager: EntityManager, orderId: string): Promise<Stop> {
    const [stop] = await this.buildStops(manager, await findRowsById(manager, orderId));
    if (!stop) {
      throw new NotFoundError('order', orderId);
    }
    return stop;
  }

  private async buildStops(manager: EntityManager, rows: StopRow[]): Promise<Stop[]> {
    if (rows.length === 0) {
      return [];
    }
    const now = this.clock.now();
    const today = getSeoulDate(now);
    const orderIds = rows.map((row) => row.id);
    const linesByOrderId = await groupRows(
      await listLineRows(manager, orderIds),
      (line) => line.orderId,
    );
    const orders = rows.map((row) => {
      const lines = linesByOrderId.get(row.id) ?? [];
      return {
        row,
        lines,
        photoIds: listOrderPhotoIds({ lines, overdueReport: row.overdueReport }),
      };
    });
    const allPhotoIds = orders.flatMap((order) => order.photoIds);
    const photosById = await this.photos.findPhotosById(manager, allPhotoIds);
    // With the spread first, V8 gives each stop its own hidden class, which slows serialization.
    return orders.map(({ row, lines, photoIds }) => ({
      validity: getCertificateValidity(row, today),
      ...row,
      status: getCurrentOrderStatus(row, now),
      items: lines.map(toOrderLine),
      photos: selectPhotos(photosById, photoIds),
    }));
  }
}
