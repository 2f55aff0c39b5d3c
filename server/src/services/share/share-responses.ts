import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import type { Photo } from '@holgabun/contracts/common/photos';
import type { PickerRecord, PickupRequest } from '@holgabun/contracts/share/pickup-requests';
import type { SharePost } from '@holgabun/contracts/share/share-posts';
import type { PickupRequestStatus } from '@holgabun/contracts/share/share-rules';
import { selectPhotos } from '../../platform/media/photos.service.ts';
import { getSnappedPoint } from './grid.ts';
import type { PickupRequestEntity } from './pickup-request.entity.ts';
import {
  findDeadline,
  findNoShowReportableAt,
  getCurrentPostStatus,
  getCurrentRequestState,
} from './share-deadlines.ts';
import type { SharePostEntity } from './share-post.entity.ts';

export type PublicPostRow = Omit<
  SharePostEntity,
  'addressId' | 'address' | 'districtCode' | 'pickedUpAt' | 'alertsSentAt'
>;

export interface PostContext {
  now: Date;
  photosById: Map<string, Photo>;
  pendingRequestCounts: Map<string, number>;
}

export interface RequestContext extends PostContext {
  displayNames: Map<string, string>;
  /** The users whose posts are hidden from the viewer. */
  hiddenUserIds: string[];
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

/** A deleted post keeps only its title. A hidden post reads as deleted, and reveals no later edit. */
function getVisiblePost(
  { post, createdAt }: PickupRequestEntity,
  context: RequestContext,
): SharePostEntity {
  const deletedPost: SharePostEntity = {
    ...post,
    status: 'deleted',
    description: '',
    photoIds: [],
  };
  if (context.hiddenUserIds.includes(post.userId)) {
    return { ...deletedPost, title: '', neighborhood: '', cellId: 0, availableUntil: createdAt };
  }
  return post.status === 'deleted' ? deletedPost : post;
}

export function toPickupRequest(
  request: PickupRequestEntity,
  context: RequestContext,
): PickupRequest {
  const { pickerId } = request;
  const post = getVisiblePost(request, context);
  const state = getCurrentRequestState({ ...request, post }, context.now);
  const isReserved = state.status === 'accepted';
  const deadline = isReserved ? (findDeadline(request.post)?.toISOString() ?? null) : null;
  const noShowReportableAt = isReserved ? findNoShowReportableAt(request) : null;
  return {
    id: request.id,
    postId: post.id,
    post: toSharePost(post, context),
    ownerName: context.displayNames.get(post.userId) ?? null,
    pickerId,
    pickerName: context.displayNames.get(pickerId) ?? null,
    pickerRecord: context.pickerRecords.get(pickerId) ?? { completedCount: 0, noShowCount: 0 },
    message: request.message,
    ...state,
    threadId: request.threadId,
    confirmedById: request.confirmedById,
    completesAt: post.completesAt ? deadline : null,
    expiresAt: post.completesAt ? null : deadline,
    noShowReportableAt: noShowReportableAt?.toISOString() ?? null,
    address: getRevealedAddress(post, state.status),
    createdAt: request.createdAt.toISOString(),
  };
}
