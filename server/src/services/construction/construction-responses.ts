import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { ConstructionReport } from '@holgabun/contracts/construction/construction';
import type { ConstructionReportEntity } from './construction-report.entity.ts';

export function toConstructionReport({
  districtCode,
  ...report
}: ConstructionReportEntity): ConstructionReport {
  return {
    ...report,
    siteAddress: formatFullAddress(report.address),
    createdAt: report.createdAt.toISOString(),
  };
}
