import type {
  FeeImportPreview,
  FeeImportQuery,
  FeeImportResult,
} from '@holgabun/contracts/catalog/fee-imports';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { assertDistrictInScope, type DistrictScope } from '../../platform/http/district-scope.ts';
import { openTable } from '../../platform/spreadsheets/table-reader.ts';
import { readFeeFile } from './import/fee-file.ts';
import { applyFeeFile, previewFeeFile } from './import/fee-import.ts';
import { FEE_TABLE_DEFINITION } from './import/fee-table-definition.ts';

@Injectable()
export class FeeImportsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
  ) {}

  async previewImport(
    scope: DistrictScope,
    bytes: Buffer,
    { districtCode, ...mapping }: FeeImportQuery,
  ): Promise<FeeImportPreview> {
    if (districtCode) {
      assertDistrictInScope(scope, districtCode);
    }
    const table = await openTable(bytes, FEE_TABLE_DEFINITION, mapping);
    const { layout } = table;
    if (layout.unresolvedFields.length > 0) {
      return { layout, report: null };
    }
    const file = await readFeeFile(table, districtCode, scope);
    return { layout, report: await previewFeeFile(this.dataSource.manager, file) };
  }

  async applyImport(
    operatorId: string,
    scope: DistrictScope,
    bytes: Buffer,
    { districtCode, ...mapping }: FeeImportQuery,
  ): Promise<FeeImportResult> {
    if (districtCode) {
      assertDistrictInScope(scope, districtCode);
    }
    const table = await openTable(bytes, FEE_TABLE_DEFINITION, mapping);
    const file = await readFeeFile(table, districtCode, scope);
    return this.dataSource.transaction(async (manager) => {
      const report = await applyFeeFile(manager, file, { now: this.clock.now() });
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'import',
        targetType: 'fee_table',
        targetId: districtCode,
        details: {
          districtCount: report.districts.length,
          addedCount: report.added.count,
          changedCount: report.changed.count,
          removedCount: report.removed.count,
          skippedCount: report.skipped.count,
        },
      });
      return { layout: table.layout, report };
    });
  }
}
