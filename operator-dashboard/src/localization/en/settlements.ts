import * as labels from '@holgabun/contracts/common/english-labels';
import type * as korean from '../ko/settlements';

export const settlements: typeof korean.settlements = {
  description:
    'Export the transfers, pay them at the bank, then record the transfer of each batch.',
  balances: 'Balances',
  noBalances:
    'Nothing to settle. A job appears when the customer confirms it, or 72 hours after completion.',
  batches: 'Batches',
  noBatches: 'No batch matches. Export the transfers or try another status.',
  statuses: labels.settlementStatuses,
  account: 'Bank account',
  noAccount: 'Missing',
  closed: 'Account deleted',
  jobCount: 'Jobs',
  refunds: 'Refunds',
  balance: 'Balance',
  action: 'Action',
  debt: 'Partner owes',
  createdAt: 'Created',
  amount: 'Amount',
  repaidAmount: 'Amount received',
  writeOffAmount: 'Amount to write off',
  carriedForward: 'Carried forward',
  compensation: 'Earnings restored',
  note: 'Note',
  businessNo: 'Business number',
  batchNo: 'Batch number',
  batchCount: 'Transfers',
  entryDate: 'Date',
  items: 'Job',
  bank: 'Bank',
  accountNo: 'Account number',
  holderName: 'Account holder',
  download: 'Download transfers',
  exportOne: 'Export alone',
  skipped:
    'Partners left out because they have no bank account: {{skippedCount, number}}. Their balances remain.',
  export: {
    label: 'Export transfers',
    title: 'Export the transfers?',
    description: 'This fixes the amounts. Later jobs and refunds go into the next batch.',
  },
  exported: {
    title: 'The transfers are ready',
    description: 'Download the file, pay it at the bank, then record the transfer of each batch.',
  },
  nothingExported: {
    title: 'Nothing new to transfer',
    description: 'If another operator exported first, the batches are under Scheduled.',
  },
  record: {
    label: 'Record transfer',
    title: 'Transfer to {{businessName}}',
    description:
      'Record it after the bank has sent ₩{{amountKrw, number}}. The partner is notified.',
    success: 'Transfer recorded.',
  },
  void: {
    label: 'Cancel batch',
    title: 'Cancel this batch?',
    description:
      'Check first that it was not paid. Its jobs return to the balance, and the partner sees the reason.',
    success: 'Batch cancelled.',
  },
  reverse: {
    label: 'Reverse',
    title: 'Reverse this batch?',
    description:
      'Only for a transfer that the bank returned, or a record that was made by mistake. Its amount returns to the balance, and the partner is told the reason.',
    success: 'Batch reversed.',
  },
  repay: {
    label: 'Record repayment',
    title: 'Repayment from {{businessName}}',
    description:
      'The partner owes ₩{{debtKrw, number}}. Record what has arrived. The rest stays in their balance.',
    success: 'Repayment recorded.',
  },
  writeOff: {
    label: 'Write off',
    title: 'Write off the debt of {{businessName}}',
    description:
      'The partner owes ₩{{debtKrw, number}}. Holgabun bears what you write off, and the partner sees the reason.',
    success: 'Debt written off.',
  },
  setAccount: {
    label: 'Enter account',
    title: 'Bank account of {{businessName}}',
    description:
      'This partner can no longer change it in the app. Check first that the account belongs to the business.',
    success: 'Bank account saved.',
  },
};

export const reconciliation: typeof korean.reconciliation = {
  description:
    'Checks that charges less refunds equal what is owed and paid to districts and partners.',
  balanced: 'The books agree. No difference is unexplained.',
  unbalanced:
    'Records with an unexplained difference: {{recordCount, number}}. They are listed below.',
  received: 'Received',
  owed: 'Owed',
  districts: 'For districts',
  partners: 'For partners',
  transferred: 'Transferred',
  difference: 'Difference',
  differences: 'Differences',
  record: 'Record',
  cause: 'Cause',
  allCauses: 'All causes',
  causes: {
    unexplained: 'Unexplained',
    job_not_completed: 'Job not completed',
    refund_pending: 'Refund pending',
    other_month: 'Offset in another month',
    adjustment: 'Paid by the company',
    retention_ended: 'Retention ended',
  },
  empty: 'This month has no difference.',
  noMatch: 'No difference has this cause. Try another.',
};
