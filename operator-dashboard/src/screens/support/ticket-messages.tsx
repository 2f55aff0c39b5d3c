import type { OperatorTicketMessage } from '@holgabun/contracts/support/operator-tickets';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { PhotoGallery } from '../../components/photo-gallery';
import { QueryBoundary } from '../../components/query-states';
import { useFormatters } from '../../hooks/use-formatters';
import type { PagedQuery } from '../../hooks/use-paged-query';
import { FeeRowSummary } from './fee-row-picker';

function MessageBubble({ message }: { message: OperatorTicketMessage }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { operatorName, text, photos, feeItem, sentAt } = message;
  return (
    <li
      className={clsx(
        'max-w-[85%] space-y-2 rounded-card px-4 py-3',
        operatorName ? 'self-end border' : 'self-start bg-background',
      )}
    >
      <p className="text-xs text-muted">{`${operatorName ?? t('users.user')} · ${formatDateTime(sentAt)}`}</p>
      <p className="whitespace-pre-line empty:hidden">{text}</p>
      <PhotoGallery title={t('common.photos')} photos={photos} />
      {feeItem && <FeeRowSummary row={feeItem} />}
    </li>
  );
}

export function TicketMessages({ query }: { query: PagedQuery<OperatorTicketMessage> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {query.hasNextPage && (
        <Button
          variant="ghost"
          isPending={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        >
          {t('tickets.loadOlder')}
        </Button>
      )}
      <QueryBoundary query={query}>
        {(messages) => (
          <ol aria-label={t('tickets.messages')} aria-live="polite" className="flex flex-col gap-3">
            {[...messages].reverse().map((message) => (
              <MessageBubble key={message.id} message={message} />
            ))}
          </ol>
        )}
      </QueryBoundary>
    </>
  );
}
