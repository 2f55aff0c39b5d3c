import type {
  CreateFeeItemRequest,
  FeeRow,
  FeeTableSummary,
  UpdateFeeItemRequest,
} from '@holgabun/contracts/catalog/fees';
import type { ExportFormat } from '@holgabun/contracts/common/exports';
import type { Page } from '@holgabun/contracts/common/pagination';
import { deleteJson, getFile, getJson, patchJson, postIdempotentJson } from './http-client';

export function listFeeTables(): Promise<Page<FeeTableSummary>> {
  return getJson('/fee-tables');
}

export function getFeeTable(districtCode: string, q?: string): Promise<Page<FeeRow>> {
  return getJson(`/fee-tables/${districtCode}`, { q });
}

export function exportFeeTable(districtCode: string, format: ExportFormat): Promise<Blob> {
  return getFile(`/fee-tables/${districtCode}/export`, { format });
}

export function createFeeItem(
  request: CreateFeeItemRequest,
  idempotencyKey: string,
): Promise<FeeRow> {
  return postIdempotentJson('/fee-items', request, idempotencyKey);
}

export function updateFeeItem(id: string, request: UpdateFeeItemRequest): Promise<FeeRow> {
  return patchJson(`/fee-items/${id}`, request);
}

export function deleteFeeItem(id: string): Promise<void> {
  return deleteJson(`/fee-items/${id}`);
}
