import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getAccessibleData, QueryBoundary, type QueryState } from './query-boundary';
import { RecordHelpButton } from './record-help-button';
import { RowPreview } from './row-preview';
import { Screen } from './screen';

interface QueryScreenProps<Data> {
  title: string;
  query: QueryState<Data>;
  renderHeaderRight?: (data: Data) => ReactNode;
  renderFooter?: (data: Data) => ReactNode;
  /** Set it to false for a record type that a support ticket cannot attach. */
  isAttachable?: boolean;
  /** The content mounts again, scrolled to the top, when this value changes. */
  scrollResetKey?: string;
  children: (data: Data) => ReactNode;
}

/**
 * A screen for one record. Its actions show only while its content does. On a route with an `[id]`
 * it ends with the button that asks support about that record.
 */
export function QueryScreen<Data extends object>({
  title,
  query,
  renderHeaderRight,
  renderFooter,
  isAttachable = true,
  scrollResetKey,
  children,
}: QueryScreenProps<Data>): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const data = getAccessibleData(query);
  return (
    <Screen
      title={title}
      onRefresh={query.refetch}
      scrollResetKey={scrollResetKey}
      headerRight={data && renderHeaderRight?.(data)}
      footer={data && renderFooter?.(data)}
    >
      <RowPreview query={query} />
      <QueryBoundary query={query}>{children}</QueryBoundary>
      {data && id !== undefined && <RecordHelpButton recordId={isAttachable ? id : undefined} />}
    </Screen>
  );
}
