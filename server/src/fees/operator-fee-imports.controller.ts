import {
  type FeeImportPreview,
  feeImportPreviewSchema,
  type FeeImportQuery,
  feeImportQuerySchema,
  type FeeImportResult,
  feeImportResultSchema,
} from '@holgabun/contracts/fee-imports';
import { MAX_IMPORT_UPLOAD_BYTES } from '@holgabun/contracts/imports';
import { Post, Query, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { AcceptsFile, OperatorController, OperatorId, Returns } from '../http/route-decorators.ts';
import { readUploadedFile } from '../http/uploaded-file.ts';
import { FeeImportsService } from './fee-imports.service.ts';

@OperatorController('fee-imports')
export class OperatorFeeImportsController {
  constructor(private readonly feeImports: FeeImportsService) {}

  @Post('preview')
  @AcceptsFile()
  @Returns(feeImportPreviewSchema)
  async previewFeeImport(
    @Query({ schema: feeImportQuerySchema }) query: FeeImportQuery,
    @Req() request: FastifyRequest,
  ): Promise<FeeImportPreview> {
    const bytes = await readUploadedFile(request, MAX_IMPORT_UPLOAD_BYTES);
    return this.feeImports.previewImport(bytes, query);
  }

  @Post()
  @AcceptsFile()
  @Returns(feeImportResultSchema)
  async applyFeeImport(
    @OperatorId() operatorId: string,
    @Query({ schema: feeImportQuerySchema }) query: FeeImportQuery,
    @Req() request: FastifyRequest,
  ): Promise<FeeImportResult> {
    const bytes = await readUploadedFile(request, MAX_IMPORT_UPLOAD_BYTES);
    return this.feeImports.applyImport(operatorId, bytes, query);
  }
}
