/**
 * What the purge does with each table. A table with user data also needs a row from
 * `useEveryFeature`, so that the purge tests cover it.
 */
export const TABLES_BY_DELETION_RULE = {
  /** No row of the user remains. */
  deleted: [
    'account_confirmations',
    'addresses',
    'construction_reports',
    'dictionary_suggestions',
    'donations',
    'keyword_alerts',
    'notifications',
    'partner_documents',
    'photo_attachments',
    'photos',
    'quota_usages',
    'sessions',
    'sms_messages',
    'sms_settings',
    'user_blocks',
    'user_sanctions',
  ],
  /** Rows that another party needs remain, without personal values. */
  anonymized: [
    'audit_entries',
    'bids',
    'carry_out_claims',
    'carry_out_requests',
    'chat_messages',
    'chat_participants',
    'chat_threads',
    'clothes_pickups',
    'content_reports',
    'deletion_requests',
    'ledger_entries',
    'order_amendments',
    'order_lines',
    'orders',
    'partners',
    'payouts',
    'pickup_requests',
    'quotes',
    'reviews',
    'sale_listings',
    'settlements',
    'share_posts',
    'statement_entries',
    'status_changes',
    'users',
  ],
  /** Rows remain for five years, without a reference to the user. */
  retained: ['donation_receipts', 'payments', 'refunds'],
  /** Rows hold keyed hashes or encrypted responses, and expire by the time of the purge. */
  expiring: ['idempotency_keys', 'one_time_codes', 'phone_lockouts'],
  /** The table holds no user data. */
  impersonal: [
    'buildings',
    'dictionary_entries',
    'district_profiles',
    'fee_items',
    'migrations',
    'operator_sessions',
    'operators',
    'prohibited_terms',
    'receipt_counters',
    'remittances',
    'roads',
    'settings',
    'socket_io_attachments',
    'statement_closings',
  ],
};
