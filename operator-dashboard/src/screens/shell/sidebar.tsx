import type { Operator } from '@holgabun/contracts/identity/operators';
import { clsx } from 'clsx';
import Link from 'next/link';
import { usePathname } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from '../../components/logo';
import {
  findNavigationItem,
  listPermittedGroups,
  type NavigationItem,
} from '../../config/navigation';
import { useFormatters } from '../../hooks/use-formatters';
import { useQueueCounts } from '../../hooks/use-queue-counts';

/** `scrollIntoView` would also move the start of keyboard navigation past the skip link. */
function scrollMenuToLink(link: HTMLAnchorElement | null): void {
  const menu = link?.offsetParent;
  if (!link || !menu) {
    return;
  }
  const visibleTop = link.offsetTop - menu.scrollTop;
  if (visibleTop < 0 || visibleTop + link.offsetHeight > menu.clientHeight) {
    menu.scrollTop = link.offsetTop - menu.clientHeight / 2;
  }
}

function SidebarLink({ item }: { item: NavigationItem }): ReactNode {
  const { t } = useTranslation();
  const { formatQueueCount } = useFormatters();
  const { data: queueCounts } = useQueueCounts();
  const pathname = usePathname();
  const isCurrent = findNavigationItem(pathname) === item;
  const count = (item.queues ?? []).reduce((sum, { name }) => sum + (queueCounts?.[name] ?? 0), 0);
  const label = t(`navigation.${item.name}`);

  return (
    <Link
      ref={isCurrent ? scrollMenuToLink : undefined}
      href={item.href}
      title={label}
      prefetch={false}
      aria-current={isCurrent ? 'page' : undefined}
      className={clsx(
        'relative flex h-[30px] items-center gap-2.5 rounded-lg px-3',
        isCurrent ? 'bg-primary font-semibold text-on-primary' : 'hover:bg-background',
      )}
    >
      <item.icon className={clsx('size-4 shrink-0', !isCurrent && 'text-muted')} />
      <span className="sr-only flex-1 lg:not-sr-only lg:truncate">{label}</span>
      {count > 0 && (
        <span className="absolute -right-2 -top-1 min-w-5 rounded-full bg-warning-tint px-1.5 text-center text-xs font-bold leading-5 text-warning lg:static">
          {formatQueueCount(count)}
        </span>
      )}
    </Link>
  );
}

export function Sidebar({ operator }: { operator: Operator }): ReactNode {
  const { t } = useTranslation();
  const groups = listPermittedGroups(operator.role);
  // A crew has one page, which needs the whole width of a phone.
  if (groups.flatMap((group) => group.items).length === 1) {
    return null;
  }
  return (
    <nav
      aria-label={t('shell.menu')}
      className="sticky top-0 flex h-screen w-16 shrink-0 flex-col border-r bg-surface lg:w-64 print:hidden"
    >
      <div className="flex h-16 shrink-0 items-center gap-2.5 px-4 lg:px-5">
        <Logo />
        <span className="hidden text-lg font-bold lg:inline">{t('shell.brand')}</span>
        <span className="hidden text-xs text-muted lg:inline">{t('shell.product')}</span>
      </div>
      <div className="relative space-y-3 overflow-y-auto px-3 pb-4 pt-1">
        {groups.map((group, index) => (
          <div key={index}>
            {group.name && (
              <p className="hidden px-3 pb-1 text-xs text-muted lg:block">
                {t(`navigationGroups.${group.name}`)}
              </p>
            )}
            <ul>
              {group.items.map((item) => (
                <li key={item.name}>
                  <SidebarLink item={item} />
                </li>
              ))}
            </ul>
          </div>
        ))}
      </div>
    </nav>
  );
}
