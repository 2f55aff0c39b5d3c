import {
  type FeeImportPreview,
  feeImportPreviewSchema,
  type FeeImportQuery,
  feeImportQuerySchema,
  type FeeImportResult,
  feeImportResultSchema,
} from '@holgabun/contracts/catalog/fee-imports';
import { MAX_IMPORT_UPLOAD_BYTES } from '@holgabun/contracts/common/imports';
import { Post, Query, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { type DistrictScope, OperatorScope } from '../../platform/http/district-scope.ts';
import {
  AcceptsFile,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { readUploadedFile } from '../../platform/http/uploaded-file.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { FeeImportsService } from './fee-imports.service.ts';

@OperatorController('fee-imports')
export class OperatorFeeImportsController {
  constructor(private readonly feeImports: FeeImportsService) {}

  @Post('preview')
  @Idempotent()
  @AcceptsFile()
  @RequiresPermission('manage_fees')
  @Operation('Preview a fee import', feeImportPreviewSchema)
  async previewFeeImport(
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: feeImportQuerySchema }) query: FeeImportQuery,
    @Req() request: FastifyRequest,
  ): Promise<FeeImportPreview> {
    const bytes = await readUploadedFile(request, MAX_IMPORT_UPLOAD_BYTES);
    return this.feeImports.previewImport(scope, bytes, query);
  }

  @Post()
  @Idempotent()
  @AcceptsFile()
  @RequiresPermission('manage_fees')
  @Operation('Apply a fee import', feeImportResultSchema)
  async applyFeeImport(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: feeImportQuerySchema }) query: FeeImportQuery,
    @Req() request: FastifyRequest,
  ): Promise<FeeImportResult> {
    const bytes = await readUploadedFile(request, MAX_IMPORT_UPLOAD_BYTES);
    return this.feeImports.applyImport(operatorId, scope, bytes, query);
  }
}
