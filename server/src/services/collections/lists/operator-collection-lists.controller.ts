import {
  type CollectionDateQuery,
  collectionDateQuerySchema,
  type CollectionExportQuery,
  collectionExportQuerySchema,
  type CollectionListSummary,
  collectionListSummarySchema,
} from '@holgabun/contracts/collections/collection-lists';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import type { OperatorRole } from '@holgabun/contracts/identity/permissions';
import { Get, Query, type StreamableFile } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { CurrentRole } from '../../../identity/operators/current-role.ts';
import { type DistrictScope, OperatorScope } from '../../../platform/http/district-scope.ts';
import {
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../../platform/http/route-decorators.ts';
import {
  createTableExport,
  EXPORT_MEDIA_TYPES,
} from '../../../platform/spreadsheets/table-export.ts';
import { OperatorOrderQueriesService } from '../../orders/operator-order-queries.service.ts';
import { summarizeCollectionLists } from './collection-list-queries.ts';
import { COLLECTION_EXPORT_COLUMNS } from './export-columns.ts';

@OperatorController('collection-lists')
export class OperatorCollectionListsController {
  constructor(
    private readonly manager: EntityManager,
    private readonly orders: OperatorOrderQueriesService,
  ) {}

  @Get()
  @RequiresPermission('manage_collections')
  @Operation(
    'List the districts that have orders on a date',
    createPageSchema(collectionListSummarySchema),
  )
  async listCollectionLists(
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: collectionDateQuerySchema }) { putOutDate }: CollectionDateQuery,
  ): Promise<Page<CollectionListSummary>> {
    const items = await summarizeCollectionLists(this.manager, scope, putOutDate);
    return { items, nextCursor: null };
  }

  @Get('export')
  @RequiresPermission('manage_collections')
  @Operation('Export a collection list', EXPORT_MEDIA_TYPES.csv)
  async exportCollectionList(
    @OperatorId() operatorId: string,
    @CurrentRole() role: OperatorRole,
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: collectionExportQuerySchema }) { format, ...query }: CollectionExportQuery,
  ): Promise<StreamableFile> {
    const { items } = await this.orders.getCollectionList(
      operatorId,
      { role, scope },
      query,
      'export',
    );
    return createTableExport({
      name: `collections-${query.districtCode}-${query.putOutDate}`,
      format,
      columns: COLLECTION_EXPORT_COLUMNS,
      rows: items,
    });
  }
}
