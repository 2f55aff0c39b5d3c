import { HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { OperatorContentReportsService } from './operator-content-reports.service.ts';

@OperatorController('reviews')
export class OperatorReviewsController {
  constructor(private readonly reports: OperatorContentReportsService) {}

  @Post(':id/remove')
  @Idempotent()
  @HttpCode(HttpStatus.NO_CONTENT)
  @RequiresPermission('moderate_content')
  @Operation('Remove a review')
  removeReview(@OperatorId() operatorId: string, @IdParam() id: string): Promise<void> {
    return this.reports.removeReview(operatorId, id);
  }
}
