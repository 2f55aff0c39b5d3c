import type * as korean from '../ko/deletion-requests';

export const deletionRequests: typeof korean.deletionRequests = {
  description:
    'Personal data is purged 28 days after the request. Settle any money that is due before then.',
  empty: 'No deletion request has this status.',
  user: 'User',
  createdAt: 'Requested',
  purgedAt: 'Purge date',
  receivable: 'Due to the user',
  payable: 'Due from the user',
  sources: { app: 'In the app', web: 'On the web', detached: 'A year without a number' },
  statuses: { pending: 'Awaiting purge', failed: 'Purge failed', purged: 'Purged' },
};
