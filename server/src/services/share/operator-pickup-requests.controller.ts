import { HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { OperatorSharePostsService } from './operator-share-posts.service.ts';

@OperatorController('pickup-requests')
export class OperatorPickupRequestsController {
  constructor(private readonly posts: OperatorSharePostsService) {}

  @Post(':id/clear-no-show')
  @Idempotent()
  @HttpCode(HttpStatus.NO_CONTENT)
  @RequiresPermission('correct_records')
  @Operation("Remove a no-show from a picker's record")
  clearNoShow(@OperatorId() operatorId: string, @IdParam() id: string): Promise<void> {
    return this.posts.clearNoShow(operatorId, id);
  }
}
