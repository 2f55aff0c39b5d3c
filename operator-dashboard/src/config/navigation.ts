import type { QueueName } from '@holgabun/contracts/aggregation/overview';
import {
  hasPermission,
  type OperatorRole,
  type Permission,
} from '@holgabun/contracts/identity/permissions';
import {
  BadgeCheckIcon,
  BadgePercentIcon,
  BanIcon,
  BanknoteIcon,
  BookOpenIcon,
  CalculatorIcon,
  ClipboardListIcon,
  ClockAlertIcon,
  CreditCardIcon,
  EyeIcon,
  FlagIcon,
  GavelIcon,
  GiftIcon,
  HandHeartIcon,
  HardHatIcon,
  HeadsetIcon,
  LandmarkIcon,
  LayoutDashboardIcon,
  LightbulbIcon,
  type LucideIcon,
  MapPinIcon,
  PackageXIcon,
  ScaleIcon,
  ScrollTextIcon,
  SettingsIcon,
  ShirtIcon,
  SofaIcon,
  TableIcon,
  TicketIcon,
  TruckIcon,
  Undo2Icon,
  UserSearchIcon,
  UsersIcon,
  UserXIcon,
  WalletIcon,
} from 'lucide-react';
import type * as korean from '../localization/ko';

export interface NavigationItem {
  name: keyof typeof korean.navigation;
  href: string;
  /** Without it the item is hidden, and the pages under `href` are closed. */
  permission: Permission;
  icon: LucideIcon;
  /** Counted in the sidebar and on the overview. `status` selects a queue that is not the default. */
  queues?: { name: QueueName; status?: string }[];
}

interface NavigationGroup {
  name?: keyof typeof korean.navigationGroups;
  items: NavigationItem[];
}

