import type { ReactNode } from 'react';
import { isAccessError } from '../../api/api-error';
import { ErrorState } from './empty-state';
import { SkeletonList } from './skeleton';

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Cached data outranks a failed refetch, unless the server says that the record is gone. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  const { data, error } = query;
  if (data !== undefined && !isAccessError(error)) {
    return children(data);
  }
  return error ? <ErrorState error={error} onRetry={query.refetch} /> : <SkeletonList />;
}
