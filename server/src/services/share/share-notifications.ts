import type { MessageParams } from '@holgabun/contracts/common/errors';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import type { NewNotification } from '../../messaging/notifications/notifications.service.ts';
import type { PickupRequestEntity } from './pickup-request.entity.ts';
import type { SharePostEntity } from './share-post.entity.ts';

function buildParams({ title, neighborhood, availableUntil }: SharePostEntity): MessageParams {
  return { title, neighborhood, date: getSeoulDate(availableUntil) };
}

/** An inbox entry that links to the post. */
export function buildPostNotification(
  type: NotificationType,
  userId: string,
  post: SharePostEntity,
): NewNotification {
  return { type, userId, recordType: 'share_post', recordId: post.id, params: buildParams(post) };
}

/** An inbox entry that links to the request. */
export function buildRequestNotification(
  type: NotificationType,
  userId: string,
  { id, post }: PickupRequestEntity,
): NewNotification {
  return {
    type,
    userId,
    recordType: 'pickup_request',
    recordId: id,
    params: buildParams(post),
  };
}
