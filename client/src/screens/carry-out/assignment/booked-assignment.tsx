import type {
  CarryOutAssignment,
  AssignmentBooking,
} from '@holgabun/contracts/carry-out/carry-out';
import {
  calculatePaidTotal,
  isAssignmentDateReached,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CustomerCard } from '../../../components/partners/customer-card';
import { ReservationNumbers } from '../../../components/partners/reservation-numbers';
import { StatusPanel } from '../../../components/status-panel';
import { PhotoField } from '../../../components/photos/photo-field';
import {
  Button,
  Notice,
  RecordHelpButton,
  Screen,
  SubmitButton,
  TimelineSection,
} from '../../../components/ui';
import { getStatusStyle } from '../../../components/ui/status-styles';
import { useCompleteAssignment, useStartAssignment } from '../../../hooks/use-carry-out-assignment';
import { useDraftForm } from '../../../hooks/use-draft-form';
import { useSubmitWithPhotos } from '../../../hooks/use-photo-uploads';
import { useServerNow } from '../../../hooks/use-server-now';
import { createSubmitHandler } from '../../../hooks/use-zod-form';
import { formatNeighborhood } from '../../../localization/area-names';
import { formatVisitTime } from '../../../localization/time-window-text';
import { ASSIGNMENT_COMPLETION_DRAFT } from '../../../store/draft-definitions/carry-out';
import { requiredDraftPhotosSchema } from '../../../store/draft-photos';
import { getRecordDraft } from '../../../store/drafts';
import { calculateNetTotal } from '../amount-summary';
import { findBookingStage } from '../booking-stage';
import { DateProposalCard } from '../changes/date-proposal-card';
import { ClosedExtraCharges } from '../changes/extra-charge-card';
import { ProposeDateButton } from '../changes/propose-date-button';
import { SentExtraCharge } from '../changes/sent-extra-charge';
import { WorkSummary } from '../work-summary';
import { CancelAssignmentButton } from './cancel-assignment-button';
import { AssignmentResult } from './assignment-result';

const schema = z.object({ photos: requiredDraftPhotosSchema });

interface BookedAssignmentProps {
  assignment: CarryOutAssignment;
  booking: AssignmentBooking;
  onRefresh: () => unknown;
}

export function BookedAssignment({
  assignment,
  booking,
  onRefresh,
}: BookedAssignmentProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const startMutation = useStartAssignment(assignment.id);
  const completeMutation = useCompleteAssignment(assignment.id);
  const submitWithPhotos = useSubmitWithPhotos();
  const { form, clearDraft } = useDraftForm({
    draft: getRecordDraft(ASSIGNMENT_COMPLETION_DRAFT, assignment.id),
    schema,
    defaultValues: { photos: [] },
  });
  const stage = findBookingStage(assignment.status, booking.startedAt);
  const pendingCharge = booking.extraCharges.find((charge) => charge.status === 'pending');

  const submitCompletion = createSubmitHandler(form, async ({ photos }) => {
    await submitWithPhotos(photos, (getPhotoIds) =>
      completeMutation.mutateAsync(getPhotoIds(photos)),
    );
    clearDraft();
  });

  const nextAction = booking.startedAt ? (
    <SubmitButton
      control={form.control}
      label={t('carryOut.job.complete')}
      disabledReason={pendingCharge && t('carryOut.errors.EXTRA_CHARGE_PENDING')}
      onPress={submitCompletion}
    />
  ) : (
    <Button
      label={t('carryOut.job.start')}
      disabledReason={
        isAssignmentDateReached(assignment.date, now)
          ? undefined
          : t('carryOut.errors.JOB_DATE_NOT_REACHED')
      }
      isLoading={startMutation.isPending}
      requiresNetwork
      onPress={() => startMutation.mutate()}
    />
  );

  return (
    <Screen
      title={t('carryOut.title')}
      footer={assignment.status === 'booked' && nextAction}
      onRefresh={onRefresh}
      scrollResetKey={stage?.name}
    >
      {stage ? (
        <StatusPanel
          icon={getStatusStyle(stage.name).icon}
          title={t(`carryOut.stages.${stage.name}.title`)}
          message={t(`carryOut.job.stages.${stage.name}`, {
            date: formatVisitTime(assignment.date, assignment.timeWindow),
          })}
          amountKrw={calculateNetTotal(booking)}
          progress={stage.progress}
        />
      ) : (
        <Notice
          tone="neutral"
          title={t('carryOut.closed.cancelledTitle')}
          message={t('carryOut.job.cancelled')}
        />
      )}
      {booking.dateProposal && (
        <DateProposalCard party="partner" booking={assignment} proposal={booking.dateProposal} />
      )}
      {pendingCharge && <SentExtraCharge charge={pendingCharge} />}
      {stage?.name === 'started' && (
        <PhotoField
          control={form.control}
          name="photos"
          label={t('carryOut.fields.completionPhotos')}
          hint={t('carryOut.job.photosHint')}
          isRequired
        />
      )}
      {stage?.name === 'done' && <AssignmentResult booking={booking} />}
      {booking.customer && <CustomerCard customer={booking.customer} threadId={booking.threadId} />}
      {assignment.status === 'booked' && (
        <ReservationNumbers reservationNos={booking.reservationNos} />
      )}
      <WorkSummary work={assignment} location={formatNeighborhood(assignment)} />
      <ClosedExtraCharges charges={booking.extraCharges} />
      {assignment.status === 'booked' && !pendingCharge && (
        <Button
          label={t('carryOut.extraCharge.open')}
          icon="cash-plus"
          variant="outline"
          size="small"
          onPress={() => router.push(`/partner/carry-out/${assignment.id}/extra-charge`)}
        />
      )}
      {stage?.name === 'booked' && <ProposeDateButton party="partner" booking={assignment} />}
      <TimelineSection
        recordType="carry_out"
        history={booking.history}
        upcomingStatuses={stage?.upcomingStatuses}
      />
      {assignment.status === 'booked' && (
        <CancelAssignmentButton
          assignmentId={assignment.id}
          refundKrw={calculatePaidTotal(booking)}
        />
      )}
      <RecordHelpButton recordId={assignment.id} />
    </Screen>
  );
}
