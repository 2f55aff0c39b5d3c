import { MAX_IMPORT_UPLOAD_BYTES } from '@holgabun/contracts/common/imports';
import {
  type DistrictImportQuery,
  districtImportQuerySchema,
  type DistrictImportResult,
  districtImportResultSchema,
} from '@holgabun/contracts/districts/district-imports';
import { Post, Query, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { type DistrictScope, OperatorScope } from '../../../platform/http/district-scope.ts';
import {
  AcceptsFile,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../../platform/http/route-decorators.ts';
import { readUploadedFile } from '../../../platform/http/uploaded-file.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { DistrictImportsService } from './district-imports.service.ts';

@OperatorController('district-imports')
export class OperatorDistrictImportsController {
  constructor(private readonly districtImports: DistrictImportsService) {}

  @Post('preview')
  @Idempotent()
  @AcceptsFile()
  @RequiresPermission('manage_districts')
  @Operation('Preview an import of district contacts', districtImportResultSchema)
  async previewDistrictImport(
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: districtImportQuerySchema }) mapping: DistrictImportQuery,
    @Req() request: FastifyRequest,
  ): Promise<DistrictImportResult> {
    const bytes = await readUploadedFile(request, MAX_IMPORT_UPLOAD_BYTES);
    return this.districtImports.previewImport({ bytes, mapping, scope });
  }

  @Post()
  @Idempotent()
  @AcceptsFile()
  @RequiresPermission('manage_districts')
  @Operation('Import district contacts', districtImportResultSchema)
  async applyDistrictImport(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: districtImportQuerySchema }) mapping: DistrictImportQuery,
    @Req() request: FastifyRequest,
  ): Promise<DistrictImportResult> {
    const bytes = await readUploadedFile(request, MAX_IMPORT_UPLOAD_BYTES);
    return this.districtImports.applyImport(operatorId, { bytes, mapping, scope });
  }
}
