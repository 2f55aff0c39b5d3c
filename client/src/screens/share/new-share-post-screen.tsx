import { addCalendarDays } from '@holgabun/contracts/common/seoul-time';
import type { ReactNode } from 'react';
import { createSharePost } from '../../api/share';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { useSeoulToday } from '../../hooks/use-server-now';
import { SHARE_POST_DRAFT } from '../../store/draft-definitions/share';
import { getRecordHref } from '../../utils/record-links';
import { PostForm } from './post-form';

const DEFAULT_AVAILABLE_DAYS = 3;

export function NewSharePostScreen(): ReactNode {
  const screenRouter = useScreenRouter();
  const endDate = addCalendarDays(useSeoulToday(), DEFAULT_AVAILABLE_DAYS);
  return (
    <PostForm
      mode="create"
      draft={SHARE_POST_DRAFT}
      defaultValues={{
        photos: [],
        title: '',
        description: '',
        addressId: '',
        endDate,
        endTime: '21:00',
      }}
      savePost={createSharePost}
      onSaved={(post) => screenRouter.replace(getRecordHref('share_post', post.id))}
    />
  );
}
