import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isAccessError } from '../../api/api-error';
import { ErrorState } from './empty-state';
import { Notice } from './notice';
import { SkeletonList } from './skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  /** For one card among others. The skeleton and the error then take about one card's height. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Returns the cached data also after a failed refetch, unless that was an access error. */
export function getAccessibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return isAccessError(error) ? undefined : data;
}

export function QueryBoundary<Data>({
  query,
  isInline,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { error } = query;
  const data = getAccessibleData(query);
  if (data !== undefined) {
    return children(data);
  }
  if (!error) {
    return <SkeletonList rowCount={isInline ? 1 : undefined} />;
  }
  if (isInline) {
    return (
      <Notice
        tone="warning"
        title={t('common.loadFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return <ErrorState error={error} onRetry={query.refetch} />;
}
