import type {
  OperatorConstructionReport,
  OperatorConstructionReportDetail,
  OperatorConstructionReportQuery,
} from '@holgabun/contracts/construction/construction';
import type { ReasonRequest } from '@holgabun/contracts/common/fields';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getJson, postJson } from './http-client';

export function listConstructionReports(
  query: OperatorConstructionReportQuery,
): Promise<Page<OperatorConstructionReport>> {
  return getJson('/construction-reports', query);
}

export function getConstructionReport(id: string): Promise<OperatorConstructionReportDetail> {
  return getJson(`/construction-reports/${id}`);
}

export function acceptConstructionReport(id: string): Promise<OperatorConstructionReportDetail> {
  return postJson(`/construction-reports/${id}/accept`);
}

export function rejectConstructionReport(
  id: string,
  request: ReasonRequest,
): Promise<OperatorConstructionReportDetail> {
  return postJson(`/construction-reports/${id}/reject`, request);
}

export function reopenConstructionReport(
  id: string,
  request: ReasonRequest,
): Promise<OperatorConstructionReportDetail> {
  return postJson(`/construction-reports/${id}/reopen`, request);
}
