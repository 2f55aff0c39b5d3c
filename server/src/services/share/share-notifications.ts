import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import type { NewNotification } from '../../messaging/notifications/notifications.service.ts';
import type { PickupRequestEntity } from './pickup-request.entity.ts';
import type { SharePostEntity } from './share-post.entity.ts';

/** An inbox entry that links to the post. */
export function buildPostNotification(
  type: NotificationType,
  userId: string,
  { id, title }: SharePostEntity,
): NewNotification {
  return { type, userId, recordType: 'share_post', recordId: id, params: { title } };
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
    params: { title: post.title },
  };
}
