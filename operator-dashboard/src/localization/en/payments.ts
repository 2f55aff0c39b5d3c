import * as labels from '@holgabun/contracts/common/english-labels';
import type * as korean from '../ko/payments';

export const payments: typeof korean.payments = {
  description: 'Every payment attempt for stickers and carry-out.',
  empty: 'No payment matches. Try another status.',
  requestedAt: 'Requested',
  providerRef: 'Gateway reference',
  copyProviderRef: 'Copy',
  refundedAmount: 'Refunded',
  clearOrderFilter: 'Showing one order',
  statuses: {
    pending: 'Pending',
    paid: 'Paid',
    failed: 'Failed',
    refunded: 'Refunded',
  },
};

export const refunds: typeof korean.refunds = {
  description:
    'A refund is retried until the gateway confirms it. Contact the gateway if it keeps failing.',
  empty: 'No refund has this status. Earlier ones are under All.',
  lastAttemptAt: 'Last attempt',
  stuck: 'Stuck · {{attemptCount}} failed',
  retrySucceeded: 'The refund went through.',
  retryFailed: 'The gateway has not confirmed the refund yet.',
  statuses: {
    pending: 'Pending',
    refunded: 'Refunded',
  },
  causes: {
    cancellation: 'Cancellation',
    amendment: 'Items changed',
    unmatched_payment: 'Late or duplicate payment',
    ...labels.claimTypes,
  },
  awaitingTransfer: 'Awaiting bank transfer',
  stopRetries: {
    label: 'Stop retries',
    title: 'Pay this refund by bank transfer?',
    description:
      'Stop the retries before you send any money, so that the gateway cannot also pay it. Then make the transfer and record it here.',
    success: 'Retries are stopped. You can make the transfer now.',
  },
  resumeRetries: {
    label: 'Resume retries',
    title: 'Ask the gateway for this refund again?',
    description:
      'Check at the bank that nobody has made the transfer. Otherwise the payer can get the money twice.',
    success: 'Retries are running again.',
  },
  transferRef: 'Transaction number',
  transferred: 'Bank transfer {{transferRef}}',
  transfer: {
    label: 'Record bank transfer',
    title: 'Did you transfer ₩{{amountKrw, number}}?',
    description: 'Recording completes the refund, and cannot be undone.',
    success: 'The bank transfer was recorded.',
  },
};
