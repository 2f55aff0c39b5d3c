import type {
  OperatorPickupRequest,
  OperatorSharePostDetail,
} from '@holgabun/contracts/share/operator-share-posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { removeSharePost } from '../../api/moderation';
import { clearNoShow } from '../../api/share';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { Detail, DetailList, DetailSection } from '../../components/details';
import { ConfirmButton } from '../../components/dialogs/confirm-button';
import { Dialog } from '../../components/dialogs/dialog';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { PhotoGallery } from '../../components/photo-gallery';
import { type Column, DataTable } from '../../components/tables/data-table';
import { Timeline } from '../../components/timeline';
import { useFormatters } from '../../hooks/use-formatters';
import { SharePostStatusBadge } from './share-post-status-badge';

function RequestTable({ requests }: { requests: OperatorPickupRequest[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const columns: Column<OperatorPickupRequest>[] = [
    {
      header: t('sharePosts.picker'),
      renderCell: ({ pickerId, pickerName }) => <Contact userId={pickerId} name={pickerName} />,
    },
    {
      header: t('common.submittedAt'),
      kind: 'compact',
      renderCell: ({ createdAt }) => formatDateTime(createdAt),
    },
    {
      header: t('common.status'),
      renderCell: ({ id, status, declineReason }) => (
        <div className="flex flex-wrap items-center justify-between gap-2">
          {t(`sharePosts.requestStatuses.${declineReason ?? status}`)}
          {declineReason === 'no_show' && (
            <ConfirmButton
              texts={t('sharePosts.clearNoShow', { returnObjects: true })}
              onConfirm={() => clearNoShow(id)}
            />
          )}
        </div>
      ),
    },
  ];
  return (
    <DetailSection title={t('sharePosts.requests')}>
      <Card>
        <DataTable rows={requests} columns={columns} getRowId={({ id }) => id} />
      </Card>
    </DetailSection>
  );
}

interface SharePostDialogProps {
  post: OperatorSharePostDetail;
  onClose: () => void;
}

export function SharePostDialog({ post, onClose }: SharePostDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const actions = post.status !== 'deleted' && (
    <ReasonButton
      variant="destructive"
      texts={t('moderation.removePost', { returnObjects: true })}
      onConfirm={(request) => removeSharePost(post.id, request)}
    />
  );

  return (
    <Dialog
      title={post.title || t('sharePosts.purgedTitle')}
      badge={<SharePostStatusBadge status={post.status} />}
      width="medium"
      actions={actions}
      onClose={onClose}
    >
      {post.description && (
        <blockquote className="whitespace-pre-line rounded-card bg-background p-4">
          {post.description}
        </blockquote>
      )}
      <DetailList>
        <Detail label={t('sharePosts.owner')}>
          <Contact userId={post.userId} name={post.ownerName} />
        </Detail>
        <Detail label={t('sharePosts.neighborhood')}>{post.neighborhood}</Detail>
        <Detail label={t('sharePosts.postedAt')}>{formatDateTime(post.createdAt)}</Detail>
        <Detail label={t('sharePosts.availableUntil')}>
          {formatDateTime(post.availableUntil)}
        </Detail>
      </DetailList>
      <PhotoGallery title={t('common.photos')} photos={post.photos} />
      {post.requests.length > 0 && <RequestTable requests={post.requests} />}
      <Timeline
        history={post.history}
        statusLabels={t('sharePosts.statuses', { returnObjects: true })}
      />
    </Dialog>
  );
}
