import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/fields';
import { Body, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { IdParam, OperatorController, OperatorId } from '../http/route-decorators.ts';
import { ReportReviewService } from './report-review.service.ts';

@OperatorController('share-posts')
export class OperatorSharePostsController {
  constructor(private readonly review: ReportReviewService) {}

  @Post(':id/remove')
  @HttpCode(HttpStatus.NO_CONTENT)
  removePost(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) body: ReasonRequest,
  ): Promise<void> {
    return this.review.removePost(operatorId, id, body.reason);
  }
}
