import type {
  BlockedUser,
  ContentReport,
  CreateContentReportRequest,
} from '@holgabun/contracts/aggregation/moderation';
import { useTranslation } from 'react-i18next';
import {
  blockKeys,
  blockUser,
  createContentReport,
  listBlockedUsers,
  unblockUser,
} from '../api/moderation';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';
import { useScreenRouter } from './use-screen-router';
import { SHARE_QUERY_ROOTS } from './use-share';

const invalidates = [blockKeys.root, ...SHARE_QUERY_ROOTS];

export function useBlockedUsers(): PagedQuery<BlockedUser> {
  return usePagedQuery({ queryKey: blockKeys.list, fetchPage: listBlockedUsers });
}

export function useBlockUser(userId: string, onSuccess?: () => void): ApiMutation<BlockedUser> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => blockUser(userId),
    invalidates,
    successMessage: t('moderation.blocked'),
    onSuccess,
  });
}

export function useUnblockUser(userId: string): ApiMutation<void> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => unblockUser(userId),
    invalidates,
    successMessage: t('moderation.unblocked'),
  });
}

export function useCreateContentReport(): ApiMutation<ContentReport, CreateContentReportRequest> {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  return useApiMutation({
    mutationFn: createContentReport,
    successMessage: t('moderation.reported'),
    onSuccess: screenRouter.goBack,
    hasInlineError: true,
  });
}
