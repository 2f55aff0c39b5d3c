import type * as korean from '../ko/payments';

export const payments: typeof korean.payments = {
  description: 'Every payment attempt for stickers and carry-out.',
  empty: 'No payment matches. Try another status.',
  requestedAt: 'Requested',
  providerRef: 'Gateway reference',
  copyProviderRef: 'Copy',
  refundedAmount: 'Refunded',
  clearOrderFilter: 'Showing one order',
  payableTypes: {
    order: 'Sticker order',
    order_amendment: 'Sticker top-up',
    carry_out: 'Carry-out',
    extra_charge: 'Carry-out extra charge',
  },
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
    price_claim: 'Lowest-price claim',
    dispute: 'Dispute',
  },
};

export const settlements: typeof korean.settlements = {
  description: 'Export the transfers, pay them at the bank, then record each one.',
  export: 'Export transfers',
  balances: 'Ready to pay',
  noBalances:
    'Nothing to pay. A job appears once the resident confirms it, or 72 hours after completion.',
  history: 'Recorded transfers',
  noHistory: 'No transfer yet. After paying a partner, record it above.',
  account: 'Bank account',
  hasAccount: 'Registered',
  noAccount: 'Missing',
  jobCount: 'Jobs',
  refunds: 'Refunds deducted',
  balance: 'Balance',
  transfer: 'Transfer',
  deductedLater: 'Deducted next time',
  recordedAt: 'Recorded',
  amount: 'Amount transferred',
  amountHint: 'If jobs were added since the export, enter the amount in that file.',
  note: 'Note',
  record: {
    label: 'Record transfer',
    title: 'Transfer to {{businessName}}',
    description: 'Record it only after the bank transfer. This cannot be undone.',
    success: 'The transfer was recorded.',
  },
};
