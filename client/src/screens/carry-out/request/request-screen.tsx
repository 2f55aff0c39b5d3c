import { isAcceptingQuotes } from '@holgabun/contracts/carry-out-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAccessError } from '../../../api/api-error';
import { QueryBoundary, Screen } from '../../../components/ui';
import { useCarryOut } from '../../../hooks/use-carry-out';
import { useRouteId } from '../../../hooks/use-route-id';
import { BookingDetails } from './booking-details';
import { QuoteComparison } from './quote-comparison';

export function RequestScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCarryOut(useRouteId());
  if (query.data && isAcceptingQuotes(query.data.status) && !isAccessError(query.error)) {
    return <QuoteComparison request={query.data} />;
  }
  return (
    <Screen title={t('carryOut.title')} onRefresh={query.refetch}>
      <QueryBoundary query={query}>
        {(request) => <BookingDetails request={request} />}
      </QueryBoundary>
    </Screen>
  );
}
