import type {
  ConstructionReport,
  ConstructionReportDetail,
  CreateConstructionReportRequest,
} from '@holgabun/contracts/construction/construction';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AddressesService } from '../../catalog/addresses/addresses.service.ts';
import { lockUnsuspendedUser } from '../../identity/users/active-user-lock.ts';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { QuotasService } from '../../platform/quotas/quotas.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { allocateReportSerial } from './construction-queries.ts';
import {
  CONSTRUCTION_REPORT_LIFECYCLE,
  ConstructionReportEntity,
} from './construction-report.entity.ts';
import { toConstructionReport } from './construction-responses.ts';
import { assertReportable } from './report-validation.ts';

const REPORT_SERIAL_LENGTH = 6;

async function allocateReportNo(manager: EntityManager, now: Date): Promise<string> {
  const serial = await allocateReportSerial(manager);
  const year = getSeoulDate(now).slice(0, 4);
  return `CW-${year}-${String(serial).padStart(REPORT_SERIAL_LENGTH, '0')}`;
}

@Injectable()
export class ConstructionReportsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly addresses: AddressesService,
    private readonly photos: PhotosService,
    private readonly quotas: QuotasService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  createReport(
    userId: string,
    id: string,
    request: CreateConstructionReportRequest,
  ): Promise<ConstructionReportDetail> {
    return createIdempotentRecord(
      () =>
        this.dataSource.transaction((manager) => this.insertReport(manager, userId, id, request)),
      () => this.findReport(userId, id),
    );
  }

  async listReports(userId: string, query: PageQuery): Promise<Page<ConstructionReport>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(ConstructionReportEntity, 'report')
      .where({ userId });
    return mapPage(await findNewestFirstPage(queryBuilder, query), toConstructionReport);
  }

  async getReport(userId: string, id: string): Promise<ConstructionReportDetail> {
    const report = await this.findReport(userId, id);
    if (!report) {
      throw new NotFoundError('construction report', id);
    }
    return report;
  }

  withdrawReport(userId: string, id: string): Promise<ConstructionReportDetail> {
    return this.dataSource.transaction(async (manager) => {
      const report = await lockRecord(
        manager,
        ConstructionReportEntity,
        { id, userId },
        'construction report',
      );
      await this.statusHistory.changeStatus(manager, CONSTRUCTION_REPORT_LIFECYCLE, [report], {
        status: 'withdrawn',
        actor: { type: 'resident', id: userId },
      });
      return this.buildDetail(manager, report);
    });
  }

  private async insertReport(
    manager: EntityManager,
    userId: string,
    id: string,
    request: CreateConstructionReportRequest,
  ): Promise<ConstructionReportDetail> {
    const { addressId, vehicleNo = null, putOutDate = null, photoIds = [], ...fields } = request;
    await lockUnsuspendedUser(manager, userId);
    await this.quotas.consumeQuota(manager, userId, 'construction_report', () =>
      manager.countBy(ConstructionReportEntity, { userId, status: 'submitted' }),
    );
    const address = await this.addresses.getAddressSnapshot(manager, userId, addressId);
    const now = this.clock.now();
    assertReportable(address, request, now);
    await this.photos.attachPhotos(manager, userId, photoIds, id);
    const report: ConstructionReportEntity = {
      ...fields,
      id,
      userId,
      address,
      districtCode: address.districtCode,
      reportNo: await allocateReportNo(manager, now),
      vehicleNo: fields.transportMethod === 'hauler' ? vehicleNo : null,
      putOutDate,
      photoIds,
      status: 'submitted',
      rejectionReason: null,
      createdAt: now,
    };
    await manager.insert(ConstructionReportEntity, report);
    await this.statusHistory.recordChange(manager, [id], {
      status: 'submitted',
      actor: { type: 'resident', id: userId },
    });
    return this.buildDetail(manager, report);
  }

  private async findReport(userId: string, id: string): Promise<ConstructionReportDetail | null> {
    const { manager } = this.dataSource;
    const report = await manager.findOneBy(ConstructionReportEntity, { id, userId });
    return report && this.buildDetail(manager, report);
  }

  private async buildDetail(
    manager: EntityManager,
    report: ConstructionReportEntity,
  ): Promise<ConstructionReportDetail> {
    const history = await this.statusHistory.listChanges(manager, report.id);
    const photos = await this.photos.findPhotos(manager, report.photoIds);
    return { ...toConstructionReport(report), history, photos };
  }
}
