import type { Page } from '@holgabun/contracts/common/pagination';
import type {
  CreatePickupRequest,
  PickupRequest,
  PickupRequestDetail,
} from '@holgabun/contracts/share/pickup-requests';
import type {
  CreateSharePostRequest,
  FeedPost,
  FeedQuery,
  SharePost,
  SharePostDetail,
  UpdateSharePostRequest,
} from '@holgabun/contracts/share/share-posts';
import { AlreadySavedError } from './api-error';
import { deleteJson, getJson, patchJson, postJson } from './client';

export const sharePostKeys = {
  root: 'share_post',
  list: ['share_post', 'list'],
  getFeedKey: (filter: object) => ['share_post', 'feed', filter],
  getDetailKey: (id: string) => ['share_post', id],
  getRequestsKey: (postId: string) => ['share_post', postId, 'requests'],
};

export const pickupRequestKeys = {
  root: 'pickup_request',
  list: ['pickup_request', 'list'],
  getDetailKey: (id: string) => ['pickup_request', id],
};

export type FeedFilter = Pick<FeedQuery, 'lat' | 'lng' | 'radius' | 'q'>;
export type PickupAction = 'accept' | 'withdraw' | 'picked-up' | 'release' | 'no-show';

export function listNearbyPosts(filter: FeedFilter, cursor?: string): Promise<Page<FeedPost>> {
  return getJson('/share-posts', { ...filter, cursor });
}

export function listOwnPosts(cursor?: string): Promise<Page<SharePost>> {
  return getJson('/share-posts/mine', { cursor });
}

export function getSharePost(id: string): Promise<SharePostDetail> {
  return getJson(`/share-posts/${id}`);
}

/** When an attempt without a response created a post of this title, `request` edits that post. */
export async function createSharePost(request: CreateSharePostRequest): Promise<SharePostDetail> {
  try {
    return await postJson('/share-posts', request);
  } catch (error) {
    if (error instanceof AlreadySavedError && error.savedResult.title === request.title) {
      return updateSharePost(error.savedResult.id, request);
    }
    throw error;
  }
}

export function updateSharePost(
  id: string,
  changes: UpdateSharePostRequest,
): Promise<SharePostDetail> {
  return patchJson(`/share-posts/${id}`, changes);
}

export function deleteSharePost(id: string): Promise<SharePostDetail> {
  return deleteJson(`/share-posts/${id}`);
}

export function listPickupRequests(query: {
  postId?: string;
  cursor?: string;
}): Promise<Page<PickupRequest>> {
  return getJson('/pickup-requests', query);
}

export function getPickupRequest(id: string): Promise<PickupRequestDetail> {
  return getJson(`/pickup-requests/${id}`);
}

export function createPickupRequest(request: CreatePickupRequest): Promise<PickupRequestDetail> {
  return postJson('/pickup-requests', request);
}

export function sendPickupAction(id: string, action: PickupAction): Promise<PickupRequestDetail> {
  return postJson(`/pickup-requests/${id}/${action}`);
}
