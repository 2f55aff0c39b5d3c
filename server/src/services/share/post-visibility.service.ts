import { Injectable } from '@nestjs/common';
import { type EntityManager } from 'typeorm';
import { UsersService } from '../../identity/users/users.service.ts';
import { BlocksService } from '../../messaging/blocks/blocks.service.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import type { SharePostEntity } from './share-post.entity.ts';

@Injectable()
export class PostVisibilityService {
  constructor(
    private readonly blocks: BlocksService,
    private readonly users: UsersService,
  ) {}

  /** Returns those of `userIds` who are suspended or have a block with `viewerId`, except the viewer. */
  async filterHiddenUserIds(
    manager: EntityManager,
    viewerId: string,
    userIds: string[],
  ): Promise<string[]> {
    const blockedUserIds = await this.blocks.findHiddenUserIds(manager, viewerId);
    const suspendedUserIds = await this.users.filterSuspendedUserIds(manager, userIds);
    const hiddenUserIds = new Set([...blockedUserIds, ...suspendedUserIds]);
    return userIds.filter((userId) => userId !== viewerId && hiddenUserIds.has(userId));
  }

  async isUserSuspended(manager: EntityManager, id: string): Promise<boolean> {
    const suspendedUserIds = await this.users.filterSuspendedUserIds(manager, [id]);
    return suspendedUserIds.length > 0;
  }

  async isUserHidden(manager: EntityManager, viewerId: string, userId: string): Promise<boolean> {
    const hiddenUserIds = await this.filterHiddenUserIds(manager, viewerId, [userId]);
    return hiddenUserIds.length > 0;
  }

  /** Throws a 404 for a post that is deleted or whose owner is hidden from `viewerId`. */
  async assertPostVisible(
    manager: EntityManager,
    viewerId: string,
    post: SharePostEntity,
  ): Promise<void> {
    if (post.status === 'deleted' || (await this.isUserHidden(manager, viewerId, post.userId))) {
      throw new NotFoundError('share post', post.id);
    }
  }
}
