import type { BlockedUser } from '@holgabun/contracts/aggregation/moderation';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import {
  decodeNewestFirstCursor,
  mapPage,
  toNewestFirstPage,
} from '../../platform/database/pagination.ts';
import { prepareStatement, queryRows } from '../../platform/database/sql.ts';
import { ApiError, NotFoundError } from '../../platform/http/api-error.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { UserBlockEntity } from './user-block.entity.ts';

/** A block works in both directions: neither user sees the other's posts or can write to them. */
@Injectable()
export class BlocksService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly users: UsersService,
  ) {}

  /** Returns the users whom `userId` has blocked, and those who have blocked `userId`. */
  async findHiddenUserIds(manager: EntityManager, userId: string): Promise<string[]> {
    const rows = await queryRows<{ id: string }>(
      manager,
      prepareStatement(`SELECT "blockedId" AS id FROM user_blocks WHERE "blockerId" = $1
       UNION ALL SELECT "blockerId" FROM user_blocks WHERE "blockedId" = $1`),
      [userId],
    );
    return rows.map((row) => row.id);
  }

  hasBlockBetween(manager: EntityManager, userId: string, otherUserId: string): Promise<boolean> {
    return manager.existsBy(UserBlockEntity, [
      { blockerId: userId, blockedId: otherUserId },
      { blockerId: otherUserId, blockedId: userId },
    ]);
  }

  async blockUser(blockerId: string, blockedId: string): Promise<BlockedUser> {
    if (blockerId === blockedId) {
      throw new ApiError('CANNOT_TARGET_SELF', 'userId must name another user');
    }
    const { manager } = this.dataSource;
    const displayNames = await this.users.findDisplayNames(manager, [blockedId]);
    const displayName = displayNames.get(blockedId);
    if (displayName === undefined) {
      throw new NotFoundError('user', blockedId);
    }
    await manager
      .createQueryBuilder()
      .insert()
      .into(UserBlockEntity)
      .values({ blockerId, blockedId, createdAt: this.clock.now() })
      .orIgnore()
      .execute();
    const { createdAt } = await manager.findOneByOrFail(UserBlockEntity, { blockerId, blockedId });
    return { id: blockedId, displayName, createdAt: createdAt.toISOString() };
  }

  async unblockUser(blockerId: string, blockedId: string): Promise<void> {
    await this.dataSource.manager.delete(UserBlockEntity, { blockerId, blockedId });
  }

  async listBlockedUsers(
    blockerId: string,
    { cursor, limit }: PageQuery,
  ): Promise<Page<BlockedUser>> {
    const { manager } = this.dataSource;
    const rows = await queryRows<{ id: string; createdAt: Date }>(
      manager,
      `SELECT "blockedId" AS id, "createdAt" FROM user_blocks
       WHERE "blockerId" = $1 AND ("createdAt", "blockedId") < ($2, $3)
       ORDER BY "createdAt" DESC, "blockedId" DESC LIMIT $4`,
      [blockerId, ...decodeNewestFirstCursor(cursor), limit + 1],
    );
    const displayNames = await this.users.findDisplayNames(
      manager,
      rows.map((row) => row.id),
    );
    return mapPage(toNewestFirstPage(rows, limit), ({ id, createdAt }) => ({
      id,
      displayName: displayNames.get(id) ?? null,
      createdAt: createdAt.toISOString(),
    }));
  }

  findBlocks(manager: EntityManager, blockerId: string): Promise<UserBlockEntity[]> {
    return manager.findBy(UserBlockEntity, { blockerId });
  }

  async deleteBlocks(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(UserBlockEntity, { blockerId: userId });
    await manager.delete(UserBlockEntity, { blockedId: userId });
  }
}
