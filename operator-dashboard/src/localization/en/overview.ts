import type * as korean from '../ko/overview';

export const overview: typeof korean.overview = {
  description: 'What is waiting for you, and how the service is doing.',
  queueList: 'Work queues',
  queues: {
    dueCollections: 'Collections to record',
    constructionReports: 'Construction reports',
    donationPickups: 'Donation pickups',
    donationValuations: 'Receipts to issue',
    partnerApplications: 'Partner applications',
    priceClaims: 'Lowest-price claims',
    disputes: 'Disputes',
    contentReports: 'Reported content',
    stuckRefunds: 'Stuck refunds',
    settlements: 'Partners to pay',
    missedSalePickups: 'Missed goods pickups',
    missedClothesPickups: 'Missed clothes pickups',
    overduePayouts: 'Overdue payouts',
    missingPayouts: 'Missing payouts',
    dictionarySuggestions: 'Item suggestions',
    deletionRequests: 'Deletion requests',
  },
  sms: {
    title: 'SMS today',
    description:
      'Verification codes are not counted. An account gets up to {{limit}} messages a day.',
    sent: 'Sent',
    queued: 'Waiting to be sent',
    capped: 'Withheld by the daily limit',
  },
  statistics: 'Recent activity',
  period: 'Period',
  dayCount: '{{dayCount}} days',
  metrics: {
    orderCount: 'Orders',
    revenueKrw: 'Revenue',
    reusedCount: 'Items reused',
  },
  metricHints: {
    orderCount: 'Paid stickers and carry-outs, less cancellations',
    revenueKrw: 'Paid by order date, less refunds',
    reusedCount: 'Completed shares, sales and donations',
  },
  dailyChart: '{{metric}} by day',
  topDistricts: 'Top districts',
  noActivity: 'Nothing in this period.',
};
