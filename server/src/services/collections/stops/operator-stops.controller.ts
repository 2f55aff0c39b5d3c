import {
  type Stop,
  type StopListQuery,
  stopListQuerySchema,
  type StopLookupQuery,
  stopLookupQuerySchema,
  type StopLookupResult,
  stopLookupResultSchema,
  stopSchema,
} from '@holgabun/contracts/collections/stops';
import {
  type UndoVisitRequest,
  undoVisitRequestSchema,
  type VisitRequest,
  visitRequestSchema,
  type VisitResult,
  visitResultSchema,
} from '@holgabun/contracts/collections/visits';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { MAX_PHOTO_BYTES, type Photo, photoSchema } from '@holgabun/contracts/common/photos';
import { Body, Get, Post, Query, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { type DistrictScope, OperatorScope } from '../../../platform/http/district-scope.ts';
import { NewRecordId } from '../../../platform/http/idempotency.ts';
import {
  AcceptsFile,
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../../platform/http/route-decorators.ts';
import { readUploadedFile } from '../../../platform/http/uploaded-file.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { StopsService } from './stops.service.ts';
import { VisitUndoService } from './visit-undo.service.ts';
import { VisitsService } from './visits.service.ts';

/** A stop has the id of its order. */
@OperatorController('stops')
export class OperatorStopsController {
  constructor(
    private readonly stops: StopsService,
    private readonly visits: VisitsService,
    private readonly visitUndo: VisitUndoService,
  ) {}

  @Get()
  @RequiresPermission('record_collections')
  @Operation('List the due and overdue stops of a district', createPageSchema(stopSchema))
  async listStops(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: stopListQuerySchema }) { districtCode }: StopListQuery,
  ): Promise<Page<Stop>> {
    const items = await this.stops.listStops({ operatorId, scope }, districtCode);
    return { items, nextCursor: null };
  }

  @Get('lookup')
  @RequiresPermission('record_collections')
  @Operation('Look up the number on an item', stopLookupResultSchema)
  lookUpStops(
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: stopLookupQuerySchema }) query: StopLookupQuery,
  ): Promise<StopLookupResult> {
    return this.stops.lookUpStops(scope, query);
  }

  @Post(':id/visits')
  @Idempotent()
  @RequiresPermission('record_collections')
  @Operation('Record a result for each line of a stop', visitResultSchema)
  recordVisit(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
    @Body({ schema: visitRequestSchema }) request: VisitRequest,
  ): Promise<VisitResult> {
    return this.visits.recordVisit({ operatorId, scope }, id, request);
  }

  @Post(':id/undo')
  @Idempotent()
  @RequiresPermission('record_collections')
  @Operation('Undo the results of a visit', stopSchema)
  undoVisit(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
    @Body({ schema: undoVisitRequestSchema }) { visitId }: UndoVisitRequest,
  ): Promise<Stop> {
    return this.visitUndo.undoVisit({ operatorId, scope }, id, visitId);
  }

  @Post(':id/photos')
  @Idempotent()
  @AcceptsFile()
  @RequiresPermission('record_collections')
  @Operation('Upload a photo of a failed collection', photoSchema)
  async uploadStopPhoto(
    @OperatorScope() scope: DistrictScope,
    @IdParam() id: string,
    @NewRecordId() photoId: string,
    @Req() request: FastifyRequest,
  ): Promise<Photo> {
    const bytes = await readUploadedFile(request, MAX_PHOTO_BYTES);
    return this.visits.createPhoto(scope, id, photoId, bytes);
  }
}
