import { findDistrict } from '@holgabun/contracts/addresses/districts';
import type { DistrictTotal } from '@holgabun/contracts/billing/statements';
import { statementEntryTypes } from '@holgabun/contracts/common/korean-labels';
import { getSeoulDate, getSeoulTime } from '@holgabun/contracts/common/seoul-time';
import { Injectable, type StreamableFile } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import type { DistrictScope } from '../../platform/http/district-scope.ts';
import { createTableExport, type ExportColumn } from '../../platform/spreadsheets/table-export.ts';
import { StatementsService } from './statements.service.ts';

const EXPORT_PAGE_SIZE = 1000;

/** The amount of a total or a remittance has its own column, so that the entries' column can be summed. */
interface StatementRow {
  label: string;
  date?: string;
  time?: string;
  reservationNo?: string;
  entryKrw?: number;
  totalKrw?: number;
  note?: string;
}

const STATEMENT_COLUMNS: ExportColumn<StatementRow>[] = [
  { header: '일자', getValue: (row) => row.date ?? null },
  { header: '시각', getValue: (row) => row.time ?? null, width: 8 },
  { header: '예약번호', getValue: (row) => row.reservationNo ?? null },
  { header: '구분', getValue: (row) => row.label },
  { header: '금액', getValue: (row) => row.entryKrw ?? null },
  { header: '합계·납부', getValue: (row) => row.totalKrw ?? null },
  { header: '비고', getValue: (row) => row.note ?? null, width: 40 },
];

const TOTAL_COLUMNS: ExportColumn<DistrictTotal>[] = [
  { header: '시군구코드', getValue: (total) => total.districtCode },
  {
    header: '시도명',
    getValue: (total) => findDistrict(total.districtCode)?.province.name ?? null,
  },
  { header: '시군구명', getValue: (total) => findDistrict(total.districtCode)?.name ?? null },
  { header: '신고 건수', getValue: (total) => total.orderCount },
  { header: '납부할 수수료', getValue: (total) => total.owedKrw },
  { header: '결제 금액', getValue: (total) => total.chargedKrw },
  { header: '환불 금액', getValue: (total) => total.refundedKrw },
  { header: '조정 금액', getValue: (total) => total.adjustedKrw },
  { header: '납부한 금액', getValue: (total) => total.remittedKrw },
];

@Injectable()
export class StatementExportsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly auditLog: AuditLogService,
    private readonly statements: StatementsService,
  ) {}

  async exportTotals(
    operatorId: string,
    scope: DistrictScope,
    month: string,
  ): Promise<StreamableFile> {
    await this.auditLog.recordAction(this.dataSource.manager, {
      operatorId,
      action: 'export',
      targetType: 'district_totals',
      details: { month },
    });
    return createTableExport({
      name: `district-totals-${month}`,
      format: 'csv',
      columns: TOTAL_COLUMNS,
      rows: await this.statements.listTotals(scope, month),
    });
  }

  async exportStatement(
    operatorId: string,
    districtCode: string,
    month: string,
  ): Promise<StreamableFile> {
    await this.auditLog.recordAction(this.dataSource.manager, {
      operatorId,
      action: 'export',
      targetType: 'district_totals',
      details: { districtCode, month },
    });
    return createTableExport({
      name: `statement-${districtCode}-${month}`,
      format: 'xlsx',
      columns: STATEMENT_COLUMNS,
      rows: this.readStatementRows(districtCode, month),
    });
  }

  private async *readStatementRows(
    districtCode: string,
    month: string,
  ): AsyncGenerator<StatementRow> {
    const { isClosed, remittances, remittedKrw } = await this.statements.getStatement(
      districtCode,
      month,
    );
    // Summed from the rows, because an open month can gain entries during the download.
    let owedKrw = 0;
    let cursor: string | undefined;
    do {
      const page = await this.statements.listEntries(districtCode, {
        month,
        cursor,
        limit: EXPORT_PAGE_SIZE,
      });
      for (const { type, reservationNo, amountKrw, occurredAt } of page.items) {
        const instant = new Date(occurredAt);
        owedKrw += amountKrw;
        yield {
          label: statementEntryTypes[type],
          date: getSeoulDate(instant),
          time: getSeoulTime(instant),
          reservationNo,
          entryKrw: amountKrw,
        };
      }
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    yield { label: '납부할 금액', totalKrw: owedKrw, note: isClosed ? '마감' : '집계 중' };
    for (const { date, amountKrw, note } of remittances.filter(
      (remittance) => !remittance.voidReason,
    )) {
      yield { label: '납부', date, totalKrw: amountKrw, note };
    }
    yield { label: '남은 금액', totalKrw: owedKrw - remittedKrw };
  }
}
