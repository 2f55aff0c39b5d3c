import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import {
  type CreateSharePostRequest,
  createSharePostRequestSchema,
  type FeedPost,
  feedPostSchema,
  type FeedQuery,
  feedQuerySchema,
  type SharePost,
  type SharePostDetail,
  sharePostDetailSchema,
  sharePostSchema,
  type UpdateSharePostRequest,
  updateSharePostRequestSchema,
} from '@holgabun/contracts/share/share-posts';
import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { FeedQueriesService } from './feed-queries.service.ts';
import { SharePostQueriesService } from './share-post-queries.service.ts';
import { SharePostsService } from './share-posts.service.ts';

@Controller('share-posts')
export class SharePostsController {
  constructor(
    private readonly feed: FeedQueriesService,
    private readonly posts: SharePostsService,
    private readonly queries: SharePostQueriesService,
  ) {}

  @Get()
  @Operation('List nearby share posts', createPageSchema(feedPostSchema))
  listNearbyPosts(
    @UserId() userId: string,
    @Query({ schema: feedQuerySchema }) query: FeedQuery,
  ): Promise<Page<FeedPost>> {
    return this.feed.listNearbyPosts(userId, query);
  }

  @Get('mine')
  @Operation('List own share posts', createPageSchema(sharePostSchema))
  listOwnPosts(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<SharePost>> {
    return this.queries.listOwnPosts(userId, query);
  }

  @Post()
  @Idempotent()
  @Operation('Create a share post', sharePostDetailSchema)
  async createPost(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createSharePostRequestSchema }) body: CreateSharePostRequest,
  ): Promise<SharePostDetail> {
    await this.posts.createPost(userId, id, body);
    return this.queries.getPostDetail(userId, id);
  }

  @Get(':id')
  @Operation('Get a share post', sharePostDetailSchema)
  getPost(@UserId() userId: string, @IdParam() id: string): Promise<SharePostDetail> {
    return this.queries.getPostDetail(userId, id);
  }

  @Patch(':id')
  @Operation('Update a share post', sharePostDetailSchema)
  async updatePost(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: updateSharePostRequestSchema }) body: UpdateSharePostRequest,
  ): Promise<SharePostDetail> {
    await this.posts.updatePost(userId, id, body);
    return this.queries.getPostDetail(userId, id);
  }

  @Delete(':id')
  @Idempotent()
  @Operation('Delete a share post', sharePostDetailSchema)
  async deletePost(@UserId() userId: string, @IdParam() id: string): Promise<SharePostDetail> {
    await this.posts.deletePost(userId, id);
    return this.queries.getPostDetail(userId, id);
  }
}
