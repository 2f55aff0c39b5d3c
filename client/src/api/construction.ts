import type {
  ConstructionReportDetail,
  CreateConstructionReportRequest,
} from '@holgabun/contracts/construction/construction';
import { getJson, postJson } from './client';

export const constructionReportKeys = {
  root: 'construction_report',
  getDetailKey: (id: string) => ['construction_report', id],
};

export function createConstructionReport(
  request: CreateConstructionReportRequest,
): Promise<ConstructionReportDetail> {
  return postJson('/construction-reports', request);
}

export function getConstructionReport(id: string): Promise<ConstructionReportDetail> {
  return getJson(`/construction-reports/${id}`);
}

export function withdrawConstructionReport(id: string): Promise<ConstructionReportDetail> {
  return postJson(`/construction-reports/${id}/withdraw`);
}