export const NAVIGATION_GROUPS: NavigationGroup[] = [
  {
    items: [{ name: 'overview', href: '/', permission: 'read_queues', icon: LayoutDashboardIcon }],
  },
  {
    name: 'support',
    items: [
      {
        name: 'tickets',
        href: '/support-tickets/',
        permission: 'manage_tickets',
        icon: HeadsetIcon,
        queues: [{ name: 'supportTickets' }],
      },
      { name: 'users', href: '/users/', permission: 'manage_users', icon: UserSearchIcon },
      {
        name: 'deletionRequests',
        href: '/deletion-requests/',
        permission: 'manage_users',
        icon: UserXIcon,
        queues: [{ name: 'deletionRequests' }],
      },
    ],
  },
  {
    name: 'collection',
    items: [
      { name: 'orders', href: '/orders/', permission: 'read_orders', icon: TicketIcon },
      {
        name: 'collections',
        href: '/collections/',
        permission: 'manage_collections',
        icon: ClipboardListIcon,
        queues: [{ name: 'dueCollections' }],
      },
      { name: 'crew', href: '/crew/', permission: 'record_collections', icon: TruckIcon },
      {
        name: 'overdueOrders',
        href: '/overdue-orders/',
        permission: 'manage_collections',
        icon: ClockAlertIcon,
        queues: [{ name: 'overdueOrders' }],
      },
      {
        name: 'construction',
        href: '/construction-reports/',
        permission: 'manage_construction_reports',
        icon: HardHatIcon,
        queues: [{ name: 'constructionReports' }],
      },
    ],
  },
  {
    name: 'services',
    items: [
      {
        name: 'carryOut',
        href: '/carry-out/',
        permission: 'read_records',
        icon: SofaIcon,
        queues: [{ name: 'overdueBookings', status: 'overdue' }],
      },
      {
        name: 'saleListings',
        href: '/sale-listings/',
        permission: 'read_records',
        icon: GavelIcon,
        queues: [{ name: 'missedSalePickups', status: 'missed' }],
      },
      {
        name: 'clothesPickups',
        href: '/clothes-pickups/',
        permission: 'read_records',
        icon: ShirtIcon,
        queues: [{ name: 'missedClothesPickups', status: 'missed' }],
      },
      { name: 'sharePosts', href: '/share-posts/', permission: 'read_records', icon: GiftIcon },
      {
        name: 'donations',
        href: '/donations/',
        permission: 'read_records',
        icon: HandHeartIcon,
        queues: [{ name: 'donationPickups', status: 'booked' }, { name: 'donationValuations' }],
      },
    ],
  },
  {
    name: 'review',
    items: [
      {
        name: 'partners',
        href: '/partners/',
        permission: 'manage_partners',
        icon: BadgeCheckIcon,
        queues: [{ name: 'partnerApplications' }],
      },
      {
        name: 'priceClaims',
        href: '/price-claims/',
        permission: 'read_records',
        icon: BadgePercentIcon,
        queues: [{ name: 'priceClaims' }],
      },
      {
        name: 'disputes',
        href: '/disputes/',
        permission: 'read_records',
        icon: ScaleIcon,
        queues: [{ name: 'disputes' }],
      },
      {
        name: 'contentReports',
        href: '/content-reports/',
        permission: 'moderate_content',
        icon: FlagIcon,
        queues: [{ name: 'contentReports' }],
      },
      {
        name: 'suggestions',
        href: '/suggestions/',
        permission: 'manage_dictionary',
        icon: LightbulbIcon,
        queues: [{ name: 'dictionarySuggestions' }],
      },
    ],
  },
  {
    name: 'money',
    items: [
      { name: 'payments', href: '/payments/', permission: 'read_payments', icon: CreditCardIcon },
      {
        name: 'refunds',
        href: '/refunds/',
        permission: 'manage_refunds',
        icon: Undo2Icon,
        queues: [{ name: 'stuckRefunds' }],
      },
      {
        name: 'discrepancies',
        href: '/discrepancies/',
        permission: 'manage_refunds',
        icon: PackageXIcon,
        queues: [{ name: 'collectionDiscrepancies' }],
      },
      {
        name: 'settlements',
        href: '/settlements/',
        permission: 'manage_settlements',
        icon: WalletIcon,
        queues: [{ name: 'settlements' }],
      },
      {
        name: 'missingPayouts',
        href: '/missing-payouts/',
        permission: 'manage_payouts',
        icon: BanknoteIcon,
        queues: [{ name: 'missingPayouts' }, { name: 'overduePayouts', status: 'overdue' }],
      },
      {
        name: 'districtTotals',
        href: '/district-totals/',
        permission: 'read_statements',
        icon: LandmarkIcon,
      },
      {
        name: 'reconciliation',
        href: '/reconciliation/',
        permission: 'manage_statements',
        icon: CalculatorIcon,
      },
    ],
  },
  {
    name: 'data',
    items: [
      { name: 'districts', href: '/districts/', permission: 'manage_districts', icon: MapPinIcon },
      { name: 'fees', href: '/fees/', permission: 'manage_fees', icon: TableIcon },
      {
        name: 'dictionary',
        href: '/dictionary/',
        permission: 'manage_dictionary',
        icon: BookOpenIcon,
      },
      {
        name: 'prohibitedTerms',
        href: '/prohibited-terms/',
        permission: 'moderate_content',
        icon: BanIcon,
      },
    ],
  },
  {
    name: 'administration',
    items: [
      { name: 'accounts', href: '/accounts/', permission: 'manage_operators', icon: UsersIcon },
      { name: 'auditLog', href: '/audit-log/', permission: 'read_audit_log', icon: ScrollTextIcon },
      { name: 'accessLog', href: '/access-log/', permission: 'read_audit_log', icon: EyeIcon },
      { name: 'settings', href: '/settings/', permission: 'manage_settings', icon: SettingsIcon },
    ],
  },
];

export function findNavigationItem(pathname: string): NavigationItem | undefined {
  return NAVIGATION_GROUPS.flatMap((group) => group.items).find(({ href }) =>
    href === '/' ? pathname === '/' : pathname.startsWith(href),
  );
}

/** A group without a permitted item is left out. */
export function listPermittedGroups(role: OperatorRole): NavigationGroup[] {
  return NAVIGATION_GROUPS.map((group) => ({
    ...group,
    items: group.items.filter((item) => hasPermission(role, item.permission)),
  })).filter((group) => group.items.length > 0);
}
