import * as labels from '@holgabun/contracts/common/english-labels';
import type { moderation as korean } from '../ko/moderation';
import type { Translation } from '../translation';

export const moderation: Translation<typeof korean> = {
  errors: { CANNOT_TARGET_SELF: 'You can’t report or block yourself.' },
  notifications: { review_removed: 'Your review of {{date}} was removed for breaking our rules.' },
  menu: 'Report or block',
  report: {
    share_post: 'Report post',
    chat_message: 'Report message',
    review: 'Report review',
    user: 'Report user',
  },
  removedReview:
    'This review was removed for breaking our rules. It doesn’t count towards the rating.',
  reason: 'What is the problem?',
  reasons: labels.reportReasons,
  reasonRequired: 'Choose a reason.',
  note: 'Details (optional)',
  noteHint: 'They won’t be told who reported them.',
  submit: 'Send report',
  reported: 'Report sent. Our team will review it.',
  block: 'Block',
  blockTitle: 'Block {{name}}?',
  blockMessage:
    'You won’t see each other’s posts, open jobs or new messages, and any pickup request or reservation between you ends. You can unblock them in Profile.',
  blocked: 'Blocked',
  blockedUsers: 'Blocked users',
  unblock: 'Unblock',
  unblockUser: 'Unblock {{name}}',
  unblocked: 'Unblocked',
  noBlocksTitle: 'Nobody is blocked',
  noBlocksMessage: 'You can block someone from the menu at the top of a post or a chat.',
};
