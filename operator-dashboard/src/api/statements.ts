import type {
  CreateRemittanceRequest,
  DistrictTotal,
  Remittance,
  Statement,
  StatementEntry,
} from '@holgabun/contracts/billing/statements';
import type { ReasonRequest } from '@holgabun/contracts/common/fields';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { getFile, getJson, postIdempotentJson, postJson } from './http-client';

export interface StatementKey {
  districtCode: string;
  month: string;
}

export function listDistrictTotals(month: string): Promise<Page<DistrictTotal>> {
  return getJson('/district-totals', { month });
}

export function exportDistrictTotals(month: string): Promise<Blob> {
  return getFile('/district-totals/export', { month });
}

export function getStatement({ districtCode, month }: StatementKey): Promise<Statement> {
  return getJson(`/statements/${districtCode}`, { month });
}

export function listStatementEntries({
  districtCode,
  ...query
}: StatementKey & PageQuery): Promise<Page<StatementEntry>> {
  return getJson(`/statements/${districtCode}/entries`, query);
}

export function exportStatement({ districtCode, month }: StatementKey): Promise<Blob> {
  return getFile(`/statements/${districtCode}/export`, { month });
}

export function createRemittance(
  request: CreateRemittanceRequest,
  idempotencyKey: string,
): Promise<Remittance> {
  return postIdempotentJson('/remittances', request, idempotencyKey);
}

export function voidRemittance(id: string, request: ReasonRequest): Promise<Remittance> {
  return postJson(`/remittances/${id}/void`, request);
}
