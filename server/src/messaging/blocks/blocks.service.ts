import { randomUUID } from 'node:crypto';
import type { BlockedUser } from '@holgabun/contracts/aggregation/moderation';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { acquireAdvisoryLock } from '../../platform/database/locks.ts';
import {
  decodeNewestFirstCursor,
  mapPage,
  toNewestFirstPage,
} from '../../platform/database/pagination.ts';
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
    const blocks = await manager.findBy(UserBlockEntity, [
      { blockerId: userId },
      { blockedId: userId },
    ]);
    return blocks.map(({ blockerId, blockedId }) => (blockerId === userId ? blockedId : blockerId));
  }

  /** Serializes a new block with a new request between the two users. Call it before locking a post. */
  lockUserPair(manager: EntityManager, userId: string, otherUserId: string): Promise<void> {
    return acquireAdvisoryLock(manager, `user_pair:${[userId, otherUserId].sort().join()}`);
  }

  hasBlockBetween(manager: EntityManager, userId: string, otherUserId: string): Promise<boolean> {
    return manager.existsBy(UserBlockEntity, [
      { blockerId: userId, blockedId: otherUserId },
      { blockerId: otherUserId, blockedId: userId },
    ]);
  }

  async createBlock(
    manager: EntityManager,
    blockerId: string,
    blockedId: string,
  ): Promise<BlockedUser> {
    if (blockerId === blockedId) {
      throw new ApiError('CANNOT_TARGET_SELF', 'userId must name another user');
    }
    await this.lockUserPair(manager, blockerId, blockedId);
    const displayNames = await this.users.findDisplayNames(manager, [blockedId]);
    const displayName = displayNames.get(blockedId);
    if (displayName === undefined) {
      throw new NotFoundError('user', blockedId);
    }
    await manager
      .createQueryBuilder()
      .insert()
      .into(UserBlockEntity)
      .values({ blockerId, blockedId, listedId: blockedId, createdAt: this.clock.now() })
      .orUpdate(['listedId'], ['blockerId', 'blockedId'])
      .execute();
    const { createdAt } = await manager.findOneByOrFail(UserBlockEntity, { blockerId, blockedId });
    return { id: blockedId, displayName, createdAt: createdAt.toISOString() };
  }

  /** Extends the blocks against `formerUserIds` to `newUserId`, which the blockers do not learn. */
  async copyBlocks(
    manager: EntityManager,
    formerUserIds: string[],
    newUserId: string,
  ): Promise<void> {
    const blocks = await manager.findBy(UserBlockEntity, { blockedId: Any(formerUserIds) });
    await manager
      .createQueryBuilder()
      .insert()
      .into(UserBlockEntity)
      .values(blocks.map((block) => ({ ...block, blockedId: newUserId })))
      .orIgnore()
      .execute();
  }

  async unblockUser(blockerId: string, listedId: string): Promise<void> {
    await this.dataSource.manager.delete(UserBlockEntity, { blockerId, listedId });
  }

  async listBlockedUsers(
    blockerId: string,
    { cursor, limit }: PageQuery,
  ): Promise<Page<BlockedUser>> {
    const { manager } = this.dataSource;
    const [cursorCreatedAt, cursorId] = decodeNewestFirstCursor(cursor);
    const blocks = await manager
      .createQueryBuilder(UserBlockEntity, 'block')
      .distinctOn(['block.createdAt', 'block.listedId'])
      .where({ blockerId })
      .andWhere('(block.createdAt, block.listedId) < (:cursorCreatedAt, :cursorId)', {
        cursorCreatedAt,
        cursorId,
      })
      .orderBy({ 'block.createdAt': 'DESC', 'block.listedId': 'DESC' })
      .limit(limit + 1)
      .getMany();
    const rows = blocks.map(({ listedId, createdAt }) => ({ id: listedId, createdAt }));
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

  async exportBlocks(
    manager: EntityManager,
    blockerId: string,
  ): Promise<Omit<UserBlockEntity, 'listedId'>[]> {
    const blocks = await manager
      .createQueryBuilder(UserBlockEntity, 'block')
      .distinctOn(['block.listedId'])
      .where({ blockerId })
      .getMany();
    return blocks.map(({ listedId, createdAt }) => ({ blockerId, blockedId: listedId, createdAt }));
  }

  async deleteBlocks(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(UserBlockEntity, { blockerId: userId });
    await manager.delete(UserBlockEntity, { blockedId: userId });
    // A copy must not link the new account to the records that outlive this one.
    await manager.update(UserBlockEntity, { listedId: userId }, { listedId: randomUUID() });
  }
}
