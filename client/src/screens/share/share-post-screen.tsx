import type { PickupRequest } from '@holgabun/contracts/share/pickup-requests';
import type { SharePostDetail } from '@holgabun/contracts/share/share-posts';
import type { SharePostStatus } from '@holgabun/contracts/share/share-rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModerationMenu } from '../../components/moderation/moderation-menu';
import { PhotoCarousel } from '../../components/photos/photo-carousel';
import { PhotoStrip } from '../../components/photos/photo-strip';
import { Button, Notice, QueryScreen, Section, TimelineSection } from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { useActivePlanOfRecord } from '../../hooks/use-disposal-plans';
import type { PagedQuery } from '../../hooks/use-paged-query';
import { useRouteId } from '../../hooks/use-route-id';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { usePostRequests, useSharePost } from '../../hooks/use-share';
import { getRecordHref } from '../../utils/record-links';
import { ExpiredPostActions } from './expired-post-actions';
import { OwnerHeaderActions } from './owner-actions';
import { PendingRequests } from './pending-requests';
import { PostHeading, PostSummary } from './post-summary';
import { RequestButton } from './request-button';

const UPCOMING_STATUSES: Partial<Record<SharePostStatus, SharePostStatus[]>> = {
  open: ['reserved', 'picked_up'],
  reserved: ['picked_up'],
};

interface OwnerContentProps {
  post: SharePostDetail;
  requestsQuery: PagedQuery<PickupRequest>;
}

/** The owner comes for the requests, so they precede the description. */
function OwnerContent({ post, requestsQuery }: OwnerContentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PostHeading post={post} />
      <PhotoStrip photos={post.photos} />
      {post.status === 'open' && <PendingRequests query={requestsQuery} />}
      {post.status === 'expired' && (
        <Notice title={t('share.post.expiredTitle')} message={t('share.post.expiredMessage')} />
      )}
      <Section title={t('share.post.details')}>
        <PostSummary post={post} />
      </Section>
      <TimelineSection
        recordType="share_post"
        history={post.history}
        upcomingStatuses={UPCOMING_STATUSES[post.status]}
      />
    </>
  );
}

function PickerContent({ post }: { post: SharePostDetail }): ReactNode {
  return (
    <>
      <PhotoCarousel photos={post.photos} />
      <PostHeading post={post} />
      <PostSummary post={post} />
    </>
  );
}

export function SharePostScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const id = useRouteId();
  const query = useSharePost(id);
  const isOwner = useCurrentUser().id === query.data?.userId;
  // Waiting for the post's ownership would add a second round trip for its owner.
  const requestsQuery = usePostRequests(id, query.isPending || isOwner);
  // Starts the request for `PlanRecordGuard` together with the post's.
  useActivePlanOfRecord(id, query.isPending);

  function renderHeaderActions(post: SharePostDetail): ReactNode {
    if (isOwner) {
      return <OwnerHeaderActions post={post} />;
    }
    return (
      post.ownerName !== null && (
        <ModerationMenu
          userId={post.userId}
          userName={post.ownerName}
          postId={post.id}
          onBlocked={screenRouter.goBack}
        />
      )
    );
  }

  function renderFooter(post: SharePostDetail): ReactNode {
    if (post.pickupRequestId) {
      const href = getRecordHref('pickup_request', post.pickupRequestId);
      const isReserved = post.status === 'reserved';
      return (
        <Button
          label={isReserved ? t('share.post.openReservation') : t('share.post.openRequest')}
          variant={isReserved ? 'primary' : 'secondary'}
          onPress={() => router.push(href)}
        />
      );
    }
    if (isOwner) {
      return post.status === 'expired' && <ExpiredPostActions post={post} />;
    }
    if (post.status === 'open') {
      return <RequestButton postId={post.id} />;
    }
    return (
      <Notice
        tone="neutral"
        message={
          post.status === 'reserved' ? t('share.post.reservedByOther') : t('share.post.closed')
        }
      />
    );
  }

  return (
    <QueryScreen
      title={t('share.title')}
      query={query}
      renderHeaderRight={renderHeaderActions}
      renderFooter={renderFooter}
    >
      {(post) =>
        isOwner ? (
          <OwnerContent post={post} requestsQuery={requestsQuery} />
        ) : (
          <PickerContent post={post} />
        )
      }
    </QueryScreen>
  );
}
