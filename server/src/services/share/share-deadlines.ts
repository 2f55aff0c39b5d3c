import type { SharePostStatus } from '@holgabun/contracts/share/share-rules';
import type { StatusChange } from '@holgabun/contracts/common/status-history';
import { buildDeadlineChange } from '../../platform/status-history/deadline-change.ts';
import type { PickupRequestEntity } from './pickup-request.entity.ts';
import type { SharePostEntity } from './share-post.entity.ts';

type PostDeadlines = Pick<SharePostEntity, 'status' | 'availableUntil' | 'completesAt'>;
type RequestState = Pick<PickupRequestEntity, 'status' | 'declineReason'>;

/** Returns the deadline that has passed at `now` and that no job has applied yet, or null. */
export function findPassedDeadline(post: PostDeadlines, now: Date): Date | null {
  const deadlines: Partial<Record<SharePostStatus, Date | null>> = {
    open: post.availableUntil,
    reserved: post.completesAt,
  };
  const deadline = deadlines[post.status];
  return deadline && deadline <= now ? deadline : null;
}

/** The status at `now`, whether or not a job has stored it. */
export function getCurrentPostStatus(post: PostDeadlines, now: Date): SharePostStatus {
  if (!findPassedDeadline(post, now)) {
    return post.status;
  }
  return post.status === 'open' ? 'expired' : 'picked_up';
}

export function getCurrentRequestState(
  { post, status, declineReason }: PickupRequestEntity,
  now: Date,
): RequestState {
  const postStatus = getCurrentPostStatus(post, now);
  if (status === 'pending' && postStatus === 'expired') {
    return { status: 'declined', declineReason: 'post_expired' };
  }
  if (status === 'accepted' && postStatus === 'picked_up') {
    return { status: 'done', declineReason: null };
  }
  return { status, declineReason };
}

/** Adds the timeline row of `currentStatus` when a deadline caused it and no job has stored it. */
export function appendDeadlineChange(
  history: StatusChange[],
  currentStatus: string,
  post: PostDeadlines,
  now: Date,
): StatusChange[] {
  const deadline = findPassedDeadline(post, now);
  if (!deadline || history.at(-1)?.status === currentStatus) {
    return history;
  }
  return [...history, buildDeadlineChange(currentStatus, deadline)];
}
