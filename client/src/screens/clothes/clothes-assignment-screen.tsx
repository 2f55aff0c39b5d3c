import type { ClothesAssignment } from '@holgabun/contracts/clothes/clothes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../components/confirm-button';
import { CustomerCard } from '../../components/partners/customer-card';
import { StatusPanel } from '../../components/status-panel';
import { PartnerPayout } from '../../components/payouts/partner-payout';
import { RecordTransferButton } from '../../components/payouts/record-transfer-button';
import { ProgressCard } from '../../components/pickups/progress-card';
import { ReleaseAssignmentButton } from '../../components/pickups/release-assignment-button';
import { Button, QueryScreen, SummaryRow } from '../../components/ui';
import {
  useClaimClothesAssignment,
  useClothesAssignment,
  useReleaseClothesAssignment,
} from '../../hooks/use-clothes-assignments';
import { useRouteId } from '../../hooks/use-route-id';
import { formatNeighborhood } from '../../localization/area-names';
import { formatDate } from '../../localization/formatters';
import {
  CLOTHES_STAGE_ICONS,
  getExpectedClothesStatuses,
  getAssignmentStage,
} from './clothes-stages';
import { ClothesSummaryCard } from './clothes-summary-card';

function ClaimButton({ job }: { job: ClothesAssignment }): ReactNode {
  const { t } = useTranslation();
  const claimMutation = useClaimClothesAssignment(job.id);
  return (
    <ConfirmButton
      label={t('clothes.job.claim.action')}
      question={t('clothes.job.claim.question', { date: formatDate(job.pickupDate) })}
      message={t('clothes.job.claim.message')}
      mutation={claimMutation}
    />
  );
}

function WeighButton({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('clothes.job.weigh')}
      icon="weight-kilogram"
      onPress={() => router.push(`/partner/clothes-pickups/${jobId}/weigh`)}
    />
  );
}

function renderNextAction(job: ClothesAssignment): ReactNode {
  switch (getAssignmentStage(job)) {
    case 'open':
      return <ClaimButton job={job} />;
    case 'claimed':
      return <WeighButton jobId={job.id} />;
    case 'collected':
      return job.assignment?.payout && <RecordTransferButton payout={job.assignment.payout} />;
    default:
      return null;
  }
}

function AssignmentDetails({ job }: { job: ClothesAssignment }): ReactNode {
  const { t } = useTranslation();
  const { assignment, status } = job;
  const releaseMutation = useReleaseClothesAssignment(job.id);
  const stage = getAssignmentStage(job);
  const params = { date: formatDate(job.pickupDate) };

  return (
    <>
      <StatusPanel
        icon={CLOTHES_STAGE_ICONS[stage]}
        title={t(`clothes.job.stages.${stage}.title`, params)}
        message={t(`clothes.job.stages.${stage}.message`)}
        amountKrw={job.payoutKrw ?? undefined}
      />
      {assignment?.payout && <PartnerPayout payout={assignment.payout} />}
      {assignment?.customer && <CustomerCard customer={assignment.customer} />}
      <ClothesSummaryCard pickup={job} scalePhotos={assignment?.scalePhotos}>
        <SummaryRow label={t('clothes.area')} value={formatNeighborhood(job)} />
      </ClothesSummaryCard>
      {assignment && (
        <ProgressCard
          recordType="clothes_job"
          status={status}
          history={assignment.history}
          expectedStatuses={getExpectedClothesStatuses(status)}
        />
      )}
      {stage === 'claimed' && (
        <ReleaseAssignmentButton
          label={t('clothes.job.release.action')}
          description={t('clothes.job.release.description')}
          onSubmit={releaseMutation.mutateAsync}
        />
      )}
    </>
  );
}

export function ClothesAssignmentScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useClothesAssignment(useRouteId());
  return (
    <QueryScreen title={t('clothes.job.title')} query={query} renderFooter={renderNextAction}>
      {(job) => <AssignmentDetails job={job} />}
    </QueryScreen>
  );
}
