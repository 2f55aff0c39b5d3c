import type { DistrictTotal } from '@holgabun/contracts/orders/operator-orders';
import { Injectable, type StreamableFile } from '@nestjs/common';
import { findDistrict } from '@holgabun/contracts/addresses/districts';
import { DataSource } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { queryRows } from '../../platform/database/sql.ts';
import type { DistrictScope } from '../../platform/http/district-scope.ts';
import { createTableExport, type ExportColumn } from '../../platform/spreadsheets/table-export.ts';

const EXPORT_COLUMNS: ExportColumn<DistrictTotal>[] = [
  { header: '시군구코드', getValue: (total) => total.districtCode },
  {
    header: '시도명',
    getValue: (total) => findDistrict(total.districtCode)?.province.name ?? null,
  },
  { header: '시군구명', getValue: (total) => findDistrict(total.districtCode)?.name ?? null },
  { header: '신고 건수', getValue: (total) => total.orderCount },
  { header: '납부할 수수료', getValue: (total) => total.owedKrw },
  { header: '수거 완료 금액', getValue: (total) => total.collectedKrw },
  { header: '취소 금액', getValue: (total) => total.cancelledKrw },
];

/** The sticker fees that Holgabun collected for each district. */
@Injectable()
export class DistrictTotalsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly auditLog: AuditLogService,
  ) {}

  /** Each day is summed first, in index order, which takes half the time of grouping the month's rows. */
  listTotals(scope: DistrictScope, month: string): Promise<DistrictTotal[]> {
    return queryRows<DistrictTotal>(
      this.dataSource.manager,
      `SELECT "districtCode",
         coalesce(sum("orderCount") FILTER (WHERE status <> ALL($2)), 0)::bigint AS "orderCount",
         coalesce(sum("totalKrw") FILTER (WHERE status <> ALL($2)), 0)::bigint AS "owedKrw",
         coalesce(sum("totalKrw") FILTER (WHERE status = 'collected'), 0)::bigint AS "collectedKrw",
         coalesce(sum("totalKrw") FILTER (WHERE status = ANY($2)), 0)::bigint AS "cancelledKrw"
       FROM generate_series($1::timestamp, $1::timestamp + interval '1 month -1 day', '1 day') day,
         LATERAL (
           SELECT "districtCode", status, count(*) AS "orderCount", sum("totalKrw") AS "totalKrw"
           FROM orders WHERE "putOutDate" = day::date AND status <> 'pending_payment'
             AND ($3::text[] IS NULL OR "districtCode" = ANY($3))
           GROUP BY "districtCode", status
         ) day_totals
       GROUP BY "districtCode" ORDER BY "districtCode"`,
      [`${month}-01`, ['cancelled', 'refunded'], scope],
    );
  }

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
      columns: EXPORT_COLUMNS,
      rows: await this.listTotals(scope, month),
    });
  }
}
