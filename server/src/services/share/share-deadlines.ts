import { addDuration } from '@holgabun/contracts/common/seoul-time';
import type { StatusChange } from '@holgabun/contracts/common/status-history';
import {
  type DeclineReason,
  NO_SHOW_DELAY_MS,
  RESERVATION_GRACE_PERIOD_MS,
  type SharePostStatus,
} from '@holgabun/contracts/share/share-rules';
import { buildDeadlineChange } from '../../platform/status-history/deadline-change.ts';
import type { PickupRequestEntity } from './pickup-request.entity.ts';
import type { SharePostEntity } from './share-post.entity.ts';

type PostDeadlines = Pick<SharePostEntity, 'status' | 'availableUntil' | 'completesAt'>;
type RequestState = Pick<PickupRequestEntity, 'status' | 'declineReason'>;

/** The reason that replaces `other_accepted` once the post is no longer with the other picker. */
const DECLINE_REASONS_BY_POST_STATUS: Partial<Record<SharePostStatus, DeclineReason>> = {
  open: 'post_reopened',
  expired: 'post_expired',
  deleted: 'post_deleted',
};

/** Returns the instant at which the stored status ends if nobody acts, or null for a final status. */
export function findDeadline({ status, availableUntil, completesAt }: PostDeadlines): Date | null {
  if (status === 'reserved') {
    return completesAt ?? addDuration(availableUntil, RESERVATION_GRACE_PERIOD_MS);
  }
  return status === 'open' ? availableUntil : null;
}

/** Returns the deadline that has passed at `now` and that no job has applied yet, or null. */
export function findPassedDeadline(post: PostDeadlines, now: Date): Date | null {
  const deadline = findDeadline(post);
  return deadline && deadline <= now ? deadline : null;
}

/** Returns null unless the request is a reservation that neither side has marked Picked up. */
export function findNoShowReportableAt({
  status,
  acceptedAt,
  confirmedById,
}: PickupRequestEntity): Date | null {
  const isUnconfirmed = status === 'accepted' && confirmedById === null;
  return isUnconfirmed && acceptedAt ? addDuration(acceptedAt, NO_SHOW_DELAY_MS) : null;
}

/** The status at `now`, whether or not a job has stored it. */
export function getCurrentPostStatus(post: PostDeadlines, now: Date): SharePostStatus {
  if (!findPassedDeadline(post, now)) {
    return post.status;
  }
  return post.completesAt ? 'picked_up' : 'expired';
}

export function isActivePost(post: PostDeadlines, now: Date): boolean {
  return ['open', 'reserved'].includes(getCurrentPostStatus(post, now));
}

export function getCurrentRequestState(
  { post, status, declineReason }: PickupRequestEntity,
  now: Date,
): RequestState {
  const postStatus = getCurrentPostStatus(post, now);
  if (status === 'pending' && postStatus === 'expired') {
    return { status: 'declined', declineReason: 'post_expired' };
  }
  if (status === 'accepted' && postStatus === 'expired') {
    return { status: 'declined', declineReason: 'reservation_expired' };
  }
  if (status === 'accepted' && postStatus === 'picked_up') {
    return { status: 'done', declineReason: null };
  }
  if (declineReason === 'other_accepted') {
    return { status, declineReason: DECLINE_REASONS_BY_POST_STATUS[postStatus] ?? declineReason };
  }
  return { status, declineReason };
}

/** Adds the row of a passed deadline that no job has stored. */
export function buildPostTimeline(
  history: StatusChange[],
  post: PostDeadlines,
  now: Date,
): StatusChange[] {
  const deadline = findPassedDeadline(post, now);
  return deadline
    ? [...history, buildDeadlineChange(getCurrentPostStatus(post, now), deadline)]
    : history;
}

/** Like `buildPostTimeline`. The `status` of a `declined` row becomes the decline reason. */
export function buildRequestTimeline(
  history: StatusChange[],
  request: PickupRequestEntity,
  now: Date,
): StatusChange[] {
  const deadline = findPassedDeadline(request.post, now);
  const { status, declineReason } = getCurrentRequestState(request, now);
  if (deadline && status !== request.status) {
    return [...history, buildDeadlineChange(declineReason ?? status, deadline)];
  }
  return history.map((change) =>
    change.status === 'declined' && request.declineReason
      ? { ...change, status: request.declineReason }
      : change,
  );
}
