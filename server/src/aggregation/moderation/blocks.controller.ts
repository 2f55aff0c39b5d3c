import {
  type BlockedUser,
  blockedUserSchema,
  type CreateBlockRequest,
  createBlockRequestSchema,
} from '@holgabun/contracts/aggregation/moderation';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { BlocksService } from '../../messaging/blocks/blocks.service.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { UserBlockingService } from './user-blocking.service.ts';

@Controller('blocks')
export class BlocksController {
  constructor(
    private readonly blocks: BlocksService,
    private readonly userBlocking: UserBlockingService,
  ) {}

  @Get()
  @Operation('List blocked users', createPageSchema(blockedUserSchema))
  listBlockedUsers(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<BlockedUser>> {
    return this.blocks.listBlockedUsers(userId, query);
  }

  @Post()
  @Idempotent()
  @Operation('Block a user', blockedUserSchema)
  blockUser(
    @UserId() userId: string,
    @Body({ schema: createBlockRequestSchema }) body: CreateBlockRequest,
  ): Promise<BlockedUser> {
    return this.userBlocking.blockUser(userId, body.userId);
  }

  @Delete(':id')
  @Idempotent()
  @HttpCode(HttpStatus.NO_CONTENT)
  @Operation('Unblock a user')
  unblockUser(@UserId() userId: string, @IdParam() listedId: string): Promise<void> {
    return this.blocks.unblockUser(userId, listedId);
  }
}
