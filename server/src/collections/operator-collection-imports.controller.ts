import {
  type CollectionImportPreview,
  collectionImportPreviewSchema,
  type CollectionImportQuery,
  collectionImportQuerySchema,
  type CollectionImportResult,
  collectionImportResultSchema,
} from '@holgabun/contracts/collection-imports';
import { MAX_IMPORT_UPLOAD_BYTES } from '@holgabun/contracts/imports';
import { Post, Query, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { AcceptsFile, OperatorController, OperatorId, Returns } from '../http/route-decorators.ts';
import { readUploadedFile } from '../http/uploaded-file.ts';
import { CollectionImportsService } from './collection-imports.service.ts';

@OperatorController('collection-imports')
export class OperatorCollectionImportsController {
  constructor(private readonly collectionImports: CollectionImportsService) {}

  @Post('preview')
  @AcceptsFile()
  @Returns(collectionImportPreviewSchema)
  async previewCollectionImport(
    @Query({ schema: collectionImportQuerySchema }) query: CollectionImportQuery,
    @Req() request: FastifyRequest,
  ): Promise<CollectionImportPreview> {
    const bytes = await readUploadedFile(request, MAX_IMPORT_UPLOAD_BYTES);
    return this.collectionImports.previewImport(bytes, query);
  }

  @Post()
  @AcceptsFile()
  @Returns(collectionImportResultSchema)
  async applyCollectionImport(
    @OperatorId() operatorId: string,
    @Query({ schema: collectionImportQuerySchema }) query: CollectionImportQuery,
    @Req() request: FastifyRequest,
  ): Promise<CollectionImportResult> {
    const bytes = await readUploadedFile(request, MAX_IMPORT_UPLOAD_BYTES);
    return this.collectionImports.applyImport(operatorId, bytes, query);
  }
}
