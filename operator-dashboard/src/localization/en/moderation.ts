import type * as korean from '../ko/moderation';

export const moderation: typeof korean.moderation = {
  description: 'Posts, messages and users, shown as they were when reported.',
  empty: 'No report has this status. Earlier ones are under All.',
  content: 'Content',
  reportedUser: 'Reported user',
  note: 'Reporter’s note',
  reviewedAt: 'Reviewed',
  statuses: {
    open: 'Open',
    resolved: 'Resolved',
    dismissed: 'Dismissed',
  },
  targetTypes: {
    share_post: 'Share post',
    chat_message: 'Chat message',
    user: 'User',
  },
  reasons: {
    payment_demanded: 'Asked for money',
    prohibited_item: 'Prohibited item',
    spam: 'Spam',
    abuse: 'Abuse',
    other: 'Other',
  },
  removePost: {
    label: 'Remove the post',
    title: 'Remove this post?',
    description: 'It disappears at once, and every report on it is resolved.',
    success: 'The post was removed.',
  },
  removeMessage: {
    label: 'Remove the message',
    title: 'Remove this message?',
    description: 'Both users see it as deleted, and the report is resolved. This cannot be undone.',
    success: 'The message was removed.',
  },
  resolve: {
    label: 'Resolve',
    title: 'Mark this report resolved?',
    description: 'This records the report as valid. It does not remove the content.',
    success: 'The report was resolved.',
  },
  dismiss: {
    label: 'Dismiss',
    title: 'Dismiss this report?',
    description: 'The report is closed, and the content stays.',
    success: 'The report was dismissed.',
  },
};
