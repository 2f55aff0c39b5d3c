import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import { Body, HttpCode, HttpStatus, Post } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { OperatorContentReportsService } from './operator-content-reports.service.ts';

@OperatorController('share-posts')
export class OperatorSharePostsController {
  constructor(private readonly reports: OperatorContentReportsService) {}

  @Post(':id/remove')
  @HttpCode(HttpStatus.NO_CONTENT)
  @RequiresPermission('moderate_content')
  @Operation('Remove a share post')
  removePost(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) body: ReasonRequest,
  ): Promise<void> {
    return this.reports.removePost(operatorId, id, body.reason);
  }
}
