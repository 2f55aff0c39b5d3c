import * as labels from '@holgabun/contracts/common/english-labels';
import type * as korean from '../ko/moderation';

export const moderation: typeof korean.moderation = {
  description: 'Posts, messages, reviews and users, shown as they were when reported.',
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
  reasons: labels.reportReasons,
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
  removeReview: {
    label: 'Remove the review',
    title: 'Remove this review?',
    description:
      'It is hidden and no longer counts towards the partner’s rating. Its author is notified. This cannot be undone.',
    success: 'The review was removed.',
  },
  targetRemoved: 'This content was removed.',
  terms: {
    description: 'A share post cannot be saved with any of these in its title or description.',
    empty: 'No terms yet. Start with what may not be given away, such as medicines and tobacco.',
    term: 'Term',
    addedAt: 'Added',
    action: 'Action',
    add: {
      label: 'Add a term',
      title: 'Add a prohibited term',
      description:
        'Spaces, punctuation and case are ignored. A Korean term of two or more syllables also matches inside a longer word. Existing posts stay as they are.',
      success: 'The term was added.',
    },
    delete: {
      label: 'Delete',
      title: 'Delete “{{term}}”?',
      description: 'Share posts may contain it again.',
      success: 'The term was deleted.',
    },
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

export const sharePosts: typeof korean.sharePosts = {
  description: 'Every free share post with its requests. Remove one that breaks the rules.',
  empty: 'No post has this status.',
  title: 'Title',
  purgedTitle: 'Post of a deleted account',
  owner: 'Posted by',
  neighborhood: 'Neighbourhood',
  postedAt: 'Posted',
  availableUntil: 'Available until',
  requests: 'Pickup requests',
  picker: 'Picker',
  statuses: labels.sharePostStatuses,
  requestStatuses: { ...labels.pickupRequestStatuses, closed: 'Closed by a block or suspension' },
  clearNoShow: {
    label: 'Clear the no-show',
    title: 'Clear this no-show?',
    description: 'It becomes a cancelled reservation and leaves the picker’s no-show count.',
    success: 'The no-show was cleared.',
  },
};
