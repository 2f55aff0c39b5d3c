import { type EntityManager, IsNull } from 'typeorm';
import { ApiError } from '../../platform/http/api-error.ts';
import { UserEntity } from './user.entity.ts';

/**
 * Call it before any other lock in a transaction that opens a record. A concurrent deletion
 * request either waits and then closes that record, or commits first and this call throws.
 */
export async function lockActiveUser(
  manager: EntityManager,
  userId: string,
): Promise<Pick<UserEntity, 'suspendedAt'>> {
  const user = await manager.findOne(UserEntity, {
    select: { id: true, suspendedAt: true },
    where: { id: userId, deletionRequestedAt: IsNull() },
    lock: { mode: 'pessimistic_read' },
  });
  if (!user) {
    throw new ApiError('UNAUTHENTICATED', `user ${userId} requested deletion`);
  }
  return user;
}

/** Replaces `lockActiveUser` where a suspended user may not create the record. */
export async function lockUnsuspendedUser(manager: EntityManager, userId: string): Promise<void> {
  const user = await lockActiveUser(manager, userId);
  if (user.suspendedAt) {
    throw new ApiError('ACCOUNT_SUSPENDED', `user ${userId} is suspended`);
  }
}
