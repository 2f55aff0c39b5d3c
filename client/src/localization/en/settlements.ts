import * as labels from '@holgabun/contracts/common/english-labels';
import type { settlements as korean } from '../ko/settlements';
import type { Translation } from '../translation';

export const settlements: Translation<typeof korean> = {
  listTitle: 'Settlements',
  linkDescription: 'Each transfer and its Excel file',
  title: 'Settlement',
  emptyTitle: 'No settlements yet',
  emptyMessage: 'A settlement appears here once we fix the amount for your completed jobs.',
  states: labels.settlementStatuses,
  explanations: {
    reserved: 'The amount is fixed. We will tell you when we have sent it.',
    transferred: 'We sent this amount to your account.',
    repaid: 'We received your repayment.',
    offset: 'The refunds equal the jobs, so there is nothing to send.',
    written_off: 'You no longer need to repay this amount.',
    voided: 'It was cancelled before the transfer. The amount goes into your next settlement.',
    reversed: 'The transfer was reversed. The amount goes into your next settlement.',
  },
  jobCount: '{{count}} jobs',
  jobCount_one: '1 job',
  reason: 'Reason',
  createdAt: 'Amount fixed',
  transferredAt: 'Sent',
  account: 'Account',
  jobTotal: 'Jobs',
  refundTotal: 'Refunds',
  amount: 'Total',
  entries: 'Included jobs',
  entryTypes: {
    job: 'Completed',
    refund: 'Refund',
    carriedForward: 'Carried forward',
    compensation: 'Deduction returned',
  },
  unnamedJob: 'Job of a deleted user',
  export: 'Download Excel',
};
