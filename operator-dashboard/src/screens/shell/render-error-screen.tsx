import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { ErrorState } from '../../components/query-states';

export function RenderErrorScreen({ error }: { error: Error }): ReactNode {
  return (
    <Card>
      <ErrorState error={error} onRetry={() => window.location.reload()} />
    </Card>
  );
}
