import {
  type DeletionRequest,
  type DeletionRequestQuery,
  deletionRequestQuerySchema,
  deletionRequestSchema,
} from '@holgabun/contracts/account-deletion';
import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import { Get, Query } from '@nestjs/common';
import { OperatorController, Returns } from '../http/route-decorators.ts';
import { OperatorDeletionRequestsService } from './operator-deletion-requests.service.ts';

@OperatorController('deletion-requests')
export class OperatorDeletionRequestsController {
  constructor(private readonly requests: OperatorDeletionRequestsService) {}

  @Get()
  @Returns(createPageSchema(deletionRequestSchema))
  listDeletionRequests(
    @Query({ schema: deletionRequestQuerySchema }) query: DeletionRequestQuery,
  ): Promise<Page<DeletionRequest>> {
    return this.requests.listRequests(query);
  }
}
