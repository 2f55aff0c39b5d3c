import { InboxIcon, RotateCwIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../api/error-messages';
import { Button } from './button';
import { IconCircle } from './icon-circle';
import { ErrorNotice, Notice } from './notice';

const SKELETON_ROW_COUNT = 5;

export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <div
      role="status"
      aria-busy
      aria-label={t('common.loading')}
      className="space-y-4 p-5 motion-safe:animate-pulse"
    >
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <div key={index} className="flex h-6 gap-4">
          <div className="w-1/5 rounded-lg bg-border" />
          <div className="flex-1 rounded-lg bg-border opacity-50" />
          <div className="w-1/6 rounded-lg bg-border" />
        </div>
      ))}
    </div>
  );
}

export function EmptyState({ message }: { message: string }): ReactNode {
  return (
    <div className="grid justify-items-center gap-3 px-5 py-14 text-center">
      <IconCircle icon={InboxIcon} />
      <p className="max-w-md text-muted">{message}</p>
    </div>
  );
}

interface ErrorStateProps {
  error: Error;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="grid justify-items-center gap-4 px-5 py-10">
      <ErrorNotice error={error} />
      <Button icon={RotateCwIcon} onClick={() => onRetry()}>
        {t('common.retry')}
      </Button>
    </div>
  );
}

function RefetchNotice({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="p-2">
      <Notice tone="warning">
        {`${t('common.outdated')} ${translateError(t, error)} `}
        <button
          type="button"
          className="font-semibold underline underline-offset-4"
          onClick={() => onRetry()}
        >
          {t('common.retry')}
        </button>
      </Notice>
    </div>
  );
}

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => void };
  children: (data: Data) => ReactNode;
}

/** Loaded data stays below the error of a failed refetch, so that an open form keeps its text. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data === undefined) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />;
  }
  return (
    <>
      {error && <RefetchNotice error={error} onRetry={refetch} />}
      {children(data)}
    </>
  );
}
