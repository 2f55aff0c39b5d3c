import {
  type CollectionImportPreview,
  collectionImportPreviewSchema,
  type CollectionImportQuery,
  collectionImportQuerySchema,
  type CollectionImportResult,
  collectionImportResultSchema,
} from '@holgabun/contracts/orders/collection-imports';
import { MAX_IMPORT_UPLOAD_BYTES } from '@holgabun/contracts/common/imports';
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
import { CollectionImportsService } from './collection-imports.service.ts';

@OperatorController('collection-imports')
export class OperatorCollectionImportsController {
  constructor(private readonly collectionImports: CollectionImportsService) {}

  @Post('preview')
  @Idempotent()
  @AcceptsFile()
  @RequiresPermission('manage_collections')
  @Operation('Preview a collection import', collectionImportPreviewSchema)
  async previewCollectionImport(
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: collectionImportQuerySchema }) query: CollectionImportQuery,
    @Req() request: FastifyRequest,
  ): Promise<CollectionImportPreview> {
    const bytes = await readUploadedFile(request, MAX_IMPORT_UPLOAD_BYTES);
    return this.collectionImports.previewImport(scope, bytes, query);
  }

  @Post()
  @Idempotent()
  @AcceptsFile()
  @RequiresPermission('manage_collections')
  @Operation('Apply a collection import', collectionImportResultSchema)
  async applyCollectionImport(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: collectionImportQuerySchema }) query: CollectionImportQuery,
    @Req() request: FastifyRequest,
  ): Promise<CollectionImportResult> {
    const bytes = await readUploadedFile(request, MAX_IMPORT_UPLOAD_BYTES);
    return this.collectionImports.applyImport({ operatorId, scope }, bytes, query);
  }
}
