import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import {
  type OperatorSharePost,
  type OperatorSharePostDetail,
  operatorSharePostDetailSchema,
  type OperatorSharePostQuery,
  operatorSharePostQuerySchema,
  operatorSharePostSchema,
} from '@holgabun/contracts/share/operator-share-posts';
import { Body, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { OperatorSharePostsService } from '../../services/share/operator-share-posts.service.ts';
import { OperatorContentReportsService } from './operator-content-reports.service.ts';

@OperatorController('share-posts')
export class OperatorSharePostsController {
  constructor(
    private readonly posts: OperatorSharePostsService,
    private readonly reports: OperatorContentReportsService,
  ) {}

  @Get()
  @RequiresPermission('read_records')
  @Operation('List share posts', createPageSchema(operatorSharePostSchema))
  listPosts(
    @Query({ schema: operatorSharePostQuerySchema }) query: OperatorSharePostQuery,
  ): Promise<Page<OperatorSharePost>> {
    return this.posts.listPosts(query);
  }

  @Get(':id')
  @RequiresPermission('read_records')
  @Operation('Get a share post with its requests', operatorSharePostDetailSchema)
  getPost(@IdParam() id: string): Promise<OperatorSharePostDetail> {
    return this.posts.getPost(id);
  }

  @Post(':id/remove')
  @Idempotent()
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
