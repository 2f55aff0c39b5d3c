import type {
  CarryOutAssignment,
  AssignmentBooking,
} from '@holgabun/contracts/carry-out/carry-out';
import { isAssignmentDateReached } from '@holgabun/contracts/carry-out/carry-out-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CustomerCard } from '../../../components/partners/customer-card';
import { StatusPanel } from '../../../components/status-panel';
import { PhotoField } from '../../../components/photos/photo-field';
import { Button, Notice, Screen, SubmitButton, TimelineSection } from '../../../components/ui';
import { getStatusStyle } from '../../../components/ui/status-styles';
import { useCompleteAssignment, useStartAssignment } from '../../../hooks/use-carry-out-assignment';
import { useDraftForm } from '../../../hooks/use-draft-form';
import { useSubmitWithPhotos } from '../../../hooks/use-photo-uploads';
import { useServerNow } from '../../../hooks/use-server-now';
import { createSubmitHandler } from '../../../hooks/use-zod-form';
import { formatNeighborhood } from '../../../localization/area-names';
import { formatDate } from '../../../localization/formatters';
import { ASSIGNMENT_COMPLETION_DRAFT } from '../../../store/draft-definitions/carry-out';
import { requiredDraftPhotosSchema } from '../../../store/draft-photos';
import { getRecordDraft } from '../../../store/drafts';
import { findBookingStage } from '../booking-stage';
import { WorkSummary } from '../work-summary';
import { CancelAssignmentButton } from './cancel-assignment-button';
import { AssignmentResult } from './assignment-result';

const schema = z.object({ photos: requiredDraftPhotosSchema });

interface BookedAssignmentProps {
  job: CarryOutAssignment;
  booking: AssignmentBooking;
  onRefresh: () => unknown;
}

export function BookedAssignment({ job, booking, onRefresh }: BookedAssignmentProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const startMutation = useStartAssignment(job.id);
  const completeMutation = useCompleteAssignment(job.id);
  const submitWithPhotos = useSubmitWithPhotos();
  const { form, clearDraft } = useDraftForm({
    draft: getRecordDraft(ASSIGNMENT_COMPLETION_DRAFT, job.id),
    schema,
    defaultValues: { photos: [] },
  });
  const stage = findBookingStage(job.status, booking.startedAt);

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
      onPress={submitCompletion}
    />
  ) : (
    <Button
      label={t('carryOut.job.start')}
      disabledReason={
        isAssignmentDateReached(job.date, now)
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
      footer={job.status === 'booked' && nextAction}
      onRefresh={onRefresh}
      scrollResetKey={stage?.name}
    >
      {stage ? (
        <StatusPanel
          icon={getStatusStyle(stage.name).icon}
          title={t(`carryOut.stages.${stage.name}.title`)}
          message={t(`carryOut.job.stages.${stage.name}`, { date: formatDate(job.date) })}
          amountKrw={booking.priceKrw - booking.refundKrw}
          progress={stage.progress}
        />
      ) : (
        <Notice
          tone="neutral"
          title={t('carryOut.closed.cancelledTitle')}
          message={t('carryOut.job.cancelled')}
        />
      )}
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
      {booking.customer && <CustomerCard customer={booking.customer} />}
      <WorkSummary work={job} location={formatNeighborhood(job)} />
      <TimelineSection
        recordType="carry_out"
        history={booking.history}
        upcomingStatuses={stage?.upcomingStatuses}
      />
      {job.status === 'booked' && (
        <CancelAssignmentButton jobId={job.id} priceKrw={booking.priceKrw} />
      )}
    </Screen>
  );
}
