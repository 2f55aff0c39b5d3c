import type { LinkedRecordType, RecordLink } from '@holgabun/contracts/aggregation/record-links';

const RECORD_ROUTES: Record<LinkedRecordType, string> = {
  order: '/orders/?id=[id]',
  share_post: '/share-posts/?id=[id]',
  carry_out: '/carry-out/?id=[id]',
  sale_listing: '/sale-listings/?id=[id]',
  clothes_pickup: '/clothes-pickups/?id=[id]',
  donation: '/donations/?id=[id]',
  construction_report: '/construction-reports/?id=[id]',
  support_ticket: '/support-tickets/?id=[id]',
  content_report: '/content-reports/?id=[id]',
  price_claim: '/price-claims/?id=[id]',
  dispute: '/disputes/?id=[id]',
  payout: '/missing-payouts/?id=[id]',
  // On the user page, `id` is the order whose dialog is open.
  user: '/users/profile/?userId=[id]',
  partner: '/partners/?id=[id]',
  operator: '/accounts/?id=[id]',
  district: '/districts/profile/?districtCode=[id]',
  fee_table: '/fees/table/?districtCode=[id]',
  dictionary_entry: '/dictionary/?id=[id]',
  dictionary_suggestion: '/suggestions/?id=[id]',
  prohibited_term: '/prohibited-terms/',
};

export function getRecordHref({ type, id }: Pick<RecordLink, 'type' | 'id'>): string {
  return RECORD_ROUTES[type].replace('[id]', id);
}
