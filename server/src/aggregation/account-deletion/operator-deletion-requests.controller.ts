import {
  type DeletionRequest,
  type DeletionRequestQuery,
  deletionRequestQuerySchema,
  deletionRequestSchema,
} from '@holgabun/contracts/aggregation/account-deletion';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Get, Query } from '@nestjs/common';
import {
  Operation,
  OperatorController,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { DeletionRequestQueriesService } from './deletion-request-queries.service.ts';

@OperatorController('deletion-requests')
export class OperatorDeletionRequestsController {
  constructor(private readonly requests: DeletionRequestQueriesService) {}

  @Get()
  @RequiresPermission('manage_users')
  @Operation('List deletion requests', createPageSchema(deletionRequestSchema))
  listDeletionRequests(
    @Query({ schema: deletionRequestQuerySchema }) query: DeletionRequestQuery,
  ): Promise<Page<DeletionRequest>> {
    return this.requests.listRequests(query);
  }
}
