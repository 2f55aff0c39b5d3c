import type { ReactNode } from 'react';
import { isAccessError } from '../../api/api-error';
import { ErrorState } from './empty-state';
import { SkeletonList } from './skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Cached data outranks a failed refetch, unless the server says that the record is gone. */
export function getAccessibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return isAccessError(error) ? undefined : data;
}

export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  const { error } = query;
  const data = getAccessibleData(query);
  if (data !== undefined) {
    return children(data);
  }
  return error ? <ErrorState error={error} onRetry={query.refetch} /> : <SkeletonList />;
}
