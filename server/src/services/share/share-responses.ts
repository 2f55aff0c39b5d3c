import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import type { Photo } from '@holgabun/contracts/common/photos';
import type { PickerRecord, PickupRequest } from '@holgabun/contracts/share/pickup-requests';
import type { SharePost } from '@holgabun/contracts/share/share-posts';
import type { PickupRequestStatus } from '@holgabun/contracts/share/share-rules';
import { selectPhotos } from '../../platform/media/photos.service.ts';
import { getSnappedPoint } from './grid.ts';
import type { PickupRequestEntity } from './pickup-request.entity.ts';
import { getCurrentPostStatus, getCurrentRequestState } from './share-deadlines.ts';
import type { SharePostEntity } from './share-post.entity.ts';

export type PublicPostRow = Omit<
  SharePostEntity,
  'addressId' | 'address' | 'districtCode' | 'pickedUpAt'
>;

export interface PostContext {
  now: Date;
  photosById: Map<string, Photo>;
  pendingRequestCounts: Map<string, number>;
}

export interface RequestContext extends PostContext {
  displayNames: Map<string, string>;
  pickerRecords: Map<string, PickerRecord>;
}

export function getRevealedAddress(
  post: SharePostEntity,
  requestStatus: PickupRequestStatus,
): AddressSnapshot | null {
  const isAcceptedPicker = requestStatus === 'accepted' || requestStatus === 'done';
  return isAcceptedPicker && post.status !== 'deleted' ? post.address : null;
}

export function toSharePost(post: PublicPostRow, context: PostContext): SharePost {
  const [coverPhoto = null] = selectPhotos(context.photosById, post.photoIds.slice(0, 1));
  const status = getCurrentPostStatus(post, context.now);
  return {
    id: post.id,
    userId: post.userId,
    title: post.title,
    description: post.description,
    photoIds: post.photoIds,
    coverPhoto,
    ...getSnappedPoint(post.cellId),
    neighborhood: post.neighborhood,
    availableUntil: post.availableUntil.toISOString(),
    status,
    pendingRequestCount: status === 'open' ? (context.pendingRequestCounts.get(post.id) ?? 0) : 0,
    createdAt: post.createdAt.toISOString(),
  };
}

export function toPickupRequest(
  request: PickupRequestEntity,
  context: RequestContext,
): PickupRequest {
  const { post, pickerId } = request;
  const state = getCurrentRequestState(request, context.now);
  // A request outlives its post, and then shows only the title.
  const visiblePost = post.status === 'deleted' ? { ...post, description: '', photoIds: [] } : post;
  return {
    id: request.id,
    postId: post.id,
    post: toSharePost(visiblePost, context),
    ownerName: context.displayNames.get(post.userId) ?? null,
    pickerId,
    pickerName: context.displayNames.get(pickerId) ?? null,
    pickerRecord: context.pickerRecords.get(pickerId) ?? { completedCount: 0, noShowCount: 0 },
    message: request.message,
    ...state,
    threadId: request.threadId,
    confirmedById: request.confirmedById,
    completesAt: state.status === 'accepted' ? (post.completesAt?.toISOString() ?? null) : null,
    address: getRevealedAddress(post, state.status),
    createdAt: request.createdAt.toISOString(),
  };
}
