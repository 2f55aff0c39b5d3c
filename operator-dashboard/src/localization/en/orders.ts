import * as labels from '@holgabun/contracts/common/english-labels';
import type * as korean from '../ko/orders';

export const orders: typeof korean.orders = {
  description: 'Find a bulky-waste order to record its collection or refund it.',
  empty: 'No order matches. Enter the whole reservation or phone number, and check the filters.',
  reservationNo: 'Reservation no.',
  noReservationNo: 'Not issued yet',
  putOutDate: 'Put-out date',
  putOutLocation: 'Put-out location',
  itemSummary: '{{itemName}} and {{otherCount}} more',
  viewPayments: 'View payments',
  failureNote: 'Note to the resident (optional)',
  statuses: {
    ...labels.orderStatuses,
    reported_still_here: 'Resident: still here',
    reported_taken: 'Resident: it was taken',
  },
  amendment: {
    charged: '₩{{amountKrw, number}} paid',
    refunded: '₩{{amountKrw, number}} refund',
  },
  sizeCorrection: 'Found on site: {{item}}',
  reopen: {
    label: 'Reopen',
    title: 'Reopen this order?',
    description:
      'The resident is notified and sees the reason. If the put-out date has passed, they can choose a new one or cancel.',
    success: 'The order was reopened.',
  },
  failureReasons: labels.failureReasons,
  collect: {
    label: 'Mark collected',
    title: 'Mark this order collected?',
    description:
      'The resident is notified. The order cannot be cancelled or refunded unless reopened.',
    success: 'Marked collected.',
  },
  recordFailure: {
    label: 'Record failed collection',
    title: 'Why was it not collected?',
    description: 'The resident is notified, and can change the date or cancel.',
    success: 'The failed collection was recorded.',
  },
  refund: {
    label: 'Cancel and refund',
    title: 'Cancel and refund this order?',
    description:
      '₩{{amountKrw, number}} is refunded for the uncollected items. The resident sees the reason.',
    success: 'The order was cancelled and its refund requested.',
  },
};

export const collections: typeof korean.collections = {
  description: 'Print a district’s list for a day, and record the results in bulk.',
  selectionHint: 'Choose a date to see which districts have orders.',
  dueTitle: 'Lists awaiting results',
  dueHint: 'The latest {{limit}} lists due by today',
  dueEmpty:
    'Every collection up to today is recorded. For tomorrow’s list, select a district and a date above.',
  dateTitle: 'Districts with orders on {{date}}',
  totalCount: 'Orders',
  uncollectedCount: 'Orders left',
  orderCount: 'Orders: {{orderCount, number}}',
  empty: 'Nothing to collect on this day. Select another district or date.',
  print: 'Print',
  crewCheck: 'Done',
  bulkHint: 'Select up to {{limit, number}} scheduled orders to mark them collected.',
  skipped: 'Skipped {{skippedCount}} whose status had changed.',
  bulkCollect: {
    label: 'Mark {{orderCount}} collected',
    title: 'Mark the {{orderCount}} selected as collected?',
    description:
      'The residents are notified. The orders cannot be cancelled or refunded unless reopened.',
    success: 'Marked collected.',
  },
};
