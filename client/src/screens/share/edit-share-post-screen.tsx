import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import { getSeoulDate, getSeoulTime } from '@holgabun/contracts/common/seoul-time';
import type { SharePostDetail } from '@holgabun/contracts/share/share-posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateSharePost } from '../../api/share';
import { QueryBoundary, Screen } from '../../components/ui';
import { RECORD_ADDRESS_ID } from '../../hooks/use-address-choice';
import { useRouteId } from '../../hooks/use-route-id';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { useSharePost } from '../../hooks/use-share';
import { SHARE_POST_DRAFT } from '../../store/draft-definitions/share';
import { getRecordDraft } from '../../store/drafts';
import { PostForm } from './post-form';
import type { PostDraft } from './post-form-schema';

function toPostDraft(post: SharePostDetail): PostDraft {
  const availableUntil = new Date(post.availableUntil);
  return {
    photos: post.photos,
    title: post.title,
    description: post.description,
    addressId: RECORD_ADDRESS_ID,
    endDate: getSeoulDate(availableUntil),
    endTime: getSeoulTime(availableUntil),
  };
}

export function EditSharePostScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const id = useRouteId();
  const query = useSharePost(id);

  if (!query.data) {
    return (
      <Screen title={t('share.form.edit.title')}>
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </Screen>
    );
  }
  return (
    <PostForm
      mode="edit"
      draft={getRecordDraft(SHARE_POST_DRAFT, id)}
      defaultValues={toPostDraft(query.data)}
      recordAddress={query.data.address ? formatFullAddress(query.data.address) : undefined}
      savePost={({ addressId, ...changes }) =>
        updateSharePost(id, addressId === RECORD_ADDRESS_ID ? changes : { ...changes, addressId })
      }
      onSaved={screenRouter.goBack}
    />
  );
}
