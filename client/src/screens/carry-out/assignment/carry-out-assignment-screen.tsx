import { isAcceptingQuotes } from '@holgabun/contracts/carry-out/carry-out-rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, getAccessibleData, QueryScreen } from '../../../components/ui';
import { useCarryOutAssignment } from '../../../hooks/use-carry-out-assignment';
import { useRouteId } from '../../../hooks/use-route-id';
import { BookedAssignment } from './booked-assignment';
import { OpenJob } from './open-job';

export function CarryOutAssignmentScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCarryOutAssignment(useRouteId());
  const job = getAccessibleData(query);

  if (job?.booking) {
    return <BookedAssignment assignment={job} booking={job.booking} onRefresh={query.refetch} />;
  }
  if (job && isAcceptingQuotes(job.status)) {
    // The form starts again from the saved terms whenever they change.
    const formKey = [
      job.quote?.priceKrw,
      job.quote?.note,
      job.quote?.arrivalWindow,
      job.quote?.needsConfirmation,
    ].join();
    return <OpenJob key={formKey} job={job} onRefresh={query.refetch} />;
  }
  return (
    <QueryScreen title={t('carryOut.title')} query={query}>
      {({ status }) => (
        <EmptyState
          illustration="truck"
          title={t('carryOut.job.closedTitle')}
          message={t(
            status === 'booked' || status === 'done'
              ? 'carryOut.job.bookedByOther'
              : 'carryOut.job.closedMessage',
          )}
          action={{
            label: t('partners.status.openBoard'),
            onPress: () => router.dismissTo('/partner'),
          }}
        />
      )}
    </QueryScreen>
  );
}
