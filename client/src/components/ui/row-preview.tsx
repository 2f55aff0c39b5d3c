import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isAccessError } from '../../api/api-error';
import { useRouteId } from '../../hooks/use-route-id';
import { useOpenedRow } from '../../store/opened-row';
import type { QueryState } from './query-boundary';
import { StatusChip } from './status-chip';
import { Text } from './text';

/** Shows the list row that opened this route, for as long as `query` has no data. */
export function RowPreview({ query }: { query: QueryState<unknown> }): ReactNode {
  const id = useRouteId();
  const row = useOpenedRow();
  if (row?.id !== id || query.data !== undefined || isAccessError(query.error)) {
    return null;
  }
  return (
    <View className="gap-2">
      {row.recordType && row.status !== undefined && (
        <StatusChip recordType={row.recordType} status={row.status} />
      )}
      <Text variant="title" accessibilityRole="header" numberOfLines={4}>
        {row.title}
      </Text>
      {row.details.filter(Boolean).map((text, index) => (
        <Text key={index} color="muted">
          {text}
        </Text>
      ))}
    </View>
  );
}
