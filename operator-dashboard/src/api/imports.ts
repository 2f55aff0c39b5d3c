import type {
  CollectionImportPreview,
  CollectionImportResult,
} from '@holgabun/contracts/orders/collection-imports';
import type { FeeImportPreview, FeeImportResult } from '@holgabun/contracts/catalog/fee-imports';
import type { TableLayout } from '@holgabun/contracts/common/imports';
import type { DistrictImportResult } from '@holgabun/contracts/districts/district-imports';
import { FILE_TIMEOUT_MS, postJson } from './http-client';

/** The server keeps nothing between the preview and the import, so both send the same request. */
export interface ImportRequest {
  file: File;
  districtCode?: string;
  /** The column number of each field, if the operator mapped them. */
  columns?: Record<string, number>;
}

export interface ImportPreview<Report> {
  layout: TableLayout;
  /** Null until every required field has a column. */
  report: Report | null;
}

function uploadTable<Result>(
  path: string,
  { file, districtCode, columns }: ImportRequest,
): Promise<Result> {
  const body = new FormData();
  body.set('file', file);
  return postJson(path, body, { params: { ...columns, districtCode }, timeout: FILE_TIMEOUT_MS });
}

export function previewFeeImport(request: ImportRequest): Promise<FeeImportPreview> {
  return uploadTable('/fee-imports/preview', request);
}

export function applyFeeImport(request: ImportRequest): Promise<FeeImportResult> {
  return uploadTable('/fee-imports', request);
}

export function previewCollectionImport(request: ImportRequest): Promise<CollectionImportPreview> {
  return uploadTable('/collection-imports/preview', request);
}

export function applyCollectionImport(request: ImportRequest): Promise<CollectionImportResult> {
  return uploadTable('/collection-imports', request);
}

export function previewDistrictImport(request: ImportRequest): Promise<DistrictImportResult> {
  return uploadTable('/district-imports/preview', request);
}

export function applyDistrictImport(request: ImportRequest): Promise<DistrictImportResult> {
  return uploadTable('/district-imports', request);
}
