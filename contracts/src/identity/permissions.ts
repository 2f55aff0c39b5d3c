export const PERMISSIONS = [
  'read_own_account',
  'read_queues',
  'read_statistics',
  'read_orders',
  'correct_orders',
  'record_collections',
  'manage_collections',
  'read_fees',
  'manage_fees',
  'manage_districts',
  'manage_construction_reports',
  'read_records',
  'correct_records',
  'read_payments',
  'manage_refunds',
  'manage_payouts',
  'manage_settlements',
  'read_statements',
  'manage_statements',
  'manage_users',
  'manage_tickets',
  'manage_partners',
  'manage_dictionary',
  'moderate_content',
  'manage_operators',
  'manage_settings',
  'read_audit_log',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const OPERATOR_ROLES = ['admin', 'support', 'finance', 'district_clerk', 'crew'] as const;
export type OperatorRole = (typeof OPERATOR_ROLES)[number];

export const ROLE_PERMISSIONS: Record<OperatorRole, readonly Permission[]> = {
  admin: PERMISSIONS,
  support: [
    'read_own_account',
    'read_queues',
    'read_orders',
    'correct_orders',
    'read_fees',
    'read_records',
    'correct_records',
    'manage_construction_reports',
    'manage_refunds',
    'manage_users',
    'manage_tickets',
    'manage_partners',
    'manage_dictionary',
    'moderate_content',
  ],
  finance: [
    'read_own_account',
    'read_queues',
    'read_statistics',
    'read_payments',
    'manage_refunds',
    'manage_payouts',
    'manage_settlements',
    'read_statements',
    'manage_statements',
  ],
  district_clerk: [
    'read_own_account',
    'read_queues',
    'read_orders',
    'correct_orders',
    'record_collections',
    'manage_collections',
    'read_fees',
    'manage_fees',
    'manage_districts',
    'manage_construction_reports',
    'read_statements',
  ],
  crew: ['read_own_account', 'record_collections', 'read_fees'],
};

export function hasPermission(role: OperatorRole, permission: Permission): boolean {
  return ROLE_PERMISSIONS[role].includes(permission);
}

/** True for a role whose permissions apply only in the account's districts. */
export function isDistrictRole(role: OperatorRole): boolean {
  return role === 'district_clerk' || role === 'crew';
}
