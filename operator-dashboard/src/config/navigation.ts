import type { QueueName } from '@holgabun/contracts/aggregation/overview';
import {
  BadgeCheckIcon,
  BadgePercentIcon,
  BanknoteIcon,
  BookOpenIcon,
  CreditCardIcon,
  FlagIcon,
  HandHeartIcon,
  HardHatIcon,
  LandmarkIcon,
  LayoutDashboardIcon,
  LightbulbIcon,
  type LucideIcon,
  ScaleIcon,
  ScrollTextIcon,
  SettingsIcon,
  SofaIcon,
  TableIcon,
  TicketIcon,
  TruckIcon,
  Undo2Icon,
  UsersIcon,
  UserXIcon,
  WalletIcon,
} from 'lucide-react';
import type * as korean from '../localization/ko';

export interface NavigationItem {
  name: keyof typeof korean.navigation;
  href: string;
  icon: LucideIcon;
  /** Counted in the sidebar and on the overview. `status` selects a queue that is not the default. */
  queues?: { name: QueueName; status?: string }[];
}

interface NavigationGroup {
  name?: keyof typeof korean.navigationGroups;
  items: NavigationItem[];
}

export const NAVIGATION_GROUPS: NavigationGroup[] = [
  { items: [{ name: 'overview', href: '/', icon: LayoutDashboardIcon }] },
  {
    name: 'disposal',
    items: [
      { name: 'orders', href: '/orders/', icon: TicketIcon },
      {
        name: 'collections',
        href: '/collections/',
        icon: TruckIcon,
        queues: [{ name: 'dueCollections' }],
      },
      { name: 'carryOut', href: '/carry-out/', icon: SofaIcon },
      {
        name: 'construction',
        href: '/construction-reports/',
        icon: HardHatIcon,
        queues: [{ name: 'constructionReports' }],
      },
      {
        name: 'donations',
        href: '/donations/',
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
        icon: BadgeCheckIcon,
        queues: [{ name: 'partnerApplications' }],
      },
      {
        name: 'priceClaims',
        href: '/price-claims/',
        icon: BadgePercentIcon,
        queues: [{ name: 'priceClaims' }],
      },
      { name: 'disputes', href: '/disputes/', icon: ScaleIcon, queues: [{ name: 'disputes' }] },
      {
        name: 'contentReports',
        href: '/content-reports/',
        icon: FlagIcon,
        queues: [{ name: 'contentReports' }],
      },
    ],
  },
  {
    name: 'money',
    items: [
      { name: 'payments', href: '/payments/', icon: CreditCardIcon },
      { name: 'refunds', href: '/refunds/', icon: Undo2Icon, queues: [{ name: 'stuckRefunds' }] },
      {
        name: 'settlements',
        href: '/settlements/',
        icon: WalletIcon,
        queues: [{ name: 'settlements' }],
      },
      {
        name: 'missingPayouts',
        href: '/missing-payouts/',
        icon: BanknoteIcon,
        queues: [{ name: 'missingPayouts' }],
      },
      { name: 'districtTotals', href: '/district-totals/', icon: LandmarkIcon },
    ],
  },
  {
    name: 'data',
    items: [
      { name: 'fees', href: '/fees/', icon: TableIcon },
      { name: 'dictionary', href: '/dictionary/', icon: BookOpenIcon },
      {
        name: 'suggestions',
        href: '/suggestions/',
        icon: LightbulbIcon,
        queues: [{ name: 'dictionarySuggestions' }],
      },
    ],
  },
  {
    name: 'administration',
    items: [
      {
        name: 'deletionRequests',
        href: '/deletion-requests/',
        icon: UserXIcon,
        queues: [{ name: 'deletionRequests' }],
      },
      { name: 'accounts', href: '/accounts/', icon: UsersIcon },
      { name: 'auditLog', href: '/audit-log/', icon: ScrollTextIcon },
      { name: 'settings', href: '/settings/', icon: SettingsIcon },
    ],
  },
];
