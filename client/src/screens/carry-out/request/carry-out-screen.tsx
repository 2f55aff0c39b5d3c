import { isAcceptingQuotes } from '@holgabun/contracts/carry-out/carry-out-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getAccessibleData, QueryScreen } from '../../../components/ui';
import { useCarryOut, useQuotes } from '../../../hooks/use-carry-out';
import { useChatThreads } from '../../../hooks/use-chat';
import { useRouteId } from '../../../hooks/use-route-id';
import { BookingDetails } from './booking-details';
import { QuoteComparison } from './quote-comparison';

export function CarryOutScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const query = useCarryOut(id);
  // Starts the requests for the quotes and the questions without waiting for the response above.
  useQuotes(id);
  useChatThreads();
  const loadedRequest = getAccessibleData(query);
  if (loadedRequest && isAcceptingQuotes(loadedRequest.status)) {
    return <QuoteComparison request={loadedRequest} />;
  }
  return (
    <QueryScreen title={t('carryOut.title')} query={query}>
      {(request) => <BookingDetails request={request} />}
    </QueryScreen>
  );
}
