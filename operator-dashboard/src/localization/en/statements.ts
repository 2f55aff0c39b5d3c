import * as labels from '@holgabun/contracts/common/english-labels';
import type * as korean from '../ko/statements';

export const statements: typeof korean.statements = {
  title: 'Statement of {{district}}',
  description: 'By the day on which the money moved. A month that has ended never changes.',
  month: 'Month',
  allDistricts: 'All districts',
  orderCount: 'Orders',
  charged: 'Charges',
  refunded: 'Refunds',
  owed: 'Owed',
  remitted: 'Remitted',
  outstanding: 'Outstanding',
  adjusted:
    'The amount owed includes {{amount}} for items that were collected after their refund. Holgabun pays it.',
  empty: 'This month has no charge or refund. Try another month.',
  states: { open: 'Open', remitted: 'Settled', due: 'To remit', credit: 'Credit' },
  entries: 'Charges and refunds',
  occurredAt: 'Time',
  reservationNo: 'Reservation no.',
  type: 'Type',
  types: labels.statementEntryTypes,
  amount: 'Amount',
  remittances: 'Remittances',
  noRemittances: 'No remittance is recorded.',
  openMonth: 'When the month ends, its amount is final and a remittance can be recorded.',
  date: 'Transfer date',
  note: 'Note',
  recorded: 'Recorded',
  voided: 'Void',
  remit: {
    label: 'Record remittance',
    title: 'Record a remittance',
    description: 'Record it after the bank transfer. The district’s clerks see it too.',
    success: 'Remittance recorded.',
  },
  settleCredit: {
    label: 'Settle credit',
    title: 'Settle the credit',
    description:
      'This month has more refunds than charges. Record the credit once you have deducted it from another remittance or the district has repaid it.',
    success: 'Credit settled.',
  },
  void: {
    label: 'Void the record',
    title: 'Void this record?',
    description: 'Void only a record that was entered by mistake. Its amount is outstanding again.',
    success: 'Record voided.',
  },
};
