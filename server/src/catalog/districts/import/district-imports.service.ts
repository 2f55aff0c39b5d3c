import type {
  DistrictImportQuery,
  DistrictImportResult,
} from '@holgabun/contracts/districts/district-imports';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AuditLogService } from '../../../identity/audit-log/audit-log.service.ts';
import type { DistrictScope } from '../../../platform/http/district-scope.ts';
import { openTable } from '../../../platform/spreadsheets/table-reader.ts';
import { readDistrictFile } from './district-file.ts';
import { applyDistrictFile, planDistrictImport } from './district-import.ts';
import { DISTRICT_TABLE_DEFINITION } from './district-rows.ts';

interface DistrictUpload {
  bytes: Buffer;
  mapping: DistrictImportQuery;
  /** Rows of other districts are skipped. */
  scope: DistrictScope;
}

@Injectable()
export class DistrictImportsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly auditLog: AuditLogService,
  ) {}

  async previewImport({ bytes, mapping, scope }: DistrictUpload): Promise<DistrictImportResult> {
    const table = await openTable(bytes, DISTRICT_TABLE_DEFINITION, mapping);
    const { layout } = table;
    if (layout.unresolvedFields.length > 0) {
      return { layout, report: null };
    }
    const file = await readDistrictFile(table, scope);
    const { report } = await planDistrictImport(this.dataSource.manager, file);
    return { layout, report };
  }

  async applyImport(
    operatorId: string,
    { bytes, mapping, scope }: DistrictUpload,
  ): Promise<DistrictImportResult> {
    const table = await openTable(bytes, DISTRICT_TABLE_DEFINITION, mapping);
    const file = await readDistrictFile(table, scope);
    return this.dataSource.transaction(async (manager) => {
      const report = await applyDistrictFile(manager, file);
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'import',
        targetType: 'district',
        details: { changedCount: report.changed.count, skippedCount: report.skipped.count },
      });
      return { layout: table.layout, report };
    });
  }
}
