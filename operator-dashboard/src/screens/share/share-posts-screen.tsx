'use client';

import type { OperatorSharePost } from '@holgabun/contracts/share/operator-share-posts';
import { SHARE_POST_STATUSES } from '@holgabun/contracts/share/share-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSharePost, listSharePosts } from '../../api/share';
import { CaptionedText } from '../../components/captioned-text';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { RecordDialogLoader } from '../../components/dialogs/record-dialog-loader';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenRecord } from '../../hooks/use-open-record';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { SharePostDialog } from './share-post-dialog';
import { SharePostStatusBadge } from './share-post-status-badge';

export function SharePostsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { status, controlProps } = useStatusFilter(SHARE_POST_STATUSES, (value) =>
    t(`sharePosts.statuses.${value}`),
  );
  const { openRecord } = useOpenRecord();
  const posts = usePagedQuery('sharePosts', listSharePosts, { status });

  const columns: Column<OperatorSharePost>[] = [
    {
      header: t('sharePosts.title'),
      renderCell: (post) => (
        <CaptionedText caption={post.neighborhood}>
          {post.title || t('sharePosts.purgedTitle')}
        </CaptionedText>
      ),
    },
    { header: t('sharePosts.owner'), renderCell: (post) => <Contact name={post.ownerName} /> },
    {
      header: t('sharePosts.postedAt'),
      kind: 'compact',
      renderCell: (post) => formatDateTime(post.createdAt),
    },
    {
      header: t('sharePosts.availableUntil'),
      kind: 'compact',
      renderCell: (post) => formatDateTime(post.availableUntil),
    },
    {
      header: t('common.status'),
      renderCell: (post) => <SharePostStatusBadge status={post.status} />,
    },
  ];

  return (
    <Screen title={t('navigation.sharePosts')} description={t('sharePosts.description')}>
      <Card toolbar={<SegmentedControl {...controlProps} />}>
        <PagedTable
          list={posts}
          columns={columns}
          emptyMessage={t('sharePosts.empty')}
          onOpenRow={openRecord}
        />
      </Card>
      <RecordDialogLoader recordName="sharePost" fetchRecord={getSharePost}>
        {(post, closeDialog) => <SharePostDialog post={post} onClose={closeDialog} />}
      </RecordDialogLoader>
    </Screen>
  );
}
