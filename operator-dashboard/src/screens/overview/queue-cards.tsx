import type { QueueCounts } from '@holgabun/contracts/aggregation/overview';
import { clsx } from 'clsx';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/icon-circle';
import { QueryBoundary } from '../../components/query-states';
import { NAVIGATION_GROUPS } from '../../config/navigation';
import { useFormatters } from '../../hooks/use-formatters';
import { useQueueCounts } from '../../hooks/use-queue-counts';

const QUEUES = NAVIGATION_GROUPS.flatMap((group) => group.items).flatMap(
  ({ href, icon, queues = [] }) =>
    queues.map(({ name, status }) => ({
      name,
      icon,
      href: status ? `${href}?status=${status}` : href,
    })),
);

/** The server counts only the queues that the operator's role may work on. */
function listCountedQueues(counts: QueueCounts): ((typeof QUEUES)[number] & { count: number })[] {
  return QUEUES.flatMap((queue) => {
    const count = counts[queue.name];
    return count === undefined ? [] : { ...queue, count };
  });
}

export function QueueCards(): ReactNode {
  const { t } = useTranslation();
  const { formatQueueCount } = useFormatters();
  const queueCounts = useQueueCounts();
  return (
    <QueryBoundary query={queueCounts}>
      {(counts) => (
        <ul
          aria-label={t('overview.queueList')}
          className="grid gap-3 sm:grid-cols-2 xl:grid-cols-4"
        >
          {listCountedQueues(counts).map(({ name, icon, href, count }) => (
            <li key={name}>
              <Link
                href={href}
                prefetch={false}
                className="flex h-full items-center gap-3 rounded-card border bg-surface px-4 py-3 hover:border-primary"
              >
                <IconCircle icon={icon} />
                <span className="flex-1 font-medium">{t(`overview.queues.${name}`)}</span>
                <span className={clsx('text-xl', count > 0 ? 'font-bold' : 'text-muted')}>
                  {formatQueueCount(count)}
                </span>
              </Link>
            </li>
          ))}
        </ul>
      )}
    </QueryBoundary>
  );
}
