import type {
  CreatePickupRequest,
  PickupRequest,
  PickupRequestDetail,
} from '@holgabun/contracts/share/pickup-requests';
import type { FeedPost, SharePost, SharePostDetail } from '@holgabun/contracts/share/share-posts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { chatKeys } from '../api/chat';
import { TRANSIENT_QUERY_OPTIONS } from '../api/query-cache';
import {
  createPickupRequest,
  deleteSharePost,
  type FeedFilter,
  getPickupRequest,
  getSharePost,
  listNearbyPosts,
  listOwnPosts,
  listPickupRequests,
  type PickupAction,
  pickupRequestKeys,
  sendPickupAction,
  sharePostKeys,
} from '../api/share';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';
import { useScreenRouter } from './use-screen-router';

/** Posts, requests and chats show one another's state, so a change refetches all three. */
export const SHARE_QUERY_ROOTS = [sharePostKeys.root, pickupRequestKeys.root, chatKeys.root];

export function useFeed(filter: FeedFilter): PagedQuery<FeedPost> {
  return usePagedQuery({
    ...(filter.q ? TRANSIENT_QUERY_OPTIONS : {}),
    queryKey: sharePostKeys.getFeedKey(filter),
    fetchPage: (cursor) => listNearbyPosts(filter, cursor),
  });
}

export function useOwnPosts(): PagedQuery<SharePost> {
  return usePagedQuery({ queryKey: sharePostKeys.list, fetchPage: listOwnPosts });
}

export function useSharePost(id: string): UseQueryResult<SharePostDetail> {
  return useQuery({ queryKey: sharePostKeys.getDetailKey(id), queryFn: () => getSharePost(id) });
}

export function usePostRequests(postId: string, isEnabled: boolean): PagedQuery<PickupRequest> {
  return usePagedQuery({
    queryKey: sharePostKeys.getRequestsKey(postId),
    fetchPage: (cursor) => listPickupRequests({ postId, cursor }),
    enabled: isEnabled,
  });
}

export function useOwnRequests(): PagedQuery<PickupRequest> {
  return usePagedQuery({
    queryKey: pickupRequestKeys.list,
    fetchPage: (cursor) => listPickupRequests({ cursor }),
  });
}

export function usePickupRequest(id: string): UseQueryResult<PickupRequestDetail> {
  return useQuery({
    queryKey: pickupRequestKeys.getDetailKey(id),
    queryFn: () => getPickupRequest(id),
  });
}

export function useDeleteSharePost(id: string): ApiMutation<SharePostDetail> {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  return useApiMutation({
    mutationFn: () => deleteSharePost(id),
    invalidates: SHARE_QUERY_ROOTS,
    successMessage: t('share.post.deleted'),
    onSuccess: screenRouter.goBack,
  });
}

export function useCreatePickupRequest(): ApiMutation<PickupRequestDetail, CreatePickupRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: createPickupRequest,
    invalidates: SHARE_QUERY_ROOTS,
    successMessage: t('share.requestForm.success'),
    hasInlineError: true,
  });
}

export function usePickupAction(
  id: string,
  action: PickupAction,
  onSuccess?: (request: PickupRequest) => void,
): ApiMutation<PickupRequestDetail> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => sendPickupAction(id, action),
    invalidates: SHARE_QUERY_ROOTS,
    successMessage: t(`share.actions.${action}.success`),
    onSuccess,
  });
}
