import {
  type BlockedUser,
  blockedUserSchema,
  type CreateBlockRequest,
  createBlockRequestSchema,
} from '@holgabun/contracts/moderation';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/pagination';
import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { IdParam, Returns, UserId } from '../http/route-decorators.ts';
import { BlocksService } from './blocks.service.ts';

@Controller('blocks')
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Get()
  @Returns(createPageSchema(blockedUserSchema))
  listBlockedUsers(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<BlockedUser>> {
    return this.blocks.listBlockedUsers(userId, query);
  }

  @Post()
  @Returns(blockedUserSchema)
  blockUser(
    @UserId() userId: string,
    @Body({ schema: createBlockRequestSchema }) body: CreateBlockRequest,
  ): Promise<BlockedUser> {
    return this.blocks.blockUser(userId, body.userId);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  unblockUser(@UserId() userId: string, @IdParam() blockedId: string): Promise<void> {
    return this.blocks.unblockUser(userId, blockedId);
  }
}
